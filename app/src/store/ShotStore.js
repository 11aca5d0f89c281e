import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { MediaStore } from './MediaStore';

/** Takes one property's shots from the camera to the disk, in the order shot. */
export class ShotStore {
	saving = 0;
	/** `{shot, error}` for each that could not be saved, kept for another try. */
	unsaved = [];
	/** The latest shot that is on disk. */
	lastId = null;

	#media;
	#propertyId;
	#turn = Promise.resolve();

	constructor(workspace, propertyId) {
		this.#media = workspace.store(MediaStore);
		this.#propertyId = propertyId;
		makeAutoObservable(this, { unsaved: observableRef });
	}

	/** `shot` is `{uri, lens, mode, room}`. */
	save(shot) {
		this.saving += 1;
		this.#turn = this.#turn.then(async () => {
			const outcome = await this.#media
				.add({ ...shot, propertyId: this.#propertyId, isShot: true })
				.then(
					({ id }) => ({ lastId: id }),
					error => ({ unsaved: [...this.unsaved, { shot, error }] }),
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

	dispose() {
		return this.#turn;
	}
}
