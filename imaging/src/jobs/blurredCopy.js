import { burnBlurs, measureBlurs } from '../blur.js';

const OVERVIEW = { width: 1024, height: 512 };

/** Writes a panorama at `width` by `height`, with its blurs in its pixels. */
export default async function blurredCopy(
	{ from, to, blurs, width, height },
	io,
) {
	const spots = measureBlurs(await io.readPixels(from, OVERVIEW), blurs);
	const pixels = await io.readPixels(from, { width, height });
	burnBlurs(pixels, spots);
	await io.writeJpeg(to, pixels, 0.9);
}
