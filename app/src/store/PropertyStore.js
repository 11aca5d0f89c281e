import { matcherFor, searchTextOf } from '@tours/core/search';
import { makeAutoObservable } from 'mobx';
import { v4 as uuid } from 'uuid';
import { RecordIndex } from './RecordIndex';

const newestFirst = (a, b) =>
	(a.createdAt ?? a.updatedAt) < (b.createdAt ?? b.updatedAt) ? 1 : -1;

export class PropertyStore {
	#records;
	#index;

	constructor(workspace) {
		this.#records = workspace.records;
		this.#index = workspace.store(RecordIndex, 'property');
		makeAutoObservable(this, { get: false, search: false });
	}

	get isLoaded() {
		return this.#index.isLoaded;
	}

	get error() {
		return this.#index.error;
	}

	get all() {
		return [...this.#index.live].sort(newestFirst);
	}

	get searchTexts() {
		return this.all.map(searchTextOf);
	}

	/** Null for a property that is deleted or unknown. */
	get(id) {
		const property = this.#index.byId.get(id);
		return property && !property.deletedAt ? property : null;
	}

	search(query) {
		if (!query.trim()) return this.all;
		const matches = matcherFor(query);
		const texts = this.searchTexts;
		return this.all.filter((_, index) => matches(texts[index]));
	}

	async save(id, fields) {
		const record = { ...this.#index.byId.get(id), id: id ?? uuid(), ...fields };
		await this.#records.save([{ type: 'property', record }]);
		return record.id;
	}

	remove(id) {
		const deletedAt = new Date(this.#records.now()).toISOString();
		return this.save(id, { deletedAt });
	}
}
