import { createHash } from 'node:crypto';
import { VIEW_LAYOUT } from '@tours/viewer/sources/panels';

// Raise this when cutting changes, so that the next publish recuts everything.
const CUTTER_VERSION = 1;
// A hall with more doors than this is entered through tiles from the rest.
const MOST_VIEWS = 4;

const idOf = value =>
	createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 24);

/** The ways a visitor faces on entering each scene, the tour's opening first. */
function arrivalsOf({ scenes, startSceneId }) {
	const yaws = new Map(
		scenes.map(({ id, initialYaw }) => [
			id,
			new Set(id === startSceneId ? [initialYaw] : []),
		]),
	);
	for (const hotspot of scenes.flatMap(scene => scene.hotspots)) {
		yaws.get(hotspot.targetSceneId).add(hotspot.arrivalYaw);
	}
	return yaws;
}

/**
 * Splits tour.json into what visitors get and the cuts that it names. A cut's
 * id is a hash of all that affects its pixels, and of nothing else.
 */
export function planPublication(description) {
	const cuts = new Map();
	function cut(image, details) {
		const recipe = { version: CUTTER_VERSION, image, ...details };
		const id = idOf(recipe);
		cuts.set(id, { id, image, recipe });
		return id;
	}

	const arrivals = arrivalsOf(description);
	let card;
	const scenes = description.scenes.map(({ image, blurs, ...scene }) => {
		const photo = {
			width: scene.width,
			blurs: blurs.map(({ yaw, pitch, radius }) => ({ yaw, pitch, radius })),
		};
		const facing = yaw => ({
			...photo,
			pitch: scene.pitch,
			roll: scene.roll,
			yaw,
		});
		const isStart = scene.id === description.startSceneId;
		if (isStart) {
			card = cut(image, { kind: 'card', ...facing(scene.initialYaw) });
		}
		return {
			...scene,
			cut: cut(image, { kind: 'tiles', ...photo }),
			views: [...arrivals.get(scene.id)].slice(0, MOST_VIEWS).map(yaw => ({
				yaw,
				layout: VIEW_LAYOUT,
				cut: cut(image, {
					kind: 'view',
					layout: VIEW_LAYOUT,
					...facing(yaw),
					opensTour: isStart && yaw === scene.initialYaw,
				}),
			})),
		};
	});
	const floors = description.floors.map(({ plan, ...floor }) => ({
		...floor,
		plan: plan && {
			width: plan.width,
			height: plan.height,
			cut: cut(plan.image, { kind: 'plan' }),
		},
	}));

	const tour = { ...description, floors, scenes, card };
	return { tour: { ...tour, revision: idOf(tour) }, cuts: [...cuts.values()] };
}
