import { StyleSheet } from 'react-native';
import { colors, space } from '@/theme';

export const styles = StyleSheet.create({
	row: {
		minHeight: 52,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.m,
		paddingVertical: space.s,
		borderTopWidth: 1,
		borderColor: colors.rule,
	},
	words: { flex: 1 },
});
