import { recordTypes } from '@tours/core/records';
import { readSetting, writeSetting } from '@/database/settings';
import { fetchChanges } from '@/services/api/backup/fetchChanges';

/** Takes in the server's changes, a page at a time, each with its cursor. */
export async function pullRecords({ database, records, session }) {
	let since = await readSetting(database, 'since');
	for (;;) {
		const page = await fetchChanges(session, since);
		await records.setServerTime(Date.parse(page.now));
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
