import { RADIANS } from '@tours/core/sphere';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/atoms';
import { styles, TARGET_SIDE } from './styles';

/** Where the target is drawn: over its place in the picture, or at the edge. */
function offsetOf({ right, up }, capture, room) {
	const { width, height, fov } = capture;
	const scale = Math.min(room.width / width, room.height / height);
	const pointsPerDegree =
		(scale * Math.min(width, height) * RADIANS) /
		(2 * Math.tan((fov * RADIANS) / 2));
	const [x, y] = [right * pointsPerDegree, -up * pointsPerDegree];
	const fit = Math.min(
		1,
		(room.width - TARGET_SIDE) / 2 / Math.abs(x || 1),
		(room.height - TARGET_SIDE) / 2 / Math.abs(y || 1),
	);
	return [{ translateX: x * fit }, { translateY: y * fit }];
}

/** A fixed frame, the target to bring into it, and how to do that. */
export const Sights = observer(function Sights({ store, aim }) {
	const { t } = useTranslation('phoneCapture');
	const [room, setRoom] = useState({ width: 0, height: 0 });
	const seen = store.capture && aim.get();
	return (
		<View
			style={styles.sights}
			onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
		>
			<View style={styles.frame}>
				<View style={styles.frameLining} />
			</View>
			{seen && (
				<>
					<View
						style={[
							styles.target,
							{ transform: offsetOf(seen, store.capture, room) },
						]}
					>
						<View
							style={[
								styles.steadiness,
								{ transform: [{ scale: seen.steadiness }] },
							]}
						/>
					</View>
					<Text
						variant="label"
						color="ground"
						role="status"
						aria-live="polite"
						style={styles.advice}
					>
						{t(`advice.${seen.advice}`)}
					</Text>
				</>
			)}
		</View>
	);
});
