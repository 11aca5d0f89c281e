import { SignJWT } from 'jose';
import { SECOND_MS } from '../time.js';
import { invalidReceipt, isProProduct, notPro } from './receipts.js';

const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

// A cancelled subscription runs to the end of what was paid for.
const activeStates = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const unpaidStates = ['PENDING', 'PENDING_PURCHASE_CANCELED'];

async function requireOk(response) {
	const text = await response.text();
	if (response.ok) return text;
	throw new Error(`Google answered ${response.status}: ${text.slice(0, 300)}`);
}

/** Google Play, under the contract in stores.js. */
export class GoogleStore {
	#access;

	constructor(account, send, now) {
		Object.assign(this, { account, send, now });
	}

	async #accessToken() {
		if (this.#access?.renewAtMs > this.now()) return this.#access.token;
		const assertion = await new SignJWT({ scope: SCOPE })
			.setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
			.setIssuer(this.account.email)
			.setAudience(TOKEN_URL)
			.setIssuedAt()
			.setExpirationTime('30m')
			.sign(this.account.key);
		const body = new URLSearchParams({
			grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
			assertion,
		});
		const granted = JSON.parse(
			await requireOk(await this.send(TOKEN_URL, { method: 'POST', body })),
		);
		this.#access = {
			token: granted.access_token,
			renewAtMs: this.now() + (granted.expires_in * SECOND_MS) / 2,
		};
		return granted.access_token;
	}

	async #call(method, path, body) {
		const url = `${API_URL}/applications/${this.account.packageName}/purchases/${path}`;
		const authorization = `Bearer ${await this.#accessToken()}`;
		const headers = { authorization, 'content-type': 'application/json' };
		const response = await this.send(url, { method, headers, body });
		if (response.status === 401) this.#access = null;
		return response;
	}

	async referenceOf({ purchaseToken }) {
		return purchaseToken;
	}

	async read(reference) {
		const token = encodeURIComponent(reference);
		const response = await this.#call('GET', `subscriptionsv2/tokens/${token}`);
		if ([400, 404, 410].includes(response.status)) {
			await response.body?.cancel();
			throw invalidReceipt('Google Play does not know this purchase.');
		}
		const purchase = JSON.parse(await requireOk(response));
		const items = purchase.lineItems.filter(item =>
			isProProduct(item.productId),
		);
		if (items.length === 0) throw notPro();

		const state = purchase.subscriptionState.replace('SUBSCRIPTION_STATE_', '');
		const isActive = activeStates.includes(state);
		// A change of plan that waits for the next period has no expiry yet.
		const ends = items.map(item => Date.parse(item.expiryTime)).filter(Boolean);
		const isPaid = ends.length > 0 && !unpaidStates.includes(state);
		// Subscribing again in the Play Store names the buyer only by the past.
		const earlier = purchase.outOfAppPurchaseContext;
		const buyer =
			purchase.externalAccountIdentifiers ??
			earlier?.expiredExternalAccountIdentifiers;
		const awaitsUs =
			isActive &&
			purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
		const acknowledgement = `subscriptions/${items[0].productId}/tokens/${token}:acknowledge`;
		return {
			expiresMs: isPaid ? Math.max(...ends) : null,
			isActive,
			willRenew: items.some(item => item.autoRenewingPlan?.autoRenewEnabled),
			accountId: buyer?.obfuscatedExternalAccountId,
			replaces: purchase.linkedPurchaseToken ?? earlier?.expiredPurchaseToken,
			acknowledge:
				awaitsUs &&
				(() => this.#call('POST', acknowledgement, '{}').then(requireOk)),
		};
	}
}
