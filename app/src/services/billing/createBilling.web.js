import { LocalBillingService } from './LocalBillingService';

const choice = () => new URLSearchParams(window.location.search).get('billing');

export const createBilling = session =>
	new LocalBillingService(session, choice);
