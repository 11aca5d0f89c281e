import assert from 'node:assert/strict';
import path from 'node:path';
import test from 'node:test';
import { beginUpload } from '../../testing/beginUpload.js';
import {
	beginSignIn,
	clientFor,
	signUp,
	testPassword,
} from '../../testing/client.js';
import { assertRefused, pullAll, serverFor } from '../../testing/fixture.js';
import { hasServices, newInstallation } from '../../testing/installation.js';
import { publish, publishPath } from '../../testing/publishing.js';
import { make, panorama, seedTour } from '../../testing/records.js';
import { operate, spawnServer } from '../../testing/spawnServer.js';
import { startServer } from '../../testing/startServer.js';
import { until } from '../../testing/until.js';
import { readSettings } from '../settings.js';

const photo = await panorama('red');

async function withPublishedTour(server) {
	const client = await server.signUp();
	await client.goPro();
	const seeded = await seedTour(client, [photo]);
	return { client, ...seeded, ...(await publish(client, seeded.tour)) };
}

async function emptyInstallation(t, options) {
	const { env, remove } = await newInstallation(options);
	t.after(remove);
	return env;
}

/** Serves `env`, and expects all of what `withPublishedTour` made. */
async function assertHolds(
	env,
	{ client, scenes, publicSlug },
	{ records, since, isRestored = false },
) {
	const server = await startServer({
		env: { DATABASE_URL: '', S3_URL: '', ...env },
	});
	try {
		const phone = clientFor(server.url, client.session.accessToken);
		assert.deepEqual((await pullAll(phone)).records, records);
		assert.deepEqual(
			await phone.ok('GET', `/scenes/${scenes[0].id}/image`),
			photo,
		);
		const { restoredAt } = await phone.ok('GET', '/sync');
		assert.equal(Boolean(restoredAt), isRestored);
		await phone.ok('GET', `/t/${publicSlug}`);
		await server.signIn({ email: client.user.email });
		const { id } = await phone.put('property', make.property());
		assert.deepEqual([...(await pullAll(phone, since)).records.keys()], [id]);
	} finally {
		await server.close();
	}
}

test('every wrong setting is named at once', async () => {
	const env = {
		PORT: 'eighty',
		DATABASE_URL: 'postgres://127.0.0.1/tours',
		SMTP_URL: 'mail',
	};
	await assert.rejects(operate(env, 'serve'), ({ code, stderr }) => {
		const named = stderr
			.trim()
			.split('\n')
			.map(line => line.split(' ')[0]);
		assert.deepEqual(named, [
			'PORT',
			'SMTP_URL',
			'DATABASE_URL',
			'SMTP_URL',
			'PUBLIC_URL',
		]);
		return code === 1;
	});
	for (const [PUBLIC_URL, reason] of [
		['http://tours.example.com', /https/],
		['https://example.com/tours', /no path/],
	]) {
		assert.throws(() => readSettings('serve', { PUBLIC_URL }), reason);
	}
	assert.equal(readSettings('stand-in', { HOST: '::' }).host, '127.0.0.1');
});

test('a backup taken while serving restores everything', async t => {
	const server = await serverFor(t);
	const made = await withPublishedTour(server);
	const { records } = await pullAll(made.client);
	const folder = path.join(server.env.DATA_DIR, 'backup');
	await operate(server.env, 'backup', folder);
	// The phone's cursor moves on after the backup, and must still work.
	await made.client.put('property', make.property());
	const { since } = await pullAll(made.client);

	await assert.rejects(
		operate(server.env, 'restore', folder),
		/already has accounts/,
	);
	const env = await emptyInstallation(t);
	assert.match(await operate(env, 'restore', folder), /Restored 1 account/);
	await assertHolds(env, made, { records, since, isRestored: true });
});

test(
	'an installation on SQLite moves to PostgreSQL',
	{ skip: !hasServices },
	async t => {
		const { DATA_DIR } = await emptyInstallation(t, { isShared: false });
		const old = await serverFor(t, {
			env: { DATA_DIR, DATABASE_URL: '', S3_URL: '' },
		});
		const made = await withPublishedTour(old);
		const before = await pullAll(made.client);
		await old.close();
		const env = await emptyInstallation(t);
		await operate({ ...env, DATA_DIR }, 'move-to-postgres');
		await assertHolds(env, made, before);
	},
);

test('a full disk refuses writes, and keeps serving and deleting', async t => {
	const server = await serverFor(t, { env: { LOG_LEVEL: 'silent' } });
	const { client, tour, scenes, url } = await withPublishedTour(server);
	server.services.settings.minFreeBytes = Infinity;
	for (const [method, address, body] of [
		['PUT', `/records/tour/${tour.id}`, tour],
		['PUT', `/scenes/${scenes[0].id}/image`, photo],
		['POST', publishPath(tour)],
	]) {
		await assertRefused(
			client.call(method, address, body),
			507,
			'storage_full',
		);
	}
	assert.equal((await fetch(url)).status, 200);
	await client.ok('GET', '/healthz');
	await client.ok('GET', '/sync');
	await client.put('tour', {
		...tour,
		updatedAt: null,
		deletedAt: server.clock.time(),
	});
	assert.equal((await fetch(url)).status, 404);
});

test('production logs no secret, and finishes an upload before it stops', async t => {
	const env = {
		...(await emptyInstallation(t)),
		PUBLIC_URL: 'https://tours.example.com',
	};
	const server = await spawnServer(env, { mode: 'serve' });
	t.after(() => server.stop('SIGKILL'));
	const client = await signUp(server.url);
	const { accessToken, refreshToken, user } = client.session;
	await operate(env, 'grant-pro', user.email, '30');
	assert.equal((await client.ok('GET', '/me')).plan, 'pro');
	await fetch(beginSignIn(server.url, { state: 'secret-state' }).sheet);
	await client.call('GET', '/auth/reset?token=secret-token');
	const scene = await client.put(
		'scene',
		make.scene((await seedTour(client)).floor),
	);

	const upload = await beginUpload(
		{ ...server, env, session: client.session },
		scene,
		photo,
	);
	const stopped = server.stop();
	await until(() =>
		fetch(`${server.url}/healthz`).then(
			({ ok }) => !ok,
			() => true,
		),
	);
	assert.equal(await upload.finish(), 200);
	assert.equal(await stopped, 0);

	const lines = server
		.output()
		.trim()
		.split('\n')
		.map(line => JSON.parse(line));
	assert.ok(
		lines.some(line => line.route === '/me' && line.userId === user.id),
	);
	for (const secret of [
		accessToken,
		refreshToken,
		testPassword,
		user.email,
		'secret-',
	]) {
		assert.ok(!server.output().includes(secret), secret);
	}
});
