import { linksAreLive } from '@tours/core/plan';
import { withAccount } from '../accounts/users.js';
import { discardBlobs } from '../blobs/litter.js';
import { findRow, recordOf, setServerFields } from '../records/rows.js';

export const findPublication = (db, tourKey) =>
	db
		.selectFrom('publications')
		.selectAll()
		.where('tourKey', '=', tourKey)
		.executeTakeFirst();

export const updatePublication = (tx, tourKey, changes) =>
	tx
		.updateTable('publications')
		.set(changes)
		.where('tourKey', '=', tourKey)
		.execute();

export const rowsOfTour = (db, table, tourKey) =>
	db.selectFrom(table).where('tourKey', '=', tourKey);

export const clearForTour = (tx, table, tourKey) =>
	tx.deleteFrom(table).where('tourKey', '=', tourKey).execute();

export const setPublishFields = async (account, tourKey, fields) =>
	setServerFields(account, await findRow(account.tx, tourKey), fields);

/** Drops a tour's cuts, but for the blobs in `kept`. */
export async function dropCuts({ tx, nowMs }, tourKey, kept = new Set()) {
	const cuts = await rowsOfTour(tx, 'cuts', tourKey).select('blob').execute();
	const dropped = cuts.map(cut => cut.blob).filter(blob => !kept.has(blob));
	for (const blob of dropped) {
		await tx.deleteFrom('cuts').where('blob', '=', blob).execute();
	}
	await discardBlobs(tx, dropped, nowMs);
}

/** Stops a tour's page, its pictures and any publish in progress. */
export async function withdraw(account, tourKey) {
	const { tx } = account;
	await updatePublication(tx, tourKey, { snapshotId: null, error: null });
	await clearForTour(tx, 'publishJobs', tourKey);
	await clearForTour(tx, 'snapshots', tourKey);
	await dropCuts(account, tourKey);
	await setPublishFields(account, tourKey, {
		publishState: 'unpublished',
		publishedAt: null,
		publishedFingerprint: null,
	});
}

/** Withdraws a deleted tour, or the tours of a deleted property. */
export async function withdrawUnder(account, { type, key }) {
	if (type !== 'tour' && type !== 'property') return;
	const tours = await account.tx
		.selectFrom('records')
		.select('key')
		.where(type === 'tour' ? 'key' : 'parentKey', '=', key)
		.execute();
	for (const tour of tours) await withdraw(account, tour.key);
}

export const liveStateFor = (user, nowMs) =>
	linksAreLive(user, nowMs) ? 'published' : 'suspended';

const publishedTours = (db, ownerId) =>
	db
		.selectFrom('publications')
		.innerJoin('records', 'records.key', 'publications.tourKey')
		.where('publications.ownerId', '=', ownerId)
		.where('snapshotId', 'is not', null);

async function applyLiveState(account) {
	const { tx, user, nowMs } = account;
	const publishState = liveStateFor(user, nowMs);
	const rows = await publishedTours(tx, user.id).selectAll('records').execute();
	for (const row of rows) {
		if (['published', 'suspended'].includes(recordOf(row).publishState)) {
			await setServerFields(account, row, { publishState });
		}
	}
	await account.update({ announcedLiveState: publishState });
}

/**
 * Links follow the clock by themselves. This lets the tours' records catch up
 * when the owner next calls, after the grace has ended or the plan is renewed.
 */
export async function announceLiveState(services, user, announced) {
	if (liveStateFor(user, services.now()) === announced) return;
	await withAccount(services, user.id, applyLiveState);
}
