import { CARD, PANELS, POSTER } from '@tours/viewer/sources/cutLayout';
import { OPENING } from '@tours/viewer/stage/camera';
import { fromPixels, resized } from './photo.js';
import { project } from './project.js';
import { INLINE_WEBP } from './tiles.js';

const PANEL_AVIF = {
	quality: 70,
	effort: 1,
	tune: 'psnr',
	chromaSubsampling: '4:2:0',
};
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
	for (const panel of PANELS) {
		const picture = project(pixels, pose, panel);
		await write(panel.name, fromPixels(picture).avif(PANEL_AVIF));
	}
	const poster = await shrunkView(pixels, pose, POSTER, OPENING.y, 4);
	await write(POSTER.name, fromPixels(poster).webp(INLINE_WEBP));
}

export async function cutCard({ pixels }, pose, write) {
	const up = (OPENING.x * CARD.height) / CARD.width;
	const card = await shrunkView(pixels, pose, CARD, up, 2);
	await write(CARD.name, fromPixels(card).jpeg(CARD_JPEG));
}
