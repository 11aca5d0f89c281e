import { StyleSheet } from 'react-native';
import { borders, colors, outline, space } from '@/theme';

export const styles = StyleSheet.create({
	fill: { flex: 1 },
	header: {
		minHeight: 62,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.xs,
		paddingHorizontal: space.m,
		paddingVertical: space.s,
		borderBottomWidth: borders.line,
		borderColor: colors.ink,
	},
	selectionHeader: { paddingLeft: space.xs, backgroundColor: colors.panel },
	notices: { gap: borders.line, paddingBottom: 1 },
	cell: { padding: 1 },
	selectedFrame: {
		position: 'absolute',
		inset: 1,
		borderWidth: 4,
		borderColor: colors.ink,
	},
	box: {
		...outline,
		position: 'absolute',
		top: space.xs + 1,
		right: space.xs + 1,
		width: 28,
		height: 28,
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor: colors.ground,
	},
	ticked: { backgroundColor: colors.ink },
	progress: { flex: 1, justifyContent: 'center' },
});
