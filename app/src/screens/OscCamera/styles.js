import { StyleSheet } from 'react-native';
import { colors, outline, space } from '@/theme';

export const styles = StyleSheet.create({
	camera: {
		...outline,
		alignItems: 'flex-start',
		gap: space.s,
		padding: space.l,
	},
	problem: {
		...outline,
		gap: space.xs,
		padding: space.l,
		backgroundColor: colors.attention,
	},
	timers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
