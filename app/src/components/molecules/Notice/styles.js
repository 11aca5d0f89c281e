import { StyleSheet } from 'react-native';
import { sizes, space } from '@/theme';

export const styles = StyleSheet.create({
	notice: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.m,
		paddingHorizontal: space.l,
	},
	text: { flex: 1, paddingVertical: space.s, fontWeight: '600' },
	action: {
		minHeight: sizes.target,
		minWidth: sizes.target,
		maxWidth: '45%',
		justifyContent: 'center',
	},
	actionTitle: { textAlign: 'right', textDecorationLine: 'underline' },
});
