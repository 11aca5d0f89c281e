import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const MIDDLE_BRIGHTNESS = 0.64;
const KNEE = 0.5;
const WHITE_BALANCE = [0.97, 1, 1.05];

/** Meters like a camera, on the green of the band around the horizon. */
function exposureOf(light) {
	const pixels = light.length / 3;
	const greens = Float32Array.from(
		{ length: 20_000 },
		(_, n) => light[Math.floor(pixels * (0.3 + (0.45 * n) / 20_011)) * 3 + 1],
	).sort();
	return MIDDLE_BRIGHTNESS / greens[greens.length * 0.62];
}

// Straight up to the knee, then a shoulder that keeps the view in the windows.
const compress = value =>
	value < KNEE ? value : 1 - (1 - KNEE) ** 2 / (1 - 2 * KNEE + value);

/** Exposes a traced shot, and writes it as a JPEG. */
export async function develop({ key, width, height }, folder, file) {
	const bytes = await readFile(join(folder, `${key}.floats`));
	const light = new Float32Array(bytes.buffer);
	const exposure = exposureOf(light);
	const pixels = new Uint8ClampedArray(light.length);
	for (let index = 0; index < light.length; index++) {
		pixels[index] =
			255 *
			compress(light[index] * exposure * WHITE_BALANCE[index % 3]) **
				(1 / 2.05);
	}
	await sharp(pixels, { raw: { width, height, channels: 3 } })
		.flip()
		.jpeg({ quality: 86, mozjpeg: true })
		.toFile(file);
}
