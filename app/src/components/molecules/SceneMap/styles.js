import { StyleSheet } from 'react-native';
import { borders, colors, sizes, type } from '@/theme';

export const styles = StyleSheet.create({
	map: { flex: 1, overflow: 'hidden', backgroundColor: colors.panel },
	canvas: { flex: 1 },
	plan: { position: 'absolute', pointerEvents: 'none' },
	pin: {
		position: 'absolute',
		width: sizes.target,
		height: sizes.target,
		alignItems: 'center',
		justifyContent: 'center',
	},
	stairs: {
		padding: 3,
		borderWidth: borders.line,
		borderColor: colors.attention,
		backgroundColor: colors.ground,
	},
	number: { fontFamily: type.tag.fontFamily, lineHeight: 16 },
	caption: {
		position: 'absolute',
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 1,
		backgroundColor: colors.panel,
		pointerEvents: 'none',
	},
	name: { flexShrink: 1, fontSize: 11, lineHeight: 14, fontWeight: '700' },
	zoom: { position: 'absolute', right: 0, bottom: 0 },
});
