import {
	bookPile,
	bowl,
	branches,
	domePendant,
	downlight,
	figTree,
	floorLamp,
	fruitBowl,
	globeChandelier,
	picture,
	pottedHerb,
	roundMirror,
	tableLamp,
	vase,
	books,
} from '../furniture/decor.js';
import {
	bookcase,
	chair,
	cupboards,
	door,
	panelling,
	roundTable,
	sideboard,
	slats,
	stool,
	table,
	tap,
} from '../furniture/joinery.js';
import {
	armchair,
	bench,
	curtains,
	cushion,
	rug,
	sofa,
} from '../furniture/soft.js';
import { at, box, disc, lean, put } from '../geometry/shapes.js';
import { across, times } from '../geometry/vectors.js';

const livingRoom = () => [
	put([0.08, 2.4], 90, panelling('sagePaint', 4.64, 2.8, 5)),
	put([0.12, 2.35, 1.68], 90, picture('dunes', 1.55, 1.05)),
	put([0.2, 2.35], 90, sofa('linen', 2.6, 3, ['rust', 'moss'])),
	put([2.05, 2.35], 90, rug('woolRug', 3.1, 2.7)),
	at(
		[1.95, 2.35],
		roundTable('marble', 0.48, 0.38),
		put(
			[0.15, 0.17, 0.38],
			60,
			bookPile(2, 3),
			at([0, 0, 0.06], bowl('brass', 0.07)),
		),
		at([-0.1, -0.15, 0.38], branches(2)),
		globeChandelier(2.3),
	),
	put([2.75, 1.05], 335, armchair('leather')),
	at(
		[3.5, 1],
		roundTable('walnut', 0.21, 0.48),
		at([0, 0, 0.48], vase('stoneware', 0.15)),
	),
	at([0.55, 0.68], figTree(1, 1.75)),
	at([0.45, 3.95], floorLamp()),
	put([1.33, 4.72], 180, bookcase('oak', 2.36, 3, 11)),
	put(
		[4.98, 4.72],
		180,
		sideboard('walnut', 1.5, 0.76, [3, 1]),
		at([0.48, 0.2, 0.76], tableLamp()),
		at(
			[-0.35, 0.2, 0.76],
			bookPile(3, 8),
			at([0, 0, 0.09], vase('terracotta', 0.18)),
		),
		at([-0.1, 0, 1.62], picture('arches', 0.75, 0.95)),
	),
	put([5.92, 0.85, 1.55], 270, picture('fern', 0.6, 0.8, 'blackSteel')),
	put([5.25, 0.85], 310, armchair('moss')),
	at([3, 0.2], curtains(4.7)),
];

const placeSetting = () => [
	disc('jute', 0.17, [0, 0.004]),
	at(
		[0, 0, 0.004],
		disc('porcelain', 0.13, [0, 0.012]),
		at([0, 0, 0.012], bowl('stoneware', 0.085)),
	),
];

const diningRoom = () => [
	at(
		[8.95, 2.05],
		rug('jute', 3.1, 2.5),
		table('walnut', 2.1, 1),
		[0, 180].map(side =>
			put(
				[0, 0],
				side,
				times(3, n => [
					put([(n - 1) * 0.6, -0.62], n * 4 - 3, chair('oak')),
					at([(n - 1) * 0.6, -0.3, 0.75], placeSetting()),
				]),
			),
		),
		at([0.3, 0, 0.75], branches(5)),
		across(0.95).map(x => at([x, 0], domePendant('terracotta', 0.24, 1.8))),
	),
	put(
		[10.92, 2.15],
		270,
		slats(3, 2.8),
		across(1).map((x, n) =>
			at(
				[x, 0.027, 1.6],
				picture(n ? 'stones' : 'tide', 0.8, 1.05, 'blackSteel'),
			),
		),
	),
	at([6.6, 0.75], figTree(7)),
	at([8.55, 0.2], curtains(3.6)),
];

const worktop = (width, depth) =>
	box('marble', across(width), [0, depth], [0.88, 0.915], 0.005);

const baseUnits = (width, fronts) => [
	box('blackSteel', across(width - 0.02), [0.02, 0.54], [0, 0.1], 0),
	cupboards('cabinet', width, 0.6, [0.1, 0.88], fronts),
];

const oven = z => [
	box('blackGlass', across(0.56), [0.6, 0.65], [z, z + 0.45]),
	box('steel', across(0.48), [0.65, 0.68], [z + 0.33, z + 0.345]),
	box('steel', across(0.56), [0.6, 0.652], [z + 0.38, z + 0.452]),
];

const crockeryShelf = (z, seed) =>
	at(
		[0, 0, z],
		box('oak', across(1), [0, 0.24], [-0.035, 0]),
		times(3, n => at([-0.32, 0.13, n * 0.022], bowl('porcelain', 0.09))),
		at([-0.08, 0.12], vase(seed % 2 ? 'terracotta' : 'stoneware', 0.18)),
		seed % 2
			? at([0.28, 0.12], pottedHerb(seed))
			: at([0.12, 0], books(0.3, seed)),
	);

