import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY_MS } from '@tours/core/plan';
import { assertRefused } from '../../testing/fixture.js';
import { publish } from '../../testing/publishing.js';
import { panorama, seedTour } from '../../testing/records.js';
import { readSettings } from '../settings.js';
import { createAppleSigner } from './testing/appleSigner.js';
import { openShop } from './testing/shop.js';
import { APP, APPLE_ID, signer } from './testing/standInStores.js';

const [ACTIVE, EXPIRED, BILLING_GRACE, REVOKED] = [1, 2, 4, 5];

function subscribe({ stores, at }, { user }, more) {
	const transaction = {
		bundleId: APP,
		environment: 'Production',
		productId: 'pro_monthly',
		originalTransactionId: '100',
		appAccountToken: user.id.toUpperCase(),
		expiresDate: at(30 * DAY_MS),
		...more,
	};
	const subscription = {
		status: ACTIVE,
		transaction,
		renewal: { autoRenewStatus: 1 },
	};
	stores.apple.set(transaction.originalTransactionId, subscription);
	return subscription;
}

const handIn = async (client, transaction, { sign } = signer) =>
	client.call('POST', '/purchases', {
		store: 'apple',
		signedTransaction: await sign(transaction),
	});

async function notify({ server }, transaction, { sign } = signer) {
	const data = {
		bundleId: APP,
		appAppleId: APPLE_ID,
		environment: 'Production',
		signedTransactionInfo: transaction && (await sign(transaction)),
	};
	const signedPayload = await sign({
		notificationType: transaction ? 'DID_RENEW' : 'TEST',
		data,
	});
	return (
		await server.anyone.call('POST', '/purchases/apple-notifications', {
			signedPayload,
		})
	).status;
}

test('only what Apple signed for this app is accepted, for one account', async t => {
	const shop = await openShop(t);
	const [ann, bo] = [await shop.server.signUp(), await shop.server.signUp()];
	const { transaction } = subscribe(shop, ann, { environment: 'Sandbox' });
	const forger = createAppleSigner();
	await assertRefused(handIn(ann, transaction, forger), 400, 'invalid_receipt');
	await assertRefused(
		handIn(ann, transaction, { sign: () => 'nonsense' }),
		400,
		'invalid_receipt',
	);
	assert.equal(await notify(shop, transaction, forger), 400);
	for (const wrong of [
		{ bundleId: 'com.example.other' },
		{ environment: 'Xcode' },
		{ productId: 'coins' },
	]) {
		await assertRefused(
			handIn(ann, { ...transaction, ...wrong }),
			400,
			'invalid_receipt',
		);
	}
	shop.stores.outage = /apple/;
	await assertRefused(handIn(ann, transaction), 503, 'unavailable');
	assert.equal(await shop.proUntil(ann), null);

	shop.stores.outage = null;
	await assertRefused(handIn(bo, transaction), 409, 'purchase_owned_elsewhere');
	const { body: user } = await handIn(ann, transaction);
	assert.deepEqual(
		[user.plan, Date.parse(user.graceEndsAt)],
		['pro', shop.at(37 * DAY_MS)],
	);
	assert.deepEqual((await handIn(ann, transaction)).body, user);

	await ann.ok('DELETE', '/me');
	assert.equal((await handIn(bo, transaction)).body.plan, 'pro');
	const cy = await shop.server.signUp();
	await assertRefused(handIn(cy, transaction), 409, 'purchase_owned_elsewhere');

	// The same Apple account buys again, signed in to another of ours.
	const again = subscribe(shop, cy, { environment: 'Sandbox' });
	assert.equal((await handIn(cy, again.transaction)).body.plan, 'pro');
	assert.equal(await shop.proUntil(bo), null);
});

test('notifications carry a purchase, a renewal, billing grace and a refund', async t => {
	const shop = await openShop(t);
	const ann = await shop.server.signUp();
	const subscription = subscribe(shop, ann);
	const { transaction, renewal } = subscription;
	const first = { ...transaction };
	// It is always the oldest transaction that is sent: only Apple's answer counts.
	async function proUntilAfterNotice() {
		assert.equal(await notify(shop, first), 200);
		return (await shop.proUntil(ann)) / DAY_MS;
	}
	assert.equal(await notify(shop), 200);
	assert.equal(await proUntilAfterNotice(), 30);

	transaction.expiresDate = shop.at(60 * DAY_MS);
	assert.equal(await proUntilAfterNotice(), 60);
	subscription.status = BILLING_GRACE;
	renewal.gracePeriodExpiresDate = shop.at(76 * DAY_MS);
	assert.equal(await proUntilAfterNotice(), 76);

	subscription.status = REVOKED;
	transaction.revocationDate = shop.at(0);
	shop.stores.outage = /apple/;
	assert.equal(await notify(shop, first), 503);
	shop.stores.outage = null;
	assert.equal(await proUntilAfterNotice(), 0);
	assert.equal((await handIn(ann, first)).body.plan, 'free');
});

test('links outlast a missed notification and an outage, and end with the grace', async t => {
	const shop = await openShop(t);
	const ann = await shop.server.signUp();
	const subscription = subscribe(shop, ann);
	await handIn(ann, subscription.transaction);
	const { tour } = await seedTour(ann, [await panorama('red')]);
	const { publicSlug } = await publish(ann, tour);
	async function linkAt(offsetMs) {
		await shop.skipTo(offsetMs);
		return (await shop.server.anyone.call('GET', `/t/${publicSlug}`)).status;
	}

	shop.stores.outage = /apple/;
	subscription.transaction.expiresDate = shop.at(60 * DAY_MS);
	assert.equal(await linkAt(40 * DAY_MS), 200);
	assert.ok((await shop.proUntil(ann)) > 40 * DAY_MS);
	shop.stores.outage = null;
	assert.equal(await linkAt(41 * DAY_MS), 200);
	assert.equal(await shop.proUntil(ann), 60 * DAY_MS);

	subscription.status = EXPIRED;
	assert.equal(await linkAt(67 * DAY_MS - 1000), 200);
	assert.equal(await linkAt(67 * DAY_MS), 403);

	subscribe(shop, ann, { expiresDate: shop.at(100 * DAY_MS) });
	assert.equal(await linkAt(70 * DAY_MS), 200);
});

test("a store's settings are checked, and the paywall gets its links", async t => {
	const { stores, server } = await openShop(t);
	assert.deepEqual(await server.anyone.ok('GET', '/legal'), {
		termsUrl: stores.env.TERMS_URL,
		privacyUrl: stores.env.PRIVACY_URL,
	});
	const read = changes => () =>
		readSettings('start', { ...stores.env, ...changes });
	assert.throws(read({ TERMS_URL: '' }), /needs TERMS_URL/);
	assert.throws(
		read({ APPLE_KEY_FILE: stores.env.APPLE_ROOT_FILE }),
		/APPLE_KEY_FILE must name/,
	);
});
