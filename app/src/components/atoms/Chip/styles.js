import { StyleSheet } from 'react-native';
import { outline, sizes, space, type } from '@/theme';

export const styles = StyleSheet.create({
	chip: {
		...outline,
		minHeight: sizes.target,
		minWidth: sizes.target,
		maxWidth: 280,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: space.xs,
		paddingHorizontal: space.m,
	},
	title: { ...type.small, fontWeight: '700', flexShrink: 1 },
});
