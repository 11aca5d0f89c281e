import { KeptWork } from '@tours/imaging/links/findLinks';

const AMONG_KEYS = 'IN (SELECT value FROM json_each(?))';

/**
 * The link finder's results. They belong to photos, not scenes, so a copied
 * tour reuses them, and they go when their photo's files do.
 */
export class SavedLinkWork extends KeptWork {
	constructor(database) {
		super();
		this.database = database;
	}

	/** Reads what is known of these photos. */
	async load(keys) {
		const params = [JSON.stringify(keys)];
		const scenes = await this.database.all(
			`SELECT key, room FROM link_scenes WHERE key ${AMONG_KEYS} ORDER BY seq`,
			params,
		);
		const pairs = await this.database.all(
			`SELECT key_a AS keyA, key_b AS keyB, poses FROM link_pairs WHERE key_b ${AMONG_KEYS}`,
			params,
		);
		for (const { key, room } of scenes) super.addScene(key, JSON.parse(room));
		super.addPairs(
			pairs.map(row => ({ ...row, poses: JSON.parse(row.poses) })),
		);
	}

	async addScene(key, room) {
		await this.database.run(
			'INSERT OR IGNORE INTO link_scenes (key, room) SELECT key, ? FROM images WHERE key = ?',
			[JSON.stringify(room), key],
		);
		super.addScene(key, room);
	}

	async addPairs(pairs) {
		await this.database.run(
			`INSERT OR REPLACE INTO link_pairs
			SELECT value ->> 'keyA', value ->> 'keyB', value -> 'poses' FROM json_each(?)`,
			[JSON.stringify(pairs)],
		);
		super.addPairs(pairs);
	}
}
