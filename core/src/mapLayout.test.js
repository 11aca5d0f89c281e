import assert from 'node:assert/strict';
import test from 'node:test';
import { setFloorPlan } from './edits/floors.js';
import { movePin } from './edits/scenes.js';
import { draftOf, photo } from './edits/testing/drafts.js';
import { frameOf, layOutMap, pinGap } from './mapLayout.js';
import { RADIANS, wrapYaw } from './sphere.js';

const bearing = (a, b) => Math.atan2(b.x - a.x, a.y - b.y) / RADIANS;
const assertNear = (angle, wanted) =>
	assert.ok(Math.abs(wrapYaw(angle - wanted)) < 3, `${angle} is not ${wanted}`);

// Four rooms round a block, each shot with the camera turned another way.
const house = {
	A: { x: 0, y: 0, heading: 0 },
	B: { x: 1.5, y: 0, heading: 70 },
	C: { x: 1, y: 1, heading: -130 },
	D: { x: 0, y: 1, heading: 175 },
};
const doorways = ['AB', 'BA', 'BC', 'CB', 'CD', 'DC', 'DA', 'AD'].map(
	([from, to]) => [
		from,
		to,
		wrapYaw(bearing(house[from], house[to]) - house[from].heading),
	],
);

test('pins lie where the hotspots point, and headings match the cameras', async () => {
	const { draft, id } = await draftOf(Object.keys(house), doorways);
	const pins = layOutMap(draft.contents);
	for (const [from, to] of doorways) {
		const [a, b] = [pins.get(id(from)), pins.get(id(to))];
		assertNear(bearing(a, b), bearing(house[from], house[to]));
		assertNear(a.heading, house[from].heading);
	}
});

test('solved directions place unlinked rooms, and never overrule hotspots', async () => {
	const { draft, id } = await draftOf(['A', 'B', 'C'], [['A', 'B', 90]]);
	const solved = (to, yaw) => ({
		sceneId: id('A'),
		targetSceneId: id(to),
		yaw,
	});
	const pins = layOutMap(draft.contents, [solved('B', 0), solved('C', -45)]);
	assertNear(bearing(pins.get(id('A')), pins.get(id('B'))), 90);
	assertNear(bearing(pins.get(id('A')), pins.get(id('C'))), -45);
});

test('a one-way hotspot does not twist a map of solved directions', async () => {
	const { draft, id } = await draftOf(Object.keys(house), [doorways[0]]);
	const solved = doorways.map(([from, to, yaw]) => ({
		sceneId: id(from),
		targetSceneId: id(to),
		yaw,
	}));
	const pins = layOutMap(draft.contents, solved);
	for (const [from, to] of doorways) {
		const [a, b] = [pins.get(id(from)), pins.get(id(to))];
		assertNear(bearing(a, b), bearing(house[from], house[to]));
	}
});

test('a dragged pin stays exactly where it was dropped, and moves no other', async () => {
	const { draft, id } = await draftOf(Object.keys(house), doorways);
	const place = name => {
		const { x, y } = layOutMap(draft.contents).get(id(name));
		return { x, y };
	};
	const before = [...'ABD'].map(place);
	await draft.apply(movePin, { sceneId: id('C'), x: 0.987, y: 0.031 });
	assert.deepEqual(place('C'), { x: 0.987, y: 0.031 });
	assert.deepEqual([...'ABD'].map(place), before);

	await draft.apply(movePin, { sceneId: id('B'), x: 0.987, y: 0.031 });
	assert.ok(Math.hypot(place('B').x - 0.987, place('B').y - 0.031) > 0.08);
});

test("headings are true to a floor plan's proportions", async () => {
	const { draft, id } = await draftOf(['A', 'B'], [['A', 'B', 10]]);
	const floorId = draft.contents.floors[0].id;
	const plan = { hash: photo.imageHash, width: 2000, height: 1000 };
	await draft.apply(setFloorPlan, { floorId, plan });
	await draft.apply(movePin, { sceneId: id('A'), x: 0.25, y: 0.75 });
	await draft.apply(movePin, { sceneId: id('B'), x: 0.5, y: 0.25 });
	assertNear(layOutMap(draft.contents).get(id('A')).heading + 10, 45);
});

const shapes = {
	unlinked: () => null,
	'a straight corridor': n => [n - 1, n, 0],
	'hubs whose hotspots all point one way': n => [
		Math.floor((n - 1) / 90),
		n,
		0,
	],
	'a tangle': n => [n, ((n * 7919) % 499) % n, ((n * 37) % 360) - 180],
};

for (const [shape, linkFor] of Object.entries(shapes)) {
	test(`pins never hide each other: ${shape}`, async () => {
		for (const length of [2, 18, 500]) {
			const rooms = Array.from({ length }, (_, n) => `${n}`);
			const links = rooms
				.slice(1)
				.map(name => linkFor(Number(name)))
				.filter(Boolean)
				.map(([from, to, yaw]) => [`${from}`, `${to}`, yaw]);
			const { contents } = (await draftOf(rooms, links)).draft;
			const pins = [...layOutMap(contents).values()];
			const gap = pinGap(frameOf(contents.floors[0]), length) - 1e-9;
			pins.forEach((a, index) => {
				assert.ok(a.x > 0 && a.x < 1 && a.y > 0 && a.y < 1);
				for (const b of pins.slice(0, index)) {
					assert.ok(Math.hypot(a.x - b.x, a.y - b.y) >= gap);
				}
			});
		}
	});
}
