import { parseOrRefuse } from '@tours/core/fields';
import { DAY_MS } from '@tours/core/plan';
import { RuleError } from '@tours/core/RuleError';
import { z } from 'zod';
import { withAccount } from '../accounts/users.js';
import { hashOf, newSecret } from '../secrets.js';
import { iso } from '../time.js';

const daysOfOffer = { monthly: 30, yearly: 365 };

const localReceipt = z.object({
	offerId: z.enum(Object.keys(daysOfOffer)),
	transactionId: z.string().default(() => newSecret()),
});

/** Adds days to what is left of Pro, and returns the user. */
export function extendPro(account, days) {
	const { user, nowMs } = account;
	const fromMs = Math.max(nowMs, Date.parse(user.proExpiresAt) || 0);
	return account.update({ proExpiresAt: iso(fromMs + days * DAY_MS) });
}

/** Grants Pro for nothing, so only `start` and `stand-in` accept it. */
export function redeemLocalReceipt(services, userId, receipt) {
	if (!services.settings.isLocal) {
		throw new RuleError(
			'invalid_receipt',
			'This server accepts only purchases made in an app store.',
		);
	}
	const { offerId, transactionId } = parseOrRefuse(
		localReceipt,
		receipt,
		'invalid_receipt',
	);
	return withAccount(services, userId, async account => {
		const isNew = await account.tx
			.insertInto('localPurchases')
			.values({ id: hashOf(`${userId} ${transactionId}`), userId })
			.onConflict(conflict => conflict.doNothing())
			.returning('id')
			.executeTakeFirst();
		return isNew ? extendPro(account, daysOfOffer[offerId]) : account.user;
	});
}
