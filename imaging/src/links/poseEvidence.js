// How much a pose's matches prove. Cues add up to the log-odds that a match is
// true, and the sum of those chances gives the log-odds of the pose. The weights
// were fitted together on real tours (docs/link-suggestions.md), so changing one
// alone shifts what every threshold means.
import { wrap } from './angles.js';

const CROWD_RADIUS = 0.06;

const logistic = odds => 1 / (1 + Math.exp(-odds));
const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
const sum = values => values.reduce((total, value) => total + value, 0);

/** The cues that are known before any pose is. */
function matchOdds({
	ratio,
	distance,
	surface,
	support,
	contrast,
	sizeA,
	sizeB,
}) {
	return (
		-1.08 * (ratio - 0.8) -
		0.68 * (distance / 50 - 1.2) +
		0.67 * Math.log1p(Math.min(10, support)) +
		0.58 * (Math.log(contrast) - 1) +
		0.81 * Number(surface === 'floor') +
		// A door or a socket that repeats in another room is mostly as large there.
		0.85 * Math.abs(Math.log(sizeA / sizeB)) -
		0.22 * Math.log(Math.min(sizeA, sizeB) / 0.01)
	);
}

/** What a match counts for in the search. */
export const matchWeight = match => 2 * logistic(matchOdds(match) - 1.7);

function areClose(yaw, slope, otherYaw, otherSlope) {
	const stretch = Math.abs(1 + slope * otherSlope);
	const across = wrap(yaw - otherYaw) ** 2 / stretch;
	return across + ((slope - otherSlope) / stretch) ** 2 < CROWD_RADIUS ** 2;
}

/** How many better inliers lie on almost the same spot of either photo. */
function crowdBefore(inliers, index) {
	const { yawA, slopeA, yawB, slopeB } = inliers[index].match;
	let crowd = 0;
	for (let i = 0; i < index; i++) {
		const other = inliers[i].match;
		if (
			areClose(yawA, slopeA, other.yawA, other.slopeA) ||
			areClose(yawB, slopeB, other.yawB, other.slopeB)
		) {
			crowd++;
		}
	}
	return crowd;
}

/** Each inlier's `chance` of being true, and its angle `off` the link at A and at B. */
const witnessesOf = (inliers, { direction, heading }) =>
	inliers.map(({ match, misfit, parallax, sizeRatio }, i) => {
		const off = [
			match.yawA - direction,
			match.yawB - direction - heading - Math.PI,
		].map(wrap);
		const odds =
			-6.63 +
			matchOdds(match) -
			0.077 * misfit +
			2.1 * Math.min(0.6, Math.abs(parallax)) +
			// What two rooms share, they mostly see along the line between them.
			0.72 * Math.max(...off.map(Math.cos)) -
			0.77 * Math.log1p(crowdBefore(inliers, i));
		return {
			chance: logistic(odds),
			off,
			parallax,
			sizeRatio,
			slope: match.slopeA,
		};
	});

/** The value below which `share` of the weight of `[value, weight]` pairs lies. */
function quantile(weighted, share) {
	let left = share * sum(weighted.map(([, weight]) => weight));
	return weighted
		.sort(([a], [b]) => a - b)
		.find(([, weight]) => (left -= weight) <= 0)?.[0];
}

/**
 * In camera heights. Nothing lies below the floor, or much above as far, so each
 * point sets a limit to the distance, and those on floor or ceiling reach it.
 */
function distanceFrom(witnesses) {
	const limits = witnesses
		.filter(({ parallax, slope }) => parallax > 0.12 && Math.abs(slope) > 0.05)
		.map(({ parallax, slope, chance }) => [parallax / Math.abs(slope), chance]);
	return quantile(limits, 0.2) ?? 1;
}

/** The witnesses that are clearly nearer to the other camera than to this `end`'s. */
const beyond = (witnesses, end) =>
	witnesses.filter(
		({ sizeRatio }) => (end === 0 ? sizeRatio : 1 / sizeRatio) < 0.82,
	);

/** How far off the link the other room shows, which is where its door is. */
function leanAt(witnesses, end) {
	const ahead = beyond(witnesses, end)
		.map(({ off, chance }) => [off[end], chance])
		.filter(([angle]) => Math.abs(angle) < 1.2);
	return quantile([[0, 0.3], ...ahead], 0.5);
}

/**
 * A pose's `evidence` (its log-odds against the scenes sharing no view), its
 * `distance`, and the `lean` at both ends. `inliers` come best first.
 */
export function weighPose(pose, inliers, outliers) {
	const { direction, heading, tiltX, tiltZ, climb } = pose;
	const witnesses = witnessesOf(inliers, pose);
	const total = some => sum(some.map(({ chance }) => chance));
	const distance = distanceFrom(witnesses);
	const clutter = 10 + sum(outliers.map(({ weight }) => weight));
	const mutual = Math.min(...[0, 1].map(end => total(beyond(witnesses, end))));
	const offWalls = wrap(4 * heading) / 4;
	const evidence =
		-9.4 +
		10.07 * Math.log1p(total(witnesses) / 2) +
		0.4 * Math.log1p(mutual) -
		0.18 * Math.log(clutter / 200) -
		// Cameras this close should share much more than look-alike rooms do.
		1.4 * clamp(Math.log(3 / distance), 0, 1.5) +
		0.88 * Math.cos(4 * direction) -
		0.69 * Math.log1p((offWalls / 0.035) ** 2) -
		34.5 * Math.hypot(tiltX, tiltZ) -
		0.39 * Math.log1p((climb / 0.04) ** 2);
	return {
		evidence,
		distance,
		lean: [0, 1].map(end => leanAt(witnesses, end)),
	};
}
