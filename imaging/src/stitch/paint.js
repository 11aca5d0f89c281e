import { BLACK_OFFSET } from './layers.js';
import { sampleColour } from './sampleColour.js';
import { CELL } from './SphereGrid.js';

// While frames are painted, a pixel's alpha holds the weight that it has so far.
const FULL_WEIGHT = 200;

/**
 * Calls `paintRow(at, values, steps)` for each row of each cell in which the
 * first of `fields` is not zero. `values` are the fields at the row's first
 * pixel, which is `data[at]`; they change by `steps` with each pixel.
 */
export function eachCellRow(grid, fields, paintRow) {
	const { columns, rows } = grid;
	const [mask] = fields;
	const values = new Float64Array(fields.length);
	const steps = new Float64Array(fields.length);
	for (let row = 0; row < rows - 1; row++) {
		for (let column = 0; column < columns; column++) {
			const a = row * columns + column;
			const b = row * columns + ((column + 1) % columns);
			if (!(mask[a] || mask[b] || mask[a + columns] || mask[b + columns])) {
				continue;
			}
			for (let y = 0; y < CELL; y++) {
				const down = (y + 0.5) / CELL;
				for (let k = 0; k < fields.length; k++) {
					const field = fields[k];
					const left = field[a] + down * (field[a + columns] - field[a]);
					const right = field[b] + down * (field[b + columns] - field[b]);
					steps[k] = (right - left) / CELL;
					values[k] = left + steps[k] / 2;
				}
				const at = 4 * CELL * ((row * CELL + y) * columns + column);
				paintRow(at, values, steps);
			}
		}
	}
}

/**
 * Mixes a frame's `pixels` into the panorama, by its `shares` of the grid's
 * nodes and with its `gains` there. `xs` and `ys` are working space.
 */
export function paintFrame(
	{ data },
	grid,
	{ camera, layer, pixels, shares, gains },
	[xs, ys],
) {
	const { slots } = layer;
	const outside = [];
	grid.project(camera, (node, depth, point) => {
		xs[node] = (0.5 + point[0] / camera.halfWidth / 2) * pixels.width - 0.5;
		ys[node] = (0.5 - point[1] / camera.halfHeight / 2) * pixels.height - 0.5;
		if (slots[node] < 0) outside.push(node);
	});
	// Cells on the frame's edge have corners beyond it, which borrow a gain.
	const around = [-1, 0, 1].flatMap(dy =>
		[-1, 0, 1].map(dx => dy * grid.columns + dx),
	);
	for (const node of outside) {
		const offset = around.find(by => slots[node + by] >= 0);
		for (const gain of gains) gain[node] = offset ? gain[node + offset] : 1;
	}

	const colour = new Float64Array(3);
	eachCellRow(grid, [shares, xs, ys, ...gains], (start, values, steps) => {
		for (let i = 0, at = start; i < CELL; i++, at += 4) {
			const weight = Math.ceil(FULL_WEIGHT * (values[0] + i * steps[0]));
			if (weight <= 0) continue;
			const x = values[1] + i * steps[1];
			sampleColour(pixels, x, values[2] + i * steps[2], colour);
			const share = weight / (weight + data[at + 3]);
			for (let c = 0; c < 3; c++) {
				const gain = values[3 + c] + i * steps[3 + c];
				const level = (colour[c] + BLACK_OFFSET) * gain - BLACK_OFFSET;
				data[at + c] += share * (Math.min(255, level) - data[at + c]);
			}
			data[at + 3] += weight;
		}
	});
}
