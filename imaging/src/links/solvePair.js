import { weighPose } from './poseEvidence.js';
import { searchPoses } from './poseSearch.js';
import { matchScenes } from './sceneMatches.js';

const KEPT_POSES = 6;
const SAME_SPOT = { inliers: 200, parallax: 0.05, shifted: 0.05 };

const round = value => Math.round(value * 1000) / 1000;

export const findPoses = (sceneA, sceneB) =>
	searchPoses(matchScenes(sceneA, sceneB));

/**
 * The likeliest of the poses found, best first, each `{direction, heading, climb,
 * distance, lean, evidence}` (see poseScore and poseEvidence).
 */
const keepLikeliest = found =>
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

/** A retake shares a great deal, and none of it shifts, so any direction would fit. */
function isSameSpot({ inliers }) {
	const shifted = inliers.filter(
		({ parallax }) => parallax > SAME_SPOT.parallax,
	);
	return (
		inliers.length > SAME_SPOT.inliers &&
		shifted.length < SAME_SPOT.shifted * inliers.length
	);
}

/** The poses of scene B from scene A: none if both were shot from one spot. */
export function solvePair(sceneA, sceneB) {
	const found = findPoses(sceneA, sceneB);
	return found.some(isSameSpot) ? [] : keepLikeliest(found);
}
