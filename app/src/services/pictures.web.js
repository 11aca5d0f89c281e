import { bitmapToJpeg } from '@tours/imaging/page/canvasPictures';
import {
	fitInside,
	maxJpegSide,
	unreadablePicture,
} from '@tours/imaging/pictureSize';
import { readBlob, writeBlob } from './browserDisk';

/** The upright size. An image that is never shown is never decoded. */
const measure = blob =>
	new Promise((resolve, reject) => {
		const image = new Image();
		image.onload = image.onerror = ({ type }) => {
			URL.revokeObjectURL(image.src);
			if (type === 'load') resolve(image);
			else reject(unreadablePicture());
		};
		image.src = URL.createObjectURL(blob);
	});

export async function writeResized({
	from,
	to,
	maxWidth = maxJpegSide,
	maxHeight = maxWidth,
	quality = 0.85,
}) {
	const blob = await readBlob(from);
	const { width, height } = fitInside(await measure(blob), {
		maxWidth,
		maxHeight,
	});
	// Given a Blob, the browser decodes and shrinks it off the main thread.
	const bitmap = await createImageBitmap(blob, {
		resizeWidth: width,
		resizeHeight: height,
		resizeQuality: 'high',
	}).catch(() => {
		throw unreadablePicture();
	});
	try {
		await writeBlob(to, await bitmapToJpeg(bitmap, quality));
	} finally {
		bitmap.close();
	}
	return { width, height };
}
