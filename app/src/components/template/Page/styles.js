import { StyleSheet } from 'react-native';
import { borders, colors, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
	page: { flex: 1, backgroundColor: colors.ground },
	fill: { flex: 1 },
	header: {
		minHeight: 60,
		flexDirection: 'row',
		alignItems: 'center',
		paddingHorizontal: space.xs,
		borderBottomWidth: borders.heavy,
		borderColor: colors.ink,
	},
	titles: { flex: 1, padding: space.xs },
	flush: { paddingLeft: space.m },
	column: {
		flexGrow: 1,
		alignSelf: 'center',
		width: '100%',
		maxWidth: sizes.column,
		gap: space.l,
		padding: space.l,
	},
});
