import { at, box, put, tube } from '../geometry/shapes.js';
import { across, times } from '../geometry/vectors.js';
import { CEILING_HEIGHT, STOREY_HEIGHT, walls } from '../plan.js';

const HALF_WALL = 0.08;
const stairwell = { xs: [0.9, 4.8], ys: [6.85, 7.92] };

function windowFrame(piece, { span: [start, end], heights: [sill, head] }) {
	const panes = Math.max(1, Math.round((end - start) / 1.15));
	return [
		times(panes + 1, n => {
			const centre = start + 0.02 + ((end - start - 0.04) * n) / panes;
			return piece('blackSteel', [centre - 0.022, centre + 0.022], 0.03, [
				sill,
				head,
			]);
		}),
		[sill, head - 0.045].map(z =>
			piece('blackSteel', [start, end], 0.031, [z, z + 0.045]),
		),
		piece('oak', [start, end], 0.11, [sill - 0.025, sill + 0.004]),
	];
}

const architrave = (piece, { span: [start, end], heights: [, head] }) => [
	piece('trim', [start - 0.06, start + 0.012], 0.1, [0, head - 0.012]),
	piece('trim', [end - 0.012, end + 0.06], 0.1, [0, head - 0.012]),
	piece('trim', [start - 0.06, end + 0.06], 0.1, [head - 0.012, head + 0.06]),
];

function buildWall({ storey, axis, at: offset, span, openings }) {
	const piece = (material, along, half, zs) => {
		const through = [offset - half, offset + half];
		const [xs, ys] = axis === 'x' ? [along, through] : [through, along];
		return box(material, xs, ys, zs, material === 'plaster' ? 0 : 0.003);
	};
	const solid = (along, zs) => piece('plaster', along, HALF_WALL, zs);
	const edges = [
		span[0],
		...openings.flatMap(opening => opening.span),
		span[1],
	];
	// Inner walls stop inside the slab, or they would show in the floor above.
	const top =
		offset % 8 === 0 || offset === 11 ? STOREY_HEIGHT : CEILING_HEIGHT + 0.1;
	return at(
		[0, 0, storey * STOREY_HEIGHT],
		times(openings.length + 1, n => {
			const pier = edges.slice(n * 2, n * 2 + 2);
			const skirted = !(storey === 1 && offset === 8);
			return [
				solid(pier, [0, top]),
				skirted ? piece('trim', pier, 0.094, [0, 0.11]) : [],
			];
		}),
		openings.map(opening => {
			const [sill, head] = opening.heights;
			return [
				solid(opening.span, [head, top]),
				opening.room
					? [solid(opening.span, [0, sill]), windowFrame(piece, opening)]
					: architrave(piece, opening),
			];
		}),
	);
}

function upperFloor() {
	const { xs, ys } = stairwell;
	return [
		[
			[0, 11],
			[0, ys[0]],
		],
		[
			[0, xs[0]],
			[ys[0], 8],
		],
		[
			[xs[1], 11],
			[ys[0], 8],
		],
	].map(area => [
		box('ceiling', ...area, [CEILING_HEIGHT, STOREY_HEIGHT - 0.02], 0),
		box('floorboards', ...area, [STOREY_HEIGHT - 0.02, STOREY_HEIGHT], 0),
	]);
}

function balustrade([x0, y0, z0], [x1, y1, z1]) {
	const count = Math.round(Math.hypot(x1 - x0, y1 - y0) / 0.13);
	return [
		times(count + 1, n => {
			const [x, y, z] = [
				x0 + ((x1 - x0) * n) / count,
				y0 + ((y1 - y0) * n) / count,
				z0 + ((z1 - z0) * n) / count,
			];
			return tube(
				'blackSteel',
				[
					[x, y, z - 0.1],
					[x, y, z + 0.95],
				],
				n % count ? 0.007 : 0.016,
			);
		}),
		tube(
			'oak',
			[
				[x0, y0, z0 + 0.95],
				[x1, y1, z1 + 0.95],
			],
			0.026,
		),
	];
}

function stairs() {
	const {
		xs: [foot, top],
		ys: [edge, wall],
	} = stairwell;
	const [going, rise] = [(top - foot) / 15, STOREY_HEIGHT / 16];
	return [
		times(15, step => {
			const [x, z] = [foot + step * going, (step + 1) * rise];
			return [
				box('plaster', [x, x + going], [edge + 0.02, wall], [0, z - 0.04], 0),
				box('oak', [x - 0.03, x + going], [edge, wall], [z - 0.04, z], 0.008),
			];
		}),
		balustrade(
			[foot + 0.06, edge + 0.06, rise * 0.8],
			[top - 0.06, edge + 0.06, STOREY_HEIGHT - rise * 0.6],
		),
		balustrade(
			[foot - 0.05, edge - 0.05, STOREY_HEIGHT],
			[top, edge - 0.05, STOREY_HEIGHT],
		),
		balustrade(
			[foot - 0.05, edge - 0.05, STOREY_HEIGHT],
			[foot - 0.05, wall, STOREY_HEIGHT],
		),
	];
}

const lightSwitch = (position, bearing) =>
	put(position, bearing, box('brass', across(0.08), [0, 0.006], across(0.08)));

export const shell = () => [
	walls.map(buildWall),
	box('floorboards', [0, 11], [0, 8], [-0.1, 0], 0),
	upperFloor(),
	at(
		[0, 0, STOREY_HEIGHT + CEILING_HEIGHT],
		box('ceiling', [-0.2, 11.2], [-0.2, 8.2], [0, 0.3], 0),
	),
	stairs(),
	lightSwitch([5.92, 4.4, 1.15], 270),
	lightSwitch([4.25, 4.88, 1.15], 0),
	lightSwitch([5.75, 4.88, STOREY_HEIGHT + 1.15], 0),
];
