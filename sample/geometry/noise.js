import { mix } from './vectors.js';

/** A repeatable value in 0..1 for a pair of integers. */
export function hash(x, y = 0) {
	let bits = Math.imul(x, 374761393) + Math.imul(y, 668265263) + 1013904223;
	bits = Math.imul(bits ^ (bits >>> 13), 1274126177);
	bits = Math.imul(bits ^ (bits >>> 16), 2246822519);
	return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
}

export function randomFrom(seed) {
	let drawn = 0;
	return (low = 0, high = 1) => mix(low, high, hash(seed, drawn++));
}

const ease = share => share * share * (3 - 2 * share);

export function noise(x, y) {
	const [column, row] = [Math.floor(x), Math.floor(y)];
	const along = line =>
		mix(hash(column, line), hash(column + 1, line), ease(x - column));
	return mix(along(row), along(row + 1), ease(y - row));
}

export function clouds(x, y, octaves = 4) {
	let sum = 0;
	for (let octave = 0; octave < octaves; octave++) {
		const size = 2 ** octave;
		sum += noise(x * size + octave * 17, y * size + octave * 31) / size;
	}
	return sum / (2 - 2 ** (1 - octaves));
}
