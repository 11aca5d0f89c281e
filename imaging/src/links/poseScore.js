// A pose places camera B as seen from camera A, in their rooms' frames and in radians:
//   direction      the yaw at which A sees B
//   heading        a line that runs at yaw y in A runs at y + heading in B
//   tiltX, tiltZ   what is left of B's tilt against A's
//   climb          how far B stands above A, over their level distance
//
// A point whose level distance from B is `ratio` times that from A lies as far
// to the side of the line AB, and as high, seen from either. Its two sizes tell
// the ratio roughly. A match scores by how well one ratio explains all three.

const ANGLE_NOISE = 0.0028;
const NOISE_PER_SIZE = 0.18;
const RATIO_NOISE = 0.13;
export const MAX_MISFIT = 9;
const CELL = (5 * Math.PI) / 180;
const CELL_ROWS = 64;
const CELLS = 128 * CELL_ROWS;

const cellOf = (yaw, slope) =>
	Math.floor((yaw + Math.PI) / CELL) * CELL_ROWS +
	Math.floor((Math.atan(slope) + 2) / CELL);

/** Works out once what scoring needs of a match. */
export function toPoint(match) {
	const { yawA, yawB, slopeA, slopeB, sizeA, sizeB } = match;
	const sizeRatio = sizeA / sizeB;
	const blur = 2 * (NOISE_PER_SIZE * sizeA) ** 2;
	const noise = (a, b) => ANGLE_NOISE ** 2 * (a + sizeRatio ** 2 * b) + blur;
	const [stretchA, stretchB] = [1 + slopeA ** 2, 1 + slopeB ** 2];
	return {
		match,
		weight: match.weight,
		sinA: Math.sin(yawA),
		cosA: Math.cos(yawA),
		sinB: Math.sin(yawB),
		cosB: Math.cos(yawB),
		slopeA,
		slopeB,
		sizeRatio,
		sideTrust: 1 / noise(stretchA, stretchB),
		heightTrust: 1 / noise(stretchA ** 2, stretchB ** 2),
		sizeTrust: 1 / (RATIO_NOISE * sizeRatio) ** 2,
		cellA: cellOf(yawA, slopeA),
		cellB: cellOf(yawB, slopeB),
		misfit: Infinity,
		parallax: NaN,
		ratio: NaN,
		side: NaN,
		height: NaN,
		sideB: NaN,
		aheadB: NaN,
		heightB: NaN,
		worth: NaN,
	};
}

/**
 * Sets each point's `misfit` (a chi-square) and `parallax` (the cameras' distance
 * over the point's distance from A: near 0 far away, negative behind them), and
 * the terms that they come from.
 */
export function fitPoints(points, { direction, heading, tiltX, tiltZ, climb }) {
	const sinA = Math.sin(direction);
	const cosA = Math.cos(direction);
	const sinB = Math.sin(direction + heading);
	const cosB = Math.cos(direction + heading);
	for (let i = 0; i < points.length; i++) {
		const p = points[i];
		const sideA = p.sinA * cosA - p.cosA * sinA;
		const aheadA = p.cosA * cosA + p.sinA * sinA;
		const aheadB = p.cosB * cosB + p.sinB * sinB;
		const swing = p.slopeB * (tiltX * p.sinB - tiltZ * p.cosB);
		const sideB = p.sinB * cosB - p.cosB * sinB + swing * aheadB;
		const lift = (1 + p.slopeB * p.slopeB) * (tiltX * p.cosB + tiltZ * p.sinB);
		const heightA = p.slopeA - climb * aheadA;
		const heightB = p.slopeB + lift - climb * aheadB;
		const ratio =
			(p.sideTrust * sideA * sideB +
				p.heightTrust * heightA * heightB +
				p.sizeTrust * p.sizeRatio) /
			(p.sideTrust * sideB * sideB +
				p.heightTrust * heightB * heightB +
				p.sizeTrust);
		const side = sideA - ratio * sideB;
		const height = heightA - ratio * heightB;
		const size = ratio - p.sizeRatio;
		p.ratio = ratio;
		p.side = side;
		p.height = height;
		p.sideB = sideB;
		p.aheadB = aheadB;
		p.heightB = heightB;
		p.parallax = aheadA - ratio * aheadB;
		p.misfit =
			p.parallax < -0.02
				? Infinity
				: p.sideTrust * side * side +
					p.heightTrust * height * height +
					p.sizeTrust * size * size;
	}
}

export const fits = (point, slack = 1) => point.misfit < MAX_MISFIT * slack;

const crowdsInA = new Uint8Array(CELLS);
const crowdsInB = new Uint8Array(CELLS);

/**
 * A weighted count of the points that agree with a pose, to which each gives its
 * `worth`. Best points first.
 */
export function scorePose(points, pose, slack = 1) {
	fitPoints(points, pose);
	const limit = MAX_MISFIT * slack;
	let score = 0;
	for (let i = 0; i < points.length; i++) {
		const p = points[i];
		p.worth = 0;
		if (p.misfit >= limit) continue;
		// Each further point in a cell counts less, so that one rug cannot win alone.
		const crowd = Math.max(++crowdsInA[p.cellA], ++crowdsInB[p.cellB]);
		// A far point fits any direction, so it says little.
		const nearness = Math.min(1, 0.3 + Math.abs(p.parallax) * 4);
		p.worth = (p.weight * (1 - p.misfit / limit) * nearness) / (crowd * crowd);
		score += p.worth;
	}
	for (let i = 0; i < points.length; i++) {
		crowdsInA[points[i].cellA] = 0;
		crowdsInB[points[i].cellB] = 0;
	}
	return score;
}
