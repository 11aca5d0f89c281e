import assert from 'node:assert/strict';
import test from 'node:test';
import { beginUpload, untilAtWork } from '../../testing/beginUpload.js';
import { clientFor, signUp } from '../../testing/client.js';
import { pullAll } from '../../testing/fixture.js';
import { hasServices, newInstallation } from '../../testing/installation.js';
import { publishOutcome, publishPath } from '../../testing/publishing.js';
import { make, panorama, seedTour } from '../../testing/records.js';
import { spawnServer } from '../../testing/spawnServer.js';
import { until } from '../../testing/until.js';

/** `launch()` starts a copy of the server, with a disk of its own if it can. */
async function installationFor(t) {
	const shared = await newInstallation();
	const cleanUps = [shared.remove];
	t.after(async () => {
		for (const cleanUp of cleanUps.reverse()) await cleanUp();
	});
	let session;
	return async function launch() {
		const own = hasServices
			? await newInstallation({ isShared: false })
			: shared;
		const env = { ...shared.env, ...own.env };
		const copy = await spawnServer(env);
		cleanUps.push(own.remove, () => copy.stop('SIGKILL'));
		session ??= (await signUp(copy.url)).session;
		return {
			...copy,
			...clientFor(copy.url, session.accessToken),
			env,
			session,
		};
	};
}

// On PostgreSQL a second copy runs all along; on SQLite the server restarts.
test('a server killed amid writes loses nothing that it acknowledged', async t => {
	const launch = await installationFor(t);
	const victim = await launch();
	const peer = hasServices ? await launch() : victim;
	const { floor } = await seedTour(victim);
	const photo = await panorama('red');
	const halfSent = await victim.put('scene', make.scene(floor));
	await beginUpload(victim, halfSent, photo);

	const records = [];
	const images = new Map();
	let isKilled = false;
	async function write(copy) {
		while (!isKilled) {
			const scene = await copy.put('scene', make.scene(floor));
			records.push(scene.id);
			const image = Buffer.concat([photo, Buffer.from(scene.id)]);
			await copy.ok('PUT', `/scenes/${scene.id}/image`, image);
			images.set(scene.id, image);
		}
	}
	const writers = Promise.allSettled(
		[victim, victim, victim, peer, peer].map(write),
	);
	const seen = new Map();
	let since = '';
	async function follow(copy) {
		const pulled = await pullAll(copy, since, 5);
		for (const [id, record] of pulled.records) seen.set(id, record);
		since = pulled.since;
	}
	await until(() => follow(peer).then(() => images.size >= 20));
	await victim.stop('SIGKILL');
	isKilled = true;
	assert.ok((await writers).some(({ status }) => status === 'rejected'));

	const survivor = hasServices ? peer : await launch();
	await follow(survivor);
	assert.deepEqual(
		records.filter(id => !seen.has(id)),
		[],
	);
	assert.deepEqual(seen, (await pullAll(survivor)).records);
	for (const [id, image] of images) {
		assert.deepEqual(await survivor.ok('GET', `/scenes/${id}/image`), image);
	}
	assert.equal(seen.get(halfSent.id).remoteKey, null);
	await survivor.ok('PUT', `/scenes/${halfSent.id}/image`, photo);
});

test('a publish outlives the server that was killed in the middle of it', async t => {
	const launch = await installationFor(t);
	const client = await launch();
	const copies = hasServices ? [client, await launch()] : [client];
	await client.goPro();
	const photos = await Promise.all(
		['red', 'green', 'blue'].map(colour => panorama(colour)),
	);
	const { tour } = await seedTour(client, photos);
	const { publicSlug } = await client.ok('POST', publishPath(tour));
	const victim = await untilAtWork(...copies);
	await victim.stop('SIGKILL');

	const survivor = copies.find(copy => copy !== victim) ?? (await launch());
	const status = await publishOutcome(survivor, tour);
	assert.deepEqual(
		[status.publishState, status.publicSlug],
		['published', publicSlug],
	);
	const shown = await survivor.ok('GET', `/t/${publicSlug}/tour.json`);
	assert.equal(shown.scenes.length, photos.length);
	// A page holds its room's first picture, so it fails if that is missing.
	for (const { id } of shown.scenes)
		await survivor.ok('GET', `/t/${publicSlug}?room=${id}`);
});
