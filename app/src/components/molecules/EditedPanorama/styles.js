import { StyleSheet } from 'react-native';
import { colors } from '@/theme';

export const styles = StyleSheet.create({
	room: { flex: 1, backgroundColor: colors.ink },
});
