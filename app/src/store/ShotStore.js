import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import * as files from '@/services/files';
import { MediaStore } from './MediaStore';

/**
 * Takes shots from the camera to their property, in the order shot. It starts
 * with those that were still waiting when the app last ended.
 */
export class ShotStore {
	saving = 0;
	/** `{shot, error}` for each that could not be saved, kept for another try. */
	unsaved = [];
	/** The latest shot that is saved. */
	lastId = null;

	#media;
	#waiting;
	#listed;
	#turn;

	constructor(workspace) {
		this.#media = workspace.store(MediaStore);
		this.#waiting = this.#media.waitingShots;
		makeAutoObservable(this, { unsaved: observableRef });
		// What cannot be listed now stays for the next launch.
		this.#listed = this.#waiting.list().then(
			shots => shots.forEach(shot => this.save(shot)),
			() => {},
		);
		this.#turn = this.#listed;
	}

	/** `shot` is `{propertyId, uri, lens, mode, room}`. */
	save(shot) {
		this.saving += 1;
		// Kept at once, not behind the shots before it.
		const keeping = this.#listed.then(() => this.#keep(shot));
		this.#turn = this.#turn.then(async () => {
			const kept = await keeping;
			const outcome = await this.#add(kept).then(
				lastId => ({ lastId }),
				error => ({ unsaved: [...this.unsaved, { shot: kept, error }] }),
			);
			runInAction(() =>
				Object.assign(this, outcome, { saving: this.saving - 1 }),
			);
		});
	}

	retry() {
		const { unsaved } = this;
		this.unsaved = [];
		unsaved.forEach(({ shot }) => this.save(shot));
	}

	async discardFirst() {
		const [{ shot }, ...rest] = this.unsaved;
		this.unsaved = rest;
		if (shot.folder) await files.remove(shot.folder);
	}

	async dispose() {
		await this.#listed;
		await this.#turn;
	}

	/** A shot that cannot be moved is tried from where the camera left it. */
	async #keep(shot) {
		if (shot.folder) return shot;
		return this.#waiting.keep(shot).then(
			folder => ({ ...shot, folder }),
			() => shot,
		);
	}

	async #add({ folder, ...shot }) {
		// Its property was deleted meanwhile.
		if (folder && !(await files.exists(folder))) return this.lastId;
		const uri = folder ? this.#waiting.uriIn(folder) : shot.uri;
		const { id } = await this.#media.add({ ...shot, uri, isShot: true });
		if (folder) await files.remove(folder);
		return id;
	}
}
