import { limits } from '../limits.js';
import { restingPlace } from '../mapLayout.js';
import { wrapYaw } from '../sphere.js';
import {
	changed,
	created,
	deleted,
	find,
	nextOrder,
	requireAtMost,
} from './changes.js';
import { addFloor } from './floors.js';

const photoFields = photo => ({
	imageHash: photo.imageHash,
	widthPx: photo.widthPx,
	heightPx: photo.heightPx,
	pitch: photo.pitch ?? 0,
	roll: photo.roll ?? 0,
	levelled: photo.levelled ?? true,
});

const changeScene = (contents, sceneId, fields) => [
	changed('scene', find(contents, 'scene', sceneId), fields),
];

/**
 * Each scene names a `floorId` or a `newFloorName`; scenes with the same new
 * name share one new floor. A photo is never refused because its floor was
 * deleted meanwhile: it lands on the first floor.
 */
export function addScenes(contents, { scenes }) {
	const { tour } = contents;
	const count = contents.scenes.length + scenes.length;
	requireAtMost(limits.scenesPerTour, count, 'scene', 'tour');

	const floors = [...contents.floors];
	const newFloors = new Map();
	const floorIdFor = ({ floorId, newFloorName: name }) => {
		if (!name) return (floors.find(({ id }) => id === floorId) ?? floors[0]).id;
		if (!newFloors.has(name)) {
			const [floor] = addFloor({ tour, floors }, { name });
			newFloors.set(name, floor);
			floors.push(floor.record);
		}
		return newFloors.get(name).record.id;
	};

	const end = nextOrder(contents.scenes);
	const added = scenes.map((scene, index) =>
		created('scene', {
			tourId: tour.id,
			floorId: floorIdFor(scene),
			name: scene.name,
			source: scene.source,
			...photoFields(scene),
			initialYaw: wrapYaw(scene.initialYaw ?? 0),
			order: end + index,
			mapX: 0.5,
			mapY: 0.5,
			autoPin: true,
		}),
	);
	return [...newFloors.values(), ...added];
}

export const renameScene = (contents, { sceneId, name }) =>
	changeScene(contents, sceneId, { name });

/** The scene keeps its name, pin, opening view and links. */
export function replacePhoto(contents, { sceneId, ...photo }) {
	const scene = find(contents, 'scene', sceneId);
	const source = photo.source ?? scene.source;
	return [changed('scene', scene, { ...photoFields(photo), source })];
}

export const setLevelling = (contents, { sceneId, pitch, roll, levelled }) =>
	changeScene(contents, sceneId, { pitch, roll, levelled });

export const setInitialYaw = (contents, { sceneId, yaw }) =>
	changeScene(contents, sceneId, { initialYaw: wrapYaw(yaw) });

export function movePin(contents, { sceneId, x, y }) {
	const scene = find(contents, 'scene', sceneId);
	const { x: mapX, y: mapY } = restingPlace(contents, sceneId, { x, y });
	return [changed('scene', scene, { mapX, mapY, autoPin: false })];
}

/** Hands a floor's dragged pins back to the automatic layout. */
export const resetPins = ({ scenes }, { floorId }) =>
	scenes
		.filter(scene => scene.floorId === floorId && !scene.autoPin)
		.map(scene => changed('scene', scene, { autoPin: true }));

/** Puts a scene at `index` among a floor's scenes: by default, last. */
export function moveScene(contents, { sceneId, floorId, index = Infinity }) {
	const scene = find(contents, 'scene', sceneId);
	const floor = find(contents, 'floor', floorId ?? scene.floorId);
	const place =
		floor.id === scene.floorId ? {} : { floorId: floor.id, autoPin: true };
	const others = contents.scenes.filter(
		other => other.floorId === floor.id && other !== scene,
	);
	const at = Math.max(0, Math.min(index, others.length));
	const orders = others.map(other => other.order ?? 0);
	const before = orders[at - 1] ?? (orders[0] ?? 0) - 2;
	const after = orders[at] ?? before + 2;
	const order = (before + after) / 2;
	if (before < order && order < after) {
		return [changed('scene', scene, { ...place, order })];
	}
	// No number lies between its neighbours, so the floor is numbered afresh.
	others.splice(at, 0, { ...scene, ...place });
	return others.map((other, rank) => changed('scene', other, { order: rank }));
}

export const setStartScene = (contents, { sceneId }) => [
	changed('tour', contents.tour, {
		startSceneId: find(contents, 'scene', sceneId).id,
	}),
];

/** Its hotspots, and those that lead to it, are hidden by `tourContents`. */
export function deleteScene(contents, { sceneId }) {
	const { tour } = contents;
	const removal = deleted('scene', find(contents, 'scene', sceneId));
	return tour.startSceneId === sceneId
		? [changed('tour', tour, { startSceneId: null }), removal]
		: [removal];
}
