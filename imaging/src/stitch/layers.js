import { sampleColour } from './sampleColour.js';

// sRGB is a power of (level + this), so exposure only scales that sum.
export const BLACK_OFFSET = 14.025;

const CLIPPED_LEVEL = 250;

/**
 * A frame on the grid. For each of its `nodes` it has a `depth` (0 at the
 * frame's edge, 1 in its middle), a squared distance `offCentre` (1 in a
 * corner), whether it `isClipped`, and three `tones`: the logarithms of red,
 * green and blue, so that a change of exposure adds to them. `slots` gives each
 * node of the grid its place in those lists, or -1.
 */
export function layerOf({ camera, thumbnail }, grid) {
	const { halfWidth, halfHeight } = camera;
	const [nodes, depth, offCentre, isClipped, tones] = [[], [], [], [], []];
	const slots = new Int32Array(grid.size).fill(-1);
	const colour = new Float64Array(3);
	grid.project(camera, (node, inside, point) => {
		if (inside <= 0) return;
		const u = point[0];
		const v = point[1];
		const x = (0.5 + u / halfWidth / 2) * thumbnail.width - 0.5;
		const y = (0.5 - v / halfHeight / 2) * thumbnail.height - 0.5;
		sampleColour(thumbnail, x, y, colour);
		slots[node] = nodes.push(node) - 1;
		depth.push(inside);
		offCentre.push((u * u + v * v) / (halfWidth ** 2 + halfHeight ** 2));
		isClipped.push(Math.max(colour[0], colour[1], colour[2]) > CLIPPED_LEVEL);
		for (let c = 0; c < 3; c++) {
			tones.push(Math.log(Math.max(0, colour[c]) + BLACK_OFFSET));
		}
	});
	return {
		slots,
		band: grid.bandOf(camera),
		nodes: Int32Array.from(nodes),
		depth: Float32Array.from(depth),
		offCentre: Float32Array.from(offCentre),
		isClipped: Uint8Array.from(isClipped),
		tones: Float32Array.from(tones),
	};
}

/** The `tones` of all layers, feathered widely, and the `weights` behind them. */
export function blendLayers(layers, grid) {
	const tones = new Float32Array(3 * grid.size);
	const weights = new Float32Array(grid.size);
	for (const layer of layers) {
		layer.nodes.forEach((node, slot) => {
			const weight = layer.depth[slot] * (layer.isClipped[slot] ? 0.1 : 1);
			weights[node] += weight;
			for (let c = 0; c < 3; c++) {
				const gap = layer.tones[3 * slot + c] - tones[3 * node + c];
				tones[3 * node + c] += (gap * weight) / weights[node];
			}
		});
	}
	return { tones, weights };
}

/** How far a layer is from the blend at one of its slots, in its worst colour. */
export function gapAt({ tones, nodes }, slot, blend) {
	let gap = 0;
	for (let c = 0; c < 3; c++) {
		const blended = blend.tones[3 * nodes[slot] + c];
		gap = Math.max(gap, Math.abs(tones[3 * slot + c] - blended));
	}
	return gap;
}
