import { StyleSheet } from 'react-native';
import { borders, colors, outline, space } from '@/theme';

export const styles = StyleSheet.create({
	card: {
		...outline,
		flexGrow: 1,
		minHeight: 112,
		flexDirection: 'row',
		backgroundColor: colors.ground,
	},
	cover: {
		width: 108,
		alignItems: 'center',
		justifyContent: 'center',
		overflow: 'hidden',
		borderRightWidth: borders.line,
		borderColor: colors.ink,
		backgroundColor: colors.panel,
	},
	picture: { position: 'absolute', width: '100%', height: '100%' },
	words: { flex: 1, gap: 2, padding: space.m },
	badges: {
		marginTop: 'auto',
		flexDirection: 'row',
		flexWrap: 'wrap',
		gap: space.xs,
		paddingTop: space.s,
	},
});
