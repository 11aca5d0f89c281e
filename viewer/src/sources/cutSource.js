import { wrapYaw } from '@tours/core/sphere';
import { levelsOf, tileName, WHOLE } from './cutLayout.js';
import { download } from './download.js';
import { levelsUpTo, tilePlace, visibleTiles, wholePatch } from './grid.js';
import { panelsIn, showsPanel, VIEW_DENSITY } from './panels.js';
import { tripodCover } from './tripodCover.js';

// Zoomed in further than this, tiles hold more detail than a view.
const VIEW_STRETCH = 1.35;

export const cutUrl = (base, cutId, name) => `${base}/p/${cutId}/${name}`;

/** The cut of the view that looks level at `yaw`, if the scene has one. */
export const viewAt = (scene, { yaw, pitch }) =>
	scene.views.find(view => !pitch && Math.abs(wrapYaw(view.yaw - yaw)) < 0.01);

const fileAt = url => ({
	key: url,
	load: async options => createImageBitmap(await download(url, options)),
});

/** The panels of all a scene's views. A panel's `key` is its address. */
export function panelsOf(base, camera) {
	const { scene, view, isOpening } = camera;
	const here = isOpening && viewAt(scene, view);
	return scene.views.flatMap(each =>
		panelsIn(each).map(panel => ({
			...fileAt(cutUrl(base, each.cut, panel.name)),
			box: panel.box,
			span: panel.span,
			centre: { yaw: each.yaw },
			isFlat: true,
			isLevel: true,
			isSpare: each !== here || !showsPanel(camera, panel),
		})),
	);
}

/** Draws a published scene from its arrival views, its tiles and a small whole. */
export function createCutSource(base, seed) {
	const file = (cutId, name) => fileAt(cutUrl(base, cutId, name));
	const seedPatch = wholePatch('seed', async () =>
		createImageBitmap(await seed.read()),
	);

	return (camera, tour, hasFailed) => {
		const { scene, density } = camera;
		const suitsViews = density <= VIEW_DENSITY * VIEW_STRETCH;
		const panels = panelsOf(base, camera);
		const isArrival = panels.some(panel => !panel.isSpare);
		// Where a picture fails, as AVIF does in an old browser, the next best is fetched.
		const isCovered = isArrival && suitsViews && !panels.some(hasFailed);
		const tiles = [];
		let isSpare = isCovered;
		for (const level of levelsUpTo(levelsOf(scene.width), density).reverse()) {
			const ofLevel = visibleTiles(level, camera).map(([column, row]) => ({
				...file(scene.cut, tileName(level, column, row)),
				...tilePlace(level, column, row),
				isSpare,
			}));
			tiles.push(...ofLevel);
			isSpare ||= !ofLevel.some(hasFailed);
		}
		const { key, load } = file(scene.cut, WHOLE.name);
		return [
			...(suitsViews ? [...panels, ...tiles] : [...tiles, ...panels]),
			{ ...wholePatch(key, load), isSpare: isCovered },
			...(scene.cut === seed.cut ? [seedPatch] : []),
			...tripodCover(tour),
		];
	};
}
