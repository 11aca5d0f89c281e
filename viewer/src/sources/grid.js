// A patch is one texture and its place:
//   key      names its pixels
//   load     ({signal, priority}) => Promise<ImageBitmap>
//   centre   the direction that its box is measured from
//   box      [left, top, right, bottom]: radians, or tangents if `isFlat`
//   span     what the texture covers, where that is more than the box
//   isWhole  it covers the sphere     isLevel  it is already levelled
//   isDecal  it lies over the picture isSpare  drawn if at hand, not fetched

import { clamp } from '../stage/camera.js';

const EDGE_SAMPLES = 40;
// A little past the screen, since a tile's edge may bulge between two samples.
const REACH = 1.005;

export const wholePatch = (key, load) => ({
	key,
	load,
	isWhole: true,
	centre: {},
	box: [-Math.PI, Math.PI / 2, Math.PI, -Math.PI / 2],
});

/** An equirectangular picture `width` wide, cut into squares of `side`. */
export function createLevel(width, side) {
	const height = Math.round(width / 2);
	const [columns, rows] = [width, height].map(size => Math.ceil(size / side));
	return { width, height, side, columns, rows, density: width / 2 / Math.PI };
}

/**
 * A tile's pixels. `padded` adds one all round, wrapping at ±180°, so that
 * filtering leaves no line between tiles.
 */
export function tileBounds({ width, height, side }, column, row) {
	const [left, top] = [column * side, row * side];
	const right = Math.min(width, left + side);
	const bottom = Math.min(height, top + side);
	return {
		exact: [left, top, right, bottom],
		padded: [
			left - 1,
			Math.max(0, top - 1),
			right + 1,
			Math.min(height, bottom + 1),
		],
	};
}

export function tilePlace(level, column, row) {
	const { exact, padded } = tileBounds(level, column, row);
	const middle = (exact[0] + exact[2]) / 2;
	const toRadians = (pixel, index) =>
		index % 2
			? (0.5 - pixel / level.height) * Math.PI
			: (pixel - middle) / level.density;
	return {
		centre: { yaw: (middle / level.width - 0.5) * 360 },
		// Neighbours overlap by half their border, so no pixel falls between them.
		box: exact.map((pixel, side) =>
			toRadians((pixel + padded[side]) / 2, side),
		),
		span: padded.map(toRadians),
	};
}

/** `[column, row]` of each tile that crosses the screen's edge or lies inside. */
export function visibleTiles({ width, height, side, columns, rows }, camera) {
	const seen = new Set();
	const see = (column, row) =>
		seen.add(
			clamp(row, 0, rows - 1) * columns + ((column + columns) % columns),
		);
	for (let step = 0; step <= EDGE_SAMPLES; step++) {
		const along = ((2 * step) / EDGE_SAMPLES - 1) * REACH;
		for (const edge of [-REACH, REACH]) {
			for (const { yaw, pitch } of [
				camera.pointAt(along, edge),
				camera.pointAt(edge, along),
			]) {
				const column = Math.floor((((yaw / 360 + 0.5) % 1) * width) / side);
				const row = Math.floor(((0.5 - pitch / 180) * height) / side);
				see(column, row);
			}
		}
	}
	for (let row = 0; row <= rows; row++) {
		for (let column = 0; column < columns; column++) {
			const corner = camera.positionOf({
				yaw: ((column * side) / width - 0.5) * 360,
				pitch: (0.5 - Math.min(1, (row * side) / height)) * 180,
			});
			if (corner.some(offset => Math.abs(offset) > REACH)) continue;
			for (const each of [0, 1, 2, 3])
				see(column - (each % 2), row - (each >> 1));
		}
	}
	return [...seen]
		.sort((a, b) => a - b)
		.map(index => [index % columns, Math.floor(index / columns)]);
}

/** Of levels from coarse to fine, those up to the first that is fine enough. */
export const levelsUpTo = (levels, density) =>
	levels.filter((_, index) => !(levels[index - 1]?.density >= density));
