import { StyleSheet } from 'react-native';
import { colors, outline, space } from '@/theme';

export const ITEM_STEP = 104;

export const styles = StyleSheet.create({
	strip: { paddingHorizontal: space.l, paddingTop: space.m },
	item: { ...outline, width: ITEM_STEP - space.xs, marginRight: space.xs },
	current: { backgroundColor: colors.ink },
	caption: { paddingHorizontal: space.xs },
	marks: { position: 'absolute', flexDirection: 'row' },
	mark: { padding: 2, backgroundColor: colors.attention },
	nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
	name: { flex: 1 },
});
