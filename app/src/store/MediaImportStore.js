import { RuleError } from '@tours/core/RuleError';
import { makeAutoObservable, observable, runInAction } from 'mobx';
import * as files from '@/services/files';
import { MediaStore } from './MediaStore';

const SPARE_BYTES = 20_000_000;

/** Adds picked files to one property in turn, and remembers what was left out. */
export class MediaImportStore {
	waiting = [];
	done = 0;
	/** Names of files that the property has already. */
	duplicates = [];
	/** `{name, error}` for each file that could not be added. */
	failures = [];
	/** Picked files that are 360° photos, held back for the tour. */
	panoramas = [];

	#media;
	#propertyId;
	#running;

	constructor(workspace, propertyId) {
		this.#media = workspace.store(MediaStore);
		this.#propertyId = propertyId;
		makeAutoObservable(this, {
			waiting: observable.shallow,
			failures: observable.shallow,
			panoramas: observable.shallow,
		});
	}

	get total() {
		return this.done + this.waiting.length;
	}

	/** `picked` comes from a picker; `options` go to `MediaStore.add`. */
	add(picked, options) {
		const isIdle = this.waiting.length === 0;
		this.waiting.push(...picked.map(file => ({ file, options })));
		if (isIdle) this.#running = this.#work();
		return this.#running;
	}

	/** The file in hand is finished; the others are not started. */
	stop() {
		this.waiting.splice(1);
	}

	clear(list) {
		return this[list].splice(0);
	}

	dispose() {
		this.stop();
		return this.#running;
	}

	async #work() {
		while (this.waiting.length > 0) {
			const [next] = this.waiting;
			const error = await this.#addOne(next).catch(refusal => refusal);
			runInAction(() => {
				if (error) this.#leaveOut(next.file, error);
				this.waiting.shift();
				this.done = this.waiting.length > 0 ? this.done + 1 : 0;
			});
		}
	}

	async #addOne({ file: { uri, size = 0 }, options }) {
		if ((await files.freeBytes()) < size + SPARE_BYTES) {
			throw new RuleError(
				'media_no_space',
				'There is not enough free space on this device.',
			);
		}
		await this.#media.add({ propertyId: this.#propertyId, uri, ...options });
	}

	#leaveOut(file, error) {
		if (error.code === 'media_duplicate') this.duplicates.push(file.name);
		else if (error.code === 'media_panorama') this.panoramas.push(file);
		else this.failures.push({ name: file.name, error });
	}
}
