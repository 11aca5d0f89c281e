// First guesses at a pair's pose. Once the heading is supposed, a single match
// tells where the other camera stands.
import { RADIANS } from '@tours/core/sphere';
import { scorePose } from './poseScore.js';

const DIRECTION_BINS = 120;
const PEAKS_PER_HEADING = 6;
const bothWays = degrees =>
	[0, ...degrees.flatMap(angle => [-angle, angle])].map(
		angle => angle * RADIANS,
	);
const ALONG_WALLS = bothWays([1.5, 3]);
// A garden has no walls to go by, and not every room is square to the next.
const ANY_HEADING = bothWays([2, 5, 8, 12, 16, 21, 27, 33, 40]);
const SEEDS = 12;
const SEED_JUDGES = 80;
const SIZE_ERRORS = [0.9, 1, 1.1];

/** Where B stands if the point is `ratio` times as far from it as from A. */
function placeBy(p, ratio, sin, cos) {
	return {
		x: p.sinA - ratio * (p.sinB * cos - p.cosB * sin),
		z: p.cosA - ratio * (p.cosB * cos + p.sinB * sin),
	};
}

function voteForDirections(points, heading) {
	const votes = new Float32Array(DIRECTION_BINS);
	const [sin, cos] = [Math.sin(heading), Math.cos(heading)];
	for (const p of points) {
		const trust = p.heightTrust * p.slopeB * p.slopeB + p.sizeTrust;
		const ratio =
			(p.heightTrust * p.slopeA * p.slopeB + p.sizeTrust * p.sizeRatio) / trust;
		const { x, z } = placeBy(p, ratio, sin, cos);
		const parallax = Math.sqrt(x * x + z * z);
		const bin = (Math.atan2(x, z) / 2 / Math.PI + 1) * DIRECTION_BINS;
		const doubt = Math.sqrt(1 / trust + 1 / p.sideTrust) / parallax;
		const reach = Math.min(12, 1 + (doubt * DIRECTION_BINS) / 2 / Math.PI);
		const weight = p.weight * Math.min(1, parallax * 5);
		for (let i = Math.ceil(bin - reach); i < bin + reach; i++) {
			votes[i % DIRECTION_BINS] += weight * (1 - ((i - bin) / reach) ** 2);
		}
	}
	return votes;
}

function peaksOf(votes) {
	const isPeak = bin =>
		votes[bin] > votes.at(bin - 1) &&
		votes[bin] >= votes[(bin + 1) % DIRECTION_BINS];
	return [...votes.keys()]
		.filter(isPeak)
		.sort((a, b) => votes[b] - votes[a])
		.slice(0, PEAKS_PER_HEADING);
}

const upright = (direction, heading, climb) => ({
	direction,
	heading,
	tiltX: 0,
	tiltZ: 0,
	climb,
});

const bestFirst = (poses, points) =>
	poses
		.map(pose => ({ pose, score: scorePose(points, pose) }))
		.sort((a, b) => b.score - a.score)
		.map(({ pose }) => pose);

/** Poses at one height and square to the walls, for which even poor matches vote. */
export function proposeUsualPoses(allPoints, wallHeading) {
	const points = allPoints.filter(({ match }) => match.isLevel);
	const poses = ALONG_WALLS.flatMap(offset => {
		const heading = wallHeading + offset;
		return peaksOf(voteForDirections(points, heading)).map(bin =>
			upright((2 * Math.PI * bin) / DIRECTION_BINS, heading, 0),
		);
	});
	return bestFirst(poses, points);
}

/** Poses at any height and heading, each made from one of the best matches. */
export function proposeAnyPoses(points, wallHeading) {
	const poses = [];
	for (const offset of ANY_HEADING) {
		const heading = wallHeading + offset;
		const [sin, cos] = [Math.sin(heading), Math.cos(heading)];
		for (const seed of points.slice(0, SEEDS)) {
			for (const error of SIZE_ERRORS) {
				const ratio = seed.sizeRatio * error;
				const { x, z } = placeBy(seed, ratio, sin, cos);
				const climb = (seed.slopeA - ratio * seed.slopeB) / Math.hypot(x, z);
				// No staircase is steeper.
				if (Math.abs(climb) < 1)
					poses.push(upright(Math.atan2(x, z), heading, climb));
			}
		}
	}
	return bestFirst(poses, points.slice(0, SEED_JUDGES));
}
