import { StyleSheet } from 'react-native';
import { colors, outline, space } from '@/theme';

export const styles = StyleSheet.create({
	card: { ...outline, backgroundColor: colors.ground },
	selected: { backgroundColor: colors.ink },
	waiting: {
		aspectRatio: 2,
		alignItems: 'center',
		justifyContent: 'flex-end',
		padding: space.xs,
		backgroundColor: colors.panel,
	},
	caption: {
		height: 28,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.xs,
		paddingHorizontal: 6,
	},
	name: { flex: 1, fontWeight: '700' },
	badge: { position: 'absolute', top: 0, left: 0, maxWidth: '100%' },
});
