export const AVIF = { tune: 'psnr', chromaSubsampling: '4:2:0' };
export const INLINE_WEBP = { quality: 35, effort: 6 };

/** Undoes, on average, the softening that a texture's bilinear filter adds. */
export const CRISP = {
	width: 3,
	height: 3,
	kernel: [0, -1, 0, -1, 16, -1, 0, -1, 0],
};

const BLOCK = 32;
const STEP = 2;
// Indoors, most blocks are bare wall; the eye judges by the few with detail.
const DETAILED_RANK = 0.85;

function contrastOf({ data, width }, left, top) {
	let sum = 0;
	for (let row = top; row < top + BLOCK; row += STEP) {
		for (let column = left; column < left + BLOCK; column += STEP) {
			const green = (row * width + column) * 3 + 1;
			sum += (data[green] - data[green + STEP * 3]) ** 2;
			sum += (data[green] - data[green + STEP * 3 * width]) ** 2;
		}
	}
	return Math.sqrt(sum / (2 * (BLOCK / STEP) ** 2));
}

/**
 * The AVIF quality that keeps about nine tenths of a picture's fine detail.
 * Bold detail survives coarse steps; faint detail, as in a dim room, does not.
 */
export function qualityFor(picture) {
	const contrasts = [];
	for (let top = 0; top + BLOCK < picture.height; top += BLOCK) {
		for (let left = 0; left + BLOCK < picture.width; left += BLOCK) {
			contrasts.push(contrastOf(picture, left, top));
		}
	}
	contrasts.sort((a, b) => a - b);
	const contrast = contrasts[Math.floor(contrasts.length * DETAILED_RANK)];
	return Math.round(Math.max(55, Math.min(92, 115 - 2.4 * contrast)));
}
