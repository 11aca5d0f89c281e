/**
 * StoreKit 2 as a store for StoreBillingService. A purchase is
 * `{receipt, finish()}`: what the backend verifies, and the call to make after.
 */
export function appStore(native) {
	const toPurchase = ({ id, jws }) => ({
		receipt: { store: 'apple', signedTransaction: jws },
		finish: () => native.finish(id),
	});
	const outcomes = { pending: 'pending', userCancelled: 'cancelled' };

	return {
		products: ids => native.products(ids),

		async buy(productId, accountId) {
			const { result, ...signed } = await native.purchase(productId, accountId);
			return result === 'success'
				? { purchases: [toPurchase(signed)] }
				: { outcome: outcomes[result] ?? 'unavailable' };
		},

		undelivered: async () => (await native.unfinished()).map(toPurchase),

		async owned() {
			// It asks for the Apple password; without one, what is cached still counts.
			await native.sync().catch(() => {});
			return (await native.entitlements()).map(toPurchase);
		},

		listen: onPurchases =>
			native.addListener('onTransaction', signed =>
				onPurchases([toPurchase(signed)]),
			),
	};
}
