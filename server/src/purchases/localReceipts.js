import { z } from 'zod';
import { withAccount } from '../accounts/users.js';
import { hashOf, newSecret } from '../secrets.js';
import { extendPro } from './entitlement.js';
import { invalidReceipt } from './receipts.js';

const daysOfOffer = { monthly: 30, yearly: 365 };

export const localReceipt = z.object({
	store: z.literal('local'),
	offerId: z.enum(Object.keys(daysOfOffer)),
	transactionId: z.string().default(() => newSecret()),
});

/** Grants Pro for nothing, so only `start` and `stand-in` accept it. */
export function redeemLocalReceipt(
	services,
	userId,
	{ offerId, transactionId },
) {
	if (!services.settings.isLocal) {
		throw invalidReceipt(
			'This server accepts only purchases made in an app store.',
		);
	}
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
