import { randomFrom } from '../geometry/noise.js';
import { armchair } from '../furniture/soft.js';
import { roundTable } from '../furniture/joinery.js';
import { at, box, put, surface, tube } from '../geometry/shapes.js';
import { add, scale, times, unit } from '../geometry/vectors.js';

const GROUND = -0.2;

const direction = random => unit(times(3, () => random(-1, 1)));

const leafCluster = (random, centre, radius, count, size) =>
	times(count, () => {
		const origin = add(
			centre,
			scale(direction(random), radius * random(0.5, 1)),
		);
		const [a, b] = times(2, () => scale(direction(random), size));
		return surface(random() < 0.6 ? 'paleLeaf' : 'darkLeaf', [1, 1], (u, v) =>
			add(origin, add(scale(a, u), scale(b, v))),
		);
	});

function tree([x, y, height], seed) {
	const random = randomFrom(seed);
	const fork = [0, 0, height * 0.3];
	return at(
		[x, y, GROUND],
		tube(
			'bark',
			[
				[0, 0, 0],
				[0, 0, height * 0.7],
			],
			height * 0.02,
			0.03,
		),
		times(26, () => {
			const tip = add(
				[0, 0, height * 0.62],
				scale(direction(random), height * random(0.18, 0.33)),
			);
			return [
				tube('bark', [fork, tip], 0.04, 0.01),
				leafCluster(random, tip, height * 0.11, 210, height * 0.019),
			];
		}),
	);
}

const shrub = ([x, y], seed) => {
	const random = randomFrom(seed);
	const radius = random(0.5, 0.8);
	return leafCluster(
		random,
		[x, y, GROUND + radius * 0.5],
		radius,
		1100,
		0.075,
	);
};

const sky = () =>
	surface('horizon', [64, 16], (u, v) => {
		const [around, up] = [u * 2 * Math.PI, (v * Math.PI) / 2.001];
		return add(
			[5, 4, -1],
			scale(
				[
					Math.cos(up) * Math.sin(around),
					Math.cos(up) * Math.cos(around),
					Math.sin(up),
				],
				400,
			),
		);
	});

// prettier-ignore
const trees = [
	[-7, -8, 7], [-14, -6, 9], [-3, -17, 7], [19, -13, 8], [22, -4, 7], [21, 9, 8],
	[27, 3, 7], [3, 17, 9], [-4, 15, 10], [-10, 7, 8], [-19, -15, 8],
];

export const garden = () => [
	sky(),
	box('lake', [-420, 420], [-420, 420], [-1, -0.8], 0),
	box('lawn', [-60, 60], [-22, 90], [-0.7, GROUND], 0),
	box('decking', [-1, 12], [-3.4, -0.08], [GROUND, -0.03], 0),
	put([7.6, -2, -0.03], 160, armchair('cotton')),
	put([9.3, -2, -0.03], 200, armchair('cotton')),
	at([8.45, -2.3, -0.03], roundTable('oak', 0.25, 0.42)),
	trees.map(tree),
	times(7, n => shrub([-4.5 + n * 0.95, -2.4 - n * 0.55], 40 + n)),
	times(10, n => shrub([14.5 + (n % 2) * 0.6, -5 + n * 1.4], 60 + n)),
];
