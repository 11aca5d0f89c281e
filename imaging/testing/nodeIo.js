import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import sharp from 'sharp';
import { planReading, unreadablePicture } from '../src/pictureSize.js';

const refuse = () => {
	throw unreadablePicture();
};

/** What the worker does with canvases, done with sharp. */
export function nodePlatform(root) {
	const read = path => readFile(resolve(root, path));
	const open = async path => sharp(await read(path)).autoOrient();
	const measure = async image =>
		(await image.metadata().catch(refuse)).autoOrient;
	return {
		readBytes: async path => new Uint8Array(await read(path)),
		sizeOf: async path => measure(await open(path)),
		async readPixels(path, options) {
			const image = await open(path);
			const plan = planReading(await measure(image), options);
			const { width, height } = plan;
			if (options?.region) image.extract(plan.region);
			const pixels = await image
				.resize(width, height, { fit: 'fill' })
				.flatten({ background: 'white' })
				.toColourspace('srgb')
				.ensureAlpha()
				.raw()
				.toBuffer()
				.catch(refuse);
			return { data: new Uint8ClampedArray(pixels), width, height };
		},
		encodeJpeg: ({ data, width, height }, quality) =>
			sharp(Buffer.from(data.buffer, data.byteOffset, data.length), {
				raw: { width, height, channels: 4 },
			})
				.jpeg({ quality: Math.round(quality * 100) })
				.toBuffer(),
		toBase64: bytes => Buffer.from(bytes).toString('base64'),
	};
}

/** A job's `io` for tests and benchmarks. Paths are relative to `root`. */
export function nodeIo(root = '.', { onProgress } = {}) {
	const { encodeJpeg, toBase64, ...readers } = nodePlatform(root);
	async function writeBytes(path, bytes) {
		const file = resolve(root, path);
		await mkdir(dirname(file), { recursive: true });
		await writeFile(file, bytes);
	}
	return {
		...readers,
		writeBytes,
		writeJpeg: async (path, pixels, quality = 0.9) =>
			writeBytes(path, await encodeJpeg(pixels, quality)),
		progress: fraction => onProgress?.(fraction),
	};
}
