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
	let grip = null;

	const drag = Gesture.Pan()
		.withTestId('map-drag')
		.runOnJS(true)
		.minDistance(6)
		.maxPointers(1)
		.onBegin(touch => {
			const pin = nearest(grabbable(), touch);
			grip = pin && { id: pin.id, dx: pin.x - touch.x, dy: pin.y - touch.y };
			view.setMoved(false);
		})
		.onChange(({ x, y, changeX, changeY }) => {
			view.setMoved(true);
			if (grip) view.dragTo(grip.id, { x: x + grip.dx, y: y + grip.dy });
			else view.panBy(changeX, changeY);
		})
		.onEnd(async (_, isComplete) => {
			const { dragged } = view;
			if (dragged && isComplete) await onDrop(dragged);
			if (view.dragged === dragged) view.release();
			setTimeout(() => view.setMoved(false));
		});

	const pinch = Gesture.Pinch()
		.withTestId('map-pinch')
		.runOnJS(true)
		.onChange(({ scaleChange, focalX, focalY }) =>
			view.zoomBy(scaleChange, { x: focalX, y: focalY }),
		);

	return Gesture.Simultaneous(drag, pinch);
}
