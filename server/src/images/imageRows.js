import { setServerFields } from '../records/rows.js';
import { iso } from '../time.js';

export const findImage = (db, ownerId, key) =>
	db
		.selectFrom('images')
		.selectAll()
		.where('ownerId', '=', ownerId)
		.where('key', '=', key)
		.executeTakeFirst();

/** Tells every record that shows an image whether the server now holds it. */
export async function announceImage(account, key, remoteKey) {
	const rows = await account.tx
		.selectFrom('records')
		.selectAll()
		.where('ownerId', '=', account.user.id)
		.where('imageKey', '=', key)
		.execute();
	for (const row of rows) await setServerFields(account, row, { remoteKey });
}

function imageKeysUnder(tx, row) {
	const parts = tx.selectFrom('records as part').select('part.imageKey');
	if (row.type === 'tour') return parts.where('part.tourKey', '=', row.key);
	if (row.type !== 'property') return row.imageKey && [row.imageKey];
	return parts
		.innerJoin('records as tour', 'tour.key', 'part.tourKey')
		.where('tour.parentKey', '=', row.key);
}

/** Starts the wait after which a record's images go, if nothing shows them. */
export async function releaseImages({ tx, user, nowMs }, row) {
	const keys = imageKeysUnder(tx, row);
	if (!keys) return;
	await tx
		.updateTable('images')
		.set({ releasedAt: iso(nowMs) })
		.where('ownerId', '=', user.id)
		.where('key', 'in', keys)
		.execute();
}
