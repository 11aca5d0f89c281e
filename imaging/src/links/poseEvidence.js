// How much a pose's matches prove. Each cue below adds to the log-odds that a
// match is true, and the sum of those chances decides the pose's own log-odds.
const W = {
	one: -6.26,
	ratio: -1.1,
	dist: -1.05,
	floor: 0.72,
	ceil: -0.08,
	sup: 0.39,
	contrast: 0.21,
	sr: 0.59,
	size: -0.26,
	elev: -0.89,
	misfit: -1.39,
	par: 4.19,
	axis: 1.42,
	c5: -0.49,
	c20: -0.23,
	pose: -12.38,
	head: -0.61,
	tilt: -1.22,
	climb: -0.6,
	wall: 0.29,
	gain: 12.54,
};

// Known as soon as two features are matched.
const matchCues = ({
	ratio,
	distance,
	surface,
	support,
	contrast,
	sizeA,
	sizeB,
	slopeA,
	slopeB,
}) => ({
	one: 1,
	ratio: ratio - 0.8,
	dist: distance / 50 - 1.2,
	floor: +(surface === 'floor'),
	ceil: +(surface === 'ceiling'),
	sup: Math.log1p(Math.min(10, support)),
	contrast: contrast - 1,
	sr: Math.abs(Math.log(sizeA / sizeB)),
	size: Math.log(Math.min(sizeA, sizeB) / 0.01),
	elev: Math.atan(Math.min(Math.abs(slopeA), Math.abs(slopeB))),
});

const dot = cues => {
	let s = 0;
	for (const k in cues) s += cues[k] * (W[k] ?? 0);
	return s;
};
const logistic = x => 1 / (1 + Math.exp(-x));

export const matchWeight = match =>
	logistic(dot(matchCues(match)) - W.one + -1.7) * 2;

const CROWD = 0.06;
const wrap = angle => angle - 2 * Math.PI * Math.round(angle / 2 / Math.PI);
function apart(yaw, slope, yaw2, slope2) {
	const k = 1 + slope * slope2;
	return wrap(yaw - yaw2) ** 2 / Math.abs(k) + ((slope - slope2) / k) ** 2;
}

function estimateDistance(inliers, chances) {
	const bounds = inliers
		.map((p, i) => ({ d: p.parallax / Math.abs(p.slopeA), w: chances[i], p }))
		.filter(({ p }) => p.parallax > 0.12 && Math.abs(p.slopeA) > 0.05)
		.sort((a, b) => a.d - b.d);
	let left = 0.2 * bounds.reduce((sum, { w }) => sum + w, 0);
	return bounds.find(({ w }) => (left -= w) <= 0)?.d ?? 1;
}

export function weighPose(inliers, pose) {
	const { direction, heading, tiltX, tiltZ, climb } = pose;
	const rows = inliers.map((p, i) => {
		const m = p.match;
		let c5 = 0,
			c20 = 0;
		for (let j = 0; j < i; j++) {
			const o = inliers[j].match;
			const d = Math.min(
				apart(m.yawA, m.slopeA, o.yawA, o.slopeA),
				apart(m.yawB, m.slopeB, o.yawB, o.slopeB),
			);
			c5 += d < CROWD ** 2;
			c20 += d < 0.09;
		}
		return {
			...matchCues(m),
			misfit: p.misfit / 9,
			par: Math.min(0.6, Math.abs(p.parallax)),
			axis: Math.max(
				Math.cos(m.yawA - direction),
				-Math.cos(m.yawB - direction - heading),
			),
			c5: Math.log1p(c5),
			c20: Math.log1p(c20),
		};
	});
	const chances = rows.map(row => logistic(dot(row)));
	const total = chances.reduce((a, b) => a + b, 0);
	const cues = {
		pose: 1,
		head: Math.log1p((wrap(heading * 4) / 4 / 0.035) ** 2),
		tilt: Math.hypot(tiltX, tiltZ) * 50,
		climb: Math.log1p((climb / 0.04) ** 2),
		wall: Math.cos(4 * direction),
	};
	return {
		score: dot(cues) + W.gain * Math.log1p(total / 2),
		total,
		distance: estimateDistance(inliers, chances),
	};
}
