import { readFeatures } from '../links/sceneFeatures.js';
import { solvePair } from '../links/solvePair.js';

/** The poses of one scene from each of the `others`. All are features files. */
export default async function linkPoses({ features, others }, io) {
	const scene = readFeatures(await io.readBytes(features));
	const poses = [];
	for (const path of others) {
		poses.push(solvePair(readFeatures(await io.readBytes(path)), scene));
	}
	return poses;
}
