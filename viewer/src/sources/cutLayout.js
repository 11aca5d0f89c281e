// The files of a published scene: the server cuts them, the page reads them.
import { OPENING } from '../stage/camera.js';
import { createLevel } from './grid.js';

// With its border of one pixel, a tile fills the codecs' blocks exactly.
const TILE = 382;
const NARROWEST_LEVEL = 2000;

export const WHOLE = { name: 'whole.webp', width: 1024, height: 512 };
/** Small enough to travel inside the page. */
export const SEED = { name: 'seed.webp', width: 256, height: 128 };
export const POSTER = { name: 'poster.webp', width: 104, height: 80 };
export const CARD = { name: 'card.jpg', width: 1200, height: 630 };
export const PLAN = { name: 'plan.webp', longestSide: 1600 };

/**
 * The photo's own size and its halves, coarsest first. The coarsest is WebP,
 * for browsers that cannot read AVIF.
 */
export function levelsOf(photoWidth) {
	const levels = [];
	for (
		let width = photoWidth;
		!levels.length || width >= NARROWEST_LEVEL;
		width >>= 1
	) {
		levels.unshift(createLevel(width, TILE));
	}
	return levels.map((level, index) => ({
		...level,
		format: index ? 'avif' : 'webp',
	}));
}

export const tileName = ({ width, format }, column, row) =>
	`${width}-${row}-${column}.${format}`;

// An arrival view is the flat picture that a visitor sees on entering, in
// panels: a screen fetches only those that its shape shows.
const TOP = 844;
const MARGIN = 4;
export const VIEW_DENSITY = TOP / OPENING.y;

/** Edges are pixels from the view's middle; `squeeze` thins the columns. */
function panel(name, [left, top, right, bottom], squeeze = 1) {
	const onPlane = edges => edges.map(edge => edge / VIEW_DENSITY);
	// The margin leaves no line between panels.
	const padded = [left - MARGIN, top + MARGIN, right + MARGIN, bottom - MARGIN];
	return {
		name: `${name}.avif`,
		width: 2 * Math.round(((padded[2] - padded[0]) * squeeze) / 2),
		height: padded[1] - padded[3],
		box: onPlane([left, top, right, bottom]),
		span: onPlane(padded),
		/** It shows on screens that see further than this, across and up. */
		beyond: onPlane([Math.max(0, left, -right), Math.max(0, bottom, -top)]),
	};
}

const bothSides = (name, [left, top, right, bottom], squeeze) => [
	panel(`${name}-left`, [-right, top, -left, bottom], squeeze),
	panel(`${name}-right`, [left, top, right, bottom], squeeze),
];

// A flat view stretches the photo at its sides, so they need fewer columns.
const FAR_SQUEEZE = 0.75;

export const PANELS = [
	panel('middle', [-396, TOP, 396, -TOP]),
	...bothSides('near', [396, TOP, 564, -TOP]),
	...bothSides('far', [564, 692, 1100, -692], FAR_SQUEEZE),
	...bothSides('high', [564, TOP, 1100, 692], FAR_SQUEEZE),
	...bothSides('low', [564, -692, 1100, -TOP], FAR_SQUEEZE),
];

export const showsPanel = ({ x, y }, { beyond }) =>
	x > beyond[0] && y > beyond[1];
