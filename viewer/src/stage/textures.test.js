import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { createTextures } from './textures.js';

function setUp() {
	const loads = [];
	const resident = new Set();
	const painter = {
		upload: (_, { key }) => resident.add(key) && key,
		free: key => resident.delete(key),
	};
	const patch = key => ({
		key,
		load: ({ signal }) =>
			new Promise((resolve, fail) => {
				const arrive = () => resolve({ width: 2000, height: 1500, close() {} });
				loads.push({ key, signal, arrive, fail });
			}),
	});
	return {
		loads,
		resident,
		patch,
		textures: createTextures(painter, () => {}),
	};
}

test('what lies ahead waits for what is on screen, and is dropped when left', async () => {
	const { loads, resident, patch, textures } = setUp();
	const tiers = [[patch('here')], [patch('next')]];
	textures.want(tiers);
	assert.deepEqual(
		loads.map(({ key }) => key),
		['here'],
	);
	loads[0].arrive();
	await settle();
	textures.want(tiers);
	textures.want([[]]);
	loads[1].arrive();
	await settle();
	assert.equal(loads[1].signal.aborted, true);
	assert.deepEqual([...resident], ['here']);
});

test('only the latest unwanted textures are kept', async () => {
	const { loads, resident, patch, textures } = setUp();
	for (const key of 'abcde') {
		textures.want([[patch(key)]]);
		loads.at(-1).arrive();
		await settle();
	}
	assert.deepEqual([...resident], ['c', 'd', 'e']);
});

test('a failed picture is tried again, ever less often', async ({ mock }) => {
	mock.timers.enable({ apis: ['setTimeout'] });
	const { loads, patch, textures } = setUp();
	const attemptsAfter = ms => {
		mock.timers.tick(ms);
		textures.want([[patch('tile')]]);
		return loads.length;
	};
	attemptsAfter(0);
	for (const [index, wait] of [500, 1000, 2000].entries()) {
		loads[index].fail();
		await settle();
		assert.equal(attemptsAfter(wait - 1), index + 1);
		assert.equal(attemptsAfter(1), index + 2);
	}
});
