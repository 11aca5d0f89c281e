// The files of a published scene: the server cuts them, the page reads them.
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
