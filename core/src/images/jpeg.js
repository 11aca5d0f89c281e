import { concatBytes } from '@noble/hashes/utils';
import { RuleError } from '../RuleError.js';
import { damaged, exactReader, findLast, textAt, viewOf } from './bytes.js';

const START_OF_IMAGE = Uint8Array.of(0xff, 0xd8);
const END_OF_IMAGE = Uint8Array.of(0xff, 0xd9);
const START_OF_SCAN = 0xda;
const APP1 = 0xe1;
const MOST_STEPS = 20_000;
const METADATA = ['Exif\0', 'http://ns.adobe.com/xap/1.0/\0'];

const isFrame = marker =>
	marker >= 0xc0 && marker <= 0xcf && ![0xc4, 0xc8, 0xcc].includes(marker);

const hasLength = marker =>
	marker >= 0xc0 && marker < 0xff && !(marker >= 0xd0 && marker <= 0xd9);

/** Each segment up to and including the first scan's header. */
export async function* jpegSegments(source, read = exactReader(source)) {
	let start = START_OF_IMAGE.length;
	for (let step = 0; step < MOST_STEPS; step++) {
		const [lead, marker, high, low] = await read(start, 4);
		// Decoders skip padding and stray bytes between segments.
		if (lead !== 0xff || !hasLength(marker)) {
			start++;
			continue;
		}
		const end = start + 2 + Math.max(2, high * 256 + low);
		yield { marker, start, end };
		if (marker === START_OF_SCAN) return;
		start = end;
	}
	throw damaged();
}

function sizeOfFrame(marker, bytes) {
	if (bytes.length < 10) throw damaged();
	const progressive = 0xc2;
	if (marker > progressive || bytes[4] !== 8) {
		throw new RuleError(
			'image_coding',
			'This JPEG is 12-bit, lossless or arithmetic-coded, which browsers cannot show. Export it as an ordinary JPEG.',
		);
	}
	const view = viewOf(bytes);
	return { height: view.getUint16(5), width: view.getUint16(7) };
}

export const jpeg = {
	format: 'jpeg',
	matches: head => head[0] === 0xff && head[1] === 0xd8 && head[2] === 0xff,

	async open(source) {
		const read = exactReader(source);
		const metadata = new Map();
		let size, scanStart;
		for await (const { marker, start, end } of jpegSegments(source, read)) {
			scanStart = end;
			if (isFrame(marker)) {
				size ??= sizeOfFrame(marker, await read(start, end - start));
			} else if (marker === APP1) {
				const bytes = await read(start, end - start);
				const kind = METADATA.find(id => textAt(bytes, 4, id.length) === id);
				if (kind && !metadata.has(kind)) metadata.set(kind, bytes);
			}
		}
		if (!size) throw damaged();
		// No JPEG spends less than one bit on a block of 8×8 pixels.
		const leastScanBytes = Math.floor((size.width * size.height) / 64 / 8);
		return {
			...size,
			metadata: concatBytes(START_OF_IMAGE, ...metadata.values(), END_OF_IMAGE),
			isWhole: async () =>
				(await findLast(source, END_OF_IMAGE, scanStart + leastScanBytes)) >= 0,
		};
	},
};
