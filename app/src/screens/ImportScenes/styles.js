import { StyleSheet } from 'react-native';
import { borders, colors, outline, space } from '@/theme';

export const styles = StyleSheet.create({
	grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
	photo: { width: '32.5%' },
	refusals: outline,
	refusalsTitle: { padding: space.m, backgroundColor: colors.attention },
	refusal: {
		padding: space.m,
		borderTopWidth: borders.line,
		borderColor: colors.ink,
	},
});
