// What the finder can add while the user aims at a doorway.
import { wrapYaw } from '@tours/core/sphere';

// People aim at the door, which can be this far from the camera behind it.
const AIM_SLACK = 35;

/** Each confident sighting from both ends, shaped like hotspots, surest first. */
export const bearingsOf = sightings =>
	sightings
		.filter(({ confident }) => confident)
		.sort((p, q) => q.odds - p.odds)
		.flatMap(({ a, b, pointA, pointB, distance }) => [
			{ sceneId: a, targetSceneId: b, ...pointA, back: pointB, distance },
			{ sceneId: b, targetSceneId: a, ...pointB, back: pointA, distance },
		]);

const offAim = (bearing, aim) => Math.abs(wrapYaw(bearing.yaw - aim.yaw));

/** The bearings from a scene that lie along `aim`: the nearest and best aimed first. */
export function bearingsAlong(bearings, sceneId, aim) {
	const cost = bearing =>
		bearing.distance * (1 + offAim(bearing, aim) / AIM_SLACK);
	return bearings
		.filter(
			bearing =>
				bearing.sceneId === sceneId && offAim(bearing, aim) < AIM_SLACK,
		)
		.sort((p, q) => cost(p) - cost(q));
}
