import { CARD, PANELS, POSTER } from '@tours/viewer/sources/cutLayout';
import { OPENING } from '@tours/viewer/stage/camera';
import { fromPixels, resized } from './photo.js';
import { project } from './project.js';
import { AVIF, INLINE_WEBP, qualityFor } from './quality.js';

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
	// The middle comes first. A side is never cut finer than it.
	let middleQuality;
	for (const panel of PANELS) {
		const picture = project(pixels, pose, panel);
		const own = qualityFor(picture);
		const quality = Math.min(own, (middleQuality ??= own));
		await write(
			panel.name,
			fromPixels(picture).avif({ ...AVIF, effort: 1, quality }),
		);
	}
	const poster = await shrunkView(pixels, pose, POSTER, OPENING.y, 4);
	await write(POSTER.name, fromPixels(poster).webp(INLINE_WEBP));
}

export async function cutCard({ pixels }, pose, write) {
	const up = (OPENING.x * CARD.height) / CARD.width;
	const card = await shrunkView(pixels, pose, CARD, up, 2);
	await write(CARD.name, fromPixels(card).jpeg(CARD_JPEG));
}
