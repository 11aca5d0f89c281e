import pMap from 'p-map';
import { withAccount } from '../accounts/users.js';
import { iso } from '../time.js';
import { updateEntitlement } from './entitlement.js';
import { RETRY_MS, scheduleOf } from './schedule.js';
import {
	findSubscription,
	syncSubscription,
	updateSubscription,
} from './subscriptions.js';

const BATCH = 100;

async function keepLastKnownState(account, subscription) {
	const row = await findSubscription(account.tx, subscription);
	if (!row) return;
	const { accessUntil, nextCheckAt } = scheduleOf(row, account.nowMs);
	await updateSubscription(account.tx, row, {
		accessUntil,
		...(!nextCheckAt && { nextCheckAt }),
	});
	await updateEntitlement(account);
}

async function check(services, row) {
	// Putting the next check off is also what keeps other servers from this one.
	const isOurs = await services.db
		.updateTable('subscriptions')
		.set({ nextCheckAt: iso(services.now() + RETRY_MS) })
		.where('id', '=', row.id)
		.where('nextCheckAt', '=', row.nextCheckAt)
		.returning('id')
		.executeTakeFirst();
	if (!isOurs) return;
	await syncSubscription(services, row.store, row.reference).catch(() =>
		withAccount(services, row.userId, account =>
			keepLastKnownState(account, row),
		),
	);
}

/** Learns of renewals, refunds and lapses without the app being opened. */
export async function pollStores(services, signal) {
	const { db, now, stores } = services;
	if (Object.keys(stores).length === 0) return;
	let due;
	do {
		due = await db
			.selectFrom('subscriptions')
			.selectAll()
			.where('nextCheckAt', '<=', iso(now()))
			.orderBy('nextCheckAt')
			.limit(BATCH)
			.execute();
		await pMap(due, row => signal?.aborted || check(services, row), {
			concurrency: 4,
			stopOnError: false,
		});
	} while (due.length === BATCH && !signal?.aborted);
}
