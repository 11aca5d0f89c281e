import { findKeypoints } from '../features/keypoints.js';
import { matchDescriptors } from '../features/matching.js';

/** The margin is how far off the sensor and the lens's data may be, in degrees. */
export const FEATURE_VIEW = { level: 1, margin: 8 };

const KEYPOINTS = 200;
const FARTHEST_DEGREES = 20;
const LEAST_AGREEING = 5;

// Two true matches are shifted alike, the more so the nearer they are.
const SLACK_DEGREES = 0.8;
const SLACK_PER_DISTANCE = 0.07;

const BOTH_WAYS = [
	{ x: 1, y: 0, sigma: 0.6 },
	{ x: 0, y: 1, sigma: 0.6 },
];

function keypointsOf(image) {
	const { inside, width } = image;
	const isInside = (x, y) => inside[Math.round(y) * width + Math.round(x)];
	const allowed = ({ x, y, size }) =>
		[-2, 2].every(
			side => isInside(x + side * size, y) && isInside(x, y + side * size),
		);
	return findKeypoints(image, { count: KEYPOINTS, octaves: 3, allowed });
}

function largestAgreement(pairs, density) {
	const agree = (p, q) =>
		Math.hypot(p.dx - q.dx, p.dy - q.dy) <
		SLACK_DEGREES * density +
			SLACK_PER_DISTANCE * Math.hypot(p.inA.x - q.inA.x, p.inA.y - q.inA.y);
	return pairs
		.map(pair => pairs.filter(other => agree(pair, other)))
		.reduce((best, group) => (group.length > best.length ? group : best), []);
}

/** Rough matches that are found even when the cameras are many degrees off. */
export function matchFeatures(overlap) {
	const [a, b] = [overlap.a, overlap.b].map(frame =>
		keypointsOf(overlap.draw(frame)),
	);
	const farthest = FARTHEST_DEGREES * overlap.density;
	const pairs = matchDescriptors(a.descriptors, b.descriptors)
		.map(({ indexA, indexB }) => {
			const [inA, inB] = [a.points[indexA], b.points[indexB]];
			return { inA, inB, dx: inB.x - inA.x, dy: inB.y - inA.y };
		})
		.filter(({ dx, dy }) => Math.hypot(dx, dy) < farthest);
	const agreeing = largestAgreement(pairs, overlap.density);
	if (agreeing.length < LEAST_AGREEING) return [];
	return agreeing.map(({ inA, inB }) => overlap.match(inA, inB, BOTH_WAYS));
}
