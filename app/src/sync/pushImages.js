import { imageKeyOf } from '@tours/core/records';
import { dequeue, readOutbox } from '@/database/outbox';
import { uploadImage } from '@/services/api/backup/transferImage';
import { attempt } from './attempt';

/** The first image that may go: its record must be on the server as it is here. */
function nextUpload(queue) {
	const unsent = new Set(
		queue.filter(item => item.kind === 'record').map(item => item.id),
	);
	return queue.find(
		({ kind, id, error, isHidden }) =>
			kind === 'image' && !error && !isHidden && !unsent.has(id),
	);
}

/** Uploads queued images. Gives the milliseconds to wait, or null when done. */
export async function pushImages(context) {
	const { database, records, session, images, pull, signal } = context;
	const findNext = async () => nextUpload(await readOutbox(database));

	while (await findNext()) {
		// The server may hold it already, from a lost reply or another scene.
		await pull();
		const item = await findNext();
		if (!item) break;
		const { type, id } = item;
		const keyNow = async () => imageKeyOf(type, await records.get(type, id));
		const key = await keyNow();
		// A photo replaced on its way has left its place in the queue to the new one.
		const isReplaced = async () => (await keyNow()) !== key;
		const { waitMs } = await attempt(context, item, async () => {
			// Otherwise another device has the photo, and will send it.
			if (images.has(key)) {
				const path = images.originalPath(key);
				await uploadImage(session, { type, id, path, signal }).catch(
					async error => {
						if (!(await isReplaced())) throw error;
					},
				);
			}
			if (await isReplaced()) return;
			await dequeue(database, 'image', [{ type, record: { id } }]);
		});
		if (waitMs) return waitMs;
	}
	return null;
}
