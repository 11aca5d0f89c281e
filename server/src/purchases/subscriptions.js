import { RuleError } from '@tours/core/RuleError';
import { withAccount } from '../accounts/users.js';
import { hashOf } from '../secrets.js';
import { iso } from '../time.js';
import { updateEntitlement } from './entitlement.js';
import { RETRY_MS, scheduleOf } from './schedule.js';

const subscriptionOf = (store, reference) => ({
	id: hashOf(`${store} ${reference}`),
	store,
	reference,
});

export const findSubscription = (db, { id }) =>
	db
		.selectFrom('subscriptions')
		.selectAll()
		.where('id', '=', id)
		.executeTakeFirst();

export const updateSubscription = (db, { id }, changes) =>
	db.updateTable('subscriptions').set(changes).where('id', '=', id).execute();

async function askStore({ stores, log }, { store, reference }) {
	try {
		return await stores[store].read(reference);
	} catch (err) {
		if (err instanceof RuleError) throw err;
		log.warn({ err, store }, 'a store did not answer');
		throw new RuleError(
			'unavailable',
			'The store cannot be reached. Your purchase is safe; try again later.',
		);
	}
}

/** The account that it was bought for, or else the one that has claimed it. */
async function ownerOf(db, accountId, subscriptions) {
	const buyer =
		accountId &&
		(await db
			.selectFrom('users')
			.select('id')
			.where('id', '=', accountId)
			.executeTakeFirst());
	if (buyer) return buyer.id;
	for (const subscription of subscriptions) {
		const row = await findSubscription(db, subscription);
		if (row) return row.userId;
	}
	return null;
}

/** One store account may pay for one of ours, and later for another. */
async function takeFromOthers(services, subscription, ownerId) {
	const row = await findSubscription(services.db, subscription);
	if (!row || row.userId === ownerId) return;
	await withAccount(services, row.userId, async account => {
		await account.tx
			.deleteFrom('subscriptions')
			.where('id', '=', row.id)
			.where('userId', '=', row.userId)
			.execute();
		await updateEntitlement(account);
	});
}

/** The account's row for it, or null if another account got there first. */
async function bind({ tx, user, nowMs }, subscription) {
	await tx
		.insertInto('subscriptions')
		.values({
			...subscription,
			userId: user.id,
			willRenew: 0,
			createdAt: iso(nowMs),
		})
		.onConflict(conflict => conflict.doNothing())
		.execute();
	const row = await findSubscription(tx, subscription);
	return row.userId === user.id ? row : null;
}

function expiryOf({ expiresMs, isActive }, row, nowMs) {
	if (expiresMs === null) return null;
	if (isActive || expiresMs <= nowMs) return iso(expiresMs);
	// Ended early, with no word of when: it ended when we first heard of it.
	return iso(Math.min(nowMs, Date.parse(row.expiresAt) || nowMs));
}

async function record(account, { subscription, replaced, state, askedAt }) {
	const { tx, nowMs } = account;
	const row = await bind(account, subscription);
	if (!row) return false;
	// An answer may be overtaken by a later one on its way here.
	if (row.replacedAt || row.askedAt > askedAt) return true;

	const known = {
		askedAt,
		expiresAt: expiryOf(state, row, nowMs),
		willRenew: Number(
			state.isActive && state.willRenew && state.expiresMs !== null,
		),
	};
	await updateSubscription(tx, row, {
		...known,
		...scheduleOf({ ...row, ...known }, nowMs),
		// Google refunds a purchase that is not acknowledged within three days.
		...(state.acknowledge && { nextCheckAt: iso(nowMs + RETRY_MS) }),
	});
	if (replaced && (await bind(account, replaced))) {
		await updateSubscription(tx, replaced, {
			replacedAt: iso(nowMs),
			nextCheckAt: null,
		});
	}
	await updateEntitlement(account);
	return true;
}

/**
 * Asks the store about a subscription and updates its owner's plan. One that
 * belongs to nobody goes to `claimantId`. Returns the owner's id, if any.
 */
export async function syncSubscription(services, store, reference, claimantId) {
	const subscription = subscriptionOf(store, reference);
	const askedAt = iso(services.now());
	const state = await askStore(services, subscription);
	const previous = state.replaces && subscriptionOf(store, state.replaces);
	const knownOwnerId = await ownerOf(
		services.db,
		state.accountId,
		[subscription, previous].filter(Boolean),
	);
	const ownerId = knownOwnerId ?? claimantId;
	if (!ownerId) return null;

	// Once the new one is paid, the old one must not serve a second account.
	const replaced = state.isActive && previous;
	if (knownOwnerId) {
		for (const each of [subscription, replaced].filter(Boolean)) {
			await takeFromOthers(services, each, ownerId);
		}
	}
	const isBound = await withAccount(services, ownerId, account =>
		record(account, { subscription, replaced, state, askedAt }),
	);
	if (isBound && state.acknowledge) {
		await state
			.acknowledge()
			.catch(err =>
				services.log.warn({ err, store }, 'a purchase is not acknowledged yet'),
			);
	}
	return isBound ? ownerId : null;
}
