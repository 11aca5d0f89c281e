// Reads and writes the `records` table in bulk: each call crosses to the
// native side once, however many records it carries.
import { references } from '@tours/core/records';

export const keyOf = (type, id) => `${type}/${id}`;

export const toEntry = ({ type, body }) => ({ type, record: JSON.parse(body) });

export const keysJson = entries =>
	JSON.stringify(entries.map(({ type, record }) => [type, record.id]));

/** The stored versions of these entries, by key, with their place in the queue. */
export async function readStored(tx, entries) {
	const rows = await tx.all(
		`SELECT r.type, r.id, r.body, o.seq FROM json_each(?) AS wanted
		CROSS JOIN records AS r
			ON r.type = wanted.value ->> 0 AND r.id = wanted.value ->> 1
		LEFT JOIN outbox AS o ON o.kind = 'record' AND o.type = r.type AND o.id = r.id`,
		[keysJson(entries)],
	);
	return new Map(
		rows.map(row => [
			keyOf(row.type, row.id),
			{ record: JSON.parse(row.body), isQueued: row.seq !== null },
		]),
	);
}

export function writeRows(tx, entries) {
	const rows = entries.map(({ type, record }) => [
		type,
		record.id,
		record[Object.keys(references[type])[0]] ?? null,
		record.deletedAt ? 1 : 0,
		JSON.stringify(record),
	]);
	return tx.run(
		`INSERT OR REPLACE INTO records
		SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
		FROM json_each(?)`,
		[JSON.stringify(rows)],
	);
}
