import assert from 'node:assert/strict';
import test from 'node:test';
import { limits } from '@tours/core/limits';
import { DAY_MS } from '@tours/core/plan';
import { assertRefused, pullAll, serverFor } from '../../testing/fixture.js';
import { make, seedTour } from '../../testing/records.js';

const attempt = (client, type, record) =>
	client.call('PUT', `/records/${type}/${record.id}`, record);

test('the latest version wins, in whatever order they arrive', async t => {
	const { signUp, clock } = await serverFor(t);
	const client = await signUp();
	const put = record => client.put('property', record);
	const first = await put(make.property({ updatedAt: clock.time(-9000) }));
	const deletion = {
		...first,
		updatedAt: clock.time(-6000),
		deletedAt: clock.time(),
	};
	const edit = { ...first, name: 'Later', updatedAt: clock.time(-3000) };
	assert.deepEqual(await put(deletion), deletion);
	assert.deepEqual(await put(first), deletion);
	assert.deepEqual(await put(edit), edit);
	assert.deepEqual(await put(deletion), edit);

	const winners = [];
	for (const names of [
		['A', 'B'],
		['B', 'A'],
	]) {
		const tied = make.property({ updatedAt: first.updatedAt });
		await put({ ...tied, name: names[0] });
		winners.push((await put({ ...tied, name: names[1] })).name);
	}
	assert.equal(winners[0], winners[1]);

	const unstamped = make.property();
	assert.deepEqual(await put(unstamped), await put(unstamped));

	const fromTomorrow = {
		...first,
		name: 'Fast clock',
		updatedAt: clock.time(DAY_MS),
	};
	assert.ok((await put(fromTomorrow)).updatedAt <= clock.time());
	const afterwards = await put({
		...first,
		name: 'Afterwards',
		updatedAt: clock.time(1000),
	});
	assert.equal(afterwards.name, 'Afterwards');
	assert.deepEqual(await put(fromTomorrow), afterwards);
});

test('a reader misses nothing while many writers commit', async t => {
	const client = await (await serverFor(t)).signUp();
	const written = Array.from({ length: 60 }, () => make.property());
	let isWriting = true;
	const writing = Promise.all(
		written.map(each => client.put('property', each)),
	).finally(() => (isWriting = false));
	const seen = [];
	let since = '';
	for (let isLast = false; !isLast;) {
		isLast = !isWriting;
		const pulled = await pullAll(client, since, 7);
		seen.push(...pulled.records.keys());
		since = pulled.since;
	}
	await writing;
	assert.deepEqual(seen.sort(), written.map(({ id }) => id).sort());

	await client.put('property', written[0]);
	assert.equal((await pullAll(client, since)).records.size, 0);
	await assertRefused(
		client.call('GET', '/sync?since=yesterday'),
		400,
		'invalid_input',
		/cursor/,
	);
});

test('bad records are refused by their cause, and server fields ignored', async t => {
	const server = await serverFor(t);
	const client = await server.signUp();
	await client.goPro();
	const { property, floor } = await seedTour(client);
	const other = await seedTour(client);
	const scene = await client.put('scene', make.scene(floor));
	const elsewhere = await client.put('scene', make.scene(other.floor));

	for (const [type, record, status, code, message] of [
		[
			'property',
			make.property({ name: 'x'.repeat(81) }),
			400,
			'invalid_record',
			/81 characters/,
		],
		[
			'property',
			make.property({ notes: 'x'.repeat(70_000) }),
			413,
			'body_too_large',
		],
		['media', make.property(), 400, 'unknown_type'],
		['tour', make.tour(make.property()), 409, 'missing_parent', /property/],
		[
			'hotspot',
			make.hotspot(scene, scene),
			400,
			'invalid_record',
			/another scene/,
		],
		[
			'hotspot',
			make.hotspot(scene, make.scene(floor)),
			409,
			'missing_parent',
			/targetSceneId/,
		],
		[
			'hotspot',
			make.hotspot(scene, elsewhere),
			400,
			'invalid_record',
			/one tour/,
		],
		[
			'scene',
			make.scene(other.floor, { id: scene.id }),
			400,
			'invalid_record',
			/one tour/,
		],
	]) {
		await assertRefused(attempt(client, type, record), status, code, message);
	}
	await assertRefused(
		client.call('PUT', `/records/property/${floor.id}`, property),
		400,
		'invalid_record',
	);

	const title = "Robert'); drop table records; \u0000 🏠";
	const claims = {
		title,
		ownerId: 'me',
		publishState: 'published',
		publicSlug: 'mine',
		syncState: 'local',
	};
	const tour = await client.put('tour', make.tour(property, claims));
	assert.deepEqual(
		Object.keys(claims).map(field => tour[field]),
		[title, client.user.id, 'unpublished', null, undefined],
	);
});

test('a free account holds one tour, however it tries for a second', async t => {
	const server = await serverFor(t);
	let client = await server.signUp();
	const change = (type, record, changes) =>
		attempt(client, type, { ...record, updatedAt: null, ...changes });
	const deletedAt = server.clock.time();
	const home = await client.put('property', make.property());
	const tours = Array.from({ length: 5 }, () => make.tour(home));
	const replies = await Promise.all(
		tours.map(tour => attempt(client, 'tour', tour)),
	);
	assert.deepEqual(
		replies.map(({ status }) => status).sort(),
		[200, 402, 402, 402, 402],
	);
	const first = replies.find(({ status }) => status === 200).body;

	await change('tour', first, { deletedAt });
	const second = await client.put('tour', make.tour(home));
	await assertRefused(change('tour', first), 402, 'tour_limit');

	await change('property', home, { deletedAt });
	const { property } = await seedTour(client);
	await assertRefused(change('property', home), 402, 'tour_limit');
	await assertRefused(
		change('tour', second, { propertyId: property.id }),
		402,
		'tour_limit',
	);

	await client.goPro();
	assert.equal((await change('property', home)).status, 200);
	server.clock.advance(31 * DAY_MS);
	client = await server.signIn({ email: client.user.email });
	assert.equal(
		(await change('tour', second, { title: 'Still editable' })).status,
		200,
	);
	await assertRefused(
		attempt(client, 'tour', make.tour(home)),
		402,
		'tour_limit',
	);
});

test('a full scene refuses a hotspot until one is hidden', async t => {
	const { signUp, clock } = await serverFor(t);
	const client = await signUp();
	const { floor } = await seedTour(client);
	const [hall, kitchen, attic] = await Promise.all(
		[1, 2, 3].map(() => client.put('scene', make.scene(floor))),
	);
	const toAttic = await client.put('hotspot', make.hotspot(hall, attic));
	for (let count = 1; count < limits.hotspotsPerScene; count++) {
		await client.put('hotspot', make.hotspot(hall, kitchen));
	}
	const oneMore = make.hotspot(hall, kitchen);
	await assertRefused(
		attempt(client, 'hotspot', oneMore),
		400,
		'hotspot_limit',
		/at most 100/,
	);
	await client.put('hotspot', { ...toAttic, yaw: 10, updatedAt: null });
	await client.put('scene', {
		...attic,
		deletedAt: clock.time(),
		updatedAt: null,
	});
	await client.put('hotspot', oneMore);
});
