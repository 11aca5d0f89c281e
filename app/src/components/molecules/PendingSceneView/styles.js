import { StyleSheet } from 'react-native';
import { borders, colors, space } from '@/theme';

export const styles = StyleSheet.create({
	room: { flex: 1 },
	sideBySide: { flexDirection: 'row' },
	look: { flex: 1, minHeight: '30%' },
	levelButton: { position: 'absolute', right: space.s, bottom: space.s },
	panel: { flexGrow: 0, flexShrink: 1, borderColor: colors.ink },
	below: { borderTopWidth: borders.line },
	beside: { width: 400, maxWidth: '55%', borderLeftWidth: borders.line },
	controls: {
		gap: space.s,
		paddingHorizontal: space.l,
		paddingVertical: space.m,
	},
});
