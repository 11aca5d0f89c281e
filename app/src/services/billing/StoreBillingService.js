import { focusManager, onlineManager } from '@tanstack/react-query';
import { productIds } from '@tours/core/billing';
import { RuleError } from '@tours/core/RuleError';
import { BillingService, storeUnavailable } from './BillingService';

const refuseAsUnavailable = () => {
	throw storeUnavailable();
};

/** Billing through `store`, which is appStore or playStore. */
export class StoreBillingService extends BillingService {
	#store;

	constructor(session, store) {
		super(session);
		this.#store = store;
	}

	async getOffers() {
		const products = await this.#store
			.products(Object.values(productIds))
			.catch(refuseAsUnavailable);
		const offers = Object.entries(productIds)
			.map(([id, productId]) => ({
				id,
				priceText: products.find(p => p.productId === productId)?.priceText,
			}))
			.filter(offer => offer.priceText);
		return offers.length > 0 ? offers : refuseAsUnavailable();
	}

	async purchase(offerId) {
		const { outcome, purchases } = await this.#store
			.buy(productIds[offerId], this.session.user.id)
			.catch(() => ({ outcome: 'unavailable' }));
		if (outcome) return outcome;
		try {
			await this.#deliver(purchases);
		} catch (error) {
			if (error.isRefusal) throw error;
			throw new RuleError('purchase_unconfirmed', 'Not confirmed yet.');
		}
		return 'purchased';
	}

	async restore() {
		await this.#deliver(await this.#store.owned().catch(refuseAsUnavailable));
		return super.restore();
	}

	watch() {
		// The store offers whatever is not finished again, so a failure can wait.
		const deliverQuietly = async purchases =>
			this.#deliver(await purchases).catch(() => {});
		const catchUp = () =>
			deliverQuietly(this.#store.undelivered().catch(() => []));
		const subscription = this.#store.listen(deliverQuietly);
		const stops = [focusManager, onlineManager].map(manager =>
			manager.subscribe(isBack => isBack && catchUp()),
		);
		catchUp();
		return () => {
			subscription.remove();
			stops.forEach(stop => stop());
		};
	}

	/** Each is finished only once the backend has stored it. */
	async #deliver(purchases) {
		let failure = null;
		for (const { receipt, finish } of purchases) {
			try {
				await this.handIn(receipt);
				await finish();
			} catch (error) {
				failure = error;
			}
		}
		if (failure) throw failure;
	}
}
