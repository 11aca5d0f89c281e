// After ios/ImageManipulatorModule.swift. Its source here is a decoded image:
// `{data, width, height, channels}`, as the fake of expo-image makes them.
import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { phoneDisk, uriOfPath } from '../testing/phoneDisk';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function render({ data, width, height, channels }, size = { width, height }) {
	async function saveAsync({ format = 'jpeg', compress = 1 } = {}) {
		const folder = `${phoneDisk.caches}/ImageManipulator`;
		const file = `${folder}/${randomUUID()}.${format}`;
		mkdirSync(folder, { recursive: true });
		await sharp(data, { raw: { width, height, channels } })
			.resize({ ...size, fit: 'fill' })
			.flatten({ background: 'white' })
			.toFormat(format, { quality: Math.round(compress * 100) })
			.toFile(file);
		return { uri: uriOfPath(file), ...size };
	}
	return { ...size, saveAsync, release() {} };
}

export const ImageManipulator = {
	manipulate(source) {
		let size;
		const context = {
			resize(newSize) {
				size = newSize;
				return context;
			},
			renderAsync: async () => render(source, size),
			release() {},
		};
		return context;
	},
};
