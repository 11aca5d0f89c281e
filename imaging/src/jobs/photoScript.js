import { strFromU8, strToU8 } from 'fflate';
import { withoutLocation } from '../jpeg/withoutLocation.js';

// A multiple of 3, so that the pieces of base64 join without padding.
const PIECE_BYTES = 3 * 65_536;

/** Writes a JPEG, less its location, as base64 between two lines of script. */
export default async function photoScript({ from, to, before, after }, io) {
	const photo = withoutLocation(await io.readBytes(from));
	const script = new Uint8Array(
		before.length + Math.ceil(photo.length / 3) * 4 + after.length,
	);
	let length = 0;
	const append = text => {
		script.set(strToU8(text), length);
		length += text.length;
	};
	append(before);
	for (let start = 0; start < photo.length; start += PIECE_BYTES) {
		append(btoa(strFromU8(photo.subarray(start, start + PIECE_BYTES), true)));
	}
	append(after);
	await io.writeBytes(to, script);
}
