import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
	crosshair: {
		position: 'absolute',
		inset: 0,
		alignItems: 'center',
		justifyContent: 'center',
		pointerEvents: 'none',
	},
});
