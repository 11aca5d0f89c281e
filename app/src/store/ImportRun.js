import {
	makeAutoObservable,
	observableRef,
	observableShallow,
	runInAction,
} from 'mobx';
import { pickFromFiles, pickFromLibrary } from '@/services/picker';

const pickers = { library: pickFromLibrary, files: pickFromFiles };

/** One visit to the picker, and what became of each file chosen there. */
export class ImportRun {
	/** 'picking', 'importing' or 'finished'. */
	stage = 'picking';
	files = [];
	added = [];
	/** `{name, error}`; the name is null if the picker itself failed. */
	refusals = [];
	isCancelled = false;

	#imports;
	#options;

	constructor(imports, options) {
		this.#imports = imports;
		this.#options = options;
		makeAutoObservable(this, {
			files: observableRef,
			added: observableShallow,
			refusals: observableShallow,
		});
	}

	get doneCount() {
		return this.added.length + this.refusals.length;
	}

	async start() {
		const { from = 'library', floorId, replaceSceneId } = this.#options;
		const files = await pickers[from]({
			multiple: !replaceSceneId,
			keepFailed: true,
		}).catch(error => {
			this.#refuse(null, error);
			return [];
		});
		runInAction(() => Object.assign(this, { files, stage: 'importing' }));
		// A photo picked alone is meant, so its review only warns of a duplicate.
		const place = { floorId, replaceSceneId, once: files.length > 1 };
		for (const file of files) {
			if (this.isCancelled) break;
			await this.#imports.addPicked(file, place).then(
				scene => runInAction(() => this.added.push(scene)),
				error => this.#refuse(file.name, error),
			);
		}
		runInAction(() => (this.stage = 'finished'));
	}

	/** Stops after the photo in hand, and keeps those that are done. */
	cancel() {
		this.isCancelled = true;
	}

	#refuse(name, error) {
		runInAction(() => this.refusals.push({ name, error }));
	}
}
