import { StyleSheet } from 'react-native';
import { borders, colors, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
	modal: { margin: 0 },
	room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
	sheet: {
		alignSelf: 'center',
		width: '100%',
		maxWidth: sizes.column,
		maxHeight: '92%',
		borderTopWidth: borders.heavy,
		borderColor: colors.ink,
		backgroundColor: colors.ground,
	},
	header: {
		flexDirection: 'row',
		alignItems: 'center',
		paddingLeft: space.l,
		paddingRight: space.xs,
		paddingVertical: space.s,
	},
	title: { flex: 1 },
	body: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.s },
	last: { paddingBottom: space.l },
	actions: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		gap: space.m,
		paddingHorizontal: space.l,
		paddingTop: space.s,
		paddingBottom: space.l,
	},
});
