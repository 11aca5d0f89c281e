import { StyleSheet } from 'react-native';
import { outline, sizes } from '@/theme';

export const styles = StyleSheet.create({
	target: {
		minWidth: sizes.target,
		minHeight: sizes.target,
		alignItems: 'center',
		justifyContent: 'center',
	},
	boxed: { ...outline, minWidth: sizes.button, minHeight: sizes.button },
});
