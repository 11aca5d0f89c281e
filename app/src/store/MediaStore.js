import { parseNote } from '@tours/core/media/items';
import { RuleError } from '@tours/core/RuleError';
import { makeAutoObservable, observableShallow, runInAction } from 'mobx';
import { v4 as uuid } from 'uuid';
import * as rows from '@/database/mediaRows';
import * as files from '@/services/files';
import {
	identify,
	isPanorama,
	originalIn,
	thumbnailIn,
	writeThumbnail,
} from '@/services/mediaIntake';
import { WaitingShots } from '@/services/waitingShots';

// Longer than Undo is on offer.
const PURGE_AFTER_MS = 30_000;
const END_OF_TIME = '9999';

const now = () => new Date().toISOString();
const idsOf = items => items.map(({ id }) => id);

/** The listing photos and videos of one account. They never leave by themselves. */
export class MediaStore {
	/** `{count, bytes, coverId}` for each property that has media. */
	summaries = new Map();
	/** The items, in order, of each property that has been opened. */
	lists = new Map();

	#database;
	#folder;
	#turn;
	#purgeTimers = new Set();

	constructor({ database, folder }) {
		this.#database = database;
		this.#folder = `${folder}/media`;
		this.waitingShots = new WaitingShots(folder);
		makeAutoObservable(this, {
			summaries: observableShallow,
			lists: observableShallow,
			waitingShots: false,
			coverUriOf: false,
			itemsOf: false,
		});
		this.#turn = Promise.resolve();
		this.#inTurn(async () => {
			await this.#summarise();
			await this.#purge(END_OF_TIME);
		}).catch(() => {});
	}

	pathOf = item => originalIn(`${this.#folder}/${item.id}`, item);

	uriOf = item => files.uriOf(this.pathOf(item));

	thumbnailUriOf = ({ id }) =>
		files.uriOf(thumbnailIn(`${this.#folder}/${id}`));

	coverUriOf(propertyId) {
		const id = this.summaries.get(propertyId)?.coverId;
		return id ? this.thumbnailUriOf({ id }) : null;
	}

	/** Null until `load` has read them. */
	itemsOf(propertyId) {
		return this.lists.get(propertyId) ?? null;
	}

	load(propertyId) {
		return this.#inTurn(async () => {
			if (!this.lists.has(propertyId)) await this.#read(propertyId);
			return this.lists.get(propertyId);
		});
	}

	async loadAll() {
		const all = await this.#inTurn(() => rows.readSummaries(this.#database));
		const lists = all.map(({ propertyId }) => this.load(propertyId));
		return (await Promise.all(lists)).flat();
	}

	// Warnings rest on these two, so they ask the database and may throw.
	countAll() {
		return this.countOf();
	}

	async countOf(propertyId) {
		const found = await this.#inTurn(() =>
			rows.readSummaries(this.#database, propertyId),
		);
		const waiting = await this.waitingShots.list(propertyId);
		return found.reduce((sum, { count }) => sum + count, waiting.length);
	}

	/**
	 * Copies in a picked or captured file, untouched. Refuses with
	 * `media_duplicate`, `media_panorama`, or the reason it cannot be read.
	 * A shot (`isShot`) exists nowhere else, so it is kept whatever happens.
	 */
	async add({ propertyId, uri, room, lens, mode, isShot, keepPanorama }) {
		const notes = { room: parseNote('room', room), lens, mode };
		const draft = files.scratchPath('media');
		const incoming = `${draft}/incoming`;
		try {
			await files.takeIn(uri, incoming);
			const facts = await identify(incoming);
			const sha256 = await files.sha256(incoming);
			if (!isShot) {
				if (await rows.hasContent(this.#database, propertyId, sha256)) {
					throw new RuleError('media_duplicate', 'This is here already.');
				}
				if (!keepPanorama && facts.width && (await isPanorama(incoming))) {
					throw new RuleError('media_panorama', 'This is a 360° photo.');
				}
			}
			await files.move(incoming, originalIn(draft, facts));
			const preview = await writeThumbnail(draft, facts).catch(error => {
				if (isShot) return { thumbnailBytes: 0 };
				throw error;
			});
			const createdAt = facts.createdAt ?? now();
			const item = { ...facts, ...preview, ...notes, sha256, createdAt };
			return await this.#commit(draft, { ...item, id: uuid(), propertyId });
		} finally {
			await files.remove(draft);
		}
	}

	/** Adds a picture that the app made. The file at `path` stays the caller's. */
	addFile({ propertyId, path, room }) {
		const uri = files.uriOf(path);
		return this.add({ propertyId, uri, room, mode: 'still', isShot: true });
	}

	/** Sets the `room` or the `caption`; empty text clears it. */
	async annotate(items, field, text) {
		await this.#update(items, { [field]: parseNote(field, text) });
	}

	markShared(items) {
		return this.#update(items, { sharedAt: now() });
	}

	setCover(item) {
		return this.#edit([item], tx => rows.chooseCover(tx, item));
	}

	takePlaceOf(item, target) {
		return this.#edit([item], tx => rows.takePlaceOf(tx, item, target.id));
	}

	putFirst(items) {
		const [{ propertyId }] = items;
		return this.#edit(items, tx => rows.putFirst(tx, idsOf(items), propertyId));
	}

	moveTo(items, propertyId) {
		return this.#edit([...items, { propertyId }], tx =>
			rows.moveItems(tx, idsOf(items), propertyId),
		);
	}

	/** Hides the items now and frees their space soon. Returns the undo. */
	async remove(items) {
		const deletedAt = now();
		await this.#update(items, { deletedAt });
		const timer = setTimeout(() => {
			this.#purgeTimers.delete(timer);
			// What cannot be removed now is removed at the next launch.
			this.#inTurn(() => this.#purge(deletedAt)).catch(() => {});
		}, PURGE_AFTER_MS);
		this.#purgeTimers.add(timer);
		return () => this.#update(items, { deletedAt: null });
	}

	async removeProperty(propertyId) {
		await this.waitingShots.removeProperty(propertyId);
		const longAgo = new Date(0).toISOString();
		await this.#edit([{ propertyId }], tx =>
			rows.markPropertyDeleted(tx, propertyId, longAgo),
		);
		await this.#inTurn(() => this.#purge(longAgo));
	}

	dispose() {
		this.#purgeTimers.forEach(clearTimeout);
		return this.#turn;
	}

	// The files are in place before the row that shows them.
	#commit(draft, fields) {
		return this.#inTurn(async () => {
			const { id, propertyId } = fields;
			const home = `${this.#folder}/${id}`;
			await files.move(draft, home);
			const item = await rows
				.insertItem(this.#database, fields)
				.catch(async error => {
					await files.remove(home);
					throw error;
				});
			const list = this.lists.get(propertyId);
			if (list) runInAction(() => this.lists.set(propertyId, [...list, item]));
			await this.#summarise(propertyId);
			return item;
		});
	}

	#update(items, changes) {
		return this.#edit(items, tx => rows.updateItems(tx, idsOf(items), changes));
	}

	#edit(touched, work) {
		return this.#inTurn(async () => {
			await this.#database.transaction(work);
			for (const id of new Set(touched.map(item => item.propertyId))) {
				await this.#summarise(id);
				if (this.lists.has(id)) await this.#read(id);
			}
		});
	}

	async #read(propertyId) {
		const items = await rows.readItems(this.#database, propertyId);
		runInAction(() => this.lists.set(propertyId, items));
	}

	async #summarise(propertyId) {
		const found = await rows.readSummaries(this.#database, propertyId);
		runInAction(() => {
			if (found.length === 0) this.summaries.delete(propertyId);
			for (const one of found) this.summaries.set(one.propertyId, one);
		});
	}

	async #purge(until) {
		const ids = await rows.readDeletedIds(this.#database, until);
		if (ids.length === 0) return;
		for (const id of ids) await files.remove(`${this.#folder}/${id}`);
		await rows.eraseItems(this.#database, ids);
	}

	#inTurn(work) {
		const result = this.#turn.then(work);
		this.#turn = result.catch(() => {});
		return result;
	}
}
