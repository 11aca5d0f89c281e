import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
	choice: { gap: space.xs, marginTop: space.xs },
	floors: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
