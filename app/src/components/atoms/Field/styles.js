import { StyleSheet } from 'react-native';
import { colors, outline, sizes, space, type } from '@/theme';

export const styles = StyleSheet.create({
	field: { gap: space.xs },
	input: {
		...outline,
		minHeight: sizes.button,
		paddingHorizontal: space.m,
		paddingVertical: space.s,
		fontSize: type.body.fontSize,
		color: colors.ink,
		backgroundColor: colors.ground,
	},
	tall: { minHeight: 120, textAlignVertical: 'top' },
	invalid: { borderColor: colors.danger },
});
