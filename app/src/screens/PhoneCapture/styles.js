import { StyleSheet } from 'react-native';
import { borders, colors, outline, space } from '@/theme';

export const TARGET_SIDE = 44;

const cover = { position: 'absolute', inset: 0, pointerEvents: 'none' };
const square = side => ({ position: 'absolute', width: side, height: side });

export const styles = StyleSheet.create({
	fill: { flex: 1 },
	// A tap on the camera would meter anew, and so undo the exposure lock.
	finder: { flex: 1, backgroundColor: colors.ink, pointerEvents: 'none' },
	ghost: { ...cover, opacity: 0.5 },
	sights: { ...cover, alignItems: 'center', justifyContent: 'center' },
	// Dark outside and light inside, so that it shows on any wall.
	frame: { ...square(84), ...outline },
	frameLining: {
		flex: 1,
		borderWidth: borders.heavy,
		borderColor: colors.ground,
	},
	target: {
		...square(TARGET_SIDE),
		...outline,
		backgroundColor: colors.attention,
	},
	steadiness: { flex: 1, backgroundColor: colors.action },
	advice: {
		position: 'absolute',
		bottom: TARGET_SIDE + space.m,
		paddingHorizontal: space.l,
		paddingVertical: space.s,
		textAlign: 'center',
		backgroundColor: colors.ink,
	},
});
