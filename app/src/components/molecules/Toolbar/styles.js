import { StyleSheet } from 'react-native';
import { outline, space } from '@/theme';

export const styles = StyleSheet.create({
	bar: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', gap: space.s },
	tool: {
		...outline,
		flexGrow: 1,
		minHeight: 54,
		alignItems: 'center',
		justifyContent: 'center',
		gap: 2,
		padding: space.xs,
	},
	// Only a title that can wrap gives up width.
	wrapping: { flexShrink: 1 },
	title: { fontSize: 11, letterSpacing: 0.3, textAlign: 'center' },
});
