import { StyleSheet } from 'react-native';
import { outline, sizes, space, tilt } from '@/theme';

export const styles = StyleSheet.create({
	button: {
		...outline,
		minHeight: sizes.button,
		maxWidth: '100%',
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: space.s,
		paddingHorizontal: space.m,
		paddingVertical: space.s,
	},
	tilted: tilt,
	grow: { flexGrow: 1 },
	title: { flexShrink: 1, textAlign: 'center' },
});
