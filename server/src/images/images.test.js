import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import test from 'node:test';
import { DAY_MS } from '@tours/core/plan';
import sharp from 'sharp';
import {
	assertRefused,
	pullAll,
	rowsOf,
	serverFor,
} from '../../testing/fixture.js';
import { make, panorama, seedTour, sha256 } from '../../testing/records.js';
import { until } from '../../testing/until.js';
import { tidyUp } from '../chores.js';

const imageOf = scene => `/scenes/${scene.id}/image`;
const [red, green, blue] = await Promise.all(
	['red', 'green', 'blue'].map(colour => panorama(colour)),
);

test('an image is kept once, byte for byte, for every record that names it', async t => {
	const server = await serverFor(t);
	const client = await server.signUp();
	const { floor } = await seedTour(client);
	const remoteKey = sha256(red);
	const addScene = () =>
		client.put('scene', make.scene(floor, { imageHash: remoteKey }));
	const [hall, twin] = [await addScene(), await addScene()];
	assert.equal(hall.remoteKey, null);
	const { since } = await pullAll(client);

	const uploads = await Promise.all(
		[1, 2].map(() => client.ok('PUT', imageOf(hall), red)),
	);
	assert.deepEqual(uploads, [{ remoteKey }, { remoteKey }]);
	assert.equal((await rowsOf(server, 'images')).length, 1);
	assert.deepEqual((await pullAll(client, since)).records.get(twin.id), {
		...twin,
		remoteKey,
	});
	assert.deepEqual(await client.ok('GET', imageOf(twin)), red);
	assert.equal((await addScene()).remoteKey, remoteKey);

	const replaced = { ...hall, imageHash: sha256(blue), updatedAt: null };
	assert.equal((await client.put('scene', replaced)).remoteKey, null);
	await assertRefused(
		client.call('PUT', imageOf(hall), red),
		409,
		'image_mismatch',
	);
	await assertRefused(client.call('GET', imageOf(hall)), 404, 'not_found');

	const plan = await panorama('white', 300, 400);
	await client.put('floor', {
		...floor,
		planHash: sha256(plan),
		updatedAt: null,
	});
	await client.ok('PUT', `/floors/${floor.id}/plan`, plan);
	assert.deepEqual(await client.ok('GET', `/floors/${floor.id}/plan`), plan);
});

test('a bad or oversized image is refused, and the old one stays', async t => {
	const server = await serverFor(t, { env: { ACCOUNT_QUOTA_MB: '1' } });
	const client = await server.signUp();
	const {
		scenes: [scene],
	} = await seedTour(client, [red]);
	for (const [bytes, status, code, message] of [
		[Buffer.from('not a picture at all'), 400, 'image_unreadable'],
		[Buffer.alloc(0), 400, 'image_unreadable'],
		[blue.subarray(0, 5000), 400, 'image_truncated'],
		[await panorama('red', 2000, 1500), 400, 'image_ratio', /2000×1500/],
		[await sharp(blue).png().toBuffer(), 415, 'unsupported_media_type', /PNG/],
		[
			Buffer.concat([blue, Buffer.alloc(1e6)]),
			413,
			'quota_exceeded',
			/of its 1 MB/,
		],
	]) {
		await assertRefused(
			client.call('PUT', imageOf(scene), bytes),
			status,
			code,
			message,
		);
	}

	const huge = http.request(server.url + imageOf(scene), {
		method: 'PUT',
		headers: {
			authorization: `Bearer ${client.session.accessToken}`,
			'content-type': 'image/jpeg',
			'content-length': 100_000_001,
		},
	});
	huge.flushHeaders();
	assert.equal((await once(huge, 'response'))[0].statusCode, 413);
	huge.destroy();

	const renamed = await client.put('scene', {
		...scene,
		name: 'Porch',
		updatedAt: null,
	});
	assert.equal(renamed.remoteKey, sha256(red));
	assert.deepEqual(await client.ok('GET', imageOf(scene)), red);
});

test('an image goes 30 days after the last scene that showed it', async t => {
	const server = await serverFor(t);
	let client = await server.signUp();
	const { property, scenes } = await seedTour(client, [red, red, green, blue]);
	const [shared, , undone, gone] = scenes;
	const stored = await rowsOf(server, 'images');
	const setDeleted = (type, record, deletedAt) =>
		client.put(type, { ...record, updatedAt: null, deletedAt });
	async function heldAfter(days) {
		server.clock.advance(days * DAY_MS);
		await tidyUp(server.services);
		client = await server.signIn({ email: client.user.email });
		return (await rowsOf(server, 'images')).map(({ key }) => key).sort();
	}
	const keysOf = (...images) => images.map(sha256).sort();

	assert.deepEqual(await heldAfter(100), keysOf(red, green, blue));
	for (const scene of [shared, undone, gone]) {
		await setDeleted('scene', scene, server.clock.time());
	}
	assert.deepEqual(await heldAfter(29), keysOf(red, green, blue));
	await setDeleted('scene', undone, null);
	assert.deepEqual(await heldAfter(2), keysOf(red, green));
	assert.equal((await setDeleted('scene', gone, null)).remoteKey, null);

	await setDeleted('property', property, server.clock.time());
	assert.deepEqual(await heldAfter(31), []);
	for (const { blob } of stored) {
		await until(async () => !(await server.services.blobs.read(blob)));
	}
});
