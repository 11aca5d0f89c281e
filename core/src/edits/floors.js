import { limits } from '../limits.js';
import { RuleError } from '../RuleError.js';
import {
	changed,
	created,
	deleted,
	find,
	nextOrder,
	requireAtMost,
} from './changes.js';

export function addFloor({ tour, floors }, { name }) {
	requireAtMost(limits.floorsPerTour, floors.length + 1, 'floor', 'tour');
	return [
		created('floor', { tourId: tour.id, name, order: nextOrder(floors) }),
	];
}

export const renameFloor = (contents, { floorId, name }) => [
	changed('floor', find(contents, 'floor', floorId), { name }),
];

/** Floors are listed from the lowest up, which tells stairs up from down. */
export function moveFloor(contents, { floorId, index }) {
	const floor = find(contents, 'floor', floorId);
	const floors = contents.floors.filter(other => other !== floor);
	floors.splice(Math.max(0, index), 0, floor);
	return floors.flatMap((other, order) =>
		other.order === order ? [] : [changed('floor', other, { order })],
	);
}

/** Its scenes move to the end of the first floor that remains. */
export function deleteFloor(contents, { floorId }) {
	const floor = find(contents, 'floor', floorId);
	const first = contents.floors.find(other => other !== floor);
	if (!first) {
		throw new RuleError('last_floor', 'A tour needs at least one floor.');
	}
	const end = nextOrder(contents.scenes);
	const moved = contents.scenes
		.filter(scene => scene.floorId === floorId)
		.map((scene, index) =>
			changed('scene', scene, {
				floorId: first.id,
				order: end + index,
				autoPin: true,
			}),
		);
	return [...moved, deleted('floor', floor)];
}

/** `plan` is `{hash, width, height}`, or null to remove the picture. */
export const setFloorPlan = (contents, { floorId, plan }) => [
	changed('floor', find(contents, 'floor', floorId), {
		planHash: plan?.hash ?? null,
		planWidthPx: plan?.width ?? null,
		planHeightPx: plan?.height ?? null,
	}),
];
