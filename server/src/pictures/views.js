import { isDeepStrictEqual } from 'node:util';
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

/** The middle of a view, as wide as the opening and reaching `up` on its plane. */
function middleOf(view, up, { width, height }) {
	const [right, top] = [OPENING.x, up].map(half =>
		Math.round(half * VIEW_DENSITY),
	);
	return fromPixels(view)
		.extract(regionOf({ padded: [-right, top, right, -top] }))
		.resize(width, height, { fit: 'fill' });
}

// The link card and the opening view are the same projection.
const lastViews = new WeakMap();

function viewOf(photo, { yaw, pitch, roll }) {
	const pose = { yaw, pitch, roll };
	if (!isDeepStrictEqual(lastViews.get(photo)?.pose, pose)) {
		const frame = { ...WHOLE_VIEW, ...regionOf(WHOLE_VIEW) };
		lastViews.set(photo, { pose, view: project(photo.pixels, pose, frame) });
	}
	return lastViews.get(photo).view;
}

export async function cutView(photo, recipe, write) {
	const view = viewOf(photo, recipe);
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
	// The opening angles exactly, which the page relies on to place the poster.
	await write(POSTER.name, middleOf(view, OPENING.y, POSTER).webp(INLINE_WEBP));
}

export async function cutCard(photo, recipe, write) {
	const up = (OPENING.x * CARD.height) / CARD.width;
	const card = middleOf(viewOf(photo, recipe), up, CARD);
	await write(CARD.name, card.jpeg(CARD_JPEG));
}
