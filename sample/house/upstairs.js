import {
	bookPile,
	branches,
	domePendant,
	downlight,
	figTree,
	floorLamp,
	globeChandelier,
	picture,
	pottedHerb,
	roundMirror,
	tableLamp,
	vase,
} from '../furniture/decor.js';
import {
	bookcase,
	chair,
	cupboards,
	door,
	laptop,
	panelling,
	roundTable,
	sideboard,
	slats,
	table,
	tap,
} from '../furniture/joinery.js';
import {
	armchair,
	bed,
	bench,
	curtains,
	drape,
	rug,
	sofa,
} from '../furniture/soft.js';
import {
	at,
	box,
	disc,
	put,
	stretch,
	tube,
	vessel,
} from '../geometry/shapes.js';
import { across, times } from '../geometry/vectors.js';
import { STOREY_HEIGHT } from '../plan.js';

const landing = () => [
	at([3.2, 5.85], rug('kilimRug', 3.2, 1)),
	put(
		[0.08, 5.85],
		90,
		sideboard('walnut', 1.3, 0.8, [2, 2]),
		at([0, 0, 1.6], picture('arches', 0.85, 1.05)),
		at([0.45, 0.2, 0.8], tableLamp()),
	),
	['tide', 'fern', 'stones'].map((artwork, n) =>
		put([1.6 + n * 0.9, 4.88, 1.55], 0, picture(artwork, 0.6, 0.78)),
	),
	put([6.95, 7.3], 215, armchair('mustard')),
	at([6.1, 7.5], figTree(15, 1.45)),
	put([6.95, 7.92, 1.6], 180, picture('dunes', 0.9, 0.65)),
	at([2.9, 7.2], globeChandelier(2.15)),
	[2, 4.4, 6.6].map(x => at([x, 5.8], downlight())),
];

const bedroom = () => [
	put(
		[0.08, 2.4],
		90,
		panelling('clayPaint', 4.64, 2.8, 5),
		at([0, 0.04], bed()),
		at([0, 1.9], rug('woolRug', 3.1, 2.5)),
		at([0, 2.52], bench('leather', 1.35)),
		across(0.9).map((x, n) =>
			at([x, 0.036, 1.85], picture(n ? 'fern' : 'stones', 0.65, 0.8)),
		),
		across(2.8).map(x =>
			at(
				[x, 0.04],
				sideboard('walnut', 0.52, 0.54, [1, 2]),
				at([0, 0.2, 0.54], tableLamp()),
			),
		),
		at([0, 2], globeChandelier(2.35)),
	),
	put(
		[2.45, 4.72],
		180,
		box('oak', across(2.4), [0, 0.5], [0, 0.08]),
		cupboards('oak', 2.4, 0.55, [0.08, 2.2], [4, 1]),
		cupboards('oak', 2.4, 0.55, [2.2, 2.79], [4, 1]),
	),
	put(
		[5.92, 2.7],
		270,
		sideboard('oak', 1.6, 0.85, [2, 3]),
		at([0, 0, 1.62], roundMirror(0.45)),
		at([0.55, 0.2, 0.85], branches(21)),
		at([-0.45, 0.2, 0.85], bookPile(3, 22)),
	),
	put([5.05, 0.95], 315, armchair('linen')),
	at([5.6, 1.55], floorLamp()),
	at([4.2, 0.65], figTree(23, 1.3)),
	put([5.39, 4.69], 75, door('trim', 0.96)),
	at([3, 0.2], curtains(4.3)),
];

const study = () => [
	put([10.92, 2.4], 270, bookcase('inkPaint', 4.6, 5, 40)),
	at([8.6, 2.4], rug('kilimRug', 3, 2.2), domePendant('brass', 0.26, 2.2)),
	at(
		[8.7, 0.6],
		table('oak', 1.8, 0.75),
		put([0, -0.08, 0.75], 5, laptop()),
		at([0.68, -0.12, 0.75], tableLamp()),
		at([-0.5, 0, 0.75], bookPile(3, 41)),
		at([-0.75, -0.2, 0.75], pottedHerb(42)),
		put([0.05, 0.65], 195, chair('walnut')),
	),
	put([6.12, 1.9], 90, sofa('slate', 2, 2, ['mustard', 'rust'])),
	put([6.08, 1.9, 1.65], 90, picture('tide', 1.3, 0.9)),
	at([6.5, 0.5], figTree(44, 1.5)),
	put([9.6, 3.9], 220, armchair('leather')),
	at(
		[8.8, 4.25],
		roundTable('marble', 0.24, 0.5),
		at([0, 0, 0.5], bookPile(2, 45)),
	),
	put([8.9, 4.72, 1.6], 180, picture('arches', 0.75, 0.95, 'blackSteel')),
	put([6.17, 4.69], 88, door('trim', 0.96)),
];

