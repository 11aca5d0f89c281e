// Finds the few poses that a pair's matches support.
import { RADIANS } from '@tours/core/sphere';
import { poseGap } from './angles.js';
import { proposeAnyPoses, proposeUsualPoses } from './poseProposals.js';
import { doubtOf, refinePose } from './poseRefining.js';
import { fitPoints, fits, toPoint } from './poseScore.js';
import { matchWeight } from './witnesses.js';

const MOST_AT_ONE_HEIGHT = 700;
const MOST_AT_OTHER_HEIGHTS = 200;
const USUAL_STARTS = 4;
const OTHER_STARTS = 2;
const SAME_START = 15 * RADIANS;
const SAME_POSE = 0.25;
const FINALISTS = 9;

function bestPoints(matches) {
	for (const match of matches) match.weight = matchWeight(match);
	const room = [MOST_AT_OTHER_HEIGHTS, MOST_AT_ONE_HEIGHT];
	return matches
		.sort((a, b) => b.weight - a.weight)
		.filter(({ isLevel }) => room[Number(isLevel)]-- > 0)
		.map(toPoint);
}

/** The first `count` of `items` that are not `alike` an earlier one of them. */
function distinct(items, count, alike) {
	const kept = [];
	for (const item of items) {
		if (kept.length === count) break;
		if (!kept.some(earlier => alike(earlier, item))) kept.push(item);
	}
	return kept;
}

function peaksOfTurn(matches, turns) {
	const points = bestPoints(matches);
	const starts = (propose, count) =>
		distinct(
			propose(points, (turns * Math.PI) / 2),
			count,
			(a, b) => poseGap(a, b) < SAME_START,
		);
	return [
		...starts(proposeUsualPoses, USUAL_STARTS),
		...starts(proposeAnyPoses, OTHER_STARTS),
	].map(start => ({ points, ...refinePose(points, start) }));
}

const finalists = peaks =>
	distinct(
		peaks.sort((a, b) => b.score - a.score),
		FINALISTS,
		(a, b) => poseGap(a.pose, b.pose) < SAME_POSE,
	);

function withInliers({ pose, points }) {
	const doubt = doubtOf(points, pose);
	fitPoints(points, pose);
	return {
		...pose,
		doubt,
		inliers: points
			.filter(point => fits(point))
			.map(({ match, misfit, parallax }) => ({ match, misfit, parallax })),
	};
}

/**
 * The distinct poses that four lists of matches support. Each has its `doubt`
 * and its `inliers`, best first.
 */
export function searchPoses(matchesByTurn) {
	const settled = finalists(matchesByTurn.flatMap(peaksOfTurn)).map(
		({ points, pose }) => ({ points, ...refinePose(points, pose) }),
	);
	return finalists(settled).map(withInliers);
}
