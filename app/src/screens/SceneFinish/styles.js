import { StyleSheet } from 'react-native';
import { borders, colors, space } from '@/theme';

export const styles = StyleSheet.create({
	fill: { flex: 1 },
	row: { flexDirection: 'row' },
	stage: { flex: 1, justifyContent: 'center', backgroundColor: colors.ink },
	// Large text scrolls in its panel. Only the label's form may take the room's place.
	inSight: { minHeight: 160 },
	beneath: {
		flexGrow: 0,
		borderTopWidth: borders.heavy,
		borderColor: colors.ink,
	},
	beside: {
		flexGrow: 0,
		width: 340,
		borderLeftWidth: borders.heavy,
		borderColor: colors.ink,
	},
	// As tall as the tallest panel, so that the room keeps its size.
	panel: {
		minHeight: 160,
		justifyContent: 'space-between',
		gap: space.m,
		padding: space.l,
	},
	buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
});
