import { waitFor } from '@testing-library/react-native';
import { fakePlayBilling, fakeStoreKit } from '../../../testing/storeModules';
import { ServerError } from '../api/ServerError';
import { appStore } from './appStore';
import { playStore } from './playStore';
import { StoreBillingService } from './StoreBillingService';

const stores = [
	[{ store: 'apple', signedTransaction: 'paid' }, appStore, fakeStoreKit],
	[{ store: 'google', purchaseToken: 'paid' }, playStore, fakePlayBilling],
];

describe.each(stores)('%j', (receipt, adapt, fakeModule) => {
	let native, store, session, billing;

	beforeEach(() => {
		native = fakeModule();
		store = adapt(native);
		session = {
			user: { id: 'account', email: 'agent@example.com', plan: 'free' },
			receipts: [],
			failure: null,
			setUser: user => (session.user = user),
			async send(path, options) {
				if (session.failure) throw session.failure;
				if (path !== 'purchases') return session.user;
				session.receipts.push(options.json);
				native.backendStored();
				return { ...session.user, plan: 'pro' };
			},
		};
		billing = new StoreBillingService(session, store);
	});

	test('offers carry the price text of the store; none means unavailable', async () => {
		expect(await billing.getOffers()).toEqual([
			{ id: 'monthly', priceText: '€ for pro_monthly' },
			{ id: 'yearly', priceText: '€ for pro_yearly' },
		]);
		native.products = async () => [];
		await expect(billing.getOffers()).rejects.toHaveProperty(
			'code',
			'store_unavailable',
		);
	});

	test('a purchase names the account, and is finished once the backend has it', async () => {
		expect(await billing.purchase('yearly')).toBe('purchased');
		expect(native.lastOrder).toEqual({
			productId: 'pro_yearly',
			accountId: 'account',
		});
		expect(session.receipts).toEqual([receipt]);
		expect(await store.undelivered()).toEqual([]);
	});

	test.each(['cancelled', 'unavailable', 'pending'])(
		'a purchase that is %s grants nothing',
		async answer => {
			native.answer = answer;
			expect(await billing.purchase('monthly')).toBe(answer);
			expect((await billing.restore()).plan).toBe('free');
			expect(session.receipts).toEqual([]);
		},
	);

	test('a pending purchase is handed in when it goes through', async () => {
		const stop = billing.watch();
		native.answer = 'pending';
		await billing.purchase('monthly');
		native.payOutsideTheApp();
		await waitFor(() => expect(session.user.plan).toBe('pro'));
		stop();
	});

	test('a purchase that the backend missed is handed in at the next launch', async () => {
		session.failure = ServerError.unreachable(new Error('Offline.'));
		await expect(billing.purchase('monthly')).rejects.toHaveProperty(
			'code',
			'purchase_unconfirmed',
		);
		expect(await store.undelivered()).toHaveLength(1);

		session.failure = null;
		const stop = new StoreBillingService(session, store).watch();
		await waitFor(async () => expect(await store.undelivered()).toEqual([]));
		expect(session.receipts).toEqual([receipt]);
		stop();
	});

	test('restoring hands in what the store account owns, and passes on a refusal', async () => {
		await billing.purchase('monthly');
		session.user.plan = 'free';
		expect((await billing.restore()).plan).toBe('pro');

		session.failure = new ServerError(
			'purchase_owned_elsewhere',
			'Taken.',
			409,
		);
		await expect(billing.restore()).rejects.toBe(session.failure);
	});
});
