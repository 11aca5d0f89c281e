// Fakes of the two native billing modules, each with a way to play the store.

function emitter() {
	const listeners = new Set();
	return {
		addListener(_, listener) {
			listeners.add(listener);
			return { remove: () => listeners.delete(listener) };
		},
		emit: event => [...listeners].forEach(listener => listener(event)),
	};
}

const products = async ids =>
	ids.map(productId => ({ productId, priceText: `€ for ${productId}` }));

export function fakeStoreKit() {
	const transactions = [];
	const pay = () => {
		const signed = { id: `${transactions.length}`, jws: 'paid' };
		transactions.push({ signed, isFinished: false });
		return signed;
	};
	const native = {
		...emitter(),
		answer: 'purchased',
		products,
		async purchase(productId, accountId) {
			native.lastOrder = { productId, accountId };
			if (native.answer === 'unavailable') throw new Error('networkError');
			if (native.answer === 'cancelled') return { result: 'userCancelled' };
			if (native.answer === 'pending') return { result: 'pending' };
			return { result: 'success', ...pay() };
		},
		unfinished: async () =>
			transactions.filter(t => !t.isFinished).map(t => t.signed),
		entitlements: async () => transactions.map(t => t.signed),
		sync: async () => {},
		finish: async id => void (transactions[id].isFinished = true),
		payOutsideTheApp: () => native.emit(pay()),
		backendStored() {},
	};
	return native;
}

export function fakePlayBilling() {
	const purchases = [];
	const add = state => {
		purchases.push({ token: 'paid', state, isAcknowledged: false });
		return { code: 0, purchases: purchases.slice(-1) };
	};
	const results = {
		purchased: () => add(1),
		pending: () => add(2),
		cancelled: () => ({ code: 1, purchases: [] }),
	};
	const native = {
		...emitter(),
		answer: 'purchased',
		products,
		connect: async () => 0,
		async launch(productId, accountId) {
			native.lastOrder = { productId, accountId };
			if (native.answer === 'unavailable') return 3;
			setTimeout(() => native.emit(results[native.answer]()));
			return 0;
		},
		purchases: async () => ({ code: 0, purchases }),
		payOutsideTheApp: () => native.emit(add(1)),
		backendStored: () => purchases.forEach(p => (p.isAcknowledged = true)),
	};
	return native;
}
