import { RuleError } from '@tours/core/RuleError';

export async function openSubscriptionPage() {
	throw new RuleError(
		'no_store',
		'A browser has no app store. A local subscription is never charged, and ends by itself.',
	);
}
