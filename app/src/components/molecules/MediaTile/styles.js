import { StyleSheet } from 'react-native';
import { colors, outline, space } from '@/theme';

export const styles = StyleSheet.create({
	tile: {
		aspectRatio: 1,
		justifyContent: 'space-between',
		backgroundColor: colors.panel,
		pointerEvents: 'none',
	},
	picture: { position: 'absolute', inset: 0 },
	marks: { alignItems: 'flex-start', gap: space.xs, padding: space.xs },
	shared: { ...outline, padding: 3, backgroundColor: colors.ground },
	foot: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.xs,
		paddingHorizontal: space.xs,
		paddingVertical: 2,
		backgroundColor: colors.ink,
	},
	room: { flex: 1 },
});
