import { StyleSheet } from 'react-native';
import { sizes, space } from '@/theme';

export const styles = StyleSheet.create({
	tours: {
		alignSelf: 'center',
		width: '100%',
		maxWidth: sizes.column,
		gap: space.m,
		padding: space.l,
	},
});
