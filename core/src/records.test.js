import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import test from 'node:test';
import { tourContents } from './contents.js';
import { tourFingerprint } from './fingerprint.js';
import { parseRecord, stampAfter } from './records.js';
import { describeTour } from './tourJson.js';

const id = randomUUID();

test('a refused field is named, with its numbers', () => {
	const refusal = fields => () => parseRecord('property', { id, ...fields });
	assert.throws(refusal({ name: '  ' }), { message: 'Name is required.' });
	assert.throws(refusal({ name: 'A', address: 'x'.repeat(201) }), {
		message: 'Address has 201 characters; the most is 200.',
	});
	assert.throws(refusal({ name: 'A', updatedAt: 'today' }), /updatedAt/);
});

test("a record is trimmed, counted in characters, and loses the server's fields", () => {
	const name = '🏠'.repeat(80);
	const updatedAt = '2030-01-01T01:00:00+01:00';
	assert.deepEqual(
		parseRecord('property', { id, name: ` ${name} `, updatedAt, ownerId: 'x' }),
		{ id, name, updatedAt: '2030-01-01T00:00:00.000Z' },
	);
});

test('an edit is later than its version, whatever the clock says', () => {
	const previous = { updatedAt: '2030-01-01T00:00:00.000Z' };
	assert.equal(stampAfter(previous, 0), '2030-01-01T00:00:00.001Z');
});

const deletedAt = '2030-01-01T00:00:00.000Z';
const property = { address: '1 Elm Street', notes: 'Key under the mat' };

function house({ tour, ...changes } = {}) {
	const scene = { initialYaw: 0, mapX: 0.5, mapY: 0.5 };
	const records = {
		down: ['floor', { order: 0 }],
		up: ['floor', { order: 1 }],
		hall: ['scene', { ...scene, floorId: 'down' }],
		loft: ['scene', { ...scene, floorId: 'up' }],
		climb: [
			'hotspot',
			{ sceneId: 'hall', targetSceneId: 'loft', yaw: 10, pitch: 0 },
		],
		descend: [
			'hotspot',
			{ sceneId: 'loft', targetSceneId: 'hall', yaw: 150, pitch: 0 },
		],
	};
	const entries = Object.entries(records).map(([key, [type, fields]]) => ({
		type,
		record: { id: key, name: key, ...fields, ...changes[key] },
	}));
	return tourContents(
		{ title: 'Tour', startSceneId: 'loft', ...tour },
		entries,
	);
}

test('a deleted scene hides its hotspots both ways, and the start falls back', () => {
	const { hotspots, startSceneId } = house({ loft: { deletedAt } });
	assert.deepEqual([hotspots, startSceneId], [[], 'hall']);
});

test('scenes outlive floors that other devices deleted', () => {
	const { scenes } = house({ down: { deletedAt }, up: { deletedAt } });
	assert.deepEqual(
		scenes.map(scene => scene.floorId),
		['down', 'down'],
	);
});

test('a visitor arrives facing away from the way back, and sees nothing private', () => {
	const description = describeTour(house(), property);
	const [{ stairs, arrivalYaw }] = description.scenes[0].hotspots;
	assert.deepEqual([stairs, arrivalYaw], ['up', -30]);
	assert.doesNotMatch(JSON.stringify(description), /Elm|mat\b/);
});

test('the fingerprint follows what a visitor sees, and nothing else', () => {
	const print = (changes, home = property) =>
		tourFingerprint(house(changes), home);
	assert.equal(print({ hall: { updatedAt: deletedAt } }), print());
	assert.equal(print({}, { address: 'Hidden' }), print());
	assert.notEqual(print({ climb: { yaw: 11 } }), print());
	assert.notEqual(print({ hall: { imageHash: 'new' } }), print());
	const shown = { tour: { showAddress: true } };
	assert.notEqual(print(shown, { address: 'Other' }), print(shown));
});
