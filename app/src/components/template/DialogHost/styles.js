import { StyleSheet } from 'react-native';
import { borders, colors, sizes } from '@/theme';

export const styles = StyleSheet.create({
	toast: {
		width: '92%',
		maxWidth: sizes.column,
		minHeight: sizes.button,
		borderWidth: borders.line,
		borderColor: colors.ground,
	},
});
