import { poseGap } from './angles.js';
import { searchPoses } from './poseSearch.js';
import { matchScenes } from './sceneMatches.js';

const KEPT_POSES = 6;
const SAME_POSE = 0.25;

const round = value => Math.round(value * 1000) / 1000;

/**
 * The likeliest poses of scene B from scene A, best first, each
 * `{direction, heading, distance, lean, evidence}` (see poseScore and poseEvidence).
 */
export function solvePair(sceneA, sceneB) {
	const poses = searchPoses(matchScenes(sceneA, sceneB));
	return poses
		.filter(
			(pose, i) =>
				!poses.slice(0, i).some(better => poseGap(better, pose) < SAME_POSE),
		)
		.slice(0, KEPT_POSES)
		.map(({ direction, heading, distance, lean, evidence }) => ({
			direction: round(direction),
			heading: round(heading),
			distance: round(distance),
			lean: lean.map(round),
			evidence: round(evidence),
		}));
}
