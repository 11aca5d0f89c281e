import { limits } from '../limits.js';
import {
	changed,
	created,
	deleted,
	find,
	requireRoomOnScene,
} from './changes.js';

const mostPerScene = {
	blur: limits.blursPerScene,
	label: limits.labelsPerScene,
};

// A mark is pinned to a point of a scene. Its `type` is 'blur' or 'label'.

export function addMark(contents, { type, ...fields }) {
	requireRoomOnScene(contents, type, fields.sceneId, mostPerScene[type]);
	return [created(type, fields)];
}

export function changeMark(contents, { type, id, ...fields }) {
	const mark = find(contents, type, id);
	return [changed(type, mark, { ...fields, sceneId: mark.sceneId })];
}

export const deleteMark = (contents, { type, id }) => [
	deleted(type, find(contents, type, id)),
];

/** `radius` is in degrees, or null for no cover. */
export const setTripodCover = ({ tour }, { radius }) => [
	changed('tour', tour, { tripodCover: radius }),
];
