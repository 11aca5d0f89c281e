// Metres: x runs east, y north and z up from the ground floor. Bearings are
// degrees clockwise from north.

export const footprint = { width: 11, depth: 8 };
export const STOREY_HEIGHT = 3.04;
export const CEILING_HEIGHT = 2.8;
const LENS_HEIGHT = 1.45;

export const storeys = ['Ground floor', 'Upstairs'];

const scene = (key, name, storey, [x, y], heading, opensAt) => ({
	key,
	name,
	storey,
	position: [x, y, storey * STOREY_HEIGHT + LENS_HEIGHT],
	heading,
	opensAt,
});

/** `heading` is the bearing of the centre column, `opensAt` of the best view. */
export const scenes = [
	scene('living-room', 'Living room', 0, [4.1, 2.9], 203, 252),
	scene('dining-room', 'Dining room', 0, [7, 3.2], 71, 259),
	scene('kitchen', 'Kitchen', 0, [7.1, 5.6], 338, 70),
	scene('hall', 'Hall', 0, [2.9, 5.75], 124, 100),
	scene('landing', 'Landing', 1, [5.45, 6.45], 17, 280),
	scene('bedroom', 'Main bedroom', 1, [4, 3.1], 289, 255),
	scene('study', 'Study', 1, [7.9, 3], 162, 140),
	scene('bathroom', 'Bathroom', 1, [8.6, 6.15], 246, 85),
];

/** It opens towards the sofa, with the way to the living room in sight. */
export const startScene = 'dining-room';

/** Each pair is linked both ways. Stairs name the step that each end sees. */
export const links = [
	{ between: ['living-room', 'dining-room'] },
	{ between: ['living-room', 'hall'] },
	{ between: ['dining-room', 'kitchen'] },
	{ between: ['kitchen', 'hall'] },
	{
		between: ['hall', 'landing'],
		steps: [
			[2.1, 7.4, 1.05],
			[4.65, 7.4, 3],
		],
	},
	{ between: ['landing', 'bedroom'] },
	{ between: ['landing', 'study'] },
	{ between: ['landing', 'bathroom'] },
];

export const cover = {
	key: 'cover',
	room: 'living-room',
	position: [5.2, 4.1, 1.25],
	heading: 238,
	fieldOfView: 64,
};

const glazing = (span, room, sill = 0.06) => ({
	span,
	heights: [sill, 2.5],
	room,
});
const doorway = (span, top = 2.25) => ({ span, heights: [0, top] });

const wall = (storey, axis, at, span, ...openings) => ({
	storey,
	axis,
	at,
	span,
	openings,
});

/** A wall runs along `axis`. An opening with a `room` is that room's window. */
// prettier-ignore
export const walls = [
	wall(0, 'x', 0, [0, 11], glazing([0.8, 5.2], 'living-room'), glazing([6.9, 10.2], 'dining-room')),
	wall(0, 'x', 8, [0, 11]),
	wall(0, 'y', 0, [0, 8], glazing([6.2, 6.8], 'hall')),
	wall(0, 'y', 11, [0, 8], glazing([4.5, 6.9], 'kitchen', 1.05)),
	wall(0, 'x', 4.8, [0, 6], doorway([2.65, 4])),
	wall(0, 'y', 6, [0, 8], doorway([1.5, 4.1], 2.5), doorway([5.1, 6.3])),
	wall(1, 'x', 0, [0, 11], glazing([1, 5], 'bedroom'), glazing([7, 10.2], 'study', 0.8)),
	wall(1, 'x', 8, [0, 11], glazing([1.6, 4.6], 'landing', 0.5)),
	wall(1, 'y', 0, [0, 8]),
	wall(1, 'y', 11, [0, 8], glazing([5.4, 7.4], 'bathroom', 0.85)),
	wall(1, 'x', 4.8, [0, 11], doorway([4.4, 5.4]), doorway([6.15, 7.15])),
	wall(1, 'y', 6, [0, 4.8]),
	wall(1, 'y', 7.6, [4.8, 8], doorway([5.6, 6.6])),
];

export const neighboursOf = key =>
	links
		.filter(({ between }) => between.includes(key))
		.map(({ between }) => between.find(other => other !== key));
