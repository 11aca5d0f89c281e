import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
	grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
	chip: { flexGrow: 1, paddingHorizontal: space.xs },
});
