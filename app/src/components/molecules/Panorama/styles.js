import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
	panorama: { flex: 1, overflow: 'hidden' },
});
