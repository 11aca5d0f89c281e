import { rmSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { phoneDisk } from '../testing/phoneDisk';

const pathOf = name => join(phoneDisk.documents, name);

// expo-sqlite binds booleans as integers and undefined as null.
const bound = params =>
	params.map(value =>
		typeof value === 'boolean' ? Number(value) : (value ?? null),
	);

/** Real SQLite in a real file, behind expo-sqlite's asynchronous calls. */
export async function openDatabaseAsync(name) {
	const db = new Sqlite(pathOf(name));
	db.pragma('synchronous = OFF');
	db.pragma('journal_mode = MEMORY');
	// The addon's errors belong to another realm, where `instanceof` fails.
	const call =
		work =>
		async (sql, params = []) => {
			try {
				return work(sql, bound(params));
			} catch (error) {
				throw new Error(error.message);
			}
		};
	const rows = (sql, params) => {
		const statement = db.prepare(sql);
		if (statement.reader) return statement.all(params).map(row => ({ ...row }));
		statement.run(params);
		return [];
	};
	return {
		execAsync: call(sql => void db.exec(sql)),
		getAllAsync: call((sql, params) => [...rows(sql, params)]),
		getFirstAsync: call((sql, params) => rows(sql, params)[0] ?? null),
		runAsync: call((sql, params) => {
			const { changes, lastInsertRowid } = db.prepare(sql).run(params);
			return { changes, lastInsertRowId: lastInsertRowid };
		}),
		closeAsync: async () => void db.close(),
	};
}

export const deleteDatabaseAsync = async name => rmSync(pathOf(name));
