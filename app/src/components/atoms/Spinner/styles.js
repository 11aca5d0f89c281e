import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
	room: {
		flexGrow: 1,
		alignItems: 'center',
		justifyContent: 'center',
		gap: space.m,
		padding: space.xl,
	},
});
