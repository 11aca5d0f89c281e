import { recordTypes } from '@tours/core/records';
import { enqueueAll } from '@/database/outbox';
import { readSetting, writeSetting } from '@/database/settings';
import { fetchChanges } from '@/services/api/backup/fetchChanges';

/** A server that was restored from a backup has lost its latest writes. */
async function resendIfRestored(database, restoredAt) {
	if (restoredAt === (await readSetting(database, 'restoredAt'))) return;
	await database.transaction(async tx => {
		await enqueueAll(tx);
		await writeSetting(tx, 'restoredAt', restoredAt);
	});
}

/** Takes in the server's changes, a page at a time, each with its cursor. */
export async function pullRecords({ database, records, session }) {
	let since = await readSetting(database, 'since');
	for (;;) {
		const page = await fetchChanges(session, since);
		await records.setServerTime(Date.parse(page.now));
		await resendIfRestored(database, page.restoredAt);
		if (page.since !== since) {
			await records.merge(
				page.records.filter(({ type }) => recordTypes.includes(type)),
				tx => writeSetting(tx, 'since', page.since),
			);
		}
		if (!page.more) return;
		since = page.since;
	}
}