const kitchen = () => [
	put(
		[6.99, 7.92],
		180,
		box('blackSteel', across(1.78), [0, 0.56], [0, 0.1], 0),
		cupboards('oak', 1.8, 0.62, [0.1, 2.1], [3, 1]),
		cupboards('oak', 1.8, 0.62, [2.1, 2.79], [3, 1]),
		at([-0.6, 0], oven(0.8), oven(1.27)),
	),
	put(
		[9.41, 7.92],
		180,
		baseUnits(3.02, [4, 3]),
		worktop(3.02, 0.625),
		box('marble', across(3.02), [0, 0.02], [0.915, 1.62]),
		box('blackGlass', across(0.78), [0.08, 0.56], [0.915, 0.921]),
		at(
			[0.18, 0.35, 0.921],
			disc('terracotta', 0.12, [0, 0.11]),
			disc('terracotta', 0.126, [0.11, 0.125]),
			disc('brass', 0.018, [0.125, 0.15]),
		),
		box('plaster', across(0.9), [0, 0.46], [1.7, 2.8]),
		box('oak', across(0.92), [0, 0.47], [1.62, 1.7]),
		across(2).map((x, n) =>
			at([x, 0], crockeryShelf(1.66, n), crockeryShelf(2.08, n + 3)),
		),
		at(
			[0.95, 0.1, 0.915],
			lean(
				9,
				box('walnut', across(0.26), [0, 0.02], [0, 0.4], 0.01),
				box('oak', [0.02, 0.3], [0.025, 0.045], [0, 0.28], 0.01),
			),
		),
		at([-0.8, 0.2, 0.915], vase('blackSteel', 0.22)),
	),
	put(
		[10.92, 5.75],
		270,
		baseUnits(3.09, [5, 1]),
		worktop(3.09, 0.625),
		box('steel', across(0.66), [0.14, 0.54], [0.9, 0.918]),
		box('blackSteel', across(0.6), [0.17, 0.51], [0.9, 0.919]),
		at([0, 0.1, 0.915], tap(0.38, 0.2)),
		[-0.95, -0.72, 0.85].map((x, n) =>
			at([x, 0.16, 0.915], pottedHerb(20 + n)),
		),
	),
	put(
		[8.5, 5.45],
		90,
		baseUnits(1.9, [3, 3]),
		at(
			[0, -0.3],
			worktop(1.98, 0.93),
			across(1.94).map(x =>
				box('marble', [x - 0.02, x + 0.02], [0, 0.93], [0, 0.88]),
			),
		),
		put([0, 0], 180, slats(1.9, 0.88)),
		times(3, n => put([(n - 1) * 0.56, -0.42], n * 7, stool())),
		across(1).map(x => at([x, 0.17], domePendant('brass', 0.16, 1.9))),
		at([0.35, 0.15, 0.915], fruitBowl()),
		put([-0.5, 0.2, 0.915], 20, bookPile(2, 31)),
	),
	put([6.08, 6.8, 1.55], 90, picture('fern', 0.5, 0.65)),
	[
		[7.2, 6.6],
		[9.8, 6.6],
		[9.8, 4.4],
		[7.2, 4.4],
	].map(spot => at(spot, downlight())),
];

const hall = () => [
	at([3, 5.85], rug('kilimRug', 3.4, 1.05)),
	put([0.11, 6.05], 90, door('inkPaint', 1)),
	put(
		[1.55, 4.88],
		0,
		sideboard('oak', 1.3, 0.82, [2, 2]),
		at([0, 0, 1.6], roundMirror(0.42)),
		at([-0.42, 0.2, 0.82], branches(9)),
		at([0.3, 0.2, 0.82], bowl('terracotta', 0.12)),
	),
	put(
		[3.95, 6.65],
		180,
		bench('leather', 1.25),
		at([0.3, -0.08, 0.46], cushion('slate', 0.42)),
	),
	put([4.05, 6.87, 1.45], 180, picture('stones', 0.6, 0.75)),
	at([5.4, 7.1], figTree(12, 1.7)),
	put([4.95, 4.88, 1.55], 0, picture('tide', 0.8, 1)),
	['fern', 'arches', 'dunes'].map((artwork, n) =>
		put(
			[1.2 + n * 0.8, 7.92, 1.65 + n * 0.5],
			180,
			picture(artwork, 0.5, 0.64, 'blackSteel'),
		),
	),
	[1.2, 3.6, 5.2].map(x => at([x, 5.85], downlight())),
];

export const groundFloor = () => [
	livingRoom(),
	diningRoom(),
	kitchen(),
	hall(),
];
