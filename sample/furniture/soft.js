import { clouds } from '../geometry/noise.js';
import { at, box, lean, put, surface, tube } from '../geometry/shapes.js';
import { across, times } from '../geometry/vectors.js';

/** Stands on its lower edge, leaning back. */
export function cushion(material, width, height = width, tilt = 18) {
	const side = facing =>
		surface(
			material,
			[16, 16],
			(u, v) => {
				const [a, b] = [u, v].map(share => -Math.cos(share * Math.PI));
				const fullness = ((1 - a * a) * (1 - b * b)) ** 0.42;
				const crease = 0.75 + 0.5 * clouds(a * 2 + width * 40, b * 2, 2);
				return [
					(a * width * (0.93 + 0.07 * b * b)) / 2,
					facing * 0.085 * fullness * crease,
					(height * (1 + b * (0.91 + 0.09 * a * a))) / 2,
				];
			},
			[width, height],
		);
	return lean(tilt, side(1), side(-1));
}

/** Cloth laid over a top of that width, hanging `drop` down both sides. */
export function drape(material, width, [near, far], top, drop, bend = 0.07) {
	const flat = width / 2 - bend;
	const reach = flat + (bend * Math.PI) / 2 + drop;
	return surface(
		material,
		[90, 40],
		(u, v) => {
			const [along, y] = [(u * 2 - 1) * reach, near + (far - near) * v];
			const past = Math.max(0, Math.abs(along) - flat);
			const angle = Math.min(past / bend, Math.PI / 2);
			const fall = past - angle * bend;
			const ripple = 0.035 * clouds(along * 2.5 + y * 2, y * 7 - along * 2, 3);
			const radius =
				bend + ripple + fall * 0.07 * (1 + Math.sin(y * 24 + ripple * 90));
			return [
				Math.sign(along) * (Math.abs(along) - past + radius * Math.sin(angle)),
				y + 0.03 * clouds(along * 3, 4, 2),
				top - bend + radius * Math.cos(angle) - fall,
			];
		},
		[reach * 2, far - near],
	);
}

export const curtain = (width, height = 2.66) =>
	surface('voile', [90, 6], (u, v) => [
		(u - 0.5) * width * (1.06 - 0.08 * v),
		0.04 * Math.sin(u * width * 52 + 5 * clouds(u * 5, v * 0.8, 2)),
		0.02 + v * height,
	]);

export const curtains = span => [
	[-1, 1].map(side => at([(side * span) / 2, 0], curtain(0.62))),
	tube(
		'blackSteel',
		across(span + 0.75).map(x => [x, 0, 2.69]),
		0.011,
	),
];

export const rug = (material, width, depth) => [
	box('linen', across(width), across(depth), [0, 0.011]),
	surface(
		material,
		[1, 1],
		(u, v) => [(u - 0.5) * width, (v - 0.5) * depth, 0.012],
		material === 'jute' ? [width, depth] : [1, 1],
	),
];

export const legs = (material, xs, ys, height, radius = 0.02, splay = 0.03) =>
	xs.flatMap((x, column) =>
		ys.map((y, row) =>
			tube(
				material,
				[
					[x + (column ? splay : -splay), y + (row ? splay : -splay), 0],
					[x, y, height],
				],
				radius * 0.6,
				radius,
			),
		),
	);

export function sofa(material, width, seats, [first, second]) {
	const inner = width / 2 - 0.19;
	const seatWidth = (inner * 2) / seats;
	return [
		legs('walnut', across(width - 0.2), [0.1, 0.85], 0.14, 0.025, 0.01),
		box(material, across(width - 0.04), [0.02, 0.94], [0.13, 0.3], 0.03),
		box(material, across(width - 0.04), [0, 0.18], [0.14, 0.72], 0.06),
		[-1, 1].map(side =>
			box(
				material,
				[side * inner, (side * width) / 2],
				[0, 0.96],
				[0.13, 0.6],
				0.07,
			),
		),
		times(seats, seat =>
			at(
				[-inner + (seat + 0.5) * seatWidth, 0],
				box(material, across(seatWidth), [0.16, 0.99], [0.29, 0.46], 0.06),
				at(
					[0, 0.19, 0.42],
					lean(11, box(material, across(seatWidth), [0, 0.2], [0, 0.43], 0.09)),
				),
			),
		),
		put([0.24 - inner, 0.53, 0.45], 20, cushion(first, 0.48)),
		put([0.56 - inner, 0.57, 0.45], 4, cushion('cotton', 0.38)),
		put([inner - 0.25, 0.53, 0.45], -22, cushion(second, 0.5)),
	];
}

export const armchair = material => [
	[-0.34, 0.34].map(x => [
		tube(
			'walnut',
			[
				[x, 0.36, 0],
				[x, 0.3, 0.55],
			],
			0.014,
			0.021,
		),
		tube(
			'walnut',
			[
				[x, -0.42, 0],
				[x, -0.27, 0.55],
			],
			0.014,
			0.021,
		),
		box('walnut', [x - 0.032, x + 0.032], [-0.36, 0.38], [0.54, 0.568], 0.013),
		box('walnut', [x - 0.012, x + 0.012], [-0.34, 0.33], [0.24, 0.29]),
	]),
	at(
		[0, 0, 0.28],
		lean(5, box(material, across(0.64), [-0.28, 0.37], [0, 0.14], 0.055)),
	),
	at(
		[0, -0.31, 0.33],
		lean(16, box(material, across(0.63), [0, 0.13], [0, 0.5], 0.055)),
	),
	at([0, -0.09, 0.42], cushion('linen', 0.42, 0.28)),
];

export const bed = () => [
	times(5, panel =>
		at(
			[(panel - 2) * 0.42, 0],
			box('linen', across(0.42), [0, 0.11], [0.1, 1.2], 0.045),
		),
	),
	legs('walnut', across(1.7), [0.2, 2.05], 0.14, 0.03, 0),
	box('linen', across(1.86), [0.08, 2.2], [0.12, 0.34], 0.04),
	box('cotton', across(1.8), [0.1, 2.18], [0.32, 0.58], 0.09),
	drape('cotton', 1.88, [0.75, 2.08], 0.585, 0.24),
	drape('cotton', 1.93, [0.7, 1.08], 0.62, 0.2),
	drape('moss', 1.95, [1.42, 2.04], 0.615, 0.33),
	[-1, 1].map(side => [
		at([side * 0.44, 0.33, 0.57], cushion('cotton', 0.78, 0.52, 22)),
		put(
			[side * 0.36, 0.53, 0.57],
			side * -5,
			cushion(side > 0 ? 'rust' : 'mustard', 0.48, 0.42, 26),
		),
	]),
];

export const bench = (material, width) => [
	legs('oak', across(width - 0.16), across(0.26), 0.37),
	box('oak', across(width), across(0.38), [0.34, 0.38], 0.008),
	box(material, across(width), across(0.38), [0.38, 0.46], 0.035),
];
