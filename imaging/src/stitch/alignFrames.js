import { RADIANS } from '@tours/core/sphere';
import { FEATURE_VIEW, matchFeatures } from './matchFeatures.js';
import { matchPatches } from './matchPatches.js';
import { FINEST_DENSITY, overlapsOf } from './Overlap.js';
import { solveMeshes } from './solveMeshes.js';
import { solvePoses } from './solvePoses.js';

export const PYRAMID_LEVELS = 3;

// Each pass starts from the last one's answer, and sees twice the detail.
const PATCH_PASSES = [
	{ level: 2, doubt: 2 },
	{ level: 2, doubt: 1 },
	{ level: 1, doubt: 1 },
	{ level: 0, doubt: 0.5 },
];
const SENSOR_DOUBT = 8;
const FEATURE_TRIES = 3;
const SETTLED_ZOOM = 0.06;

/**
 * Corrects each frame's `camera` from its grey `pyramid`. Gives the indices of
 * the frames that matched no other, and so rest on the sensor alone.
 */
export function alignFrames(frames, onProgress) {
	const cameras = frames.map(({ camera }) => camera);
	const reportedFocal = cameras[0].focal;

	let features;
	for (let attempt = 0; attempt < FEATURE_TRIES; attempt++) {
		const { focal } = cameras[0];
		features = overlapsOf(frames, FEATURE_VIEW).flatMap(matchFeatures);
		solvePoses(cameras, features, { reportedFocal, doubt: SENSOR_DOUBT });
		// With a wrong field of view, much of each overlap was never looked at.
		if (Math.abs(cameras[0].focal / focal - 1) < SETTLED_ZOOM) break;
	}
	solveMeshes(cameras, features);

	// A view much finer than the frames themselves would show nothing new.
	const [{ width, height }] = frames[0].pyramid;
	const density = Math.min(width, height) * cameras[0].focal * RADIANS;
	const passes = PATCH_PASSES.filter(
		({ level }) => FINEST_DENSITY / 2 ** level < 2 * density,
	);
	let matches = features;
	passes.forEach(({ level, doubt }, pass) => {
		onProgress((pass + 2) / (passes.length + 3));
		const overlaps = overlapsOf(frames, { level, margin: 2 });
		matches = [...features, ...overlaps.flatMap(matchPatches)];
		solvePoses(cameras, matches, { reportedFocal, doubt });
		solveMeshes(cameras, matches);
	});

	const matched = new Set(matches.flatMap(({ a, b }) => [a, b]));
	return [...frames.keys()].filter(index => !matched.has(index));
}
