import { ScrollView } from 'react-native';
import { Icon, Text } from '@/components/atoms';
import { styles } from './styles';

/** Says why there is nothing here, and what to do next. */
export function EmptyState({ icon, title, text, children }) {
	return (
		<ScrollView contentContainerStyle={styles.room}>
			{icon && <Icon as={icon} size={48} />}
			<Text variant="heading" role="heading" style={styles.words}>
				{title}
			</Text>
			{Boolean(text) && (
				<Text color="secondary" style={styles.words}>
					{text}
				</Text>
			)}
			{children}
		</ScrollView>
	);
}