const basin = (radius, height) => [
	vessel(
		'porcelain',
		[
			[0.6, 0],
			[0.92, 0],
			[0.95, 0.6],
			[1, 1],
		].map(([r, z]) => [r * radius, z * height]),
	),
	vessel(
		'porcelain',
		[
			[1, 1],
			[0.98, 1.03],
			[0.94, 1.03],
			[0.93, 1],
		].map(([r, z]) => [r * radius, z * height]),
	),
	vessel(
		'porcelain',
		[
			[0.93, 1],
			[0.88, 0.2],
			[0.8, 0.15],
			[0, 0.15],
		].map(([r, z]) => [r * radius, z * height]),
	),
];

const towelRail = material => [
	tube(
		'brass',
		[
			[-0.32, 0, 1.25],
			[-0.32, 0.08, 1.25],
		],
		0.008,
	),
	tube(
		'brass',
		[
			[0.32, 0, 1.25],
			[0.32, 0.08, 1.25],
		],
		0.008,
	),
	tube(
		'brass',
		across(0.66).map(x => [x, 0.08, 1.25]),
		0.009,
	),
	put([0, 0.08], 90, drape(material, 0.024, across(0.44), 1.26, 0.55, 0.012)),
];

const toilet = () => [
	at(
		[0, 0.27, 0.1],
		stretch(
			[1, 1.45, 1],
			basin(0.185, 0.3),
			disc('porcelain', 0.19, [0.305, 0.335]),
		),
	),
	box('porcelain', across(0.32), [0, 0.22], [0.12, 0.43], 0.04),
	box('brass', across(0.22), [0, 0.01], [0.95, 1.08]),
];

const bathroom = () => [
	box('floorTiles', [7.6, 10.92], [4.88, 7.92], [0, 0.006], 0),
	box('wallTiles', [7.68, 10.92], [7.9, 7.92], [0, 2.8], 0),
	box('wallTiles', [10.9, 10.92], [4.88, 7.9], [0, 0.825], 0),
	at(
		[10.35, 6.4],
		stretch([1, 2.1, 1], basin(0.41, 0.58)),
		put([0.15, 0.95], 200, tap(1.05, 0.22)),
		domePendant('brass', 0.17, 2.15),
	),
	put([9.55, 6.4], 90, rug('jute', 1.1, 0.6)),
	put(
		[9, 7.9],
		180,
		cupboards('oak', 1.7, 0.48, [0.32, 0.78], [2, 2]),
		box('marble', across(1.72), [0, 0.5], [0.78, 0.81]),
		across(0.86).map(x =>
			at(
				[x, 0],
				at([0, 0.29, 0.81], basin(0.185, 0.12)),
				at([0, 0.06, 0.81], tap(0.32, 0.15)),
				at([0, 0, 1.62], roundMirror(0.34)),
			),
		),
		at([0, 0.15, 0.81], pottedHerb(50)),
	),
	at(
		[10.4, 5.22],
		roundTable('oak', 0.19, 0.45),
		times(3, n =>
			box(
				'cotton',
				across(0.26),
				across(0.2),
				[0.45 + n * 0.045, 0.497 + n * 0.045],
				0.022,
			),
		),
	),
	put([8.3, 4.88], 0, slats(1.2, 2.8), at([0, 0.026], toilet())),
	put([9.45, 4.88], 0, towelRail('rust')),
	put([10.25, 4.88, 1.6], 0, picture('fern', 0.5, 0.65)),
	put([7.68, 7.15], 90, towelRail('cotton')),
	at([10.9, 7.15, 0.855], vase('stoneware', 0.16)),
	[5.5, 7.1].map(y => at([9, y], downlight())),
];

export const upstairs = () =>
	at([0, 0, STOREY_HEIGHT], landing(), bedroom(), study(), bathroom());
