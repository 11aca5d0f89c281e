import { tones } from '@/theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

/** A one-tap choice. Give `selected` where it is one of a set. */
export function Chip({ title, selected, icon, style, ...props }) {
	const { fill, text } = tones[selected ? 'ink' : 'plain'];
	return (
		<Touchable
			role={selected === undefined ? 'button' : 'radio'}
			aria-checked={selected}
			aria-label={title}
			style={[styles.chip, { backgroundColor: fill }, style]}
			{...props}
		>
			{icon && <Icon as={icon} color={text} size={18} />}
			<Text color={text} numberOfLines={1} style={styles.title}>
				{title}
			</Text>
		</Touchable>
	);
}
