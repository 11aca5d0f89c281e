import { parseOrRefuse } from '@tours/core/fields';
import { RuleError } from '@tours/core/RuleError';
import { z } from 'zod';
import { countAttempt } from '../accounts/rateLimits.js';
import { withAccount } from '../accounts/users.js';
import { localReceipt, redeemLocalReceipt } from './localReceipts.js';
import { invalidReceipt } from './receipts.js';
import { syncSubscription } from './subscriptions.js';

const anyReceipt = z.discriminatedUnion('store', [
	localReceipt,
	z.object({ store: z.literal('apple'), signedTransaction: z.string() }),
	z.object({
		store: z.literal('google'),
		// It becomes part of an address, where dots alone would change the path.
		purchaseToken: z.string().regex(/^(?!\.+$)[!-~]{1,2000}$/),
	}),
]);
const notification = z.object({ signedPayload: z.string() });

async function redeemStoreReceipt(services, userId, receipt) {
	const store = services.stores[receipt.store];
	if (!store)
		throw invalidReceipt(
			'This server is not set up for purchases from that store.',
		);
	// Each costs a call, and the stores limit ours.
	await countAttempt(services, 'receipts', userId);
	const reference = await store.referenceOf(receipt);
	if (
		(await syncSubscription(services, receipt.store, reference, userId)) !==
		userId
	) {
		throw new RuleError(
			'purchase_owned_elsewhere',
			'This subscription belongs to another account. Sign in to that one to use it.',
		);
	}
	return withAccount(services, userId, ({ user }) => user);
}

export async function purchaseRoutes(app, { services }) {
	app.post('/purchases', async ({ user, body }) => {
		const receipt = parseOrRefuse(anyReceipt, body, 'invalid_receipt');
		const redeem =
			receipt.store === 'local' ? redeemLocalReceipt : redeemStoreReceipt;
		return redeem(services, user.id, receipt);
	});
}

/** What needs no account: the paywall's links, and Apple's notifications. */
export async function openPurchaseRoutes(app, { services }) {
	app.get('/legal', async () => services.settings.legal);

	const { apple } = services.stores;
	if (!apple) return;
	// If this fails, Apple sends it again.
	app.post('/purchases/apple-notifications', async ({ body }) => {
		const { signedPayload } = parseOrRefuse(notification, body);
		const reference = await apple.referenceInNotification(signedPayload);
		if (reference) await syncSubscription(services, 'apple', reference);
		return {};
	});
}
