import { tones } from '@/theme';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

/** Bare, as in a header; with a `tone` it is boxed like a Button. */
export function IconButton({ icon, label, tone, style, ...props }) {
	const box = tone && [styles.boxed, { backgroundColor: tones[tone].fill }];
	return (
		<Touchable
			aria-label={label}
			style={[styles.target, box, style]}
			{...props}
		>
			<Icon as={icon} color={tones[tone ?? 'plain'].text} />
		</Touchable>
	);
}
