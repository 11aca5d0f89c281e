import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { scenes } from './plan.js';
import { sampleRecords } from './tour.js';

export const bundleFolder = join(import.meta.dirname, '../app/assets/sample');

/** The records that fit the renders in `folder`. */
export async function recordsFor(folder) {
	const photos = {};
	for (const { key } of scenes) {
		const bytes = await readFile(join(folder, `${key}.jpg`));
		const { width, height } = await sharp(bytes).metadata();
		photos[key] = {
			imageHash: createHash('sha256').update(bytes).digest('hex'),
			widthPx: width,
			heightPx: height,
		};
	}
	return sampleRecords(photos);
}

/** Writes the thumbnails and records.json beside the renders. */
export async function completeBundle(folder) {
	await mkdir(join(folder, 'thumbnails'), { recursive: true });
	for (const { key } of scenes) {
		await sharp(join(folder, `${key}.jpg`))
			.resize(1024, 512)
			.jpeg({ quality: 75, mozjpeg: true })
			.toFile(join(folder, 'thumbnails', `${key}.jpg`));
	}
	const json = JSON.stringify(await recordsFor(folder), null, '\t');
	await writeFile(join(folder, 'records.json'), `${json}\n`);
}
