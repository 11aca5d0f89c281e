// What the pictures say of each pair of scenes, once the whole tour has had its say.
import { toAngles, unrotate } from '@tours/core/sphere';
import { poseGap } from './angles.js';
import { AGREEMENT, agrees, placeScenes, poseBetween } from './placement.js';

// All odds are log-odds.
const CONFIDENT_ODDS = 0;
const TRUSTED_OVER_PLAN = -1;
const NEXT_IN_ORDER = 1;
// A pose has both cameras at about one height, which two floors rarely allow.
const OTHER_FLOOR = -15;
const MOST_LEAN = 0.13;
const RIVAL_GAP = 0.45;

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
		return {
			pose: poses[0],
			odds: poses[0]
				? Math.min(CONFIDENT_ODDS, oddsOf(poses[0], poses))
				: -Infinity,
		};
	}
	const planned = poseBetween(places[a], places[b]);
	const pose = poses.find(own => agrees(own, planned));
	const odds = pose ? pose.evidence + AGREEMENT : -Infinity;
	return { pose: odds > TRUSTED_OVER_PLAN ? pose : planned, odds };
}

// People put a hotspot on the door more than on the camera behind it.
const towardsOpening = angle =>
	Math.max(-MOST_LEAN, Math.min(MOST_LEAN, angle * 0.3));

/** A hotspot sits at about waist height where the other camera stood. */
function pointAt(frame, yaw, distance) {
	const dip = Math.min(0.45, Math.max(0.1, 0.4 / distance));
	return toAngles(unrotate(frame, [Math.sin(yaw), -dip, Math.cos(yaw)]));
}

/**
 * A best guess for each pair: `{a, b, pointA, pointB, distance, odds, confident, consecutive}`,
 * where `pointA` is where scene `a` sees scene `b`, in its image's frame.
 * `rooms` are the scenes' `{frame, floorId}`, in the tour's order.
 */
export function findSightings(rooms, solvedPairs) {
	const pairs = solvedPairs.map(({ a, b, poses }) => {
		const bonus =
			(Math.abs(a - b) === 1 ? NEXT_IN_ORDER : 0) +
			(rooms[a].floorId === rooms[b].floorId ? 0 : OTHER_FLOOR);
		return {
			a,
			b,
			poses: poses.map(pose => ({ ...pose, evidence: pose.evidence + bonus })),
		};
	});
	const { places, joins } = placeScenes(rooms.length, pairs, CONFIDENT_ODDS);
	const joinOf = new Map(joins.map(join => [join.pair, join]));
	return pairs.flatMap(pair => {
		const { a, b } = pair;
		const { pose, odds } = judgePair(pair, places, joinOf.get(pair));
		if (!pose) return [];
		const { direction, heading, distance, lean = [0, 0] } = pose;
		const [towardsA, towardsB] = lean.map(towardsOpening);
		return {
			a,
			b,
			pointA: pointAt(rooms[a].frame, direction + towardsA, distance),
			pointB: pointAt(
				rooms[b].frame,
				direction + heading + Math.PI + towardsB,
				distance,
			),
			distance,
			consecutive: Math.abs(a - b) === 1,
			// JSON has no infinity.
			odds: Math.max(-99, odds),
			confident: odds > CONFIDENT_ODDS,
		};
	});
}
