import { BLACK_OFFSET, gapAt } from './layers.js';
import { LeastSquares, trust } from './LeastSquares.js';

const SAMPLE_STRIDE = 13;
const DARKEST_TONE = Math.log(16 + BLACK_OFFSET);
// In tones: 0.29 is one stop. Each round trusts large gaps less.
const GAP_SCALES = [1, 0.1, 0.03, 0.015];
const PRIOR_WEIGHT = 0.01;
const LOCAL_GAP_SCALE = 0.08;
const LOCAL_BLUR_RADIANS = 0.04;

/** Places that two layers both show well, as `[a, slotInA, b, slotInB]`. */
function sharedSpots(layers, grid) {
	const spots = [];
	for (let node = 0; node < grid.size; node += SAMPLE_STRIDE) {
		const seen = [];
		layers.forEach(({ slots, isClipped, tones }, index) => {
			const slot = slots[node];
			if (slot < 0 || isClipped[slot]) return;
			if (tones[3 * slot + 1] < DARKEST_TONE) return;
			for (const other of seen) spots.push([...other, index, slot]);
			seen.push([index, slot]);
		});
	}
	return spots;
}

/** For one colour: each layer's exposure, then two terms of the lens's falloff. */
function solveColour(layers, spots, grid, colour) {
	const count = layers.length;
	let answer = new Float64Array(count + 2);
	for (const scale of GAP_SCALES) {
		const system = new LeastSquares(count + 2);
		answer.forEach((_, i) => system.add([i], [1], 0, PRIOR_WEIGHT));
		for (const [a, slotA, b, slotB] of spots) {
			const p = layers[a].offCentre[slotA];
			const q = layers[b].offCentre[slotB];
			const unknowns = [a, b, count, count + 1];
			const factors = [1, -1, p - q, p * p - q * q];
			const gap =
				layers[a].tones[3 * slotA + colour] -
				layers[b].tones[3 * slotB + colour];
			let error = gap;
			for (let k = 0; k < 4; k++) error -= factors[k] * answer[unknowns[k]];
			const row = layers[a].nodes[slotA] / grid.columns;
			const area = Math.abs(Math.sin(row * grid.step));
			system.add(unknowns, factors, gap, area * trust(error, scale));
		}
		answer = system.solve();
	}
	return answer;
}

/**
 * Takes each frame's exposure and white balance, and the lens's dark corners,
 * out of the layers' `tones`. What was added is kept as each layer's `lifts`.
 */
export function evenExposure(layers, grid) {
	const spots = sharedSpots(layers, grid);
	const answers = [0, 1, 2].map(c => solveColour(layers, spots, grid, c));
	layers.forEach((layer, index) => {
		layer.lifts = new Float32Array(layer.tones.length);
		answers.forEach((answer, c) => {
			const [linear, square] = answer.subarray(layers.length);
			layer.offCentre.forEach((off, slot) => {
				const lift = -answer[index] - (linear + square * off) * off;
				layer.lifts[3 * slot + c] = lift;
				layer.tones[3 * slot + c] += lift;
			});
		});
	});
}

/**
 * The red, green and blue gains of a layer at each node of the grid. They hold
 * its `lifts`, and a smooth pull towards the blend that hides what those cannot
 * explain, such as flare or a phone's local tone mapping.
 */
export function gainsOf(layer, blend, grid, [weights, ...gains]) {
	const { nodes, tones, lifts, band } = layer;
	const radius = Math.round(LOCAL_BLUR_RADIANS / grid.step);
	const smooth = values =>
		grid.blur(grid.blur(values, radius, band), radius, band);
	weights.fill(0);
	// A large gap is an object out of place, not a difference of light.
	nodes.forEach((node, slot) => {
		weights[node] = trust(gapAt(layer, slot, blend), LOCAL_GAP_SCALE);
	});
	gains.forEach((pulls, c) => {
		pulls.fill(0);
		nodes.forEach((node, slot) => {
			const gap = blend.tones[3 * node + c] - tones[3 * slot + c];
			pulls[node] = weights[node] * gap;
		});
		smooth(pulls);
	});
	smooth(weights);
	gains.forEach((pulls, c) => {
		nodes.forEach((node, slot) => {
			pulls[node] = Math.exp(lifts[3 * slot + c] + pulls[node] / weights[node]);
		});
	});
	return gains;
}
