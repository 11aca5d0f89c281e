import { randomFrom } from '../geometry/noise.js';
import {
	at,
	ball,
	box,
	curveAt,
	disc,
	lathe,
	lean,
	put,
	surface,
	tube,
	vessel,
} from '../geometry/shapes.js';
import { across, times } from '../geometry/vectors.js';
import { CEILING_HEIGHT } from '../plan.js';

const bindings = [
	'paper',
	'navy',
	'terracotta',
	'stoneware',
	'ochre',
	'paper',
	'cabinet',
	'blackSteel',
	'clayPaint',
];
const pick = (choices, random) =>
	choices[Math.floor(random(0, choices.length))];

export function books(length, seed) {
	const random = randomFrom(seed);
	const parts = [];
	for (let x = 0; x < length - 0.04;) {
		const [end, height, front] = [
			x + random(0.018, 0.042),
			random(0.19, 0.27),
			random(0.2, 0.235),
		];
		parts.push(
			box(pick(bindings, random), [x, end - 0.001], [0.04, front], [0, height]),
		);
		if (random() < 0.6) {
			const title = [height * random(0.4, 0.65), height * 0.82];
			parts.push(
				box(
					pick(['paper', 'ochre'], random),
					[x + 0.007, end - 0.008],
					[0.1, front + 0.001],
					title,
					0,
				),
			);
		}
		x = end;
	}
	return parts;
}

export function bookPile(count, seed) {
	const random = randomFrom(seed);
	return times(count, level => {
		const cover = pick(bindings, random);
		return put(
			[0, 0, level * 0.03],
			random(-12, 12),
			box('paper', across(0.255), across(0.185), [0.003, 0.027], 0),
			[0, 0.026].map(z =>
				box(cover, across(0.265), across(0.195), [z, z + 0.004], 0),
			),
			box(cover, across(0.265), [0.093, 0.098], [0, 0.03], 0),
		);
	});
}

export const vase = (material, height) =>
	vessel(
		material,
		[
			[0.18, 0],
			[0.6, 0.25],
			[0.4, 0.75],
			[0, 0.75],
			[0.15, 1],
		].map(point => point.map(value => value * height)),
	);

export const bowl = (material, radius) =>
	vessel(
		material,
		[
			[0, 0],
			[0.7, 0],
			[0.95, 0.15],
			[1, 0.5],
		].map(point => point.map(value => value * radius)),
	);

export const fruitBowl = () => [
	bowl('walnut', 0.17),
	times(6, n =>
		at(
			n
				? [0.075 * Math.cos(n * 1.26), 0.075 * Math.sin(n * 1.26), 0.065]
				: [0, 0, 0.11],
			ball('lemon', 0.038),
		),
	),
];

const leaf = (material, length, width) =>
	surface(material, [2, 6], (u, v) => {
		const offset =
			(u - 0.5) * width * (0.02 + Math.sin(Math.PI * v ** 1.15) ** 0.7);
		return [offset, v * length, Math.abs(offset) * 0.35 - v * v * length * 0.3];
	});

function foliage({
	seed,
	stems,
	height,
	spread,
	leaves,
	size: [length, width],
	material,
}) {
	const random = randomFrom(seed);
	return times(stems, stem => {
		const [top, reach] = [height * random(0.65, 1), spread * random(0.4, 1)];
		const curve = [
			[0, 0.01, 0],
			[0, reach * 0.15, top * 0.6],
			[0, reach, top],
		];
		return put(
			[0, 0],
			(stem * 360) / stems + random(0, 40),
			tube('bark', curve, height * 0.007, 0.002),
			times(leaves, n => {
				const growth = random(0.7, 1.1);
				return put(
					curveAt(curve, 0.35 + (0.65 * (n + 1)) / leaves),
					n * 137,
					lean(random(5, 60), leaf(material, length * growth, width * growth)),
				);
			}),
		);
	});
}

