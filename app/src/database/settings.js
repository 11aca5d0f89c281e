// Small named values of one account. `db` is the database or a transaction.

export async function readSetting(db, name, fallback = null) {
	const row = await db.first('SELECT value FROM settings WHERE name = ?', [
		name,
	]);
	return row ? JSON.parse(row.value) : fallback;
}

export const writeSetting = (db, name, value) =>
	db.run('INSERT OR REPLACE INTO settings VALUES (?, ?)', [
		name,
		JSON.stringify(value),
	]);
