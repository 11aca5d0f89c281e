import { looksLikeFisheyePair, SAMPLE_SIZE } from '../fisheye.js';

/** The codes of what looks wrong in the pixels of an accepted 360° photo. */
export default async function photoWarnings({ path }, io) {
	const pixels = await io.readPixels(path, SAMPLE_SIZE);
	return looksLikeFisheyePair(pixels) ? ['fisheye'] : [];
}
