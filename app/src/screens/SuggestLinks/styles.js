import { StyleSheet } from 'react-native';
import { borders, colors, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
	progress: {
		flexGrow: 1,
		justifyContent: 'center',
		alignSelf: 'center',
		width: '100%',
		maxWidth: sizes.column,
		gap: space.l,
		padding: space.xl,
	},
	findings: { flex: 1, gap: borders.line, backgroundColor: colors.ink },
	sideBySide: { flexDirection: 'row' },
	map: { flex: 1, backgroundColor: colors.ground },
	list: { flex: 1.1, backgroundColor: colors.ground },
	heading: {
		paddingHorizontal: space.l,
		paddingTop: space.l,
		paddingBottom: space.xs,
	},
	suggestion: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.s,
		paddingHorizontal: space.l,
		paddingVertical: space.s,
		borderBottomWidth: 1,
		borderColor: colors.rule,
	},
	rooms: { flex: 1, flexDirection: 'row', gap: space.xs },
	room: { flex: 1, maxWidth: 160 },
	picture: { width: '100%', aspectRatio: 2 },
	name: { fontWeight: '700' },
	unplaced: { paddingHorizontal: space.l },
	thumbnail: { width: 96, height: 48 },
	tip: { margin: space.l },
});
