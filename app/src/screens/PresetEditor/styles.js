import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
	pair: { flexDirection: 'row', gap: space.m },
	half: { flex: 1 },
});
