// What the pictures say of each pair of scenes, once the whole tour has had its say.
import { poseGap } from './angles.js';
import { opennessOf, pointsOf } from './doorways.js';
import { AGREEMENT, agrees, placeScenes, poseBetween } from './placement.js';
import { weigh } from './weighing.js';
import { POSE } from './weights.js';

// All odds are log-odds.
const CONFIDENT_ODDS = -0.5;
const TRUSTED_OVER_PLAN = -4;
const RIVAL_GAP = 0.45;
// In camera heights. The nearer a camera stands, the less its direction is the door's.
const NEAR = { distance: 1.8, odds: -5 };
// Two floors can share a view only up or down the stairs.
const STAIR_CLIMB = 0.2;
const LEVEL_ACROSS_FLOORS = -99;
const FAR_IN_ORDER = 12;

/** What speaks for a pose besides its matches. Rooms are mostly shot in walking order. */
export const tourCues = (rooms, { a, b }, pose) => ({
	nextInOrder: Number(Math.abs(a - b) === 1),
	apartInOrder: Math.log(Math.min(FAR_IN_ORDER, Math.abs(a - b))),
	openness: opennessOf(pose, [rooms[a], rooms[b]]),
});

function inTour(rooms, pair) {
	const isAcrossFloors = rooms[pair.a].floorId !== rooms[pair.b].floorId;
	const poses = pair.poses.map(pose => {
		const isBarred = isAcrossFloors && Math.abs(pose.climb) < STAIR_CLIMB;
		const evidence =
			pose.evidence +
			weigh(POSE, tourCues(rooms, pair, pose)) +
			(isBarred ? LEVEL_ACROSS_FLOORS : 0);
		return { ...pose, evidence };
	});
	return { ...pair, poses: poses.sort((p, q) => q.evidence - p.evidence) };
}

/** The log-odds of a pose against its clear rivals, and against no shared view. */
function oddsOf(pose, poses) {
	const rivals = poses.filter(other => poseGap(other, pose) > RIVAL_GAP);
	const top = Math.max(0, ...rivals.map(rival => rival.evidence));
	const total = rivals.reduce(
		(sum, { evidence }) => sum + Math.exp(evidence - top),
		Math.exp(-top),
	);
	return pose.evidence - top - Math.log(total);
}

function judgePair({ a, b, poses }, places, join) {
	if (join) return { pose: join.pose, odds: join.odds };
	if (places[a].group !== places[b].group) {
		const [pose] = poses;
		return {
			pose,
			odds: pose && Math.min(CONFIDENT_ODDS, oddsOf(pose, poses)),
		};
	}
	const planned = poseBetween(places[a], places[b]);
	const pose = poses.find(own => agrees(own, planned));
	const odds = pose ? pose.evidence + AGREEMENT : -Infinity;
	return { pose: odds > TRUSTED_OVER_PLAN ? pose : planned, odds };
}

/**
 * A best guess for each pair: `{a, b, pointA, pointB, distance, odds, confident}`,
 * where `pointA` is where scene `a` sees scene `b`, in its image's frame.
 * `rooms` are the scenes' `{frame, openings, floorId}`, in the tour's order.
 */
export function findSightings(rooms, solvedPairs) {
	const pairs = solvedPairs.map(pair => inTour(rooms, pair));
	const { places, joins } = placeScenes(rooms.length, pairs, CONFIDENT_ODDS);
	const joinOf = new Map(joins.map(join => [join.pair, join]));
	return pairs.flatMap(pair => {
		const { a, b } = pair;
		const { pose, odds: poseOdds } = judgePair(pair, places, joinOf.get(pair));
		if (!pose) return [];
		const { distance } = pose;
		const nearness = Math.max(0, Math.log(NEAR.distance / distance));
		// JSON has no infinity.
		const odds = Math.max(-99, poseOdds + NEAR.odds * nearness);
		const [pointA, pointB] = pointsOf(pose, [rooms[a], rooms[b]]);
		const confident = odds > CONFIDENT_ODDS;
		return { a, b, pointA, pointB, distance, odds, confident };
	});
}
