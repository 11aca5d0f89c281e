import { RADIANS } from '@tours/core/sphere';
import { sizes } from '@/theme';

// Each kind of shape is one SVG path, so a crowded floor costs few views.

export const dots = (pins, radius) =>
	pins
		.map(({ x, y }) => {
			const arc = `a${radius} ${radius} 0 1 0`;
			return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
		})
		.join('');

export const line = (a, b) => `M${a.x} ${a.y}L${b.x} ${b.y}`;

/** One line for each pair of pins that `links` join, split by direction. */
export function lines(links, pinById) {
	const pairs = new Set(
		links.map(link => `${link.sceneId} ${link.targetSceneId}`),
	);
	const paths = { twoWay: '', oneWay: '' };
	for (const pair of pairs) {
		const [from, to] = pair.split(' ');
		const [a, b] = [pinById.get(from), pinById.get(to)];
		const isTwoWay = pairs.has(`${to} ${from}`);
		if (!a || !b || (isTwoWay && from > to)) continue;
		paths[isTwoWay ? 'twoWay' : 'oneWay'] += line(a, b);
	}
	return paths;
}

/** `{id, from, to}` for each proposal that has both its pins on this floor. */
export function proposedLines(proposals, pins) {
	const pinById = new Map(pins.map(pin => [pin.id, pin]));
	return proposals.flatMap(({ id, a, b }) => {
		const [from, to] = [pinById.get(a.sceneId), pinById.get(b.sceneId)];
		return from && to ? { id, from, to } : [];
	});
}

// Kept free of pins' buttons on each side of a proposed line's middle.
const LINE_REACH = 14;

/** Half the side of a pin's button, which gives way to a short line but keeps its dot. */
export function pinReach({ x, y }, proposed, radius) {
	const room = proposed.map(
		({ from, to }) =>
			Math.max(
				Math.abs((from.x + to.x) / 2 - x),
				Math.abs((from.y + to.y) / 2 - y),
			) - LINE_REACH,
	);
	return Math.max(radius, Math.min(sizes.target / 2, ...room));
}

export function cone({ x, y }, bearing, length) {
	const [left, right] = [-32, 32].map(side => {
		const angle = (bearing + side) * RADIANS;
		return `${x + length * Math.sin(angle)} ${y - length * Math.cos(angle)}`;
	});
	return `M${x} ${y}L${left}A${length} ${length} 0 0 1 ${right}Z`;
}

const CAPTION = { letter: 6.6, padding: 6, widest: 104, height: 16, icon: 13 };

const overlap = (a, b) =>
	a.left < b.left + b.width &&
	b.left < a.left + a.width &&
	a.top < b.top + b.height &&
	b.top < a.top + a.height;

// Half the width of a proposed line.
const LINE_EDGE = 2;

/** A line misses a box if they lie apart across, down, or square to the line. */
function crosses({ from, to }, { left, top, width, height }) {
	const [halfX, halfY] = [width / 2 + LINE_EDGE, height / 2 + LINE_EDGE];
	const [runX, runY] = [(to.x - from.x) / 2, (to.y - from.y) / 2];
	const offX = from.x + runX - (left + width / 2);
	const offY = from.y + runY - (top + height / 2);
	return (
		Math.abs(offX) < halfX + Math.abs(runX) &&
		Math.abs(offY) < halfY + Math.abs(runY) &&
		Math.abs(offX * runY - offY * runX) <
			halfX * Math.abs(runY) + halfY * Math.abs(runX)
	);
}

/** A box beside each pin for its name, by id, where one hides no pin, name or proposal. */
export function captionBoxes({ pins, proposed, stairs, radius, box }) {
	const keptClear = [...proposed, ...stairs.map(to => ({ from: to.from, to }))];
	const taken = [...pins, ...stairs].map(({ x, y }) => ({
		left: x - radius,
		top: y - radius,
		width: 2 * radius,
		height: 2 * radius,
	}));
	const isFree = place =>
		place.left >= 0 &&
		place.top >= 0 &&
		place.left + place.width <= box.width &&
		place.top + place.height <= box.height &&
		!taken.some(other => overlap(place, other)) &&
		!keptClear.some(proposal => crosses(proposal, place));

	const boxes = new Map();
	for (const { id, x, y, name, icons, crowded } of pins) {
		const { letter, padding, widest, height, icon } = CAPTION;
		const width =
			Math.min(widest, name.length * letter + padding) + icons.length * icon;
		const reach = radius + 2;
		const sides = [
			[0, 1, x - width / 2, y + reach],
			[0, -1, x - width / 2, y - reach - height],
			[1, 0, x + reach, y - height / 2],
			[-1, 0, x - reach - width, y - height / 2],
		];
		const corners = [
			[1, 1, x + reach, y + reach],
			[-1, 1, x - reach - width, y + reach],
			[1, -1, x + reach, y - reach - height],
			[-1, -1, x - reach - width, y - reach - height],
		];
		// The side that faces away from the pin's links comes first.
		const crowding = ([dx, dy]) => dx * crowded.x + dy * crowded.y;
		const place = [sides, corners]
			.flatMap(some => some.sort((a, b) => crowding(a) - crowding(b)))
			.map(([, , left, top]) => ({ left, top, width, height }))
			.find(isFree);
		if (!place) continue;
		taken.push(place);
		boxes.set(id, place);
	}
	return boxes;
}
