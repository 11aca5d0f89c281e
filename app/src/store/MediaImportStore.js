import { RuleError } from '@tours/core/RuleError';
import { makeAutoObservable, observableShallow, runInAction } from 'mobx';
import * as files from '@/services/files';
import { ImportStore } from './ImportStore';
import { MediaStore } from './MediaStore';
import { TourStore } from './TourStore';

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

	#workspace;
	#propertyId;
	#running;

	constructor(workspace, propertyId) {
		this.#workspace = workspace;
		this.#propertyId = propertyId;
		makeAutoObservable(this, {
			waiting: observableShallow,
			failures: observableShallow,
			panoramas: observableShallow,
		});
	}

	get total() {
		return this.done + this.waiting.length;
	}

	get leftOut() {
		const { duplicates, failures, panoramas } = this;
		return duplicates.length + failures.length + panoramas.length;
	}

	/** `picked` comes from a picker. */
	add(picked) {
		return this.#enqueue(picked, file => this.#addOne(file));
	}

	keepPanoramas() {
		return this.#enqueue(this.clear('panoramas'), file =>
			this.#addOne(file, { keepPanorama: true }),
		);
	}

	/** Hands them to the tour for review, and gives how many it took. */
	async sendPanoramasTo(tourId) {
		const tour = this.#workspace.store(TourStore, tourId);
		const scenes = this.#workspace.store(ImportStore, tourId);
		let taken = 0;
		await this.#enqueue(this.clear('panoramas'), async file => {
			if (!tour.contents) await tour.load();
			const floorId = tour.contents.floors[0].id;
			await scenes.addPicked(file, { floorId, once: true });
			taken += 1;
		});
		return taken;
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

	#enqueue(picked, take) {
		const isIdle = this.waiting.length === 0;
		runInAction(() =>
			this.waiting.push(...picked.map(file => ({ file, take }))),
		);
		if (isIdle) this.#running = this.#work();
		return this.#running;
	}

	async #work() {
		while (this.waiting.length > 0) {
			const [{ file, take }] = this.waiting;
			const error = await take(file).catch(refusal => refusal);
			runInAction(() => {
				if (error) this.#leaveOut(file, error);
				this.waiting.shift();
				this.done = this.waiting.length > 0 ? this.done + 1 : 0;
			});
		}
	}

	async #addOne({ uri, size = 0, error }, options) {
		if (error) throw error;
		if ((await files.freeBytes()) < size + SPARE_BYTES) {
			throw new RuleError(
				'media_no_space',
				'There is not enough free space on this device.',
			);
		}
		await this.#workspace
			.store(MediaStore)
			.add({ propertyId: this.#propertyId, uri, ...options });
	}

	#leaveOut(file, error) {
		if (error.code === 'media_duplicate') this.duplicates.push(file.name);
		else if (error.code === 'media_panorama') this.panoramas.push(file);
		else this.failures.push({ name: file.name, error });
	}
}
