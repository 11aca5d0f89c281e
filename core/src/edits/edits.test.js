import assert from 'node:assert/strict';
import test from 'node:test';
import { tourContents } from '../contents.js';
import { describeTour } from '../tourJson.js';
import { addMark } from './finishing.js';
import { addFloor, deleteFloor, moveFloor } from './floors.js';
import { addHotspots, retargetHotspot } from './hotspots.js';
import * as scenes from './scenes.js';
import { draftOf, photo } from './testing/drafts.js';
import { duplicateTour } from './tour.js';

const names = records => records.map(record => record.name);
const bothWays = [
	['A', 'B', 90],
	['B', 'A', -90],
];

test('deleting a scene hides its links and clears the start; undo brings all back', async () => {
	const { draft, id } = await draftOf(['A', 'B'], bothWays);
	await draft.apply(scenes.setStartScene, { sceneId: id('B') });
	await draft.apply(scenes.deleteScene, { sceneId: id('B') });
	assert.deepEqual(draft.contents.hotspots, []);
	assert.equal(draft.contents.tour.startSceneId, null);
	assert.equal(draft.contents.startSceneId, id('A'));

	await draft.undo();
	assert.equal(draft.contents.hotspots.length, 2);
	assert.equal(draft.contents.startSceneId, id('B'));
});

test('a hotspot must lead to a different scene that exists', async () => {
	const { draft, id } = await draftOf(['A', 'B', 'C'], [['A', 'B']]);
	await draft.apply(scenes.deleteScene, { sceneId: id('C') });
	const hotspotId = draft.contents.hotspots[0].id;
	const retarget = name =>
		draft.apply(retargetHotspot, { hotspotId, targetSceneId: id(name) });
	await assert.rejects(retarget('A'), /must lead to another scene/);
	await assert.rejects(retarget('C'), { code: 'scene_gone' });
});

test("a deleted floor's scenes move to the first floor, and the last floor stays", async () => {
	const { draft } = await draftOf(['A', 'Up/B', 'Attic/C']);
	const remove = () =>
		draft.apply(deleteFloor, { floorId: draft.contents.floors[0].id });
	await remove();
	assert.deepEqual(names(draft.contents.scenes), ['B', 'A', 'C']);
	await remove();
	await assert.rejects(remove(), { code: 'last_floor' });
});

test('floors and scenes can be reordered, however often', async () => {
	const { draft, id } = await draftOf(['A', 'B', 'C', 'Up/D']);
	// Halving one gap this often uses up the numbers in it.
	for (let turn = 0; turn < 1200; turn++) {
		const sceneId = draft.contents.scenes[2].id;
		await draft.apply(scenes.moveScene, { sceneId, index: 1 });
		assert.equal(draft.contents.scenes[1].id, sceneId);
	}
	const floorId = draft.contents.floors[1].id;
	await draft.apply(scenes.moveScene, { sceneId: id('A'), floorId });
	await draft.apply(moveFloor, { floorId, index: 0 });
	assert.deepEqual(names(draft.contents.scenes), ['D', 'A', 'B', 'C']);
});

test('limits are refused with their numbers', async () => {
	const { draft, id } = await draftOf(['A', 'B']);
	const many = (length, item) => Array.from({ length }, () => item);
	const link = { sceneId: id('A'), targetSceneId: id('B'), yaw: 0, pitch: 0 };
	await assert.rejects(
		draft.apply(addHotspots, { hotspots: many(101, link) }),
		/at most 100 hotspots; this would make 101/,
	);
	await assert.rejects(
		draft.apply(scenes.addScenes, { scenes: many(499, photo) }),
		/at most 500 scenes; this would make 501/,
	);
	await assert.rejects(
		draft.apply(addFloor, { name: 'x'.repeat(81) }),
		/81 characters; the most is 80/,
	);
	for (const name of many(49, 'Floor')) await draft.apply(addFloor, { name });
	await assert.rejects(draft.apply(addFloor, { name: 'Roof' }), /at most 50/);
});

test('a replaced photo keeps its links', async () => {
	const { draft, id } = await draftOf(['A', 'B'], bothWays);
	const imageHash = 'b'.repeat(64);
	const sceneId = id('A');
	await draft.apply(scenes.replacePhoto, { ...photo, sceneId, imageHash });
	assert.equal(draft.contents.scenes[0].imageHash, imageHash);
	assert.equal(draft.contents.hotspots.length, 2);
});

test("undo keeps another device's changes, even to the same scene", async () => {
	const { draft, id } = await draftOf(['A']);
	const sceneId = id('A');
	const pull = fields =>
		draft.receive([
			{ type: 'scene', record: { ...draft.contents.scenes[0], ...fields } },
		]);
	await draft.apply(scenes.renameScene, { sceneId, name: 'Hall' });
	await draft.apply(scenes.setInitialYaw, { sceneId, yaw: 40 });
	pull({ name: 'Porch' });
	await draft.undo();
	await draft.undo();
	const [{ name, initialYaw }] = draft.contents.scenes;
	assert.deepEqual({ name, initialYaw }, { name: 'Porch', initialYaw: 0 });
});

test('an edit that changes nothing is no step, so its Undo cannot hit another', async () => {
	const { draft, id } = await draftOf(['A']);
	await draft.apply(scenes.renameScene, { sceneId: id('A'), name: 'A' });
	assert.equal(draft.lastStep, null);
	assert.equal(draft.done.length, 1);
});

test('a failed save leaves the history as it was', async () => {
	const { draft, id } = await draftOf(['A']);
	const { done } = draft;
	draft.save = () => Promise.reject(new Error('Disk full'));
	await assert.rejects(draft.apply(scenes.deleteScene, { sceneId: id('A') }));
	await assert.rejects(draft.undo());
	assert.deepEqual([draft.done, draft.undone], [done, []]);
});

test('a duplicate looks the same, blurs included, and shares no record', async () => {
	const { draft, id } = await draftOf(['A', 'Up/B'], bothWays);
	const spot = { sceneId: id('B'), yaw: 1, pitch: 2, radius: 5 };
	await draft.apply(addMark, { type: 'blur', ...spot });
	draft.contents.tour.publicSlug = 'original';

	const entries = duplicateTour(draft.contents, { title: 'Tour' });
	const copy = tourContents(entries[0].record, entries);
	const withoutIds = contents =>
		JSON.stringify(describeTour(contents)).replace(/\w{8}-[\w-]{27}/g, '');
	assert.equal(withoutIds(copy), withoutIds(draft.contents));
	assert.equal(copy.tour.publicSlug, undefined);
	for (const { type, record } of entries) {
		assert.equal(draft.stored(type, record.id), undefined);
	}
});
