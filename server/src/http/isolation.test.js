import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import test from 'node:test';
import { recordTypes, references } from '@tours/core/records';
import { assertRefused, pullAll, serverFor } from '../../testing/fixture.js';
import { publish, publishPath } from '../../testing/publishing.js';
import { make, panorama, seedTour, sha256 } from '../../testing/records.js';

// What needs no account. Any route missing here must refuse a stranger.
const openRoutes = [
	/^\/auth\/(authorize|forgot|reset|session|refresh|sign-out)$/,
	/^\/account\/delete$/,
	/^\/(healthz|legal|bitter.woff2)$/,
	/^\/t\/:slug/,
	/^\/v\/:name$/,
];

/** One record of every type, by type. */
async function seedEverything(client, photo) {
	const { scenes, ...parents } = await seedTour(client, [photo, photo]);
	const records = { ...parents, scene: scenes[0] };
	for (const type of recordTypes.filter(each => !records[each])) {
		records[type] = await client.put(
			type,
			make.hotspot(...scenes, { radius: 5, title: 'Oak' }),
		);
	}
	return records;
}

test('no route shows or changes anything of another account', async t => {
	const routes = [];
	const server = await serverFor(t, {
		mode: 'serve',
		env: { PUBLIC_URL: 'https://tours.example.com', LOG_LEVEL: 'silent' },
		beforeRoutes: app => app.addHook('onRoute', route => routes.push(route)),
	});
	const [owner, other] = [await server.signUp(), await server.signUp()];
	const [photo, othersPhoto] = [await panorama('red'), await panorama('blue')];
	await server.services.db
		.updateTable('users')
		.set({ proExpiresAt: '2999-01-01T00:00:00.000Z' })
		.execute();
	const owned = await seedEverything(owner, photo);
	const others = await seedEverything(other, othersPhoto);
	await publish(owner, owned.tour);
	const ownersView = async () => [
		await pullAll(owner),
		await owner.ok('GET', '/me'),
		await owner.ok('GET', publishPath(owned.tour)),
		await owner.ok('GET', `/scenes/${owned.scene.id}/image`),
	];
	const before = await ownersView();

	const guarded = routes.filter(
		({ url }) => !openRoutes.some(open => open.test(url)),
	);
	assert.ok(guarded.length >= 15);
	for (const { method, url } of guarded) {
		for (const [type, record] of Object.entries(owned)) {
			const path = url.replace(':type', type).replace(':id', record.id);
			const isUpload = /image|plan/.test(url);
			const change = {
				...record,
				updatedAt: null,
				deletedAt: server.clock.time(),
			};
			const body =
				method === 'PUT' ? (isUpload ? othersPhoto : change) : undefined;
			const call = async client =>
				(await client.call(method, path, body)).status;
			assert.equal(await call(server.anyone), 401, `${method} ${path}`);
			if (url.includes(':id'))
				assert.equal(await call(other), 404, `${method} ${path}`);
		}
	}

	for (const type of recordTypes) {
		for (const [field, target] of Object.entries(references[type])) {
			for (const id of [randomUUID(), others[type].id]) {
				const stray = {
					...others[type],
					id,
					updatedAt: null,
					[field]: owned[target].id,
				};
				await assertRefused(
					other.call('PUT', `/records/${type}/${id}`, stray),
					409,
					'missing_parent',
				);
			}
		}
	}

	const borrowed = make.scene(others.floor, {
		imageHash: sha256(photo),
		remoteKey: sha256(photo),
	});
	assert.equal((await other.put('scene', borrowed)).remoteKey, null);
	await assertRefused(
		other.call('GET', `/scenes/${borrowed.id}/image`),
		404,
		'not_found',
	);
	await assertRefused(
		other.call('POST', publishPath(others.tour)),
		409,
		'images_missing',
	);

	const { records } = await pullAll(other);
	assert.ok(
		[...records.values()].every(({ ownerId }) => ownerId === other.user.id),
	);
	const agent = { name: 'Bo', company: '', phone: '', email: '' };
	await other.ok('PUT', '/me/agent', { ...agent, id: owner.user.id });
	await other.ok('DELETE', '/me', { id: owner.user.id });
	assert.deepEqual(await ownersView(), before);
});
