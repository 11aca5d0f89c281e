import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

const SCROLL_TICK_MS = 16;
// The list scrolls by this share of how far the tile hangs over an edge.
const SCROLL_RATE = 0.25;

const clamp = (value, min, max) => Math.max(min, Math.min(max, value));

/** Carries a tile over a grid of squares. `places` is `{from, to}` meanwhile. */
export function useTileDrag({ list, count, columns, onDrop }) {
	const [area, setArea] = useState({ width: 0, height: 0 });
	const [places, setPlaces] = useState(null);
	const [corner] = useState(() => new Animated.ValueXY());
	const held = useRef(null);
	const side = area.width / columns;

	const scrolled = () => list.current.getAbsoluteLastScrollOffset();

	function aim() {
		const { from, x, y } = held.current;
		const column = clamp(Math.round(x / side), 0, columns - 1);
		const row = Math.max(0, Math.round((y + scrolled()) / side));
		const to = Math.min(row * columns + column, count - 1);
		if (to !== held.current.to) setPlaces({ from, to });
		held.current.to = to;
		corner.setValue({ x, y });
	}

	function scrollAtEdge() {
		const { y, startY } = held.current;
		// A tile that began half out of sight must be pushed further to scroll.
		const over =
			Math.min(0, y - Math.min(0, startY)) +
			Math.max(0, y - Math.max(area.height - side, startY));
		if (over === 0) return;
		const end = Math.max(0, Math.ceil(count / columns) * side - area.height);
		const offset = clamp(scrolled() + over * SCROLL_RATE, 0, end);
		list.current.scrollToOffset({ offset, animated: false });
		aim();
	}

	useEffect(() => () => clearInterval(held.current?.timer), []);

	return {
		places,
		liftedStyle: { width: side, transform: corner.getTranslateTransform() },
		onLayout: ({ nativeEvent }) => setArea(nativeEvent.layout),
		lift(from) {
			if (held.current) return;
			const x = (from % columns) * side;
			const y = Math.floor(from / columns) * side - scrolled();
			const timer = setInterval(scrollAtEdge, SCROLL_TICK_MS);
			held.current = { from, x, y, startX: x, startY: y, timer };
			aim();
		},
		carry({ translationX, translationY }) {
			if (!held.current) return;
			held.current.x = held.current.startX + translationX;
			held.current.y = held.current.startY + translationY;
			aim();
		},
		release(isDropped) {
			if (!held.current) return;
			const { from, to, timer } = held.current;
			clearInterval(timer);
			held.current = null;
			setPlaces(null);
			if (isDropped && from !== to) onDrop(from, to);
		},
	};
}
