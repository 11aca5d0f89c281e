import { CARD, POSTER } from '@tours/viewer/sources/cutLayout';
import { COLUMNS, ROWS, WHOLE_VIEW } from '@tours/viewer/sources/panels';
import { OPENING } from '@tours/viewer/stage/camera';
import { fromPixels, resized, toPixels } from './photo.js';
import { project } from './project.js';
import { AVIF, CRISP, INLINE_WEBP, qualityFor } from './quality.js';

const PANEL_AVIF = { ...AVIF, effort: 1 };
// On a wide screen the eye rests there, and not on the floor or the ceiling.
const EYE_LEVEL_BONUS = 3;
// The largest texture that every phone takes.
const WIDEST_PANEL = 2048;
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

/** Where a panel lies in the whole view's pixels. */
const regionOf = ({ padded: [left, top, right, bottom] }) => ({
	left: left - WHOLE_VIEW.padded[0],
	top: WHOLE_VIEW.padded[1] - top,
	width: right - left,
	height: top - bottom,
});

function crop(view, panel) {
	const region = regionOf(panel);
	const width = Math.min(region.width, WIDEST_PANEL);
	return fromPixels(view)
		.extract(region)
		.resize(width, region.height, { fit: 'fill' });
}

export async function cutView({ pixels }, pose, write) {
	const view = project(pixels, pose, {
		...WHOLE_VIEW,
		...regionOf(WHOLE_VIEW),
	});
	for (const panels of [COLUMNS, ROWS]) {
		const usual = qualityFor(await toPixels(crop(view, panels[0])));
		for (const panel of panels) {
			const picture = crop(view, panel);
			// A phone shows the middle at about its own size; the rest are always resampled.
			if (panel !== COLUMNS[0]) picture.convolve(CRISP);
			const quality = usual + (panel === ROWS[0] ? EYE_LEVEL_BONUS : 0);
			await write(panel.name, picture.avif({ ...PANEL_AVIF, quality }));
		}
	}
	const poster = await shrunkView(pixels, pose, POSTER, OPENING.y, 4);
	await write(POSTER.name, fromPixels(poster).webp(INLINE_WEBP));
}

export async function cutCard({ pixels }, pose, write) {
	const up = (OPENING.x * CARD.height) / CARD.width;
	const card = await shrunkView(pixels, pose, CARD, up, 2);
	await write(CARD.name, fromPixels(card).jpeg(CARD_JPEG));
}
