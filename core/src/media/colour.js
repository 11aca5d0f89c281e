import { textAt, viewOf } from '../images/bytes.js';
import { jpegSegments } from '../images/jpeg.js';

const APP2 = 0xe2;
const ICC = 'ICC_PROFILE\0';
const PROFILE_START = 4 + ICC.length + 2;
const TAG_TABLE = 132;
const TAG_BYTES = 12;
// X of the red primary. Display P3 has 0.515, and Adobe RGB 0.610.
const SRGB_RED = 0.436;

// Profiles' names vary by maker and language, so their numbers are read.
function hasSrgbRed(profile) {
	const view = viewOf(profile);
	for (let at = TAG_TABLE; at + TAG_BYTES <= profile.length; at += TAG_BYTES) {
		if (textAt(profile, at, 4) !== 'rXYZ') continue;
		const value = view.getUint32(at + 4) + 8;
		if (value + 4 > profile.length) return false;
		return Math.abs(view.getInt32(value) / 65536 - SRGB_RED) < 0.005;
	}
	return false;
}

/** True for a JPEG with an sRGB profile, or with none. */
export async function isSrgbJpeg(source) {
	for await (const { marker, start, end } of jpegSegments(source)) {
		if (marker !== APP2) continue;
		const segment = await source.read(start, end - start);
		if (textAt(segment, 4, ICC.length) === ICC) {
			return hasSrgbRed(segment.subarray(PROFILE_START));
		}
	}
	return true;
}
