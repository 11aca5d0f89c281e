import { concatBytes } from '@noble/hashes/utils';
import { damaged, exactReader, findLast, textAt, viewOf } from './bytes.js';
import { MOST_CHUNKS, MOST_METADATA_BYTES } from './tags.js';

const SIGNATURE = '\x89PNG\r\n\x1a\n';
const END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const HEADER_BYTES = 33;

export const png = {
	format: 'png',
	matches: head => textAt(head, 0, SIGNATURE.length) === SIGNATURE,

	async open(source) {
		const read = exactReader(source);
		const header = await read(0, HEADER_BYTES);
		if (textAt(header, 12, 4) !== 'IHDR') throw damaged();
		const kept = [header];
		let room = MOST_METADATA_BYTES;
		let start = HEADER_BYTES;
		for (let count = 0; count < MOST_CHUNKS; count++) {
			const chunk = await read(start, 8);
			const type = textAt(chunk, 4, 4);
			const length = viewOf(chunk).getUint32(0) + 12;
			if (type === 'IDAT') {
				return {
					width: viewOf(header).getUint32(16),
					height: viewOf(header).getUint32(20),
					metadata: concatBytes(...kept),
					isWhole: async () =>
						(await findLast(source, END_CHUNK, start + length)) >= 0,
				};
			}
			if (['eXIf', 'iTXt'].includes(type) && length <= room) {
				kept.push(await read(start, length));
				room -= length;
			}
			start += length;
		}
		throw damaged();
	},
};
