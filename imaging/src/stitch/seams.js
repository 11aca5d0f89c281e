import { gapAt } from './layers.js';

export const NO_LAYER = -1;

// A layer owns outright what lies this much deeper in it than in any other.
const SURE_LEAD = 0.55;
const LEAST_DEPTH = 0.08;
// The order of flooding, in steps of the queue.
const STEPS = 1024;
const PER_GAP = 4000;
const PER_LEAD = 60;
const CLIPPED_PENALTY = 40;

/** For each node: its deepest layer, the two best depths, and how layers differ. */
function survey(layers, blend, grid) {
	const deepest = new Int16Array(grid.size).fill(NO_LAYER);
	const [best, second, gaps] = [0, 1, 2].map(() => new Float32Array(grid.size));
	layers.forEach((layer, index) => {
		layer.nodes.forEach((node, slot) => {
			const depth = layer.depth[slot];
			second[node] = Math.max(second[node], Math.min(depth, best[node]));
			if (depth > best[node]) {
				best[node] = depth;
				deepest[node] = index;
			}
			gaps[node] = Math.max(gaps[node], gapAt(layer, slot, blend));
		});
	});
	return { deepest, best, second, gaps: grid.blur(gaps, 2) };
}

/**
 * The layer that shows each node. Layers flood outwards from their middles,
 * first into whatever they disagree about, so that one of them takes a
 * displaced object whole and they meet where they look alike (a watershed).
 */
export function chooseLayers(layers, blend, grid) {
	const { columns, size } = grid;
	const { deepest, best, second, gaps } = survey(layers, blend, grid);
	const owners = deepest.map((index, node) =>
		second[node] < LEAST_DEPTH || best[node] - second[node] > SURE_LEAD
			? index
			: NO_LAYER,
	);
	const queue = Array.from({ length: STEPS }, () => []);
	let top = 0;

	function offer(node, index) {
		if (node < 0 || node >= size || owners[node] !== NO_LAYER) return;
		const { slots, depth, isClipped } = layers[index];
		const slot = slots[node];
		if (slot < 0 || depth[slot] < LEAST_DEPTH) return;
		const rival = deepest[node] === index ? second[node] : best[node];
		const urgency =
			PER_GAP * gaps[node] +
			PER_LEAD * (1 + depth[slot] - rival) +
			CLIPPED_PENALTY * (1 - isClipped[slot]);
		const step = Math.min(STEPS - 1, Math.floor(urgency));
		queue[step].push(node, index);
		top = Math.max(top, step);
	}

	function spread(node) {
		const column = node % columns;
		offer(node - columns, owners[node]);
		offer(node + columns, owners[node]);
		offer(node - column + ((column + 1) % columns), owners[node]);
		offer(node - column + ((column + columns - 1) % columns), owners[node]);
	}

	owners.forEach((index, node) => index !== NO_LAYER && spread(node));
	const heads = new Int32Array(STEPS);
	while (top >= 0) {
		if (heads[top] === queue[top].length) {
			top--;
			continue;
		}
		const node = queue[top][heads[top]++];
		const index = queue[top][heads[top]++];
		if (owners[node] !== NO_LAYER) continue;
		owners[node] = index;
		spread(node);
	}
	return owners.map((index, node) =>
		index === NO_LAYER ? deepest[node] : index,
	);
}

/** Writes a layer's share of each node: its own, fading out over the seams. */
export function sharesOf(layer, index, owners, grid, shares) {
	shares.fill(0);
	for (const node of layer.nodes) shares[node] = owners[node] === index;
	grid.blur(shares, 1, layer.band);
	const { slots, depth } = layer;
	for (let node = 0; node < grid.size; node++) {
		const slot = slots[node];
		const isShown = slot >= 0 && shares[node] > 0.01;
		shares[node] *= isShown ? Math.min(1, depth[slot] / LEAST_DEPTH) : 0;
	}
	return shares;
}
