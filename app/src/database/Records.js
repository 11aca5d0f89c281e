import {
	imageKeyOf,
	parseRecord,
	serverFields,
	stampAfter,
} from '@tours/core/records';
import { dequeue, enqueue } from './outbox';
import { keyOf, readStored, toEntry, writeRows } from './recordRows';
import { readSetting, writeSetting } from './settings';

const serverPart = (record = {}) =>
	Object.fromEntries(
		Object.entries(record).filter(([field]) => serverFields.includes(field)),
	);

const lacksImage = ({ type, record }) => {
	const key = imageKeyOf(type, record);
	return key !== null && key !== record.remoteKey && !record.deletedAt;
};

/** The synced records of one account. An entry is `{type, record}`. */
export class Records {
	#database;
	#deviceClock;
	#clockOffset;
	#listeners = new Set();

	static async open(database, deviceClock = Date.now) {
		const records = new Records(database, deviceClock);
		records.#clockOffset = await readSetting(database, 'clockOffset', 0);
		return records;
	}

	constructor(database, deviceClock) {
		this.#database = database;
		this.#deviceClock = deviceClock;
	}

	/** The server's time, as well as this device knows it. */
	now = () => this.#deviceClock() + this.#clockOffset;

	async setServerTime(serverMs) {
		const offset = serverMs - this.#deviceClock();
		if (Math.abs(offset - this.#clockOffset) < 1000) return;
		this.#clockOffset = offset;
		await writeSetting(this.#database, 'clockOffset', offset);
	}

	/** `listener(entries, {isLocal})` hears of each committed change. */
	subscribe(listener) {
		this.#listeners.add(listener);
		return () => this.#listeners.delete(listener);
	}

	async get(type, id) {
		const [entry] = await this.#select('type = ? AND id = ?', [type, id]);
		return entry?.record ?? null;
	}

	/** Every record of a type, deleted ones too. */
	async ofType(type) {
		const entries = await this.#select('type = ?', [type]);
		return entries.map(({ record }) => record);
	}

	/** The tour and everything under it, deleted records too. */
	ofTour(tourId) {
		return this.#select(
			`id = ? OR parent_id IN
				(SELECT ? UNION ALL SELECT id FROM records WHERE parent_id = ?)`,
			[tourId, tourId, tourId],
		);
	}

	/** Commits a user's edit together with its place in the queue. */
	async save(changes, alsoInTransaction) {
		const edits = changes.map(({ type, record }) => ({
			type,
			record: parseRecord(type, record),
		}));
		const saved = await this.#database.transaction(async tx => {
			const stored = await readStored(tx, edits);
			const now = this.now();
			const entries = edits.map(({ type, record }) => {
				const previous = stored.get(keyOf(type, record.id))?.record;
				const updatedAt = stampAfter(previous, now);
				const createdAt = record.createdAt ?? previous?.createdAt ?? updatedAt;
				return {
					type,
					record: { ...serverPart(previous), ...record, createdAt, updatedAt },
				};
			});
			await writeRows(tx, entries);
			await enqueue(
				tx,
				'record',
				entries,
				({ type, record }) => !stored.has(keyOf(type, record.id)),
			);
			await alsoInTransaction?.(tx);
			return entries;
		});
		this.#announce(saved, { isLocal: true });
		return saved;
	}

	/**
	 * Takes in what the server holds. An unsent edit stands unless the server's
	 * is later, or the entry answers that very edit (`answers` is its time).
	 */
	async merge(incoming, alsoInTransaction) {
		const changed = await this.#database.transaction(async tx => {
			const stored = await readStored(tx, incoming);
			const settled = [];
			const entries = incoming.flatMap(({ type, record, answers }) => {
				const local = stored.get(keyOf(type, record.id));
				const localStands =
					local?.isQueued &&
					local.record.updatedAt !== answers &&
					local.record.updatedAt >= record.updatedAt;
				if (!localStands) settled.push({ type, record });
				const next = localStands
					? { ...local.record, ...serverPart(record) }
					: record;
				const isSame = JSON.stringify(next) === JSON.stringify(local?.record);
				return isSame ? [] : [{ type, record: next }];
			});
			await writeRows(tx, entries);
			await dequeue(tx, 'record', settled);
			await dequeue(
				tx,
				'image',
				settled.filter(entry => !lacksImage(entry)),
			);
			await enqueue(tx, 'image', settled.filter(lacksImage));
			await alsoInTransaction?.(tx);
			return entries;
		});
		this.#announce(changed, { isLocal: false });
	}

	async #select(where, params) {
		const sql = `SELECT type, body FROM records WHERE ${where}`;
		return (await this.#database.all(sql, params)).map(toEntry);
	}

	#announce(entries, origin) {
		if (entries.length === 0) return;
		for (const listener of this.#listeners) listener(entries, origin);
	}
}
