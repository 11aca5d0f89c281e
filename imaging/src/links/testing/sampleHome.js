import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const folder = fileURLToPath(
	new URL('../../../../app/assets/sample/', import.meta.url),
);
const { entries } = JSON.parse(readFileSync(`${folder}records.json`));
const ofType = wanted =>
	entries.filter(({ type }) => type === wanted).map(({ record }) => record);

/** The bundled sample's scenes, each with the `picture` path of its photo. */
export const rooms = ofType('scene').map(scene => ({
	...scene,
	picture: folder + scene.localPath,
}));

export const roomNamed = name => rooms.find(room => room.name === name);

/** Its hotspots. But for the stairs, each points exactly at the other camera. */
export const hotspots = ofType('hotspot');

export const trueHotspot = (from, to) =>
	hotspots.find(
		({ sceneId, targetSceneId }) => sceneId === from && targetSceneId === to,
	);
