import { Gesture } from 'react-native-gesture-handler';

const REACH = 26;

function nearest(pins, { x, y }) {
	const distance = pin => Math.hypot(pin.x - x, pin.y - y);
	return pins
		.filter(pin => distance(pin) <= REACH)
		.sort((a, b) => distance(a) - distance(b))[0];
}

/**
 * One finger drags a pin, or else the map; two fingers zoom.
 * `grabbable()` gives the pins that may be dragged, where they are on screen.
 */
export function mapGestures(view, grabbable, onDrop) {
	// Written inline below, these would be compiled into worklets.
	const on = {
		touch(point) {
			view.hold(nearest(grabbable(), point), point);
		},
		move({ x, y, changeX, changeY }) {
			view.setMoved(true);
			if (view.grip) view.dragTo({ x, y });
			else view.panBy(changeX, changeY);
		},
		async lift(_, isComplete) {
			const { dragged } = view;
			setTimeout(() => view.setMoved(false));
			if (dragged && isComplete) await onDrop(dragged);
			if (view.dragged === dragged) view.release();
		},
		pinch({ scaleChange, focalX, focalY }) {
			view.zoomBy(scaleChange, { x: focalX, y: focalY });
		},
	};

	return Gesture.Simultaneous(
		Gesture.Pan()
			.withTestId('map-drag')
			.runOnJS(true)
			.minDistance(6)
			.maxPointers(1)
			.onBegin(on.touch)
			.onChange(on.move)
			.onEnd(on.lift),
		Gesture.Pinch().withTestId('map-pinch').runOnJS(true).onChange(on.pinch),
	);
}
