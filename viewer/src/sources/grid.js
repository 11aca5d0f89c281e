// A patch is one texture and its place:
//   key      names its pixels
//   load     ({signal, priority}) => Promise<ImageBitmap>
//   centre   the direction that its box is measured from
//   box      [left, top, right, bottom]: radians, or tangents if `isFlat`
//   span     what the texture covers, where that is more than the box
//   isWhole  it covers the sphere     isLevel  it is already levelled
//   isDecal  it lies over the picture isSpare  drawn if at hand, not fetched

const EDGE_SAMPLES = 40;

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
		box: exact.map(toRadians),
		span: padded.map(toRadians),
	};
}

/** `[column, row]` of each tile that crosses the screen's edge or lies inside. */
export function visibleTiles({ width, height, side, columns, rows }, camera) {
	const seen = new Set();
	for (let step = 0; step <= EDGE_SAMPLES; step++) {
		const along = (2 * step) / EDGE_SAMPLES - 1;
		for (const edge of [-1, 1]) {
			for (const { yaw, pitch } of [
				camera.pointAt(along, edge),
				camera.pointAt(edge, along),
			]) {
				const column = Math.floor((((yaw / 360 + 0.5) % 1) * width) / side);
				const row = Math.floor(((0.5 - pitch / 180) * height) / side);
				seen.add(Math.min(row, rows - 1) * columns + column);
			}
		}
	}
	const tiles = [];
	for (let row = 0; row < rows; row++) {
		for (let column = 0; column < columns; column++) {
			const corner = camera.positionOf({
				yaw: ((column * side) / width - 0.5) * 360,
				pitch: (0.5 - (row * side) / height) * 180,
			});
			const isInside = corner.every(offset => Math.abs(offset) <= 1);
			if (isInside || seen.has(row * columns + column))
				tiles.push([column, row]);
		}
	}
	return tiles;
}

/** Of levels from coarse to fine, those up to the first that is fine enough. */
export const levelsUpTo = (levels, density) =>
	levels.filter((_, index) => !(levels[index - 1]?.density >= density));
