import assert from 'node:assert/strict';
import test from 'node:test';
import { tourContents } from '@tours/core/contents';
import { tourFingerprint } from '@tours/core/fingerprint';
import { DAY_MS } from '@tours/core/plan';
import sharp from 'sharp';
import { postForm, testPassword } from '../../testing/client.js';
import {
	assertRefused,
	pullAll,
	rowsOf,
	serverFor,
} from '../../testing/fixture.js';
import {
	publish,
	publishOutcome,
	publishPath,
} from '../../testing/publishing.js';
import { make, panorama, seedTour } from '../../testing/records.js';
import { operate } from '../../testing/spawnServer.js';
import { until } from '../../testing/until.js';

const [red, blue] = [await panorama('red'), await panorama('blue')];
const statusOf = async url => (await fetch(url)).status;
const textOf = async url => (await fetch(url)).text();
const shownAt = async url => (await fetch(`${url}/tour.json`)).json();
const cardOf = async url =>
	/property="og:image" content="([^"]+)"/.exec(await textOf(url))[1];

async function proWithTour(t, images, options) {
	const server = await serverFor(t, options);
	const client = await server.signUp();
	await client.goPro();
	const secrets = { address: '12 Secret Lane', notes: 'Key under the mat' };
	const edit = (type, record, changes) =>
		client.put(type, { ...record, updatedAt: null, ...changes });
	return { server, client, edit, ...(await seedTour(client, images, secrets)) };
}

test('only a whole, matching tour of a Pro account is published', async t => {
	const server = await serverFor(t);
	const client = await server.signUp();
	const { property, tour, floor } = await seedTour(client);
	const request = body => client.call('POST', publishPath(tour), body);
	await assertRefused(request(), 402, 'pro_required');
	await client.goPro();
	await assertRefused(request(), 400, 'no_scenes');
	const scene = await client.put('scene', make.scene(floor));
	await assertRefused(request(), 409, 'images_missing', /"Hall"/);
	await client.ok('PUT', `/scenes/${scene.id}/image`, red);

	const { records } = await client.ok('GET', '/sync');
	const fingerprintOf = entries =>
		tourFingerprint(tourContents(tour, entries), property);
	const blur = { id: tour.id, sceneId: scene.id, yaw: 0, pitch: 0, radius: 5 };
	const fingerprint = fingerprintOf([
		...records,
		{ type: 'blur', record: blur },
	]);
	await assertRefused(request({ fingerprint }), 409, 'fingerprint_mismatch');
	await client.put('blur', blur);
	const { since } = await pullAll(client);

	const { body: queued } = await request({ fingerprint });
	assert.equal(queued.publishState, 'publishing');
	const done = await publishOutcome(client, tour);
	assert.deepEqual(
		[done.publishState, done.progress, done.publishedFingerprint, done.url],
		['published', 1, fingerprint, `${server.url}/t/${queued.publicSlug}`],
	);
	const { publishState, publicSlug, publishedAt, publishedFingerprint } = done;
	assert.deepEqual((await pullAll(client, since)).records.get(tour.id), {
		...tour,
		publishState,
		publicSlug,
		publishedAt,
		publishedFingerprint,
	});
});

