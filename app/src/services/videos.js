import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import * as files from './files';

const LOAD_TIMEOUT_MS = 20_000;

function load(player, uri) {
	let timer;
	return new Promise((resolve, reject) => {
		timer = setTimeout(reject, LOAD_TIMEOUT_MS, new Error('Timed out.'));
		player.addListener('statusChange', ({ status, error }) => {
			if (status === 'readyToPlay') resolve();
			if (status === 'error') reject(new Error(error?.message));
		});
		player.replaceAsync(uri).catch(reject);
	}).finally(() => clearTimeout(timer));
}

/** Writes an early frame as a JPEG and returns `{durationSec}`. */
export async function writePoster({ from, to, maxSide }) {
	const player = createVideoPlayer(null);
	const held = [player];
	const hold = nativeObject => {
		held.push(nativeObject);
		return nativeObject;
	};
	try {
		await load(player, files.uriOf(from));
		const durationSec = player.duration;
		// The very first frame is often still dark.
		const [frame] = await player.generateThumbnailsAsync(
			[Math.min(0.5, durationSec / 2)],
			{ maxWidth: maxSide, maxHeight: maxSide },
		);
		const context = hold(ImageManipulator.manipulate(hold(frame)));
		const image = hold(await context.renderAsync());
		const { uri } = await image.saveAsync({
			format: SaveFormat.JPEG,
			compress: 0.8,
		});
		await files.takeIn(uri, to);
		return { durationSec };
	} finally {
		held.forEach(nativeObject => nativeObject.release());
	}
}
