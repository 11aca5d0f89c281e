import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inCaptureOrder, nameDispenser, planScenes } from './importPlan.js';

const names = {
	sceneName: number => `Scene ${number}`,
	floorName: number => `Floor ${number}`,
};
const floors = [
	{ id: 'ground', name: 'Ground' },
	{ id: 'upper', name: 'Floor 3' },
];

test('photos sort by capture time, and undated ones keep their order', () => {
	const photos = [
		{ id: 'c' },
		{ id: 'b', capturedAt: '2026-01-01T10:05:00.000Z' },
		{ id: 'd', capturedAt: null },
		{ id: 'a', capturedAt: '2026-01-01T10:00:00.000Z' },
	];
	const ids = inCaptureOrder(photos).map(({ id }) => id);
	assert.deepEqual(ids, ['a', 'b', 'c', 'd']);
});

test('a name in use is skipped, whatever its case', () => {
	const next = nameDispenser(['bedroom 1 ', 'Bedroom 3'], n => `Bedroom ${n}`);
	assert.deepEqual([next(), next()], ['Bedroom 2', 'Bedroom 4']);
});

test('unnamed scenes are numbered on from the tour', () => {
	const contents = { floors, scenes: [{ name: 'Scene 2' }] };
	const plan = planScenes(
		contents,
		[{}, { name: ' Hall ' }, { name: ' ' }],
		names,
	);
	assert.deepEqual(
		plan.map(({ name }) => name),
		['Scene 3', 'Hall', 'Scene 5'],
	);
});

test('"next floor" uses the floors that exist, then makes new ones', () => {
	const pending = [false, true, false, true, false].map(startsFloor => ({
		floorId: 'ground',
		startsFloor,
	}));
	const plan = planScenes({ floors, scenes: [] }, pending, names);
	assert.deepEqual(
		plan.map(scene => scene.newFloorName ?? scene.floorId),
		['ground', 'upper', 'upper', 'Floor 4', 'Floor 4'],
	);
});

test('a scene keeps its floor, or takes the first if that has gone', () => {
	const pending = [{ floorId: 'upper' }, { floorId: 'deleted' }];
	const plan = planScenes({ floors, scenes: [] }, pending, names);
	assert.deepEqual(
		plan.map(({ floorId }) => floorId),
		['upper', 'ground'],
	);
});
