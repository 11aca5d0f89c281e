import { weighPose } from './poseEvidence.js';
import { searchPoses } from './poseSearch.js';
import { matchScenes } from './sceneMatches.js';

const KEPT_POSES = 6;

const round = value => Math.round(value * 1000) / 1000;

export const findPoses = (sceneA, sceneB) =>
	searchPoses(matchScenes(sceneA, sceneB));

/**
 * The likeliest of the poses found, best first, each `{direction, heading, climb,
 * distance, lean, evidence}` (see poseScore and poseEvidence).
 */
export const keepLikeliest = found =>
	found
		.map(pose => ({ ...pose, ...weighPose(pose) }))
		.sort((a, b) => b.evidence - a.evidence)
		.slice(0, KEPT_POSES)
		.map(({ direction, heading, climb, distance, lean, evidence }) => ({
			direction: round(direction),
			heading: round(heading),
			climb: round(climb),
			distance: round(distance),
			lean: lean.map(round),
			evidence: round(evidence),
		}));

/** The poses of scene B from scene A. */
export const solvePair = (sceneA, sceneB) =>
	keepLikeliest(findPoses(sceneA, sceneB));
