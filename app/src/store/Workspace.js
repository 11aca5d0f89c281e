import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { Image } from 'expo-image';
import { Database } from '@/database/Database';
import { Records } from '@/database/Records';
import * as files from '@/services/files';

// A user id may be any text; a file name may not.
function placesOf(userId) {
	const name = bytesToHex(sha256(userId)).slice(0, 24);
	return { databaseName: `${name}.db`, folder: `accounts/${name}` };
}

/** Everything that one account keeps on this device. */
export class Workspace {
	#stores = new Map();

	static async open(session) {
		const { databaseName, folder } = placesOf(session.user.id);
		const database = await Database.open(databaseName);
		const records = await Records.open(database);
		return new Workspace({ session, database, records, folder });
	}

	/** Removes all of a closed workspace. It is safe to repeat. */
	static async erase(userId) {
		const { databaseName, folder } = placesOf(userId);
		await Database.erase(databaseName);
		await files.remove(folder);
		await files.emptyScratch();
		await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
	}

	constructor({ session, database, records, folder }) {
		this.userId = session.user.id;
		this.session = session;
		this.database = database;
		this.records = records;
		this.folder = folder;
	}

	/** The one store of this class, or of this class and key. */
	store(Store, key) {
		if (!this.#stores.has(Store)) this.#stores.set(Store, new Map());
		const byKey = this.#stores.get(Store);
		if (!byKey.has(key)) byKey.set(key, new Store(this, key));
		return byKey.get(key);
	}

	async close() {
		const stores = [...this.#stores.values()].flatMap(all => [...all.values()]);
		await Promise.allSettled(stores.map(store => store.dispose?.()));
		await this.database.close();
	}
}
