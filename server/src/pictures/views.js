import { CARD, POSTER } from '@tours/viewer/sources/cutLayout';
import {
	COLUMNS,
	ROWS,
	VIEW_DENSITY,
	WHOLE_VIEW,
} from '@tours/viewer/sources/panels';
import { OPENING } from '@tours/viewer/stage/camera';
import { fromPixels, toPixels } from './photo.js';
import { project } from './project.js';
import { AVIF, CRISP, INLINE_WEBP, qualityFor } from './quality.js';

// On a wide screen the eye rests there, and not on the floor or the ceiling.
const EYE_LEVEL_BONUS = 3;
// The largest texture that every phone takes.
const WIDEST_PANEL = 2048;
const CARD_JPEG = { quality: 82 };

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

/** The opening angles exactly, which the page relies on to place the poster. */
function posterOf(view) {
	const [right, top] = [OPENING.x, OPENING.y].map(half =>
		Math.round(half * VIEW_DENSITY),
	);
	return fromPixels(view)
		.extract(regionOf({ padded: [-right, top, right, -top] }))
		.resize(POSTER.width, POSTER.height, { fit: 'fill' });
}

export async function cutView({ pixels }, recipe, write) {
	const view = project(pixels, recipe, {
		...WHOLE_VIEW,
		...regionOf(WHOLE_VIEW),
	});
	// Thrice the work saves up to a tenth of the bytes. Other views are fetched ahead.
	const effort = recipe.opensTour ? 1 : 0;
	for (const panels of [COLUMNS, ROWS]) {
		const usual = qualityFor(await toPixels(crop(view, panels[0])));
		for (const panel of panels) {
			const picture = crop(view, panel);
			// A phone shows the middle at about its own size; the rest are always resampled.
			if (panel !== COLUMNS[0]) picture.convolve(CRISP);
			const quality = usual + (panel === ROWS[0] ? EYE_LEVEL_BONUS : 0);
			await write(panel.name, picture.avif({ ...AVIF, effort, quality }));
		}
	}
	await write(POSTER.name, posterOf(view).webp(INLINE_WEBP));
}

export async function cutCard({ pixels }, pose, write) {
	const up = (OPENING.x * CARD.height) / CARD.width;
	// At twice the size, so that fine detail does not alias.
	const large = project(pixels, pose, {
		width: 2 * CARD.width,
		height: 2 * CARD.height,
		span: [-OPENING.x, up, OPENING.x, -up],
	});
	await write(CARD.name, fromPixels(large).resize(CARD.width).jpeg(CARD_JPEG));
}
