import { ScrollView } from 'react-native';
import { styles } from './styles';

/** One line of chips to choose from, which scrolls sideways. */
export function ChipStrip({ label, centred, children }) {
	return (
		<ScrollView
			horizontal
			role="radiogroup"
			aria-label={label}
			showsHorizontalScrollIndicator={false}
			style={styles.strip}
			contentContainerStyle={[styles.chips, centred && styles.centred]}
		>
			{children}
		</ScrollView>
	);
}
