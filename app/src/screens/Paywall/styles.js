import { StyleSheet } from 'react-native';
import { colors, outline, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
	offers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
	offer: { ...outline, flexGrow: 1, gap: space.xs, padding: space.l },
	selected: { backgroundColor: colors.ink },
	link: { minHeight: sizes.target, justifyContent: 'center' },
	linkTitle: { textDecorationLine: 'underline' },
});
