import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
	strip: { flexGrow: 0, flexShrink: 0 },
	chips: { gap: space.s, paddingHorizontal: space.m, paddingVertical: space.s },
	centred: { flexGrow: 1, justifyContent: 'center' },
});
