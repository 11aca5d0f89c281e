import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { styles } from './styles';

/**
 * `onChange` follows the finger, and `onCommit` fires once when it lifts.
 * The two buttons serve fine steps, keyboards and screen readers.
 */
export function Slider({
	label,
	value,
	valueText = String(value),
	min,
	max,
	step = 1,
	onChange,
	onCommit,
}) {
	const { t } = useTranslation();
	const track = useRef({ width: 1, left: 0 });

	const snap = raw => {
		const stepped = Number((Math.round(raw / step) * step).toFixed(4));
		return Math.min(max, Math.max(min, stepped));
	};
	const valueAt = ({ nativeEvent }) => {
		const { left, width } = track.current;
		return snap(min + ((nativeEvent.pageX - left) / width) * (max - min));
	};
	const commit = next => {
		onChange?.(next);
		onCommit?.(next);
	};

	return (
		<View>
			<View style={styles.words}>
				<Text variant="tag">{label}</Text>
				<Text variant="small">{valueText}</Text>
			</View>
			<View style={styles.row}>
				<IconButton
					icon={Minus}
					label={t('decrease', { label })}
					onPress={() => commit(snap(value - step))}
				/>
				<View
					style={styles.track}
					onLayout={({ nativeEvent }) => {
						track.current.width = nativeEvent.layout.width;
					}}
					onStartShouldSetResponder={() => true}
					onResponderTerminationRequest={() => false}
					onResponderGrant={event => {
						const { pageX, locationX } = event.nativeEvent;
						track.current.left = pageX - locationX;
						onChange?.(valueAt(event));
					}}
					onResponderMove={event => onChange?.(valueAt(event))}
					onResponderRelease={event => commit(valueAt(event))}
					onResponderTerminate={() => commit(value)}
				>
					<View style={styles.line} />
					<View
						style={[
							styles.knob,
							{ left: `${((value - min) / (max - min)) * 100}%` },
						]}
					/>
				</View>
				<IconButton
					icon={Plus}
					label={t('increase', { label })}
					onPress={() => commit(snap(value + step))}
				/>
			</View>
		</View>
	);
}
