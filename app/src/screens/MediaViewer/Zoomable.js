import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { styles } from './styles';

const AT_REST = { scale: 1, x: 0, y: 0 };
const TAP_SCALE = 2.5;
const MAX_SCALE = 6;

/** Keeps the picture's edges from leaving the frame's. */
function withinFrame({ scale, x, y }, frame, aspectRatio) {
	'worklet';
	const width = Math.min(frame.width, frame.height * aspectRatio);
	const limit = (value, picture, room) => {
		const slack = Math.max(0, (picture * scale - room) / 2);
		return Math.max(-slack, Math.min(slack, value));
	};
	return {
		scale,
		x: limit(x, width, frame.width),
		y: limit(y, width / aspectRatio, frame.height),
	};
}

/** The view at `scale`, with the point under the fingers left in place. */
function scaledAbout(view, scale, focusX, focusY, frame) {
	'worklet';
	const [x, y] = [focusX - frame.width / 2, focusY - frame.height / 2];
	const change = scale / view.scale;
	return { scale, x: x - (x - view.x) * change, y: y - (y - view.y) * change };
}

/** Pinch or double-tap to zoom, then drag. At rest a drag is left to the pager. */
export function Zoomable({ aspectRatio, isZoomed, onZoomedChange, children }) {
	const frame = useSharedValue({ width: 0, height: 0 });
	const view = useSharedValue(AT_REST);
	const isSetByFingers = useSharedValue(false);

	useEffect(() => {
		if (!isZoomed) {
			isSetByFingers.set(false);
			view.set(withTiming(AT_REST));
		} else if (!isSetByFingers.get()) {
			view.set(withTiming({ ...AT_REST, scale: TAP_SCALE }));
		}
	}, [isZoomed, isSetByFingers, view]);

	const pinch = Gesture.Pinch()
		.onChange(({ scaleChange, focalX, focalY }) => {
			const wanted = view.get().scale * scaleChange;
			const scale = Math.max(1, Math.min(MAX_SCALE, wanted));
			const next = scaledAbout(view.get(), scale, focalX, focalY, frame.get());
			view.set(withinFrame(next, frame.get(), aspectRatio));
		})
		.onEnd(() => {
			isSetByFingers.set(view.get().scale > 1);
			scheduleOnRN(onZoomedChange, view.get().scale > 1);
		});
	const drag = Gesture.Pan()
		.enabled(isZoomed)
		.onChange(({ changeX, changeY }) => {
			const { scale, x, y } = view.get();
			const next = { scale, x: x + changeX, y: y + changeY };
			view.set(withinFrame(next, frame.get(), aspectRatio));
		});
	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.maxDistance(20)
		.onEnd(({ x, y }) => {
			if (!isZoomed) {
				const next = scaledAbout(AT_REST, TAP_SCALE, x, y, frame.get());
				isSetByFingers.set(true);
				view.set(withTiming(withinFrame(next, frame.get(), aspectRatio)));
			}
			scheduleOnRN(onZoomedChange, !isZoomed);
		});

	const placed = useAnimatedStyle(() => {
		const { scale, x, y } = view.get();
		return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
	});

	return (
		<GestureDetector
			gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}
			touchAction={isZoomed ? 'none' : 'pan-x'}
		>
			<View
				collapsable={false}
				style={styles.fill}
				onLayout={({ nativeEvent: { layout } }) =>
					frame.set({ width: layout.width, height: layout.height })
				}
			>
				<Animated.View style={[styles.fill, placed]}>{children}</Animated.View>
			</View>
		</GestureDetector>
	);
}
