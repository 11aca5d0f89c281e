import { StyleSheet } from 'react-native';
import { colors, space } from '@/theme';

export const styles = StyleSheet.create({
	fill: { flex: 1 },
	stage: { flex: 1, backgroundColor: colors.ink },
	slide: { flex: 1, overflow: 'hidden' },
	video: { position: 'absolute', width: '100%', height: '100%' },
	facts: { paddingHorizontal: space.l, paddingVertical: space.s },
	headline: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
