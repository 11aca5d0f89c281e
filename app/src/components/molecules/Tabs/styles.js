import { StyleSheet } from 'react-native';
import { borders, colors, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
	bar: {
		flexDirection: 'row',
		borderBottomWidth: borders.heavy,
		borderColor: colors.ink,
	},
	tabs: { flexGrow: 1 },
	tab: {
		flexGrow: 1,
		minHeight: sizes.button,
		alignItems: 'center',
		justifyContent: 'center',
		paddingHorizontal: space.l,
	},
	selected: { backgroundColor: colors.ink },
});
