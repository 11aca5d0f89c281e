import { concatBytes } from '@noble/hashes/utils';
import { damaged, exactReader, textAt, viewOf } from './bytes.js';
import { MOST_CHUNKS, MOST_METADATA_BYTES } from './tags.js';

const FIRST_CHUNK = 12;

// Each takes a view of the file's first 30 bytes.
const sizeReaders = new Map(
	Object.entries({
		'VP8 ': view => ({
			width: view.getUint16(26, true) & 0x3fff,
			height: view.getUint16(28, true) & 0x3fff,
		}),
		VP8L: view => ({
			width: (view.getUint32(21, true) & 0x3fff) + 1,
			height: ((view.getUint32(21, true) >>> 14) & 0x3fff) + 1,
		}),
		VP8X: view => ({
			width: (view.getUint32(23, true) >>> 8) + 1,
			height: (view.getUint32(26, true) >>> 8) + 1,
		}),
	}),
);

async function metadataChunks(read, end) {
	const kept = new Map();
	let start = FIRST_CHUNK;
	for (let count = 0; count < MOST_CHUNKS && start + 8 <= end; count++) {
		const chunk = await read(start, 8);
		const type = textAt(chunk, 0, 4);
		const length = viewOf(chunk).getUint32(4, true) + 8;
		const padding = new Uint8Array(length % 2);
		const fits = length <= MOST_METADATA_BYTES && start + length <= end;
		if (['EXIF', 'XMP '].includes(type) && fits && !kept.has(type)) {
			kept.set(type, concatBytes(await read(start, length), padding));
		}
		start += length + padding.length;
	}
	return kept.values();
}

export const webp = {
	format: 'webp',
	matches: head =>
		textAt(head, 0, 4) === 'RIFF' && textAt(head, 8, 4) === 'WEBP',

	async open(source) {
		const read = exactReader(source);
		const header = await read(0, 30);
		const readSize = sizeReaders.get(textAt(header, FIRST_CHUNK, 4));
		if (!readSize) throw damaged();
		const end = viewOf(header).getUint32(4, true) + 8;
		return {
			...readSize(viewOf(header)),
			metadata: concatBytes(
				header.subarray(0, FIRST_CHUNK),
				...(await metadataChunks(read, Math.min(end, source.size))),
			),
			isWhole: async () => end <= source.size,
		};
	},
};
