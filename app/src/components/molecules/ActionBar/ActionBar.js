import { View } from 'react-native';
import { styles } from './styles';

/** The bar of buttons at the foot of a page or tab, in thumb's reach. */
export function ActionBar({ children }) {
	return (
		<View style={styles.bar}>
			<View style={styles.buttons}>{children}</View>
		</View>
	);
}