test('a link shows its snapshot until an update, which recuts only what changed', async t => {
	const { server, client, edit, tour, scenes } = await proWithTour(t, [
		red,
		blue,
	]);
	const [hall, kitchen] = scenes;
	const { url } = await publish(client, tour);
	const blobs = async () =>
		(await rowsOf(server, 'cuts')).map(({ blob }) => blob).sort();
	const [firstBlobs, first, oldCard] = [
		await blobs(),
		await shownAt(url),
		await cardOf(url),
	];
	assert.equal(await statusOf(oldCard), 200);

	await edit('scene', kitchen, { name: 'Kitchen' });
	assert.deepEqual(await shownAt(url), first);
	assert.equal((await publish(client, tour)).url, url);
	assert.equal((await shownAt(url)).scenes[1].name, 'Kitchen');
	assert.deepEqual(await blobs(), firstBlobs);

	await client.put('blur', {
		id: tour.id,
		sceneId: hall.id,
		yaw: 0,
		pitch: 0,
		radius: 9,
	});
	await publish(client, tour);
	const updated = await shownAt(url);
	assert.notEqual(updated.scenes[0].cut, first.scenes[0].cut);
	assert.equal(updated.scenes[1].cut, first.scenes[1].cut);
	assert.equal(await statusOf(oldCard), 404);
	const kept = await blobs();
	assert.equal(kept.filter(blob => firstBlobs.includes(blob)).length, 1);
	await until(async () => (await rowsOf(server, 'litter')).length === 0);

	// Whole by its headers, but with a Huffman table that no decoder accepts.
	const damaged = Buffer.from(red);
	const table = damaged.indexOf(Buffer.from([0xff, 0xc4]));
	damaged.fill(0xfe, table + 5, table + 21);
	await client.ok('PUT', `/scenes/${kitchen.id}/image`, damaged);
	await client.ok('POST', publishPath(tour));
	const failure = await publishOutcome(client, tour);
	assert.equal(failure.publishState, 'failed');
	assert.match(failure.error, /"Kitchen"/);
	assert.deepEqual(await shownAt(url), updated);

	await client.ok('PUT', `/scenes/${kitchen.id}/image`, blue);
	assert.equal((await publish(client, tour)).error, null);
});

test('visitors get nothing private, and are counted', async t => {
	const tagged = await sharp(red)
		.withExif({ IFD0: { Artist: 'Secret camera' } })
		.toBuffer();
	const { client, edit, tour, scenes } = await proWithTour(t, [tagged]);
	const agent = {
		name: 'Ann <Agent>',
		company: '',
		phone: '555 0100',
		email: '',
	};
	await client.ok('PUT', '/me/agent', agent);
	const { url, brandedUrl } = await publish(client, tour);

	const card = await cardOf(url);
	const hidden = [
		'Secret',
		'under the mat',
		'555 0100',
		client.user.email,
		client.user.id,
		scenes[0].remoteKey,
		brandedUrl.slice(-24),
	];
	for (const address of [url, `${url}/tour.json`, card]) {
		const response = await fetch(address);
		const text = await response.text();
		assert.deepEqual(
			hidden.filter(secret => text.includes(secret)),
			[],
		);
		assert.equal(response.headers.get('set-cookie'), null);
		assert.match(response.headers.get('x-robots-tag'), /noindex/);
		assert.match(response.headers.get('cache-control'), /private/);
	}
	const { headers } = await fetch(url);
	assert.match(headers.get('content-security-policy'), /^default-src 'none'/);
	assert.doesNotMatch(
		headers.get('content-security-policy'),
		/frame-ancestors|unsafe/,
	);
	assert.equal(
		(await fetch(url, { headers: { 'if-none-match': headers.get('etag') } }))
			.status,
		304,
	);
	assert.equal(await statusOf(card.replace(/[^/]+$/, '..%2F..%2Fimages')), 404);
	assert.match(await textOf(brandedUrl), /555 0100/);
	await client.ok('PUT', '/me/agent', { ...agent, phone: '555 0199' });
	assert.match(await textOf(brandedUrl), /555 0199/);

	await edit('tour', tour, { showAddress: true });
	await publish(client, tour);
	assert.equal((await shownAt(url)).address, '12 Secret Lane');

	const sceneId = scenes[0].id;
	for (const [link, sighting] of [
		[url, { visit: true, sceneId }],
		[brandedUrl, { visit: true, sceneId }],
		[url, { visit: false, sceneId }],
		[url, { sceneId: 'no such room' }],
	]) {
		await fetch(`${link}/seen`, {
			method: 'POST',
			body: JSON.stringify(sighting),
		});
		await client.ok('GET', publishPath(tour));
	}
	const { visits, rooms } = await client.ok('GET', publishPath(tour));
	assert.deepEqual([visits, rooms], [2, { [sceneId]: 3 }]);
});

