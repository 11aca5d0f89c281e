import { StyleSheet } from 'react-native';
import { space } from '@/theme';

const GUTTER = space.m / 2;

export const styles = StyleSheet.create({
	notices: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
	search: { paddingHorizontal: space.l, paddingTop: space.m },
	list: { paddingHorizontal: space.l - GUTTER, paddingVertical: GUTTER },
	cell: { flexGrow: 1, padding: GUTTER },
});
