import { stitchFrames } from '../stitch/stitchFrames.js';

const QUALITY = 0.92;

/** Stitches a capture (see `stitchFrames`) into a JPEG at `to`. */
export default async function stitch({ to, ...capture }, io) {
	const { panorama, ...report } = await stitchFrames(capture, io);
	await io.writeJpeg(to, panorama, QUALITY);
	return { width: panorama.width, height: panorama.height, ...report };
}
