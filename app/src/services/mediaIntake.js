import {
	inspectImage,
	inspectPanorama,
	readCaptureTime,
} from '@tours/core/imageInspection';
import {
	VIDEO_SIGNATURE_BYTES,
	videoExtensionOf,
} from '@tours/core/media/items';
import { RuleError } from '@tours/core/RuleError';
import * as files from './files';
import { fileSource } from './fileSource';
import { writeResized } from './pictures';
import { writePoster } from './videos';

// A 4:3 photo then fills a square tile of a phone's grid at three pixels a point.
const THUMBNAIL_SIDE = 520;

export const originalIn = (folder, { extension }) =>
	`${folder}/original.${extension}`;
export const thumbnailIn = folder => `${folder}/thumbnail.jpg`;

/** What a file is, from its bytes: iOS names HEIC photos `.jpg`. */
export async function identify(path) {
	const source = await fileSource(path);
	const bytes = source.size;
	const extension = videoExtensionOf(
		await source.read(0, VIDEO_SIGNATURE_BYTES),
	);
	if (extension) return { type: 'video', extension, bytes };
	const { format, width, height } = await inspectImage(source);
	return {
		type: 'photo',
		extension: format === 'jpeg' ? 'jpg' : format,
		bytes,
		width,
		height,
		createdAt: await readCaptureTime(source),
	};
}

export async function isPanorama(path) {
	try {
		await inspectPanorama(await fileSource(path));
		return true;
	} catch (error) {
		if (error instanceof RuleError) return false;
		throw error;
	}
}

async function writeVideoPoster(from, to) {
	try {
		return await writePoster({ from, to, maxSide: THUMBNAIL_SIDE });
	} catch {
		throw new RuleError(
			'video_unreadable',
			'This video is damaged, or in a format that this device cannot play.',
		);
	}
}

/** Makes the grid's picture, which also proves that the file can be shown. */
export async function writeThumbnail(folder, facts) {
	const [from, to] = [originalIn(folder, facts), thumbnailIn(folder)];
	const box = { maxWidth: THUMBNAIL_SIDE, maxHeight: THUMBNAIL_SIDE };
	const { durationSec } =
		facts.type === 'video'
			? await writeVideoPoster(from, to)
			: await writeResized({ from, to, ...box, quality: 0.8 });
	return { durationSec, thumbnailBytes: await files.sizeOf(to) };
}
