import { StyleSheet } from 'react-native';
import { borders, colors, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
	page: { flexGrow: 1 },
	cover: {
		flexGrow: 1,
		minHeight: 180,
		justifyContent: 'flex-end',
		borderBottomWidth: borders.heavy,
		borderColor: colors.ink,
		backgroundColor: colors.panel,
	},
	picture: { position: 'absolute', width: '100%', height: '100%' },
	words: {
		alignSelf: 'center',
		width: '100%',
		maxWidth: sizes.column,
		gap: space.s,
		paddingHorizontal: space.l,
		paddingVertical: space.xl,
	},
});
