import { StyleSheet } from 'react-native';
import { colors, outline, space } from '@/theme';

export const styles = StyleSheet.create({
	file: {
		...outline,
		alignItems: 'center',
		gap: space.s,
		padding: space.xl,
		backgroundColor: colors.panel,
	},
	centred: { textAlign: 'center' },
});
