import { exactReader, textAt, viewOf } from './bytes.js';
import { MOST_CHUNKS } from './tags.js';

// An index at the front points at metadata that may lie behind the picture.
const MOST_INDEXED_BYTES = 16 * 1024 * 1024;

async function hasAllBoxes(source) {
	const read = exactReader(source);
	let hasPicture = false;
	let start = 0;
	for (let count = 0; count < MOST_CHUNKS && !hasPicture; count++) {
		const box = await read(start, 16);
		const view = viewOf(box);
		const [toFileEnd, wide] = [0, 1];
		let length = view.getUint32(0);
		if (length === toFileEnd) return true;
		if (length === wide)
			length = view.getUint32(8) * 2 ** 32 + view.getUint32(12);
		hasPicture = textAt(box, 4, 4) === 'mdat';
		start += length;
	}
	return hasPicture && start <= source.size;
}

const container = (format, brands) => ({
	format,
	matches: head =>
		textAt(head, 4, 4) === 'ftyp' && brands.includes(textAt(head, 8, 4)),

	// The size is the main picture's property, which the tag reader finds.
	open: async source => ({
		metadata: await source.read(0, Math.min(source.size, MOST_INDEXED_BYTES)),
		isWhole: () => hasAllBoxes(source),
	}),
});

export const heic = container('heic', ['heic', 'heix', 'heim', 'heis', 'mif1']);
export const avif = container('avif', ['avif']);
