import fs from 'node:fs/promises';
import { inspectImage, inspectPanorama } from '@tours/core/imageInspection';
import { RuleError } from '@tours/core/RuleError';

const inspectors = { scene: inspectPanorama, floor: inspectImage };

/** Applies the app's own import verdict to an upload. */
export async function checkImage(type, file, size) {
	const handle = await fs.open(file);
	async function read(position, length) {
		const buffer = Buffer.alloc(Math.max(0, Math.min(length, size - position)));
		await handle.read({ buffer, position });
		return buffer;
	}
	const { format } = await inspectors[type]({ size, read }).finally(() =>
		handle.close(),
	);
	if (format === 'jpeg') return;
	throw new RuleError(
		'unsupported_media_type',
		`Only JPEG images are backed up; this one is ${format.toUpperCase()}.`,
	);
}
