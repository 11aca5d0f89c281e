import {
	RADIANS,
	rotate,
	rotation,
	toAngles,
	unrotate,
} from '@tours/core/sphere';

// A blur does not filter the pixels, which could be undone: it replaces them
// with a wash between 4x4 rounded average colours. Nothing finer is left.
const NODES = 4;
const COLOUR_STEP = 8;
const MOST_SAMPLES = 24;
// The edge fades outside the radius, so all that lies within it is replaced.
const FEATHER = 1.2;
const PICTURE_SIDE = 128;

const channelsOf = ({ data, width, height }) => data.length / width / height;

/** How far a blur reaches on the plane that touches the sphere at its centre. */
export const reachOf = ({ radius }) => Math.tan(radius * RADIANS) * FEATHER;

/** Small ones first, so that none shows its finer wash inside a larger one. */
export const inPaintOrder = blurs =>
	[...blurs].sort((a, b) => a.radius - b.radius);

function averageAround(overview, turn, [x, y], cell) {
	const { data, width, height } = overview;
	const channels = channelsOf(overview);
	const samples = Math.min(
		MOST_SAMPLES,
		2 + Math.ceil((cell * height) / Math.PI),
	);
	const sum = [0, 0, 0];
	for (let sample = 0; sample < samples * samples; sample++) {
		const right = x + cell * (((sample % samples) + 0.5) / samples - 0.5);
		const up =
			y + cell * ((Math.floor(sample / samples) + 0.5) / samples - 0.5);
		const { yaw, pitch } = toAngles(rotate(turn, [right, up, 1]));
		const column = Math.floor((yaw / 360 + 0.5) * width) % width;
		const row = Math.min(height - 1, Math.floor((0.5 - pitch / 180) * height));
		const at = (row * width + column) * channels;
		for (let channel = 0; channel < 3; channel++)
			sum[channel] += data[at + channel];
	}
	return sum.map(total =>
		Math.min(255, COLOUR_STEP * Math.round(total / samples ** 2 / COLOUR_STEP)),
	);
}

/**
 * Finds the colours of each `{yaw, pitch, radius}` in `overview`: the whole
 * photo at about 1024x512, as `{data, width, height}` in RGB or RGBA.
 */
export const measureBlurs = (overview, blurs) =>
	inPaintOrder(blurs).map(({ yaw, pitch, radius }) => {
		const turn = rotation({ yaw, pitch });
		const reach = reachOf({ radius });
		const cell = (2 * reach) / NODES;
		const colours = Array.from({ length: NODES * NODES }, (_, node) => {
			const middle = [node % NODES, Math.floor(node / NODES)].map(
				index => (index + 0.5) * cell - reach,
			);
			return averageAround(overview, turn, middle, cell);
		});
		return { pitch, turn, reach, colours: Float32Array.from(colours.flat()) };
	});

const smooth = share => share * share * (3 - 2 * share);
const nodeAt = offset =>
	Math.max(0, Math.min(NODES - 1.0001, ((offset + 1) * NODES) / 2 - 0.5));

/** Writes the wash at (x, y), each -1 to 1, to `colour`; returns its opacity. */
function washAt({ colours }, x, y, colour) {
	const distance = Math.sqrt(x * x + y * y);
	if (distance >= 1) return 0;
	const [across, up] = [nodeAt(x), nodeAt(y)];
	const [u, v] = [smooth(across % 1), smooth(up % 1)];
	for (let channel = 0; channel < 3; channel++) {
		const low = (Math.floor(up) * NODES + Math.floor(across)) * 3 + channel;
		const high = low + NODES * 3;
		colour[channel] =
			(colours[low] * (1 - u) + colours[low + 3] * u) * (1 - v) +
			(colours[high] * (1 - u) + colours[high + 3] * u) * v;
	}
	return smooth(Math.min(1, (1 - distance) / (1 - 1 / FEATHER)));
}

/**
 * Burns measured blurs into `pixels` (RGB or RGBA), in place. They are a whole
 * equirectangular image, or the part at `left`, `top` of one of `fullWidth` by
 * `fullHeight`; parts blurred one by one join exactly.
 */
export function burnBlurs(pixels, spots, part = {}) {
	const { data, width, height } = pixels;
	const { left = 0, top = 0, fullWidth = width, fullHeight = height } = part;
	const channels = channelsOf(pixels);
	const colour = new Float32Array(3);
	const yawOf = column =>
		((left + column + 0.5) / fullWidth - 0.5) * 2 * Math.PI;

	for (const spot of spots) {
		// Each column's level direction, and straight up, as the spot sees them.
		const level = Array.from({ length: width }, (_, column) =>
			unrotate(spot.turn, [
				Math.sin(yawOf(column)),
				0,
				Math.cos(yawOf(column)),
			]),
		);
		const zenith = unrotate(spot.turn, [0, 1, 0]);
		const angle = Math.atan(spot.reach);
		const nearest = Math.cos(angle);
		for (let row = 0; row < height; row++) {
			const pitch = (0.5 - (top + row + 0.5) / fullHeight) * Math.PI;
			if (Math.abs(pitch - spot.pitch * RADIANS) > angle) continue;
			const [cos, sin] = [Math.cos(pitch), Math.sin(pitch)];
			for (let column = 0; column < width; column++) {
				const ray = level[column];
				const ahead = ray[2] * cos + zenith[2] * sin;
				if (ahead < nearest) continue;
				const x = (ray[0] * cos + zenith[0] * sin) / ahead / spot.reach;
				const y = (ray[1] * cos + zenith[1] * sin) / ahead / spot.reach;
				const opacity = washAt(spot, x, y, colour);
				const at = (row * width + column) * channels;
				for (let channel = 0; channel < 3; channel++) {
					const old = data[at + channel];
					data[at + channel] = Math.round(
						old + (colour[channel] - old) * opacity,
					);
				}
			}
		}
	}
}

/** The same wash as a square RGBA picture, for laying over the private photo. */
export function spotPicture(spot) {
	const data = new Uint8ClampedArray(PICTURE_SIDE * PICTURE_SIDE * 4);
	const offsetOf = index => (2 * index + 1) / PICTURE_SIDE - 1;
	for (let pixel = 0; pixel < PICTURE_SIDE * PICTURE_SIDE; pixel++) {
		const x = offsetOf(pixel % PICTURE_SIDE);
		const y = -offsetOf(Math.floor(pixel / PICTURE_SIDE));
		data[pixel * 4 + 3] = 255 * washAt(spot, x, y, data.subarray(pixel * 4));
	}
	return { data, width: PICTURE_SIDE, height: PICTURE_SIDE };
}
