// A furnished room to photograph, in metres from the middle of a capture.
import { RADIANS, rotate, rotation, toVector } from '@tours/core/sphere';

const box = (low, high, colour) => ({ low, high, colour });

const WALLS = box([-2.2, -1.5, -1.8], [1.7, 1.1, 2.6], [214, 205, 190]);
const FURNITURE = [
	box([-0.9, -1.5, 1.7], [1, -0.7, 2.6], [70, 110, 150]),
	box([-0.5, -0.2, 2.56], [0.6, 0.5, 2.6], [200, 120, 70]),
	box([-2.2, -1.5, -0.6], [-1.7, 0.5, 0.7], [150, 105, 65]),
	box([0.7, -0.82, -1.2], [1.5, -0.75, -0.1], [175, 140, 90]),
	box([1, -1.5, -0.75], [1.2, -0.82, -0.55], [90, 70, 50]),
	box([1.66, -1.5, 0.5], [1.7, 0.55, 1.4], [120, 140, 110]),
	box([-1, -0.5, -1.8], [0.4, 0.7, -1.77], [170, 200, 225]),
	box([-1.2, -1.5, 1.2], [-1.12, 0.3, 1.28], [50, 50, 55]),
];

function hash(x, y) {
	const mixed = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1);
	return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

/** Smooth noise from -0.5 to 0.5, with one bump a unit. */
function noise(u, v) {
	const [x, y] = [Math.floor(u), Math.floor(v)];
	const along = row =>
		hash(x, row) + (u - x) * (hash(x + 1, row) - hash(x, row));
	return along(y) + (v - y) * (along(y + 1) - along(y)) - 0.5;
}

function trace(from, ray, boxes) {
	let hit = { distance: Infinity };
	for (const solid of boxes) {
		let [enter, leave, enterAxis, leaveAxis] = [-Infinity, Infinity, 0, 0];
		for (let axis = 0; axis < 3; axis++) {
			const low = (solid.low[axis] - from[axis]) / ray[axis];
			const high = (solid.high[axis] - from[axis]) / ray[axis];
			if (Math.min(low, high) > enter) {
				enter = Math.min(low, high);
				enterAxis = axis;
			}
			if (Math.max(low, high) < leave) {
				leave = Math.max(low, high);
				leaveAxis = axis;
			}
		}
		const distance = solid === WALLS ? leave : enter;
		if (enter < leave && distance > 0 && distance < hit.distance) {
			hit = { distance, solid, axis: solid === WALLS ? leaveAxis : enterAxis };
		}
	}
	return hit;
}

function draw({ width, height, position = [0, 0, 0], isBare }, rayAt) {
	const data = new Uint8ClampedArray(4 * width * height).fill(255);
	const boxes = isBare ? [WALLS] : [WALLS, ...FURNITURE];
	for (let i = 0; i < width * height; i++) {
		const ray = rayAt((i % width) + 0.5, Math.floor(i / width) + 0.5);
		const { distance, solid, axis } = trace(position, ray, boxes);
		const along = k => position[k % 3] + distance * ray[k % 3] + 7 * axis;
		const [u, v] = [along(axis + 1), along(axis + 2)];
		const isFloor = solid === WALLS && axis === 1 && ray[1] < 0;
		const pattern = noise(5 * u, 5 * v) + noise(17 * u, 17 * v) / 2;
		const joint = isFloor && (u % 0.4 < 0.02 || v % 0.4 < 0.02) ? 0.5 : 1;
		const marks = isBare ? 1 : joint * (1 + 0.3 * pattern);
		const light = marks * [0.86, isFloor ? 0.6 : 1.05, 0.96][axis];
		for (let c = 0; c < 3; c++) data[4 * i + c] = solid.colour[c] * light;
	}
	return { data, width, height };
}

/**
 * RGBA pixels of the room from `position`, with `fov` degrees across `width`.
 * A room that `isBare` has flat paint and no furniture.
 */
export function photographRoom({ pose, fov, ...view }) {
	const turn = rotation(pose);
	const focal = view.width / 2 / Math.tan((fov * RADIANS) / 2);
	return draw(view, (x, y) =>
		rotate(turn, [x - view.width / 2, view.height / 2 - y, focal]),
	);
}

/** What a perfect stitch would be. */
export const panoramaOfRoom = ({ width, ...view }) =>
	draw({ ...view, width, height: width / 2 }, (x, y) =>
		toVector({ yaw: (360 * x) / width - 180, pitch: 90 - (360 * y) / width }),
	);
