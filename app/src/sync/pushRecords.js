import { references } from '@tours/core/records';
import { readOutbox } from '@/database/outbox';
import { putRecord } from '@/services/api/backup/putRecord';
import { attempt } from './attempt';

/**
 * Sends queued records in order, each after whatever it points at.
 * Gives the milliseconds to wait before the next try, or null when it is done.
 */
export async function pushRecords(context) {
	const { database, records, session } = context;
	for (;;) {
		const queue = (await readOutbox(database)).filter(
			item => item.kind === 'record',
		);
		const unknownToServer = new Set(
			queue.filter(item => item.isNew).map(item => item.id),
		);
		let sentAny = false;
		for (const item of queue.filter(({ error }) => !error)) {
			const { type, id } = item;
			const record = await records.get(type, id);
			const targets = Object.keys(references[type]).map(key => record[key]);
			if (targets.some(target => unknownToServer.has(target))) continue;

			const { wasSent, waitMs } = await attempt(context, item, async () => {
				const standing = await putRecord(session, type, record);
				await records.merge([
					{ type, record: standing, answers: record.updatedAt },
				]);
			});
			if (waitMs) return waitMs;
			if (wasSent) unknownToServer.delete(id);
			sentAny ||= wasSent;
		}
		if (!sentAny) return null;
	}
}
