// Moves a pose to the nearest peak of its score, by Gauss-Newton steps.
import { LeastSquares } from '../stitch/LeastSquares.js';
import { offWalls } from './angles.js';
import { fitPoints, fits, MAX_MISFIT, scorePose } from './poseScore.js';

const NAMES = ['direction', 'heading', 'tiltX', 'tiltZ', 'climb'];
const UNKNOWNS = [...NAMES.keys()];
// A loose step lets in points that nearly fit, and a tight one settles on them.
const SLACKS = [3, 10, 3, 1.2];
const REACH = 60;
// How far real poses stray from the walls, the upright and the level.
const USUAL = { heading: 0.04, tilt: 0.025, climb: 0.04 };

const priceOf = ({ heading, tiltX, tiltZ, climb }) =>
	(Math.log1p((offWalls(heading) / USUAL.heading) ** 2) +
		(tiltX ** 2 + tiltZ ** 2) / USUAL.tilt ** 2 +
		Math.log1p((climb / USUAL.climb) ** 2)) /
	2;

function addPrices(system, { heading, tiltX, tiltZ, climb }) {
	const pull = (unknown, off, spread) =>
		system.add([unknown], [1], -off, MAX_MISFIT / 2 / spread ** 2);
	pull(0, 0, 1);
	pull(1, offWalls(heading), Math.hypot(USUAL.heading, offWalls(heading)));
	pull(2, tiltX, USUAL.tilt);
	pull(3, tiltZ, USUAL.tilt);
	pull(4, climb, Math.hypot(USUAL.climb, climb));
}

/** How a point's two errors change with each of NAMES (see fitPoints). */
function addPoint(system, p, climb) {
	const { worth, ratio, sideTrust, heightTrust, sideB, heightB } = p;
	const swing = ratio * p.slopeB * p.aheadB;
	const lift = ratio * (1 + p.slopeB * p.slopeB);
	const side = [
		-p.parallax,
		ratio * p.aheadB,
		-swing * p.sinB,
		swing * p.cosB,
		0,
	];
	const height = [
		0,
		ratio * climb * sideB,
		-lift * p.cosB,
		-lift * p.sinB,
		-p.parallax,
	];
	system.add(UNKNOWNS, side, -p.side, worth * sideTrust);
	system.add(UNKNOWNS, height, -p.height, worth * heightTrust);

	// The point's ratio moves too, and takes up part of any change.
	const bySide = sideTrust * sideB;
	const byHeight = heightTrust * heightB;
	const taken = side.map((change, i) => bySide * change + byHeight * height[i]);
	const firmness = bySide * sideB + byHeight * heightB + p.sizeTrust;
	system.add(UNKNOWNS, taken, 0, -worth / firmness);
}

function systemAt(points, pose, slack) {
	const system = new LeastSquares(NAMES.length);
	scorePose(points, pose, slack);
	for (const point of points) {
		if (point.worth > 0) addPoint(system, point, pose.climb);
	}
	addPrices(system, pose);
	return system;
}

function stepFrom(points, pose, slack) {
	const [direction, heading, tiltX, tiltZ, climb] = systemAt(
		points,
		pose,
		slack,
	)
		.solve()
		.map((move, i) => pose[NAMES[i]] + move);
	return { direction, heading, tiltX, tiltZ, climb };
}

/** The best `{pose, score}` on the way up from `start`. */
export function refinePose(allPoints, start) {
	fitPoints(allPoints, start);
	const points = allPoints.filter(point => fits(point, REACH));
	const judged = pose => ({
		pose,
		score: scorePose(points, pose) - priceOf(pose),
	});
	let best = judged(start);
	let pose = start;
	for (const slack of SLACKS) {
		pose = stepFrom(points, pose, slack);
		const next = judged(pose);
		if (next.score > best.score) best = next;
	}
	return best;
}

/** How far off a pose's direction may be, in radians. Far points leave it open. */
export function doubtOf(points, pose) {
	const system = systemAt(points, pose, 1);
	system.sums.set([1, 0, 0, 0, 0]);
	return Math.sqrt(system.solve()[0]);
}
