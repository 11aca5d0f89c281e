import encodeInScript from 'jpeg-js/lib/encoder.js';
import { planReading } from '../pictureSize.js';

// iOS leaves a larger canvas blank.
const maxCanvasPixels = 16_777_216;

// Smaller than the limit, since a strip is in memory twice.
const stripPixels = maxCanvasPixels / 4;

/** sRGB, and white where the picture is transparent. */
function whiteCanvas(width, height) {
	const context = new OffscreenCanvas(width, height).getContext('2d', {
		willReadFrequently: true,
	});
	context.fillStyle = 'white';
	context.fillRect(0, 0, width, height);
	context.imageSmoothingQuality = 'high';
	return context;
}

// iOS counts a canvas against its budget until it is collected or emptied.
const release = ({ canvas }) => Object.assign(canvas, { width: 0, height: 0 });

export function bitmapToPixels(bitmap, options) {
	const { region, width, height } = planReading(bitmap, options);
	const data = new Uint8ClampedArray(width * height * 4);
	const rows = Math.min(height, Math.floor(stripPixels / width));
	const context = whiteCanvas(width, rows);
	const source = [region.left, region.top, region.width, region.height];
	for (let top = 0; top < height; top += rows) {
		context.fillRect(0, 0, width, rows);
		context.drawImage(bitmap, ...source, 0, -top, width, height);
		const count = Math.min(rows, height - top);
		data.set(context.getImageData(0, 0, width, count).data, top * width * 4);
	}
	release(context);
	return { data, width, height };
}

async function paintToJpeg({ width, height }, quality, paint) {
	const context = whiteCanvas(width, height);
	paint(context);
	const blob = await context.canvas.convertToBlob({
		type: 'image/jpeg',
		quality,
	});
	release(context);
	return blob;
}

const fitsCanvas = ({ width, height }) => width * height <= maxCanvasPixels;

export async function pixelsToJpeg(pixels, quality) {
	if (!fitsCanvas(pixels)) {
		// The encoder ends with `Buffer.from(arrayOfBytes)`.
		globalThis.Buffer ??= Uint8Array;
		return new Blob([encodeInScript(pixels, Math.round(quality * 100)).data]);
	}
	const { data, width, height } = pixels;
	const view = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
	return paintToJpeg(pixels, quality, context =>
		context.putImageData(new ImageData(view, width, height), 0, 0),
	);
}

export const bitmapToJpeg = (bitmap, quality) =>
	fitsCanvas(bitmap)
		? paintToJpeg(bitmap, quality, context => context.drawImage(bitmap, 0, 0))
		: pixelsToJpeg(bitmapToPixels(bitmap), quality);
