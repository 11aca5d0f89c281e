import { makeAutoObservable, observableRef, observableShallow } from 'mobx';

/** Every record of one type, in memory and kept current. */
export class RecordIndex {
	byId = new Map();
	isLoaded = false;
	error = null;

	constructor({ records }, type) {
		makeAutoObservable(this, {
			byId: observableShallow,
			error: observableRef,
		});
		this.dispose = records.subscribe(entries =>
			this.put(entries.filter(e => e.type === type).map(e => e.record)),
		);
		this.loaded = records.ofType(type).then(
			all => this.put(all, { isLoaded: true }),
			error => this.put([], { error }),
		);
	}

	get live() {
		return [...this.byId.values()].filter(record => !record.deletedAt);
	}

	put(records, state) {
		for (const record of records) this.byId.set(record.id, record);
		Object.assign(this, state);
	}
}
