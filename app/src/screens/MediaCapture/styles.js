import { StyleSheet } from 'react-native';
import { borders, colors, outline, space } from '@/theme';

const centred = { alignItems: 'center', justifyContent: 'center' };
const thirds = { position: 'absolute', inset: 0, borderColor: '#ffffff99' };
const line = { height: 5, borderWidth: 1, borderColor: colors.ink };

export const styles = StyleSheet.create({
	fill: { flex: 1 },
	sideBySide: { flexDirection: 'row' },
	finder: { flex: 1, backgroundColor: colors.ink },
	notices: { position: 'absolute', top: 0, left: 0, right: 0 },
	lenses: { position: 'absolute', bottom: 0, left: 0, right: 0 },
	panel: { flexGrow: 0 },
	sidePanel: { flexGrow: 0, width: 290 },

	guides: { ...centred, position: 'absolute', inset: 0, pointerEvents: 'none' },
	picture: centred,
	middleColumn: {
		...thirds,
		left: '33.3%',
		right: '33.3%',
		borderLeftWidth: 1,
		borderRightWidth: 1,
	},
	middleRow: {
		...thirds,
		top: '33.3%',
		bottom: '33.3%',
		borderTopWidth: 1,
		borderBottomWidth: 1,
	},
	level: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
	mark: { ...line, width: 24, backgroundColor: colors.ground },
	horizon: { ...line, width: 150, backgroundColor: colors.attention },
	levelled: { backgroundColor: colors.action },
	levelWord: {
		position: 'absolute',
		top: space.m,
		left: 0,
		right: 0,
		flexDirection: 'row',
		justifyContent: 'center',
	},
	clock: { position: 'absolute', bottom: space.s, left: space.s },

	shutterBar: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-around',
		paddingTop: space.xs,
		paddingBottom: space.m,
	},
	corner: { ...centred, width: 56, height: 56 },
	lastShot: { ...outline, width: 56, height: 56 },
	shutter: {
		...centred,
		width: 76,
		height: 76,
		borderWidth: borders.heavy,
		borderColor: colors.ink,
	},
	shutterFace: {
		...centred,
		width: 62,
		height: 62,
		backgroundColor: colors.action,
	},
	videoFace: { backgroundColor: colors.danger },
	stopFace: { width: 30, height: 30 },
});
