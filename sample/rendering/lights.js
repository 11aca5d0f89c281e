import { times } from '../geometry/vectors.js';
import { neighboursOf, scenes, STOREY_HEIGHT, walls } from '../plan.js';

const DAYLIGHT_WATTS_PER_SQUARE_METRE = 9;
const SMALLEST_WINDOW_WATTS = 42;

/** An area light just outside a window, in `strips` side by side. */
function windowLight({ storey, axis, at }, { span, heights }, strips) {
	const [width, height] = [span[1] - span[0], heights[1] - heights[0]];
	const inward = at === 0 ? 1 : -1;
	const watts = Math.max(
		SMALLEST_WINDOW_WATTS,
		width * height * DAYLIGHT_WATTS_PER_SQUARE_METRE,
	);
	return times(strips, strip => {
		const spot = [
			span[0] + (width * (strip + 0.5)) / strips,
			at - inward * 0.1,
		];
		const bearing = (axis === 'x' ? 0 : 90) + (inward > 0 ? 0 : 180);
		return {
			position: [
				...(axis === 'x' ? spot : spot.toReversed()),
				storey * STOREY_HEIGHT + heights[0] + height / 2,
			],
			bearing,
			size: [width / strips, height],
			watts: watts / strips,
		};
	});
}

/**
 * Cycles picks one light at random for each sample. So windows out of sight
 * are left out, and a room's own window is split, to be picked more often.
 */
export function lightsFor(room) {
	const storeyOf = key => scenes.find(scene => scene.key === key).storey;
	const inSight = key =>
		neighboursOf(room).includes(key) ||
		(storeyOf(key) === 0 && storeyOf(room) === 0);
	return walls.flatMap(wall =>
		wall.openings
			.filter(
				opening =>
					opening.room && (opening.room === room || inSight(opening.room)),
			)
			.flatMap(opening =>
				windowLight(wall, opening, opening.room === room ? 3 : 1),
			),
	);
}
