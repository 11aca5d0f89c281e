// How likely each match is to be true: before any pose, and as a pose's witness.
import { wrap, yawsOf } from './angles.js';
import { logistic, weigh } from './weighing.js';
import { WITNESS } from './weights.js';

const CROWD_RADIUS = 0.06;
// Stands in, during the search, for what a pose's cues would add.
const UNPOSED = -1.7;

const matchCues = match => ({
	ratio: match.ratio - 0.8,
	unlike: match.distance / 50 - 1.2,
	support: Math.log1p(Math.min(10, match.support)),
	contrast: Math.log(match.contrast) - 1,
	onFloor: Number(match.surface === 'floor'),
	otherHeight: Number(!match.isLevel),
	// A door or a socket that repeats in another room is mostly as large there.
	zoom: Math.abs(Math.log(match.sizeA / match.sizeB)),
	size: Math.log(Math.min(match.sizeA, match.sizeB) / 0.01),
});

/** What a match counts for in the search. */
export const matchWeight = match =>
	2 * logistic(weigh(WITNESS, matchCues(match)) + UNPOSED);

function areClose(yaw, slope, otherYaw, otherSlope) {
	const stretch = Math.abs(1 + slope * otherSlope);
	const left = CROWD_RADIUS ** 2 - ((slope - otherSlope) / stretch) ** 2;
	return left > 0 && wrap(yaw - otherYaw) ** 2 / stretch < left;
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

/** A pose's inliers, each with its `chance` and its angle `off` the link at A and at B. */
export function witnessesOf(pose) {
	const { inliers } = pose;
	const [towardsB, towardsA] = yawsOf(pose);
	return inliers.map(({ match, misfit, parallax }, i) => {
		const off = [match.yawA - towardsB, match.yawB - towardsA].map(wrap);
		const cues = {
			...matchCues(match),
			base: 1,
			misfit: misfit / 4,
			parallax: Math.min(0.6, Math.abs(parallax)),
			// What two rooms share, they mostly see along the line between them.
			ahead: Math.max(...off.map(Math.cos)),
			crowd: Math.log1p(crowdBefore(inliers, i)),
		};
		return {
			match,
			parallax,
			off,
			cues,
			chance: logistic(weigh(WITNESS, cues)),
		};
	});
}
