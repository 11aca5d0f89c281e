import { RuleError } from '../RuleError.js';

const WINDOW_BYTES = 64 * 1024;

export const viewOf = bytes =>
	new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const textAt = (bytes, start, length) =>
	String.fromCharCode(...bytes.subarray(start, start + length));

export const damaged = () =>
	new RuleError('image_unreadable', 'This image is damaged.');

export const cutShort = details =>
	new RuleError(
		'image_truncated',
		'This file is incomplete: it ends before the picture does. Copy it from the camera again.',
		details,
	);

/**
 * Reads exactly `length` bytes or refuses the file. Headers are many small
 * neighbours, so they are served from one window of the file.
 */
export function exactReader(source) {
	let start = 0;
	let window = new Uint8Array(0);
	return async (position, length) => {
		if (position + length > source.size) throw cutShort();
		if (position < start || position + length > start + window.length) {
			start = position;
			window = await source.read(
				position,
				Math.min(Math.max(length, WINDOW_BYTES), source.size - position),
			);
		}
		return window.subarray(position - start, position - start + length);
	};
}

const lastIndexOfMark = (bytes, mark) => {
	const last = mark.length - 1;
	let at = bytes.lastIndexOf(mark[last]);
	while (at >= last) {
		const start = at - last;
		if (mark.every((byte, i) => bytes[start + i] === byte)) return start;
		at = bytes.lastIndexOf(mark[last], at - 1);
	}
	return -1;
};

/**
 * Where `mark` last occurs after `from`, or -1. Cameras append data after a
 * picture's end mark, so the search goes on backwards in growing steps.
 */
export async function findLast(source, mark, from) {
	let step = WINDOW_BYTES;
	for (let end = source.size; end - from >= mark.length;) {
		const start = Math.max(from, end - step);
		const at = lastIndexOfMark(await source.read(start, end - start), mark);
		if (at >= 0) return start + at;
		end = start + mark.length - 1;
		step = Math.min(step * 4, 16 * WINDOW_BYTES);
	}
	return -1;
}
