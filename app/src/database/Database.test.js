import { openDatabaseAsync } from 'expo-sqlite';
import { Database } from './Database';
import { v001, v002, v003, v004 } from './migrations';

test('an older database keeps what it held, but drops outdated link work', async () => {
	const old = await openDatabaseAsync('older.db');
	await old.execAsync(`${v001}${v002}${v003}${v004}
		INSERT INTO settings VALUES ('kept', '1');
		INSERT INTO link_scenes (key, frame) VALUES ('a', '[]'), ('b', '[]');
		INSERT INTO link_pairs VALUES ('a', 'b', '[]');
		PRAGMA user_version = 4;`);
	await old.closeAsync();

	const database = await Database.open('older.db');
	expect(await database.all('SELECT * FROM settings')).toHaveLength(1);
	expect(await database.all('SELECT room FROM link_scenes')).toEqual([]);
	expect(await database.all('SELECT * FROM link_pairs')).toEqual([]);
	await database.close();
});
