// The database and the blob store share no transaction. So a blob is listed as
// litter before it is written, and struck off by the commit that names it; and
// the commit that drops a blob lists it again. A crash leaves nothing behind.
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tours/core/plan';
import { iso } from '../time.js';

const BATCH = 500;

/** A name never used before, in one of 256 folders. */
export function newBlobName(kind) {
	const id = randomUUID();
	return `${kind}/${id.slice(0, 2)}/${id}`;
}

export async function discardBlobs(db, names, dueMs) {
	const dueAt = iso(dueMs);
	for (let from = 0; from < names.length; from += BATCH) {
		await db
			.insertInto('litter')
			.values(names.slice(from, from + BATCH).map(blob => ({ blob, dueAt })))
			.onConflict(conflict => conflict.column('blob').doUpdateSet({ dueAt }))
			.execute();
	}
}

export const expectBlob = ({ db, now }, name) =>
	discardBlobs(db, [name], now() + DAY_MS);

export const keepBlob = (tx, name) =>
	tx.deleteFrom('litter').where('blob', '=', name).execute();

/** Lets nothing be removed during `work`, so that a backup finds every blob. */
export async function holdingLitter({ db, now }, work) {
	const id = randomUUID();
	await db
		.insertInto('litterHolds')
		.values({ id, expiresAt: iso(now() + DAY_MS) })
		.execute();
	return work().finally(() =>
		db.deleteFrom('litterHolds').where('id', '=', id).execute(),
	);
}

export async function removeLitter({ db, blobs, now }, signal) {
	let due;
	do {
		due = await db
			.selectFrom('litter')
			.select('blob')
			.where('dueAt', '<=', iso(now()))
			.where(({ not, exists }) =>
				not(exists(db.selectFrom('litterHolds').select('id'))),
			)
			.limit(BATCH)
			.execute();
		for (const { blob } of due) {
			if (signal?.aborted) return;
			await blobs.remove(blob);
			await db.deleteFrom('litter').where('blob', '=', blob).execute();
		}
	} while (due.length === BATCH);
}
