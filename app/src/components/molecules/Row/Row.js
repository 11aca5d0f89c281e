import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/atoms';
import { styles } from './styles';

/** A line of a list or menu. With `onPress` it is a button. */
export function Row({
	title,
	detail,
	icon,
	leading,
	trailing,
	danger = false,
	children,
	...props
}) {
	const color = danger ? 'danger' : 'ink';
	const Frame = props.onPress ? Touchable : View;
	return (
		<Frame style={styles.row} {...props}>
			{icon ? <Icon as={icon} color={color} /> : leading}
			<View style={styles.words}>
				<Text variant="strong" color={color}>
					{title}
				</Text>
				{Boolean(detail) && (
					<Text variant="small" color="secondary">
						{detail}
					</Text>
				)}
				{children}
			</View>
			{trailing}
		</Frame>
	);
}
