// How much a pose's witnesses prove, and what they tell of its distance and its door.
import { offWalls } from './angles.js';
import { sum, weigh } from './weighing.js';
import { POSE } from './weights.js';
import { witnessesOf } from './witnesses.js';

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
const totalOf = witnesses => sum(witnesses.map(({ chance }) => chance));

/** The value below which `share` of the weight of `[value, weight]` pairs lies. */
function quantile(weighted, share) {
	let left = share * sum(weighted.map(([, weight]) => weight));
	return weighted
		.sort(([a], [b]) => a - b)
		.find(([, weight]) => (left -= weight) <= 0)?.[0];
}

/**
 * In camera heights. Nothing lies below the lower floor, or as far above the higher
 * camera, so each point sets a limit to the distance, which floor and ceiling reach.
 */
function distanceFrom(witnesses, climb) {
	const limits = witnesses
		.filter(({ parallax }) => parallax > 0.12)
		.map(({ parallax, match, chance }) => {
			const rise = match.slopeA / parallax;
			return [
				Math.abs(rise - climb / 2) - Math.abs(climb / 2),
				parallax,
				chance,
			];
		})
		.filter(([clear, parallax]) => clear * parallax > 0.05)
		.map(([clear, , chance]) => [1 / clear, chance]);
	return quantile([[3, 0.05], ...limits], 0.2);
}

/** The witnesses that are clearly nearer to the other camera than to this `end`'s. */
const beyond = (witnesses, end) =>
	witnesses.filter(
		({ match: { sizeA, sizeB } }) =>
			(end === 0 ? sizeA / sizeB : sizeB / sizeA) < 0.82,
	);

/** How far off the link the other room shows, which is where its door is. */
function leanAt(witnesses, end) {
	const ahead = beyond(witnesses, end)
		.map(({ off, chance }) => [off[end], chance])
		.filter(([angle]) => Math.abs(angle) < 1.2);
	return quantile([[0, 0.3], ...ahead], 0.5);
}

/**
 * A found pose's `evidence` (its log-odds against the scenes sharing no view), its
 * `distance`, the `lean` at both ends, and the `cues` and `witnesses` behind them.
 */
export function weighPose(pose) {
	const { direction, heading, tiltX, tiltZ, climb, doubt } = pose;
	const witnesses = witnessesOf(pose);
	const distance = distanceFrom(witnesses, climb);
	const seen = [0, 1].map(end => totalOf(beyond(witnesses, end)));
	const cues = {
		base: 1,
		witnesses: Math.log1p(totalOf(witnesses) / 2),
		bothWays: Math.log1p(Math.min(...seen)),
		// Cameras this close should share much more than look-alike rooms do.
		close: clamp(Math.log(3 / distance), 0, 1.5),
		alongWalls: Math.cos(4 * direction),
		skew: Math.log1p((offWalls(heading) / 0.035) ** 2),
		tilt: 50 * Math.hypot(tiltX, tiltZ),
		climb: Math.log1p((climb / 0.04) ** 2),
		doubt: Math.log1p(doubt / 0.02),
	};
	return {
		evidence: weigh(POSE, cues),
		distance,
		lean: [0, 1].map(end => leanAt(witnesses, end)),
		cues,
		witnesses,
	};
}