test('the end of the grace suspends a link, and renewing restores it', async t => {
	const { server, client, tour } = await proWithTour(t, [red]);
	const { url, brandedUrl } = await publish(client, tour);
	const addresses = [url, brandedUrl, `${url}/tour.json`, await cardOf(url)];
	const statuses = () => Promise.all(addresses.map(statusOf));
	const { since } = await pullAll(client);

	server.clock.advance(36.9 * DAY_MS);
	assert.deepEqual(await statuses(), [200, 200, 200, 200]);
	server.clock.advance(0.2 * DAY_MS);
	assert.deepEqual(await statuses(), [403, 403, 403, 403]);
	assert.match(await textOf(url), /suspended/);

	const later = await server.signIn({ email: client.user.email });
	const pulled = await pullAll(later, since);
	assert.equal(pulled.records.get(tour.id).publishState, 'suspended');
	await later.goPro();
	assert.deepEqual(await statuses(), [200, 200, 200, 200]);
	assert.equal(
		(await pullAll(later, pulled.since)).records.get(tour.id).publishState,
		'published',
	);
});

test('unpublishing, a take-down and every deletion stop a link at once', async t => {
	const { server, client, edit, property, tour } = await proWithTour(t, [red]);
	const { url } = await publish(client, tour);
	const addresses = [url, `${url}/tour.json`, await cardOf(url)];
	const assertAll = async status =>
		assert.deepEqual(await Promise.all(addresses.map(statusOf)), [
			status,
			status,
			status,
		]);
	const deletedAt = server.clock.time();

	async function stopsAndReturns(stop, undo) {
		await assertAll(200);
		await stop();
		await assertAll(404);
		await undo?.();
		await assertAll(404);
		assert.equal(
			(await pullAll(client)).records.get(tour.id).publishState,
			'unpublished',
		);
		assert.equal((await publish(client, tour)).url, url);
	}
	await stopsAndReturns(async () => {
		await client.ok('DELETE', publishPath(tour));
		// A publish that is under way is stopped as well.
		await client.ok('POST', publishPath(tour));
		await client.ok('DELETE', publishPath(tour));
	});
	await stopsAndReturns(
		() => edit('tour', tour, { deletedAt }),
		() => edit('tour', tour),
	);
	await stopsAndReturns(
		() => edit('property', property, { deletedAt }),
		() => edit('property', property),
	);
	await stopsAndReturns(
		() => operate(server.env, 'take-down', url),
		async () => {
			await assertRefused(
				client.call('POST', publishPath(tour)),
				403,
				'taken_down',
			);
			await operate(server.env, 'lift-take-down', url);
		},
	);

	const { db, blobs } = server.services;
	const [{ blob: cut }] = await rowsOf(server, 'cuts');
	const [{ blob: image }] = await rowsOf(server, 'images');
	const files = [image, ...(await blobs.list(cut))];
	const form = {
		email: client.user.email,
		password: testPassword,
		confirmed: 'yes',
	};
	const ask = async changes =>
		(await postForm(`${server.url}/account/delete`, { ...form, ...changes }))
			.status;
	assert.deepEqual(
		[await ask({ password: 'wrong' }), await ask({ confirmed: '' })],
		[400, 400],
	);
	await assertAll(200);
	assert.equal(await ask(), 200);
	await assertAll(404);
	await assertRefused(client.call('GET', '/me'), 401, 'unauthorized');
	for (const { name } of await db.introspection.getTables()) {
		if (name !== 'litter')
			assert.deepEqual(await rowsOf(server, name), [], name);
	}
	for (const file of files) await until(async () => !(await blobs.read(file)));
});
