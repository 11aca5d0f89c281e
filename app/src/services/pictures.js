import * as disk from '@dr.pogodin/react-native-fs';
import { fitInside, unreadablePicture } from '@tours/imaging/pictureSize';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { v4 as uuid } from 'uuid';
import { takeIn, uriOf } from './files';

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

export async function writeResized({
	from,
	to,
	maxWidth,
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
		const { uri, width, height } = await picture.saveAsync({
			format: SaveFormat.JPEG,
			compress: quality,
		});
		await takeIn(uri, to);
		await disk.unlink(decodeURIComponent(uri));
		return { width, height };
	} finally {
		// The garbage collector would be too late for a batch of photos.
		held.forEach(native => native.release());
	}
}
