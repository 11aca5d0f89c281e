import { SEED, tileName, WHOLE } from '@tours/viewer/sources/cutLayout';
import { tileBounds } from '@tours/viewer/sources/grid';
import { fitsInMemory, fromPixels, resized } from './photo.js';
import { AVIF, CRISP, INLINE_WEBP, qualityFor } from './quality.js';

const TILE_WEBP = { quality: 88, effort: 2, preset: 'drawing' };
const WHOLE_WEBP = { quality: 60, effort: 2 };

// Judged over the whole photo, bare floor and ceiling ask for more than is needed.
const TILE_SAVING = 7;
const ROWS_A_BAND = 5;

/** Copies a rectangle, whose columns may run over the ±180° seam. */
function crop({ data, width }, [left, top, right, bottom]) {
	const tile = Buffer.allocUnsafe((right - left) * (bottom - top) * 3);
	let at = 0;
	for (let row = top; row < bottom; row++) {
		const copy = (from, to) =>
			(at += data.copy(
				tile,
				at,
				(row * width + from) * 3,
				(row * width + to) * 3,
			));
		if (left < 0) copy(width + left, width);
		copy(Math.max(0, left), Math.min(width, right));
		if (right > width) copy(0, right - width);
	}
	return { data: tile, width: right - left, height: bottom - top };
}

/** Cuts tile rows `from` to `to` out of `pixels`, which begin at `offset`. */
async function cutRows(level, [from, to], pixels, offset, write) {
	for (let row = from; row < to; row++) {
		for (let column = 0; column < level.columns; column++) {
			const [left, top, right, bottom] = tileBounds(level, column, row).padded;
			const tile = crop(pixels, [left, top - offset, right, bottom - offset]);
			await write(
				tileName(level, column, row),
				fromPixels(tile).convolve(CRISP).toFormat(level.format, level.options),
			);
		}
	}
}

async function cutInBands(photo, level, write) {
	for (let from = 0; from < level.rows; from += ROWS_A_BAND) {
		const to = Math.min(level.rows, from + ROWS_A_BAND);
		const top = tileBounds(level, 0, from).padded[1];
		const bottom = tileBounds(level, 0, to - 1).padded[3];
		const band = await photo.readRows(level, top, bottom);
		await cutRows(level, [from, to], band, top, write);
	}
}

export async function cutTiles(photo, levels, write) {
	let { pixels } = photo;
	const avif = {
		...AVIF,
		effort: 0,
		quality: qualityFor(pixels) - TILE_SAVING,
	};
	const withOptions = level => ({
		...level,
		options: level.format === 'avif' ? avif : TILE_WEBP,
	});
	for (const level of levels.map(withOptions).reverse()) {
		if (!fitsInMemory(level)) {
			await cutInBands(photo, level, write);
			continue;
		}
		if (pixels.width !== level.width) pixels = await resized(pixels, level);
		await cutRows(level, [0, level.rows], pixels, 0, write);
	}
	const whole = await resized(pixels, WHOLE);
	await write(WHOLE.name, fromPixels(whole).webp(WHOLE_WEBP));
	await write(
		SEED.name,
		fromPixels(await resized(whole, SEED)).webp(INLINE_WEBP),
	);
}
