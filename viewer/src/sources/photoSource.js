import {
	createLevel,
	levelsUpTo,
	tileBounds,
	tilePlace,
	visibleTiles,
	wholePatch,
} from './grid.js';
import { tripodCover } from './tripodCover.js';

const TILE = 1024;
const VIEW_WIDTH = 4096;
const ZOOMED_IN = 1.75;
export const OVERVIEW = { width: 1024, height: 512 };
export const OVERVIEW_BOUNDS = [0, 0, OVERVIEW.width, OVERVIEW.height];

const toBitmap = canvas => createImageBitmap(canvas);

/**
 * Draws from whole photos, in pieces that fit any phone's textures.
 * `pictureOf(key)` gives `{thumbnail, view, original}`, or nothing yet.
 */
export function createPhotoSource(cut, pictureOf) {
	return (camera, tour) => {
		const { scene } = camera;
		const picture = pictureOf(scene.image);
		if (!picture) return [];
		const { thumbnail, view, original } = picture;

		const viewLevel = createLevel(Math.min(VIEW_WIDTH, scene.width), TILE);
		const levels = [{ ...viewLevel, url: view }];
		// Where there is a smaller copy, the original is decoded only for zooming.
		const isWorthIt =
			original === view ||
			(!camera.isOpening && camera.density > viewLevel.density * ZOOMED_IN);
		if (original && scene.width > VIEW_WIDTH && isWorthIt) {
			levels.push({ ...createLevel(scene.width, TILE), url: original });
		}

		const tiles = levelsUpTo(levels, camera.density)
			.reverse()
			.flatMap((level, index) =>
				visibleTiles(level, camera).map(([column, row]) => {
					const { padded } = tileBounds(level, column, row);
					return {
						...tilePlace(level, column, row),
						key: [scene.image, level.width, column, row].join('/'),
						isSpare: index > 0 && original === view,
						load: () => cut(level.url, level, padded, toBitmap),
					};
				}),
			);
		const whole = wholePatch(scene.image, () =>
			cut(thumbnail, OVERVIEW, OVERVIEW_BOUNDS, toBitmap),
		);
		return [...tiles, whole, ...tripodCover(tour)];
	};
}
