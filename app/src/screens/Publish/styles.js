import { StyleSheet } from 'react-native';
import { colors, outline, space } from '@/theme';

export const styles = StyleSheet.create({
	card: outline,
	cover: { width: '100%', height: 120 },
	words: { gap: space.s, padding: space.m },
	group: { gap: space.s },
	kinds: { flexDirection: 'row', gap: space.s },
	kind: { flex: 1, maxWidth: '100%' },
	url: { padding: space.m, backgroundColor: colors.panel },
});
