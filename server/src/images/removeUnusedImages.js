import { DAY_MS } from '@tours/core/plan';
import { withAccount } from '../accounts/users.js';
import { discardBlobs } from '../blobs/litter.js';
import { visibleTours } from '../records/rows.js';
import { iso } from '../time.js';
import { announceImage } from './imageRows.js';

const KEEP_MS = 30 * DAY_MS;

const overdue = (db, nowMs) =>
	db.selectFrom('images').where('releasedAt', '<=', iso(nowMs - KEEP_MS));

// Several scenes may share an image, and Undo may have revived one of them.
const findUse = (tx, { ownerId, key }) =>
	visibleTours(tx, ownerId)
		.innerJoin('records as part', 'part.tourKey', 'tour.key')
		.select('part.key')
		.where('part.ownerId', '=', ownerId)
		.where('part.imageKey', '=', key)
		.where('part.deletedAt', 'is', null)
		.limit(1)
		.executeTakeFirst();

async function settleImages(account) {
	const { tx, user, nowMs } = account;
	const images = await overdue(tx, nowMs)
		.selectAll()
		.where('ownerId', '=', user.id)
		.execute();
	for (const image of images) {
		if (await findUse(tx, image)) {
			await tx
				.updateTable('images')
				.set({ releasedAt: null })
				.where('blob', '=', image.blob)
				.execute();
		} else {
			await tx.deleteFrom('images').where('blob', '=', image.blob).execute();
			await discardBlobs(tx, [image.blob], nowMs);
			// A device that revives the scene later must know to upload it again.
			await announceImage(account, image.key, null);
		}
	}
}

/** Removes the images that nothing has shown for 30 days. */
export async function removeUnusedImages(services) {
	// With DISTINCT, SQLite would read every image instead of the overdue ones.
	const images = await overdue(services.db, services.now())
		.select('ownerId')
		.execute();
	for (const ownerId of new Set(images.map(image => image.ownerId))) {
		await withAccount(services, ownerId, settleImages);
	}
}