const pot = (material, radius, height) => [
	lathe(material, [
		[radius * 0.78, 0],
		[radius, height],
		[radius * 0.9, height],
		[radius * 0.88, height * 0.85],
	]),
	disc('soil', radius * 0.88, [height * 0.8, height * 0.88]),
];

export const figTree = (seed, height = 1.6) => [
	pot('stoneware', 0.2, 0.4),
	at(
		[0, 0, 0.3],
		foliage({
			seed,
			stems: 5,
			height,
			spread: 0.36,
			leaves: 15,
			size: [0.27, 0.17],
			material: 'leaf',
		}),
	),
];

export const pottedHerb = seed => [
	pot('terracotta', 0.07, 0.12),
	at(
		[0, 0, 0.08],
		foliage({
			seed,
			stems: 10,
			height: 0.2,
			spread: 0.13,
			leaves: 9,
			size: [0.06, 0.035],
			material: 'leaf',
		}),
	),
];

export const branches = seed => [
	vase('porcelain', 0.26),
	at(
		[0, 0, 0.12],
		foliage({
			seed,
			stems: 6,
			height: 0.55,
			spread: 0.28,
			leaves: 16,
			size: [0.065, 0.032],
			material: 'darkLeaf',
		}),
	),
];

/** Hangs by its centre. A print is cropped to the frame, never stretched. */
export function picture(artwork, width, height, frame = 'oak') {
	const mount = Math.min(width, height) * 0.1;
	const size = [width - 2 * mount, height - 2 * mount];
	const print = surface(artwork, [1, 1], (u, v) => [
		(0.5 - u) * size[0],
		0.022,
		(v - 0.5) * size[1],
	]);
	for (const vertex of print.rows.flat()) {
		vertex.uv = vertex.uv.map(
			(share, axis) => 0.5 + ((share - 0.5) * size[axis]) / Math.max(...size),
		);
	}
	return [
		print,
		box('trim', across(width), [0, 0.02], across(height), 0),
		across(width).map(x =>
			box(frame, [x - 0.011, x + 0.011], [0, 0.037], across(height + 0.02)),
		),
		across(height).map(z =>
			box(frame, across(width), [0, 0.036], [z - 0.011, z + 0.011]),
		),
	];
}

export const roundMirror = radius =>
	lean(
		-90,
		disc('brass', radius + 0.014, [0, 0.02]),
		disc('mirror', radius, [0.01, 0.022]),
	);

export const tableLamp = () => [
	vase('stoneware', 0.3),
	lathe('lampshade', [
		[0.17, 0.29],
		[0.125, 0.52],
	]),
];

export const floorLamp = () => [
	disc('blackSteel', 0.15, [0, 0.025]),
	tube(
		'brass',
		[
			[0, 0, 0],
			[0, 0, 1.45],
		],
		0.011,
	),
	lathe('lampshade', [
		[0.23, 1.33],
		[0.19, 1.63],
	]),
];

const flex = height => [
	tube(
		'blackSteel',
		[
			[0, 0, height],
			[0, 0, CEILING_HEIGHT],
		],
		0.004,
	),
	disc('blackSteel', 0.05, [CEILING_HEIGHT - 0.025, CEILING_HEIGHT]),
];

export const domePendant = (material, radius, height) => [
	flex(height + radius * 0.75),
	at(
		[0, 0, height],
		vessel(material, [
			[radius, 0],
			[radius, radius * 0.7],
			[0, radius * 0.8],
		]),
		at([0, 0, 0.035], ball('bulb', 0.04)),
	),
];

export const globeChandelier = height => [
	flex(height),
	times(3, arm =>
		put(
			[0, 0, height + arm * 0.05],
			arm * 60 + 15,
			lean(
				arm * 9 - 9,
				tube(
					'brass',
					across(0.9).map(y => [0, y, 0]),
					0.008,
				),
				across(0.95).map(y => at([0, y], ball('lampshade', 0.075))),
			),
		),
	),
];

export const downlight = () =>
	at(
		[0, 0, CEILING_HEIGHT],
		disc('trim', 0.05, [-0.005, 0]),
		disc('bulb', 0.033, [-0.007, 0]),
	);
