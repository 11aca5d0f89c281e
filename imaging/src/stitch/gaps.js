import { BLACK_OFFSET } from './layers.js';
import { eachCellRow } from './paint.js';
import { CELL } from './SphereGrid.js';

const FADE_NODES = 3;
// How much less each doubling of the distance counts.
const FALLOFF = 0.1;

/** Red, green and blue for every node, from ever wider blurs of what is known. */
function spreadColours(blend, grid) {
	const field = valueAt =>
		Float32Array.from(blend.weights, (weight, node) =>
			weight > 0 ? valueAt(node) : 0,
		);
	const blurred = [
		field(() => 1),
		...[0, 1, 2].map(c =>
			field(node => Math.exp(blend.tones[3 * node + c]) - BLACK_OFFSET),
		),
	];
	const sums = blurred.map(() => new Float32Array(grid.size));
	for (let radius = 2, say = 1; radius < 2 * grid.rows; radius *= 2) {
		blurred.forEach((values, k) => {
			grid.blur(values, radius);
			for (let i = 0; i < grid.size; i++) sums[k][i] += say * values[i];
		});
		say *= FALLOFF;
	}
	const [weights, ...colours] = sums;
	return colours.map(sum => sum.map((value, node) => value / weights[node]));
}

/**
 * Fades what no frame shows into the colours around it, and makes the panorama
 * opaque. Gives the share of the sphere that was missing.
 */
export function fillGaps({ data }, blend, grid) {
	const missing = blend.weights.map(weight => weight === 0);
	let [missingArea, area] = [0, 0];
	for (let node = 0; node < grid.size; node++) {
		const size = Math.sin(Math.floor(node / grid.columns) * grid.step);
		missingArea += missing[node] * size;
		area += size;
	}

	if (missing.includes(1)) {
		const cover = grid
			.blur(missing.slice(), FADE_NODES)
			.map((near, node) => Math.max(missing[node], near > 0.01 ? 2 * near : 0));
		const fields = [cover, ...spreadColours(blend, grid)];
		eachCellRow(grid, fields, (start, values, steps) => {
			for (let i = 0, at = start; i < CELL; i++, at += 4) {
				const share = data[at + 3] ? Math.min(1, values[0] + i * steps[0]) : 1;
				for (let c = 0; c < 3; c++) {
					const level = values[1 + c] + i * steps[1 + c];
					data[at + c] += share * (level - data[at + c]);
				}
			}
		});
	}
	for (let at = 3; at < data.length; at += 4) data[at] = 255;
	return missingArea / area;
}
