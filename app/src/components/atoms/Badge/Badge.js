import { View } from 'react-native';
import { tones } from '@/theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { styles } from './styles';

export function Badge({ title, tone = 'quiet', icon, style }) {
	const { fill, text } = tones[tone];
	return (
		<View style={[styles.badge, { backgroundColor: fill }, style]}>
			{icon && <Icon as={icon} color={text} size={14} />}
			<Text variant="tag" color={text} style={styles.title}>
				{title}
			</Text>
		</View>
	);
}
