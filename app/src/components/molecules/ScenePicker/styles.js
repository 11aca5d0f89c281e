import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
	grid: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.l },
	row: { gap: space.s },
});
