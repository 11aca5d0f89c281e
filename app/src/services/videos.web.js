import * as files from './files';
import { frameOf } from './videoFrame.web';

const LOAD_TIMEOUT_MS = 20_000;

function after(video, event, change) {
	let timer;
	return new Promise((resolve, reject) => {
		timer = setTimeout(reject, LOAD_TIMEOUT_MS, new Error('Timed out.'));
		video.addEventListener(event, resolve, { once: true });
		video.onerror = () => reject(new Error(video.error.message));
		Object.assign(video, change);
	}).finally(() => clearTimeout(timer));
}

export async function writePoster({ from, to, maxSide }) {
	const video = Object.assign(document.createElement('video'), {
		muted: true,
		preload: 'auto',
	});
	try {
		await after(video, 'loadeddata', { src: files.uriOf(from) });
		// A browser's own recording states no length until its end is sought.
		if (video.duration === Infinity) {
			await after(video, 'seeked', { currentTime: Number.MAX_SAFE_INTEGER });
		}
		const durationSec = video.duration;
		await after(video, 'seeked', {
			currentTime: Math.min(0.5, durationSec / 2),
		});
		const poster = await frameOf(video, maxSide, 0.8);
		const writer = await files.openWriter(to);
		await writer.write(new Uint8Array(await poster.arrayBuffer()));
		await writer.close();
		return { durationSec };
	} finally {
		video.removeAttribute('src');
		video.load();
	}
}
