import { parseOrRefuse } from '@tours/core/fields';
import { boardPresets, presetSchema } from '@tours/core/media/presets';
import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { v4 as uuid } from 'uuid';
import { readSetting, writeSetting } from '@/database/settings';

const SETTING = 'photoPresets';
const FIRST_USE = {
	presets: boardPresets,
	presetId: boardPresets[0].id,
	asZip: false,
};

/** The account's photo presets, and the choices made for the last pack. */
export class PresetStore {
	saved = FIRST_USE;
	isLoaded = false;
	lastEdited = null;

	#database;

	constructor({ database }) {
		this.#database = database;
		makeAutoObservable(this, {
			saved: observableRef,
			lastEdited: observableRef,
			get: false,
		});
		readSetting(database, SETTING, FIRST_USE)
			.catch(() => FIRST_USE)
			.then(saved =>
				runInAction(() => Object.assign(this, { saved, isLoaded: true })),
			);
	}

	get all() {
		return this.saved.presets;
	}

	/** Null stands for the originals. */
	get chosen() {
		return this.get(this.saved.presetId);
	}

	get(id) {
		return this.all.find(preset => preset.id === id) ?? null;
	}

	save(id, fields) {
		const preset = { ...parseOrRefuse(presetSchema, fields), id: id ?? uuid() };
		const presets = id
			? this.all.map(other => (other.id === id ? preset : other))
			: [...this.all, preset];
		this.lastEdited = preset;
		return this.change({ presets });
	}

	remove(id) {
		return this.change({ presets: this.all.filter(other => other.id !== id) });
	}

	async change(changes) {
		this.saved = { ...this.saved, ...changes };
		await writeSetting(this.#database, SETTING, this.saved);
	}
}
