// An arrival view is the flat picture that a visitor sees on entering, in
// panels: a screen fetches only those that its shape shows.
import { OPENING } from '../stage/camera.js';

const [RIGHT, TOP] = [1100, 844];
// The margin leaves no line between panels.
const MARGIN = 4;
export const VIEW_DENSITY = TOP / OPENING.y;

/**
 * Edges are pixels from the view's middle. A shape is a screen's width over
 * its height; the panel serves those within `limits` that see any of it.
 */
function panel(name, [left, top, right, bottom], limits = [0, Infinity]) {
	const onPlane = edges => edges.map(edge => edge / VIEW_DENSITY);
	const padded = [left - MARGIN, top + MARGIN, right + MARGIN, bottom - MARGIN];
	const [across, up] = onPlane([
		Math.max(0, left, -right),
		Math.max(0, bottom, -top),
	]);
	return {
		name: `${name}.avif`,
		padded,
		box: onPlane([left, top, right, bottom]),
		span: onPlane(padded),
		shapes: [
			Math.max(limits[0], across / OPENING.y),
			Math.min(limits[1], OPENING.x / up),
		],
	};
}

const leftAndRight = (name, [left, top, right, bottom], limits) => [
	panel(`${name}-left`, [-right, top, -left, bottom], limits),
	panel(`${name}-right`, [left, top, right, bottom], limits),
];

const UPRIGHT = [0, 700 / TOP];
const WIDE = [700 / TOP, Infinity];

const aboveAndBelow = (name, from, to) => [
	panel(`${name}-above`, [-RIGHT, to, RIGHT, from], WIDE),
	panel(`${name}-below`, [-RIGHT, -from, RIGHT, -to], WIDE),
];

export const WHOLE_VIEW = panel('view', [-RIGHT, TOP, RIGHT, -TOP]);

/** For upright screens, from the middle outwards. */
export const COLUMNS = [
	panel('middle', [-396, TOP, 396, -TOP], UPRIGHT),
	...leftAndRight('near', [396, TOP, 564, -TOP], UPRIGHT),
	...leftAndRight('outer', [564, TOP, 700, -TOP], UPRIGHT),
];

/** For wide screens, from the middle outwards. */
export const ROWS = [
	panel('level', [-RIGHT, 508, RIGHT, -508], WIDE),
	...aboveAndBelow('near', 508, 692),
	...aboveAndBelow('outer', 692, TOP),
];

/** What tours published with the first layout hold, until their next update. */
const NINE_PANELS = [
	panel('middle', [-396, TOP, 396, -TOP]),
	...leftAndRight('near', [396, TOP, 564, -TOP]),
	...leftAndRight('far', [564, 692, RIGHT, -692]),
	...leftAndRight('high', [564, TOP, RIGHT, 692]),
	...leftAndRight('low', [564, -692, RIGHT, -TOP]),
];

export const VIEW_LAYOUT = 2;

export const panelsIn = ({ layout }) =>
	layout === VIEW_LAYOUT ? [...COLUMNS, ...ROWS] : NINE_PANELS;

export const showsPanel = ({ x, y }, { shapes: [narrowest, widest] }) =>
	narrowest < x / y && x / y <= widest;
