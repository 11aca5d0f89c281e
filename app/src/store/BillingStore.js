import { createBilling } from '@/services/billing/createBilling';

/** The account's BillingService, listening for as long as it is signed in. */
export class BillingStore {
	constructor({ session }) {
		this.service = createBilling(session);
		this.dispose = this.service.watch();
	}
}
