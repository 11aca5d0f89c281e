import { StyleSheet } from 'react-native';
import { borders, colors, outline, sizes } from '@/theme';

export const styles = StyleSheet.create({
	area: { flex: 1, overflow: 'hidden' },
	cell: { padding: 1 },
	vacated: { opacity: 0.25 },
	target: {
		position: 'absolute',
		inset: 0,
		borderWidth: 5,
		borderColor: colors.attention,
	},
	handle: {
		...outline,
		position: 'absolute',
		top: 1,
		right: 1,
		width: sizes.target,
		height: sizes.target,
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor: colors.ground,
	},
	lifted: {
		position: 'absolute',
		borderWidth: borders.heavy,
		borderColor: colors.ink,
		opacity: 0.85,
		pointerEvents: 'none',
	},
});
