import { RuleError } from '@tours/core/RuleError';
import { fetchUser } from '@/services/api/account/fetchUser';
import { submitReceipt } from '@/services/api/account/submitReceipt';

export const storeUnavailable = () =>
	new RuleError('store_unavailable', 'The store is unavailable.');

/**
 * What both versions share. Each adds `getOffers()`, giving `{id, priceText}`,
 * and `purchase(offerId)`, giving 'purchased', 'pending', 'cancelled' or
 * 'unavailable'. Only the backend grants Pro. A guest's `session` is null.
 */
export class BillingService {
	constructor(session) {
		this.session = session;
	}

	async getEntitlement() {
		const { plan, proExpiresAt, graceEndsAt } = this.session.user;
		return { plan, proExpiresAt, graceEndsAt };
	}

	async restore() {
		this.session.setUser(await fetchUser(this.session));
		return this.getEntitlement();
	}

	/** Starts handing in purchases that arrive unasked. Returns how to stop. */
	watch() {
		return () => {};
	}

	async handIn(receipt) {
		this.session.setUser(await submitReceipt(this.session, receipt));
	}
}
