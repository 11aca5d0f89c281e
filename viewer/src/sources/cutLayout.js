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
// upright panels: a screen fetches only those that its shape shows.
const VIEW_HEIGHT = 1688;
export const VIEW_DENSITY = VIEW_HEIGHT / 2 / OPENING.y;

/** Edges are pixels from the middle of a view that is VIEW_HEIGHT high. */
function panel(name, left, right, scale) {
	// A pixel or two more on each side leaves no line between panels.
	const margin = 2 / scale;
	const place = (...edges) => {
		const [from, to] = edges.map(edge => edge / VIEW_DENSITY);
		return [from, OPENING.y, to, -OPENING.y];
	};
	return {
		name: `${name}.avif`,
		width: Math.round((right - left + 2 * margin) * scale),
		height: Math.round(VIEW_HEIGHT * scale),
		box: place(left, right),
		span: place(left - margin, right + margin),
		/** It shows on screens that see further to the side than this. */
		from: Math.max(0, left, -right) / VIEW_DENSITY,
	};
}

const wings = (name, from, to, scale) => [
	panel(`${name}-left`, -to, -from, scale),
	panel(`${name}-right`, from, to, scale),
];

export const PANELS = [
	panel('middle', -398, 398, 1),
	...wings('near', 398, 562, 1),
	// A flat view stretches the photo at its sides, so these need fewer pixels.
	...wings('far', 562, 1102, 0.75),
];
