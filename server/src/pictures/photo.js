import { burnBlurs, measureBlurs } from '@tours/imaging/blur';
import { WHOLE } from '@tours/viewer/sources/cutLayout';
import sharp from 'sharp';

// The most that is held decoded at once, 100 MB, whatever the photo's size.
const MOST_PIXELS = 8192 * 4096;

/** Pictures here are `{data, width, height}` in sRGB, three bytes a pixel. */
export const fromPixels = ({ data, width, height }) =>
	sharp(data, { raw: { width, height, channels: 3 } });

export async function toPixels(pipeline) {
	const { data, info } = await pipeline
		.raw()
		.toBuffer({ resolveWithObject: true });
	return { data, width: info.width, height: info.height };
}

const resize = (pipeline, { width, height }) =>
	pipeline.resize(width, height, { fit: 'fill' });

export const resized = (pixels, size) =>
	toPixels(resize(fromPixels(pixels), size));

/** Upright and in sRGB. No metadata survives sharp unless it is asked to. */
export const decode = file =>
	sharp(file, { autoOrient: true, failOn: 'error' })
		.flatten({ background: '#fff' })
		.toColourspace('srgb');

export const fitsInMemory = ({ width, height }) =>
	width * height <= MOST_PIXELS;

/**
 * The only way to a scene's pixels, so that none can miss its blurs.
 * `pixels` is the largest of `levels` that fits; `readRows` reads any other.
 */
export async function openPhoto(file, levels, blurs) {
	const pixels = await toPixels(
		resize(decode(file), levels.findLast(fitsInMemory)),
	);
	const spots = blurs.length
		? measureBlurs(await resized(pixels, WHOLE), blurs)
		: [];
	burnBlurs(pixels, spots);

	async function readRows(level, top, bottom) {
		const { width, height } = level;
		const rows = await toPixels(
			resize(decode(file), level).extract({
				left: 0,
				top,
				width,
				height: bottom - top,
			}),
		);
		burnBlurs(rows, spots, { top, fullHeight: height });
		return rows;
	}
	return { pixels, readRows };
}
