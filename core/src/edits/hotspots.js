import { bySceneId } from '../contents.js';
import { limits } from '../limits.js';
import {
	changed,
	created,
	deleted,
	find,
	requireRoomOnScene,
} from './changes.js';

/** `hotspots` are `{sceneId, targetSceneId, yaw, pitch, label?}`. */
export function addHotspots(contents, { hotspots }) {
	const most = limits.hotspotsPerScene;
	for (const [sceneId, { length }] of bySceneId(hotspots)) {
		requireRoomOnScene(contents, 'hotspot', sceneId, most, length);
	}
	return hotspots.map(({ sceneId, targetSceneId, yaw, pitch, label }) => {
		find(contents, 'scene', targetSceneId);
		return created('hotspot', {
			sceneId,
			targetSceneId,
			yaw,
			pitch,
			label: label || null,
		});
	});
}

const changeHotspot = (contents, hotspotId, fields) => [
	changed('hotspot', find(contents, 'hotspot', hotspotId), fields),
];

export const moveHotspot = (contents, { hotspotId, yaw, pitch }) =>
	changeHotspot(contents, hotspotId, { yaw, pitch });

export const labelHotspot = (contents, { hotspotId, label }) =>
	changeHotspot(contents, hotspotId, { label: label.trim() || null });

export const retargetHotspot = (contents, { hotspotId, targetSceneId }) =>
	changeHotspot(contents, hotspotId, {
		targetSceneId: find(contents, 'scene', targetSceneId).id,
	});

export const deleteHotspots = (contents, { hotspotIds }) =>
	hotspotIds.map(id => deleted('hotspot', find(contents, 'hotspot', id)));

/** Turns down suggested `links`, each `{sceneId, targetSceneId}`, for good. */
export const dismissLinks = (contents, { links }) =>
	links.map(({ sceneId, targetSceneId }) =>
		created('dismissal', {
			sceneId: find(contents, 'scene', sceneId).id,
			targetSceneId: find(contents, 'scene', targetSceneId).id,
		}),
	);
