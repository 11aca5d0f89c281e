import { ActivityIndicator } from 'react-native';
import { tones } from '@/theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

/** `tone="action"` is the screen's one green button. `grow` fills a bar. */
export function Button({
	title,
	tone = 'plain',
	icon,
	busy = false,
	disabled = false,
	grow = false,
	style,
	...props
}) {
	const { fill, text } = tones[tone];
	return (
		<Touchable
			aria-label={title}
			aria-busy={busy}
			disabled={disabled || busy}
			style={[
				styles.button,
				{ backgroundColor: fill },
				tone === 'action' && styles.tilted,
				grow && styles.grow,
				style,
			]}
			{...props}
		>
			{busy && <ActivityIndicator aria-hidden color={text} />}
			{!busy && icon && <Icon as={icon} color={text} size={20} />}
			<Text variant="label" color={text} style={styles.title}>
				{title}
			</Text>
		</Touchable>
	);
}
