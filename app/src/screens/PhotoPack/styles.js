import { StyleSheet } from 'react-native';
import { colors, outline, space } from '@/theme';

export const styles = StyleSheet.create({
	wide: { width: '100%' },
	section: { gap: space.s },
	heading: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
	},
	options: { ...outline, gap: 1, backgroundColor: colors.rule },
	option: {
		flexDirection: 'row',
		alignItems: 'center',
		backgroundColor: colors.ground,
	},
	chosen: { backgroundColor: colors.panel },
	choice: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.m,
		paddingHorizontal: space.m,
		paddingVertical: space.s,
	},
	radio: { ...outline, width: 22, height: 22, padding: 3 },
	dot: { flex: 1, backgroundColor: colors.ink },
	words: { flex: 1 },
});
