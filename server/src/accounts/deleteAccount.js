import { discardBlobs } from '../blobs/litter.js';
import { withAccount } from './users.js';

/** Every row goes with the user's, so links stop at once. Blobs follow. */
export async function deleteAccount(services, userId) {
	await withAccount(services, userId, async ({ tx, nowMs }) => {
		const cuts = tx
			.selectFrom('cuts')
			.innerJoin('publications', 'publications.tourKey', 'cuts.tourKey');
		for (const table of [tx.selectFrom('images'), cuts]) {
			const rows = await table
				.select('blob')
				.where('ownerId', '=', userId)
				.execute();
			await discardBlobs(
				tx,
				rows.map(({ blob }) => blob),
				nowMs,
			);
		}
		await tx.deleteFrom('users').where('id', '=', userId).execute();
	});
}
