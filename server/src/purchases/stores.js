// A receipt or a notification only names a subscription. What that grants is
// always asked of the store, so a replayed or outdated one can do no harm.
//
// A store has `referenceOf(receipt)`, and `read(reference)`, which gives:
//   expiresMs     the end of access, billing grace included; null if never paid
//   isActive      whether the store says that it grants access now
//   willRenew     whether the store will try to charge again
//   accountId     the user that the app named when it was bought
//   replaces      the reference of the subscription that this one took over
//   acknowledge   a function, if the store awaits word that access was granted
import { SECOND_MS } from '../time.js';
import { GoogleStore } from './GoogleStore.js';

// Two calls must fit in the 15 seconds that the app waits.
const PATIENCE_MS = 6 * SECOND_MS;

/** The configured stores by name. All their traffic goes through `storeFetch`. */
export async function openStores(
	{ settings: { apple, google }, now },
	storeFetch = fetch,
) {
	const send = (url, options) =>
		storeFetch(url, { ...options, signal: AbortSignal.timeout(PATIENCE_MS) });
	// Apple's library is slow to load, so only those who use it wait.
	const { AppleStore } = apple ? await import('./AppleStore.js') : {};
	return {
		...(apple && { apple: new AppleStore(apple, send) }),
		...(google && { google: new GoogleStore(google, send, now) }),
	};
}
