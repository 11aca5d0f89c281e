import assert from 'node:assert/strict';
import test from 'node:test';
import { draftOf } from './edits/testing/drafts.js';
import { checkTour } from './tourCheck.js';

async function findingsFor(rooms, links) {
	const { draft } = await draftOf(rooms, links);
	return checkTour(draft.contents).map(
		({ kind, sceneId }) => `${kind} ${draft.stored('scene', sceneId).name}`,
	);
}

test('a single named room and a well-linked house have no findings', async () => {
	assert.deepEqual(await findingsFor(['A']), []);
	assert.deepEqual(await findingsFor(['A', 'Up/B'], ['AB', 'BA']), []);
});

test('names each room that a visitor would miss or be stuck in', async () => {
	const rooms = ['A', 'B', 'Scene 3', 'Up/C', 'Up/D'];
	assert.deepEqual(await findingsFor(rooms, ['AB', 'CD', 'DC']), [
		'no_return A',
		'dead_end B',
		'unlinked Scene 3',
		'unreachable C',
		'unreachable D',
		'no_stairs A',
		'no_stairs C',
		'default_name Scene 3',
	]);
});

test('a one-way link is fixed by its way back, seen from either end', async () => {
	const { draft, id } = await draftOf(['A', 'B'], ['AB']);
	const wayBack = { sceneId: id('B'), targetSceneId: id('A') };
	const fixes = checkTour(draft.contents).map(({ fix }) => fix);
	assert.deepEqual(fixes, [wayBack, wayBack]);
});
