import * as disk from '@dr.pogodin/react-native-fs';
import {
	fitInside,
	maxJpegSide,
	unreadablePicture,
} from '@tours/imaging/pictureSize';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import { readBytes, remove, scratchPath, takeIn, uriOf } from './files';
import { runImagingJob } from './imagingJobs';

/**
 * The manipulator would decode every pixel first, 286 MB for 72 megapixels.
 * expo-image decodes straight to the size asked for, and upright.
 */
async function decodeReduced(path, side) {
	// A square, since iOS fits the box before it turns the picture upright.
	const box = { maxWidth: side, maxHeight: side };
	// Its caches go by address, and a path may hold another picture by now.
	const uri = `${uriOf(path)}#${uuid()}`;
	try {
		return await Image.loadAsync({ uri }, box);
	} catch {
		throw unreadablePicture();
	} finally {
		// It also keeps a copy of whatever it loads, with no way to opt out.
		await Image.clearDiskCache();
	}
}

async function save(picture, path, options) {
	const { uri } = await picture.saveAsync(options);
	await takeIn(uri, path);
	await disk.unlink(decodeURIComponent(uri));
}

/**
 * Android's JPEG encoder makes transparent pixels black, which would blot out a
 * floor plan. Anything larger than a plan is a panorama, and opaque.
 */
async function wouldTurnBlack(path, { width, height }) {
	if (Platform.OS !== 'android' || width * height > 4096 ** 2) return false;
	const start = String.fromCharCode(...(await readBytes(path, { length: 4 })));
	return /PNG|RIFF|GIF/.test(start);
}

async function saveOnWhite(picture, to, quality) {
	const from = scratchPath('png');
	try {
		await save(picture, from, { format: SaveFormat.PNG });
		await runImagingJob('whiteBackground', { from, to, quality });
	} finally {
		await remove(from);
	}
}

/** An upright JPEG with no tags. A wide-colour photo keeps its profile. */
export async function writeResized({
	from,
	to,
	maxWidth = maxJpegSide,
	maxHeight = maxWidth,
	quality = 0.85,
}) {
	const held = [];
	const hold = native => {
		held.push(native);
		return native;
	};
	try {
		const decoded = hold(
			await decodeReduced(from, Math.max(maxWidth, maxHeight)),
		);
		const context = hold(ImageManipulator.manipulate(decoded));
		let picture = hold(await context.renderAsync());
		const size = fitInside(picture, { maxWidth, maxHeight });
		if (size.width < picture.width || size.height < picture.height) {
			picture = hold(await context.resize(size).renderAsync());
		}
		if (await wouldTurnBlack(from, picture)) {
			await saveOnWhite(picture, to, quality);
		} else {
			await save(picture, to, { format: SaveFormat.JPEG, compress: quality });
		}
		return { width: picture.width, height: picture.height };
	} finally {
		// The garbage collector would be too late for a batch of photos.
		held.forEach(native => native.release());
	}
}
