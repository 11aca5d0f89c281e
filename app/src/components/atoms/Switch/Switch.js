import { View } from 'react-native';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

export function Switch({ label, hint, value, onValueChange, style, ...props }) {
	return (
		<Touchable
			role="switch"
			aria-label={label}
			aria-checked={Boolean(value)}
			onPress={() => onValueChange(!value)}
			style={[styles.row, style]}
			{...props}
		>
			<View style={styles.words}>
				<Text variant="strong">{label}</Text>
				{Boolean(hint) && (
					<Text variant="small" color="secondary">
						{hint}
					</Text>
				)}
			</View>
			<View style={[styles.track, value && styles.trackOn]}>
				<View style={[styles.knob, value && styles.knobOn]} />
			</View>
		</Touchable>
	);
}
