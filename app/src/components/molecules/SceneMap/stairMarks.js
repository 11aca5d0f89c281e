import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { sizes } from '@/theme';

const ROOM_ENOUGH = 1.5 * sizes.target;
// Upper ones first, as a pin's name is mostly below it.
const CORNERS = [
	[1, -1],
	[-1, -1],
	[1, 1],
	[-1, 1],
];

/** The corner of `pin` that is clearest of the `taken` places and the box's edges. */
function freeCorner(pin, taken, box) {
	const others = taken.filter(other => other !== pin);
	const clearance = ({ x, y }) =>
		Math.min(
			ROOM_ENOUGH,
			2 * Math.min(x, y, box.width - x, box.height - y),
			...others.map(other => Math.hypot(other.x - x, other.y - y)),
		);
	return CORNERS.map(([dx, dy]) => ({
		x: pin.x + dx * sizes.target,
		y: pin.y + dy * sizes.target,
	})).sort((p, q) => clearance(q) - clearance(p))[0];
}

/** For each proposal that leaves the floor, a mark on screen that stands for its far end. */
export function stairMarks({ floors, scenes }, proposals, pins, box) {
	const pinById = new Map(pins.map(pin => [pin.id, pin]));
	const sceneOf = ({ sceneId }) => scenes.find(({ id }) => id === sceneId);
	const storeyOf = end =>
		floors.findIndex(({ id }) => id === sceneOf(end).floorId);
	const marks = [];
	for (const { id, a, b } of proposals) {
		if (pinById.has(a.sceneId) === pinById.has(b.sceneId)) continue;
		const [here, there] = pinById.has(a.sceneId) ? [a, b] : [b, a];
		const from = pinById.get(here.sceneId);
		marks.push({
			id,
			from,
			name: sceneOf(there).name,
			icon: storeyOf(there) > storeyOf(here) ? ArrowUp : ArrowDown,
			...freeCorner(from, [...pins, ...marks], box),
		});
	}
	return marks;
}
