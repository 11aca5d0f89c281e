import { wrapYaw } from '@tours/core/sphere';
import {
	levelsOf,
	PANELS,
	showsPanel,
	tileName,
	VIEW_DENSITY,
	WHOLE,
} from './cutLayout.js';
import { levelsUpTo, tilePlace, visibleTiles, wholePatch } from './grid.js';
import { tripodCover } from './tripodCover.js';

// Zoomed in further than this, tiles hold more detail than a view.
const VIEW_STRETCH = 1.35;

export const cutUrl = (base, cutId, name) => `${base}/p/${cutId}/${name}`;

/** The cut of the view that looks level at `yaw`, if the scene has one. */
export const viewAt = (scene, { yaw, pitch }) =>
	scene.views.find(view => !pitch && Math.abs(wrapYaw(view.yaw - yaw)) < 0.01);

/** Draws a published scene from its arrival views, its tiles and a small whole. */
export function createCutSource(base, seed) {
	const file = (cutId, name) => ({
		key: `${cutId}/${name}`,
		async load(options) {
			const response = await fetch(cutUrl(base, cutId, name), options);
			return createImageBitmap(await response.blob());
		},
	});
	const seedPatch = wholePatch('seed', () => createImageBitmap(seed.blob));

	return (camera, tour, hasFailed) => {
		const { scene, view, density } = camera;
		const suitsViews = density <= VIEW_DENSITY * VIEW_STRETCH;
		const here = camera.isOpening && viewAt(scene, view);
		const panels = scene.views.flatMap(each =>
			PANELS.map(panel => ({
				...file(each.cut, panel.name),
				box: panel.box,
				span: panel.span,
				centre: { yaw: each.yaw },
				isFlat: true,
				isLevel: true,
				isSpare: each !== here || !showsPanel(camera, panel),
			})),
		);
		// Where a picture fails, as AVIF does in an old browser, the next best is fetched.
		const isCovered = here && suitsViews && !panels.some(hasFailed);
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
		const isSeeded = scene.cut === seed.cut;
		const { key, load } = file(scene.cut, WHOLE.name);
		return [
			...(suitsViews ? [...panels, ...tiles] : [...tiles, ...panels]),
			{ ...wholePatch(key, load), isSpare: isCovered },
			...(isSeeded ? [seedPatch] : []),
			...tripodCover(tour),
		];
	};
}
