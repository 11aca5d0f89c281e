import { discardBlobs } from '../blobs/litter.js';
import { withAccount } from './users.js';

/** Every row goes with the user's, so links stop at once. Blobs follow. */
export async function deleteAccount(services, userId) {
	await withAccount(services, userId, async ({ tx, nowMs }) => {
		await tx.deleteFrom('users').where('id', '=', userId).execute();
		await discardBlobs(tx, [userId], nowMs);
	});
}
