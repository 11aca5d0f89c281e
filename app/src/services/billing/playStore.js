// BillingResponseCode and Purchase.PurchaseState.
const OK = 0;
const USER_CANCELED = 1;
const ITEM_ALREADY_OWNED = 7;
const PURCHASED = 1;

// The backend acknowledges, so there is nothing to finish here.
const paidOnes = purchases =>
	purchases
		.filter(({ state }) => state === PURCHASED)
		.map(({ token }) => ({
			receipt: { store: 'google', purchaseToken: token },
			finish() {},
		}));

function requireOk(code) {
	if (code !== OK) throw new Error(`Play Billing answered ${code}.`);
}

/** Play Billing as a store for StoreBillingService (see appStore). */
export function playStore(native) {
	let connecting = null;
	// Play refuses a second connection while the first is being made.
	async function connect() {
		connecting ??= native.connect().finally(() => (connecting = null));
		requireOk(await connecting);
	}

	async function query() {
		await connect();
		const { code, purchases } = await native.purchases();
		requireOk(code);
		return purchases;
	}

	// `launch` only says that the sheet opened; its result comes as an event.
	async function runSheet(productId, accountId) {
		let subscription;
		const result = new Promise(resolve => {
			subscription = native.addListener('onPurchases', resolve);
		});
		try {
			const code = await native.launch(productId, accountId);
			return code === OK ? await result : { code };
		} finally {
			subscription.remove();
		}
	}

	return {
		async products(ids) {
			await connect();
			return native.products(ids);
		},

		async buy(productId, accountId) {
			await connect();
			const { code, purchases } = await runSheet(productId, accountId);
			if (code === USER_CANCELED) return { outcome: 'cancelled' };
			if (code !== ITEM_ALREADY_OWNED) requireOk(code);
			const paid = paidOnes(code === OK ? purchases : await query());
			return paid.length > 0 ? { purchases: paid } : { outcome: 'pending' };
		},

		undelivered: async () =>
			paidOnes((await query()).filter(({ isAcknowledged }) => !isAcknowledged)),

		owned: async () => paidOnes(await query()),

		listen: onPurchases =>
			native.addListener('onPurchases', ({ purchases }) =>
				onPurchases(paidOnes(purchases)),
			),
	};
}
