// The queue of what the server still lacks. `kind` is 'record' or 'image'.
// A record edited again keeps its place, so parents stay ahead of children.
import { keysJson } from './recordRows';

export async function enqueue(tx, kind, entries, isNew = () => false) {
	if (entries.length === 0) return;
	const rows = entries.map(entry => [
		entry.type,
		entry.record.id,
		Number(isNew(entry)),
	]);
	await tx.run(
		`INSERT INTO outbox (kind, type, id, is_new)
		SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true
		ON CONFLICT DO UPDATE SET tries = 0, error_code = NULL, error_message = NULL`,
		[kind, JSON.stringify(rows)],
	);
}

/** Queues every record, as if the server had never seen it. */
export const enqueueAll = tx =>
	tx.run(
		`INSERT INTO outbox (kind, type, id, is_new)
		SELECT 'record', type, id, 1 FROM records WHERE true
		ON CONFLICT DO UPDATE
		SET is_new = 1, tries = 0, error_code = NULL, error_message = NULL`,
	);

export async function dequeue(db, kind, entries) {
	if (entries.length === 0) return;
	await db.run(
		`DELETE FROM outbox WHERE kind = ? AND (type, id) IN
			(SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
		[kind, keysJson(entries)],
	);
}

/** The queue in order. `lineage` lists each item's id and its ancestors'. */
export async function readOutbox(db) {
	const rows = await db.all(
		`SELECT o.*, r.parent_id AS p1, r1.parent_id AS p2, r2.parent_id AS p3,
			r1.is_deleted OR r2.is_deleted OR r3.is_deleted AS is_hidden
		FROM outbox AS o
		JOIN records AS r ON r.type = o.type AND r.id = o.id
		LEFT JOIN records AS r1 ON r1.id = r.parent_id
		LEFT JOIN records AS r2 ON r2.id = r1.parent_id
		LEFT JOIN records AS r3 ON r3.id = r2.parent_id
		ORDER BY o.seq`,
	);
	return rows.map(row => ({
		seq: row.seq,
		kind: row.kind,
		type: row.type,
		id: row.id,
		isNew: Boolean(row.is_new),
		isHidden: Boolean(row.is_hidden),
		tries: row.tries,
		error: row.error_code && {
			code: row.error_code,
			message: row.error_message,
		},
		lineage: [row.id, row.p1, row.p2, row.p3].filter(Boolean),
	}));
}

export const countTry = (db, { seq }) =>
	db.run('UPDATE outbox SET tries = tries + 1 WHERE seq = ?', [seq]);

export const markFailed = (db, { seq }, { code, message }) =>
	db.run('UPDATE outbox SET error_code = ?, error_message = ? WHERE seq = ?', [
		code ?? 'unknown',
		message,
		seq,
	]);

export const forgetFailures = db =>
	db.run(
		'UPDATE outbox SET tries = 0, error_code = NULL, error_message = NULL',
	);
