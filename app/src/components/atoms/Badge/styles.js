import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
	badge: {
		alignSelf: 'flex-start',
		maxWidth: '100%',
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.xs,
		paddingHorizontal: space.s,
		paddingVertical: space.xs,
	},
	title: { flexShrink: 1 },
});
