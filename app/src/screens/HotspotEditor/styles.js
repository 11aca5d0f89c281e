import { StyleSheet } from 'react-native';
import { borders, colors, outline, space } from '@/theme';

// The door bar and the prompt are equally tall, so the crosshair never jumps.
const underRoom = {
	minHeight: 62,
	borderTopWidth: borders.line,
	borderColor: colors.ink,
};

export const styles = StyleSheet.create({
	miniMap: {
		...outline,
		position: 'absolute',
		left: space.s,
		bottom: space.s,
		width: 108,
		height: 108,
	},
	miniMapFace: { flex: 1, pointerEvents: 'none' },
	doorBar: { ...underRoom, flexGrow: 0, backgroundColor: colors.panel },
	doors: {
		alignItems: 'center',
		gap: space.s,
		paddingHorizontal: space.l,
		paddingVertical: space.s,
	},
	prompt: underRoom,
	wide: { flexBasis: 260, minHeight: 54 },
	levelling: { flex: 1, gap: space.s },
});
