import { hash } from '../geometry/noise.js';
import {
	at,
	ball,
	box,
	disc,
	lean,
	surface,
	tube,
} from '../geometry/shapes.js';
import { across, times } from '../geometry/vectors.js';
import { bookPile, books, bowl, pottedHerb, vase } from './decor.js';
import { legs } from './soft.js';

/** A carcass with a grid of fronts: drawers if it has several rows. */
export function cupboards(
	material,
	width,
	depth,
	[bottom, top],
	[columns, rows],
) {
	const [frontWidth, frontHeight] = [width / columns, (top - bottom) / rows];
	const handle = (column, z) => {
		const x = (column % 2 ? -1 : 1) * (frontWidth / 2 - 0.05);
		const middle = Math.min(z + frontHeight - 0.13, Math.max(1.1, z + 0.13));
		return rows > 1
			? box(
					'brass',
					across(0.18),
					[depth, depth + 0.022],
					[z + frontHeight - 0.06, z + frontHeight - 0.05],
				)
			: box(
					'brass',
					[x - 0.005, x + 0.005],
					[depth, depth + 0.022],
					[middle - 0.08, middle + 0.08],
				);
	};
	return [
		box(material, across(width), [0, depth - 0.024], [bottom, top]),
		box(
			'soil',
			across(width - 0.01),
			[0.1, depth - 0.021],
			[bottom + 0.005, top - 0.005],
			0,
		),
		times(columns * rows, index => {
			const column = index % columns;
			const z = bottom + Math.floor(index / columns) * frontHeight;
			return at(
				[(column + 0.5) * frontWidth - width / 2, 0],
				box(
					material,
					across(frontWidth - 0.005),
					[depth - 0.02, depth],
					[z + 0.002, z + frontHeight - 0.002],
				),
				handle(column, z),
			);
		}),
	];
}

export const sideboard = (material, width, height, fronts) => [
	legs('blackSteel', across(width - 0.16), [0.08, 0.33], 0.2, 0.014, 0.015),
	cupboards(material, width, 0.41, [0.2, height - 0.02], fronts),
	box(material, across(width + 0.01), [0, 0.42], [height - 0.02, height]),
];

function shelfDisplay(width, seed) {
	const ornaments = [
		() => vase('terracotta', 0.22),
		() => [bookPile(3, seed), at([0, 0, 0.09], bowl('porcelain', 0.08))],
		() => pottedHerb(seed),
		() => vase('porcelain', 0.26),
		() => bookPile(4, seed),
	];
	const length = (width - 0.32) * (0.65 + 0.35 * hash(seed));
	const onLeft = hash(seed, 1) < 0.5;
	return [
		at(
			[onLeft ? 0.02 - width / 2 : width / 2 - length, 0],
			books(length, seed),
		),
		at(
			[(onLeft ? 1 : -1) * (width / 2 - 0.17), 0.15],
			ornaments[seed % ornaments.length](),
		),
	];
}

export function bookcase(material, width, bays, seed) {
	const bay = width / bays;
	return [
		box(material, across(width), [0, 0.35], [0, 0.08]),
		cupboards(material, width, 0.38, [0.08, 0.68], [bays * 2, 1]),
		box(material, across(width), [0, 0.015], [0.68, 2.55]),
		times(bays + 1, n =>
			at(
				[n * bay - width / 2, 0],
				box(material, across(0.03), [0, 0.3], [0.68, 2.58]),
			),
		),
		times(6, n =>
			box(
				material,
				across(width),
				[0, n ? 0.298 : 0.39],
				[0.68 + n * 0.374, 0.708 + n * 0.374],
			),
		),
		times(bays * 5, n =>
			at(
				[
					((n % bays) + 0.5) * bay - width / 2,
					0,
					0.708 + Math.floor(n / bays) * 0.374,
				],
				shelfDisplay(bay - 0.03, seed + n * 7),
			),
		),
	];
}

