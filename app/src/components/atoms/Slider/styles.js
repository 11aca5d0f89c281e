import { StyleSheet } from 'react-native';
import { borders, colors, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
	words: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
	},
	row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
	track: { flex: 1, height: sizes.target, justifyContent: 'center' },
	line: {
		height: borders.heavy,
		backgroundColor: colors.ink,
		pointerEvents: 'none',
	},
	knob: {
		position: 'absolute',
		width: 16,
		height: 28,
		marginLeft: -8,
		backgroundColor: colors.ink,
		pointerEvents: 'none',
	},
});
