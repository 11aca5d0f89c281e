// A small colour copy of a photo, turned to its room's frame, which gives the
// mean of any box at once. A pixel is half a degree.
import { blankGrey } from '../features/greyImage.js';
import { renderFace } from './faces.js';

export const VIEW_WIDTH = 720;
const HEIGHT = 296;
const STRIDE = VIEW_WIDTH + 1;
const PER_RADIAN = VIEW_WIDTH / (2 * Math.PI);

const BELT = {
	width: VIEW_WIDTH,
	height: HEIGHT,
	ray(x, y) {
		const yaw = (x + 0.5) / PER_RADIAN;
		const pitch = (HEIGHT / 2 - y - 0.5) / PER_RADIAN;
		return [Math.sin(yaw), Math.tan(pitch), Math.cos(yaw)];
	},
};

/** One channel of RGBA pixels, at half their size. */
function halfChannel({ data, width, height }, channel) {
	const half = blankGrey(width / 2, height / 2);
	const { values } = half;
	const row = 4 * width;
	for (let y = 0, i = 0; y < half.height; y++) {
		const end = i + half.width;
		for (let at = 2 * y * row + channel; i < end; at += 8) {
			values[i++] =
				(data[at] + data[at + 4] + data[at + row] + data[at + row + 4]) / 4;
		}
	}
	return half;
}

/** For each corner between pixels, the sum of all that lie above and to its left. */
function summed({ values }) {
	const sums = new Float64Array(STRIDE * (HEIGHT + 1));
	for (let y = 0; y < HEIGHT; y++) {
		let inRow = 0;
		for (let x = 0; x < VIEW_WIDTH; x++) {
			inRow += values[y * VIEW_WIDTH + x];
			sums[(y + 1) * STRIDE + x + 1] = sums[y * STRIDE + x + 1] + inRow;
		}
	}
	return sums;
}

function sumLeftOf(sums, x, top, bottom) {
	const turns = Math.floor(x / VIEW_WIDTH);
	const column = x - turns * VIEW_WIDTH;
	const wholeTurn = sums[bottom + VIEW_WIDTH] - sums[top + VIEW_WIDTH];
	return sums[bottom + column] - sums[top + column] + turns * wholeTurn;
}

/** A channel's mean between two columns, which wrap round, and two rows. */
export function meanOf(sums, left, right, top, bottom) {
	const first = Math.min(HEIGHT - 1, Math.max(0, top));
	const end = Math.max(first + 1, Math.min(HEIGHT, bottom));
	const sum =
		sumLeftOf(sums, right, first * STRIDE, end * STRIDE) -
		sumLeftOf(sums, left, first * STRIDE, end * STRIDE);
	return sum / ((right - left) * (end - first));
}

export const rowAt = pitch => Math.round(HEIGHT / 2 - pitch * PER_RADIAN);

// Noise in the deepest shadows must not pass for colour or contrast.
export const BLACK = 8;

/** A box's `[light, warmth, green]`, as logarithms, which exposure only shifts. */
export function colourOf(view, ...box) {
	const [red, green, blue] = view.map(sums =>
		Math.log(BLACK + meanOf(sums, ...box)),
	);
	return [green, red - blue, green - (red + blue) / 2];
}

/** The red, green and blue channels of an RGBA panorama, for meanOf and colourOf. */
export const viewRoom = (pixels, frame) =>
	[0, 1, 2].map(channel =>
		summed(renderFace(halfChannel(pixels, channel), frame, BELT)),
	);
