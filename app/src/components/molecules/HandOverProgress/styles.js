import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
	progress: { flex: 1, justifyContent: 'center' },
});
