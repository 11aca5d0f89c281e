import {
	AppStoreServerAPIClient,
	AutoRenewStatus,
	Environment,
	SignedDataVerifier,
	Status,
} from '@apple/app-store-server-library';
import { invalidReceipt, isProProduct, notPro } from './receipts.js';

// App Review buys in the sandbox. The other environments skip the signature.
const environments = [Environment.PRODUCTION, Environment.SANDBOX];

// Revocation of Apple's certificates needs no check: Apple itself is asked.
const ONLINE_CHECKS = false;

const referenceTo = ({ environment, originalTransactionId }) =>
	`${environment}/${originalTransactionId}`;

/** The App Store, under the contract in stores.js. */
export class AppleStore {
	#verifiers = {};
	#clients = {};

	constructor({ bundleId, appId, issuerId, keyId, key, root }, send) {
		// The library's own request has no time limit.
		class Client extends AppStoreServerAPIClient {
			makeFetchRequest(path, query, method, body, headers) {
				return send(`${this.urlBase}${path}?${query}`, {
					method,
					body,
					headers,
				});
			}
		}
		for (const environment of environments) {
			this.#verifiers[environment] = new SignedDataVerifier(
				[root],
				ONLINE_CHECKS,
				environment,
				bundleId,
				appId,
			);
			this.#clients[environment] = new Client(
				key,
				keyId,
				issuerId,
				bundleId,
				environment,
			);
		}
	}

	#verify(decode) {
		return Promise.any(Object.values(this.#verifiers).map(decode)).catch(() => {
			throw invalidReceipt('The App Store did not sign this for this app.');
		});
	}

	#transactionIn(signed) {
		return this.#verify(verifier =>
			verifier.verifyAndDecodeTransaction(signed),
		);
	}

	async referenceOf({ signedTransaction }) {
		const transaction = await this.#transactionIn(signedTransaction);
		if (!isProProduct(transaction.productId)) throw notPro();
		return referenceTo(transaction);
	}

	/** The subscription that a notification is about, if it is about one of ours. */
	async referenceInNotification(signedPayload) {
		const { data } = await this.#verify(verifier =>
			verifier.verifyAndDecodeNotification(signedPayload),
		);
		if (!data?.signedTransactionInfo) return null;
		const transaction = await this.#transactionIn(data.signedTransactionInfo);
		return isProProduct(transaction.productId)
			? referenceTo(transaction)
			: null;
	}

	async read(reference) {
		const [environment, id] = reference.split('/');
		const { data } =
			await this.#clients[environment].getAllSubscriptionStatuses(id);
		const latest = data
			.flatMap(group => group.lastTransactions)
			.find(({ originalTransactionId }) => originalTransactionId === id);
		if (!latest)
			throw new Error('The App Store does not list this subscription yet.');

		const verifier = this.#verifiers[environment];
		const transaction = await verifier.verifyAndDecodeTransaction(
			latest.signedTransactionInfo,
		);
		const renewal = await verifier.verifyAndDecodeRenewalInfo(
			latest.signedRenewalInfo,
		);
		return {
			expiresMs:
				transaction.revocationDate ??
				Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0),
			isActive: [Status.ACTIVE, Status.BILLING_GRACE_PERIOD].includes(
				latest.status,
			),
			willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
			accountId: transaction.appAccountToken?.toLowerCase(),
		};
	}
}
