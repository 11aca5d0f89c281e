import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY_MS } from '@tours/core/plan';
import { assertRefused, rowsOf } from '../../testing/fixture.js';
import { HOUR_MS, iso, MINUTE_MS } from '../time.js';
import { grantPro } from './grantPro.js';
import { openShop } from './testing/shop.js';

const handIn = (client, purchaseToken) =>
	client.call('POST', '/purchases', { store: 'google', purchaseToken });

/** Sets what Google says of a token from now on. */
function setPurchase(
	{ stores, at },
	token,
	{ state, days, buyer, productId = 'pro_monthly', ...more },
) {
	const autoRenewingPlan = { autoRenewEnabled: state !== 'CANCELED' };
	stores.google.set(token, {
		acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
		externalAccountIdentifiers: buyer && {
			obfuscatedExternalAccountId: buyer.user.id,
		},
		...stores.google.get(token),
		subscriptionState: `SUBSCRIPTION_STATE_${state}`,
		lineItems: [
			{ productId, autoRenewingPlan, expiryTime: iso(at(days * DAY_MS)) },
		],
		...more,
	});
}

const isAcknowledged = ({ stores }, token) =>
	stores.google.get(token).acknowledgementState.endsWith('_ACKNOWLEDGED');

test('a purchase is granted and acknowledged only once it is paid', async t => {
	const shop = await openShop(t);
	const buyer = await shop.server.signUp();
	setPurchase(shop, 'coins', {
		state: 'ACTIVE',
		days: 30,
		buyer,
		productId: 'coins',
	});
	for (const token of ['coins', 'unknown', '..', 'a/../../b']) {
		await assertRefused(handIn(buyer, token), 400, 'invalid_receipt');
	}
	setPurchase(shop, 'token', { state: 'PENDING', days: 30, buyer });
	shop.stores.outage = /oauth2|subscriptionsv2/;
	await assertRefused(handIn(buyer, 'token'), 503, 'unavailable');
	shop.stores.outage = /acknowledge/;
	assert.equal((await handIn(buyer, 'token')).body.plan, 'free');

	setPurchase(shop, 'token', { state: 'ACTIVE', days: 31 });
	await shop.skipTo(DAY_MS);
	assert.deepEqual(
		[await shop.proUntil(buyer), isAcknowledged(shop, 'token')],
		[31 * DAY_MS, false],
	);
	shop.stores.outage = null;
	await shop.skipTo(DAY_MS + HOUR_MS);
	assert.ok(isAcknowledged(shop, 'token'));
});

test('polling follows a renewal, a hold, a cancellation and a refund', async t => {
	const shop = await openShop(t);
	const buyer = await shop.server.signUp();
	setPurchase(shop, 'token', { state: 'ACTIVE', days: 30, buyer });
	assert.equal((await handIn(buyer, 'token')).body.plan, 'pro');
	async function proDaysOn(day, purchase) {
		setPurchase(shop, 'token', purchase);
		await shop.skipTo(day * DAY_MS);
		return (await shop.proUntil(buyer)) / DAY_MS;
	}

	// Google renews at the last moment, and Pro must not blink meanwhile.
	await shop.skipTo(30 * DAY_MS - 20 * MINUTE_MS);
	assert.ok((await shop.proUntil(buyer)) > 30 * DAY_MS);
	assert.equal(await proDaysOn(30, { state: 'ACTIVE', days: 60 }), 60);
	assert.equal(await proDaysOn(61, { state: 'IN_GRACE_PERIOD', days: 67 }), 67);
	assert.equal(await proDaysOn(68, { state: 'ON_HOLD', days: 67 }), 67);
	assert.equal(await proDaysOn(90, { state: 'ACTIVE', days: 120 }), 120);
	assert.equal(await proDaysOn(92, { state: 'CANCELED', days: 120 }), 120);
	assert.equal(await proDaysOn(94, { state: 'EXPIRED', days: 120 }), 94);
	assert.equal(await proDaysOn(96, { state: 'EXPIRED', days: 120 }), 94);

	await grantPro(shop.server.services, buyer.user.email, '10');
	assert.equal(await proDaysOn(200, { state: 'EXPIRED', days: 94 }), 106);
	assert.equal(
		(await rowsOf(shop.server, 'subscriptions'))[0].nextCheckAt,
		null,
	);
});

test('one payment serves one account, through a race and a change of plan', async t => {
	const shop = await openShop(t);
	const clients = [await shop.server.signUp(), await shop.server.signUp()];
	setPurchase(shop, 'old', { state: 'ACTIVE', days: 365 });
	const replies = await Promise.all(
		clients.map(client => handIn(client, 'old')),
	);
	assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
	const [owner, other] =
		replies[0].status === 200 ? clients : clients.reverse();

	setPurchase(shop, 'new', {
		state: 'ACTIVE',
		days: 30,
		linkedPurchaseToken: 'old',
	});
	for (const token of ['new', 'old']) {
		await assertRefused(handIn(other, token), 409, 'purchase_owned_elsewhere');
		await handIn(owner, token);
		assert.deepEqual(
			[await shop.proUntil(owner), await shop.proUntil(other)],
			[30 * DAY_MS, null],
		);
	}
});