export const table = (material, width, depth) => [
	legs(material, across(width - 0.3), across(depth - 0.22), 0.72, 0.036, 0.05),
	box(material, across(width - 0.3), across(depth - 0.22), [0.65, 0.72]),
	box(material, across(width), across(depth), [0.715, 0.75], 0.013),
];

export const roundTable = (material, radius, height) => [
	legs('walnut', across(radius), across(radius), height - 0.02, 0.022, 0.05),
	disc(material, radius, [height - 0.028, height]),
];

export function chair(material) {
	const backAt = (share, z, radius = 0.25) => {
		const angle = (share - 0.5) * 2.9;
		return [radius * Math.sin(angle), -radius * Math.cos(angle) + 0.01, z];
	};
	return [
		legs(material, across(0.36), across(0.34), 0.43, 0.018),
		box(material, across(0.44), across(0.42), [0.41, 0.44], 0.014),
		box('linen', across(0.42), across(0.4), [0.435, 0.475], 0.02),
		surface(material, [20, 10], (u, v) =>
			backAt(
				u,
				0.74 +
					(0.02 + 0.03 * Math.sin(u * Math.PI)) * Math.sin(v * 2 * Math.PI),
				0.25 + 0.012 * Math.cos(v * 2 * Math.PI),
			),
		),
		times(6, n =>
			tube(
				material,
				[backAt(0.05 + n * 0.18, 0.43, 0.2), backAt(0.05 + n * 0.18, 0.73)],
				0.009,
			),
		),
	];
}

export const stool = () => [
	legs('blackSteel', across(0.2), across(0.2), 0.63, 0.012, 0.07),
	across(0.29).map(y =>
		tube(
			'blackSteel',
			across(0.29).map(x => [x, y, 0.22]),
			0.007,
		),
	),
	box('leather', across(0.35), across(0.33), [0.62, 0.68], 0.03),
];

export const slats = (width, height) => [
	box('soil', across(width), [0, 0.008], [0, height], 0),
	times(Math.round(width / 0.06), n =>
		box(
			'oak',
			[n * 0.06 - width / 2, n * 0.06 - width / 2 + 0.046],
			[0, 0.026],
			[0, height],
		),
	),
];

export const panelling = (material, width, height, panels) => [
	box(material, across(width), [0, 0.02], [0, height], 0),
	times(panels + 1, n =>
		at(
			[(n / panels - 0.5) * (width - 0.07), 0],
			box(material, across(0.07), [0, 0.034], [0, height]),
		),
	),
	[0, height - 0.1].map(z =>
		box(material, across(width), [0, 0.036], [z, z + 0.1]),
	),
];

/** Hinged at the origin and reaching along x. */
export const door = (material, width) => [
	box(material, [0, width], across(0.034), [0.01, 2.22]),
	[0, width - 0.11].map(x =>
		box(material, [x, x + 0.11], across(0.048), [0.01, 2.22]),
	),
	[0.01, 0.85, 2.08].map(z =>
		box(material, [0.1, width - 0.1], across(0.047), [z, z + 0.14]),
	),
	across(0.11).map(y => at([width - 0.06, y, 1], ball('brass', 0.027))),
];

export const laptop = () => [
	box('steel', across(0.32), [0, 0.22], [0, 0.012]),
	box('blackSteel', across(0.28), [0.02, 0.13], [0, 0.013], 0),
	lean(
		14,
		box('steel', across(0.32), [-0.006, 0], [0, 0.22]),
		box('blackGlass', across(0.31), [0, 0.001], [0.01, 0.215], 0),
	),
];

export const tap = (height, reach) => [
	disc('brass', 0.024, [0, 0.05]),
	tube(
		'brass',
		[
			[0, 0, 0],
			[0, 0, height * 0.65],
		],
		0.012,
	),
	tube(
		'brass',
		[
			[0, 0, height * 0.65],
			[0, 0, height * 0.65 + reach * 0.7],
			[0, reach, height * 0.65 + reach * 0.7],
			[0, reach, height * 0.62],
		],
		0.012,
	),
];
