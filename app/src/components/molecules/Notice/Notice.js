import { View } from 'react-native';
import { Text, Touchable } from '@/components/atoms';
import { tones } from '@/theme';
import { styles } from './styles';

/** A message in a filled strip, with at most one `{title, onPress}` action. */
export function Notice({ text, tone = 'quiet', action, style }) {
	const { fill, text: color } = tones[tone];
	return (
		<View style={[styles.notice, { backgroundColor: fill }, style]}>
			<Text
				variant="small"
				color={color}
				role={tone === 'danger' ? 'alert' : 'status'}
				aria-live="polite"
				style={styles.text}
			>
				{text}
			</Text>
			{action && (
				<Touchable onPress={action.onPress} style={styles.action}>
					<Text variant="tag" color={color} style={styles.actionTitle}>
						{action.title}
					</Text>
				</Touchable>
			)}
		</View>
	);
}
