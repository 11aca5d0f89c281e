/* global FileReaderSync */
import { unreadablePicture } from '../pictureSize.js';
import { bitmapToPixels, pixelsToJpeg } from './canvasPictures.js';
import { serveJob } from './serveJob.js';

/** Only the page may read `file:` addresses, so it is asked. */
const readBuffer = path =>
	new Promise((resolve, reject) => {
		const { port1, port2 } = new MessageChannel();
		port1.onmessage = ({ data }) =>
			data
				? resolve(data)
				: reject(new Error(`There is no file at "${path}".`));
		self.postMessage({ path }, [port2]);
	});

const bytesOf = async blob => new Uint8Array(await blob.arrayBuffer());

// The last picture stays decoded, since large ones are read region by region.
let decoded = null;
let turn = Promise.resolve();

function forget() {
	decoded?.bitmap.close();
	decoded = null;
}

function withBitmap(path, read) {
	const result = turn.then(async () => {
		if (decoded?.path !== path) {
			forget();
			const bitmap = await createImageBitmap(
				new Blob([await readBuffer(path)]),
			).catch(() => {
				throw unreadablePicture();
			});
			decoded = { path, bitmap };
		}
		return read(decoded.bitmap);
	});
	turn = result.catch(() => {});
	return result;
}

const platform = {
	readBytes: async path => new Uint8Array(await readBuffer(path)),
	readPixels: (path, options) =>
		withBitmap(path, bitmap => bitmapToPixels(bitmap, options)),
	sizeOf: path => withBitmap(path, ({ width, height }) => ({ width, height })),
	encodeJpeg: async (pixels, quality) =>
		bytesOf(await pixelsToJpeg(pixels, quality)),
	toBase64: bytes =>
		new FileReaderSync().readAsDataURL(new Blob([bytes])).split(',')[1] ?? '',
};

function post(message) {
	if (message.last && message.path === decoded?.path) forget();
	self.postMessage(JSON.stringify(message));
}

/** The worker's entry. The build passes every file of src/jobs by name. */
export function startWorker(jobs) {
	let acknowledge;
	self.onmessage = ({ data: message }) => {
		if (message.type === 'written') return acknowledge();
		const loadJob = () => {
			if (Object.hasOwn(jobs, message.name)) return jobs[message.name];
			throw new Error(`There is no imaging job named "${message.name}".`);
		};
		acknowledge = serveJob(message, { loadJob, platform, post });
	};
}
