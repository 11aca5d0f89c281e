// After ios/ImageManipulatorModule.swift. Its source here is a decoded image:
// `{bytes, width, height}`, as the fake of expo-image makes them.
import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { phoneDisk, uriOfPath } from '../testing/phoneDisk';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function render({ bytes, width, height }, size = { width, height }) {
	async function saveAsync({ format = 'jpeg', compress = 1 } = {}) {
		const folder = `${phoneDisk.caches}/ImageManipulator`;
		const file = `${folder}/${randomUUID()}.${format}`;
		mkdirSync(folder, { recursive: true });
		const image = sharp(bytes)
			.autoOrient()
			.keepIccProfile()
			.resize({ ...size, fit: 'fill' });
		if (format === SaveFormat.PNG) await image.png().toFile(file);
		else {
			await image
				.flatten({ background: Platform.OS === 'ios' ? 'white' : 'black' })
				.jpeg({ quality: Math.round(compress * 100) })
				.toFile(file);
		}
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
