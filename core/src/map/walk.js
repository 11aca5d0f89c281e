import { RADIANS, wrapYaw } from '../sphere.js';

// Positions here are in doorways: a link is about 1 long. Y grows downward.

const SHORTEST = 0.7;
const LONGEST = 2;
const SETTLING_ROUNDS = 16;

/** A room seen only from its own side goes where its neighbour has space. */
function freestBearing(taken) {
	const sorted = taken.map(wrapYaw).sort((a, b) => a - b);
	let [widest, middle] = [0, 0];
	sorted.forEach((bearing, index) => {
		const gap = (sorted[index + 1] ?? sorted[0] + 360) - bearing;
		if (gap > widest) [widest, middle] = [gap, bearing + gap / 2];
	});
	return middle;
}

const edgeBetween = (from, to, bearing) => ({
	from,
	to,
	dx: Math.sin(bearing * RADIANS),
	dy: -Math.cos(bearing * RADIANS),
});

/** Closes loops: links keep their directions and give way in length. */
function settle(edges) {
	for (let round = 0; round < SETTLING_ROUNDS; round++) {
		for (const { from, to, dx, dy } of edges) {
			const x = to.x - from.x;
			const y = to.y - from.y;
			const along = x * dx + y * dy;
			const length =
				along < SHORTEST ? SHORTEST : along > LONGEST ? LONGEST : along;
			const pullX = (dx * length - x) / 3;
			const pullY = (dy * length - y) / 3;
			from.x -= pullX;
			from.y -= pullY;
			to.x += pullX;
			to.y += pullY;
		}
	}
}

/**
 * Places every room that links join to `root`, by walking the links.
 * A room's `links` map each neighbouring room to the yaw at which it is seen,
 * or to null where only the neighbour has a hotspot.
 */
export function walkFrom(root) {
	const group = new Set([Object.assign(root, { x: 0, y: 0, heading: 0 })]);
	const left = new Set();
	const edges = [];
	for (const room of group) {
		const taken = [...room.links.values()]
			.filter(yaw => yaw !== null)
			.map(yaw => room.heading + yaw);
		for (const [next, yaw] of room.links) {
			if (left.has(next)) continue;
			const yawBack = next.links.get(room);
			const isPlaced = group.has(next);
			let bearing = room.heading + yaw;
			if (yaw === null) {
				bearing = isPlaced
					? next.heading + yawBack + 180
					: freestBearing(taken);
				taken.push(bearing);
			}
			const edge = edgeBetween(room, next, bearing);
			edges.push(edge);
			if (isPlaced) continue;
			next.x = room.x + edge.dx;
			next.y = room.y + edge.dy;
			next.heading =
				bearing - (yawBack === null ? next.scene.initialYaw : yawBack + 180);
			group.add(next);
		}
		left.add(room);
	}
	if (edges.length >= group.size) settle(edges);
	return [...group];
}
