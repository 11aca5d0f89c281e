import { CARD, PANELS, POSTER } from '@tours/viewer/sources/cutLayout';
import { OPENING } from '@tours/viewer/stage/camera';
import { fromPixels, resized } from './photo.js';
import { project } from './project.js';
import { AVIF, CRISP, INLINE_WEBP, qualityFor } from './quality.js';

const PANEL_AVIF = { ...AVIF, effort: 1 };
const SIDE_BONUS = 8;
const CARD_JPEG = { quality: 82 };

/** Projects at a larger size and shrinks, so that fine detail does not alias. */
function shrunkView(pixels, pose, { width, height }, up, oversampling) {
	const span = [-OPENING.x, up, OPENING.x, -up];
	const large = {
		width: width * oversampling,
		height: height * oversampling,
		span,
	};
	return resized(project(pixels, pose, large), { width, height });
}

export async function cutView({ pixels }, pose, write) {
	const [middle, ...sides] = PANELS;
	const ahead = project(pixels, pose, middle);
	const quality = qualityFor(ahead);
	await write(middle.name, fromPixels(ahead).avif({ ...PANEL_AVIF, quality }));
	// A phone shows the middle at about its own size; the sides are always resampled.
	for (const side of sides) {
		const picture = project(pixels, pose, side);
		const options = {
			...PANEL_AVIF,
			quality: Math.min(quality, qualityFor(picture)) + SIDE_BONUS,
		};
		await write(side.name, fromPixels(picture).convolve(CRISP).avif(options));
	}
	const poster = await shrunkView(pixels, pose, POSTER, OPENING.y, 4);
	await write(POSTER.name, fromPixels(poster).webp(INLINE_WEBP));
}

export async function cutCard({ pixels }, pose, write) {
	const up = (OPENING.x * CARD.height) / CARD.width;
	const card = await shrunkView(pixels, pose, CARD, up, 2);
	await write(CARD.name, fromPixels(card).jpeg(CARD_JPEG));
}
