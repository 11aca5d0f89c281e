import { StyleSheet } from 'react-native';
import { borders, colors, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
	fill: { flex: 1 },
	row: { flexDirection: 'row' },
	hint: {
		paddingHorizontal: space.l,
		paddingTop: space.m,
		backgroundColor: colors.panel,
	},
	floorMenu: { minWidth: 52 },
	beneath: { borderTopWidth: borders.line, borderColor: colors.ink },
	beside: { borderLeftWidth: borders.line, borderColor: colors.ink },
	stripHeader: {
		minHeight: sizes.button,
		flexDirection: 'row',
		alignItems: 'center',
		paddingLeft: space.l,
	},
	progress: {
		position: 'absolute',
		top: 0,
		left: 0,
		height: borders.heavy,
		backgroundColor: colors.secondary,
	},
	badges: { flex: 1, flexDirection: 'row', gap: space.s },
	badge: { flexShrink: 1, minHeight: sizes.target, justifyContent: 'center' },
	badgeFace: { paddingVertical: space.s },
	page: {
		flex: 1,
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignContent: 'flex-start',
		gap: space.s,
		paddingLeft: space.l,
	},
	cardMenu: {
		position: 'absolute',
		top: -space.xs,
		right: -space.xs,
		width: sizes.target,
		height: sizes.target,
		alignItems: 'flex-end',
		padding: space.xs + borders.line,
	},
	tag: { padding: space.xs, backgroundColor: colors.ground },
});
