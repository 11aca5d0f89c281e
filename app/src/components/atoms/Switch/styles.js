import { StyleSheet } from 'react-native';
import { colors, outline, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
	row: {
		minHeight: sizes.target,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.m,
	},
	words: { flex: 1 },
	track: { ...outline, width: 52, padding: 3, backgroundColor: colors.ground },
	trackOn: { alignItems: 'flex-end', backgroundColor: colors.ink },
	knob: { width: 20, height: 20, backgroundColor: colors.secondary },
	knobOn: { backgroundColor: colors.action },
});
