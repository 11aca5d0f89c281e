import { StyleSheet } from 'react-native';
import { borders, colors, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
	bar: {
		alignItems: 'center',
		borderTopWidth: borders.heavy,
		borderColor: colors.ink,
		backgroundColor: colors.ground,
	},
	buttons: {
		width: '100%',
		maxWidth: sizes.column,
		flexDirection: 'row',
		flexWrap: 'wrap',
		gap: space.m,
		paddingHorizontal: space.l,
		paddingVertical: space.m,
	},
});
