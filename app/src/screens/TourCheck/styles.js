import { StyleSheet } from 'react-native';
import { outline, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
	list: {
		alignSelf: 'center',
		width: '100%',
		maxWidth: sizes.column,
		padding: space.l,
	},
	lead: { paddingBottom: space.l },
	thumbnail: { ...outline, width: 80, height: 56 },
});
