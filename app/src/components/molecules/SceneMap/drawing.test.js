import { captionBoxes } from './drawing';

const hall = {
	id: 'hall',
	name: 'Entrance hall',
	x: 150,
	y: 150,
	icons: [],
	crowded: { x: 0, y: 0 },
};
const towards = (dx, dy) => ({ from: hall, to: { x: 150 + dx, y: 150 + dy } });

/** Where the hall's name lies from its pin, as the signs of x and y. */
function sideAmong(proposed, stairs = []) {
	const { left, top, width, height } = captionBoxes({
		pins: [hall],
		proposed,
		stairs,
		radius: 10,
		box: { width: 300, height: 300 },
	}).get('hall');
	return [left + width / 2, top + height / 2].map(middle =>
		Math.sign(Math.round(middle) - 150),
	);
}

test("a pin's name keeps off every proposed line", () => {
	expect(sideAmong([])).toEqual([0, 1]);
	expect(sideAmong([towards(140, 20)])).toEqual([0, 1]);
	expect(sideAmong([towards(90, 90)])).toEqual([0, -1]);
	expect(sideAmong([], [{ from: hall, x: 194, y: 194 }])).toEqual([0, -1]);

	const passing = { from: { x: 0, y: 170 }, to: { x: 300, y: 170 } };
	expect(sideAmong([passing])).toEqual([0, -1]);

	const crossroads = [-90, 90].flatMap(by => [towards(by, 0), towards(0, by)]);
	expect(sideAmong(crossroads)).toEqual([1, 1]);
});
