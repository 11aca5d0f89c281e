import { readLens } from '@tours/core/images/lens';
import { fovOfPhoto, planTargets } from '@tours/core/phoneCapture';
import { makeAutoObservable, observableRef } from 'mobx';
import { v4 as newId } from 'uuid';
import { readSetting, writeSetting } from '@/database/settings';
import { stitchingLimits } from '@/services/captureSupport';
import * as files from '@/services/files';
import { fileSource } from '@/services/fileSource';
import { runImagingJob } from '@/services/imagingJobs';
import { ImportStore } from './ImportStore';
import { TourListStore } from './TourListStore';

const settingOf = tourId => `phoneCapture/${tourId}`;

/**
 * One tour's guided capture. Each photo is on disk, with its pose, before the
 * next is asked for, and stays there until the stitched scene is.
 */
export class PhoneCaptureStore {
	/** `{width, height, fov, screenAngle, shots: [{path, yaw, pitch, roll}]}` or null. */
	capture = null;
	isLoaded = false;
	/** From 0 to 1 while stitching, else null. */
	progress = null;

	#workspace;
	#tourId;
	#folder;
	#stitching = null;

	constructor(workspace, tourId) {
		this.#workspace = workspace;
		this.#tourId = tourId;
		this.#folder = `${workspace.folder}/captures`;
		makeAutoObservable(this, { capture: observableRef });
	}

	get shots() {
		return this.capture?.shots ?? [];
	}

	get targets() {
		return this.capture ? planTargets(this.capture) : [];
	}

	get nextTarget() {
		return this.targets[this.shots.length];
	}

	get isComplete() {
		return this.capture !== null && !this.nextTarget;
	}

	/** The last photo that shows a wall, by which to find the way again. */
	get landmark() {
		return this.shots.findLast(({ pitch }) => Math.abs(pitch) < 70);
	}

	set(fields) {
		Object.assign(this, fields);
	}

	async load() {
		const { database } = this.#workspace;
		const capture = await readSetting(database, settingOf(this.#tourId));
		await this.#forgetDeletedTours();
		this.set({ capture, isLoaded: true });
	}

	/** Plans the targets. Only a photo tells a lens's shape and field of view. */
	async begin({ uri, lensKind, screenAngle }) {
		const path = files.scratchPath('jpg');
		try {
			await files.takeIn(uri, path);
			const lens = await readLens(await fileSource(path));
			const { width, height } = lens;
			const fov = fovOfPhoto(lens, lensKind);
			await this.#save({ width, height, fov, screenAngle, shots: [] });
		} finally {
			await files.remove(path);
		}
	}

	async addShot(uri, pose) {
		const { capture } = this;
		const path = `${this.#folder}/${this.#tourId}/${newId()}.jpg`;
		await files.takeIn(uri, path);
		// It was discarded, or the last photo taken back, in the meantime.
		if (this.capture !== capture) return files.remove(path);
		return this.#save({
			...capture,
			shots: [...capture.shots, { path, ...pose }],
		});
	}

	async takeBackShot() {
		const last = this.shots.at(-1);
		await this.#save({ ...this.capture, shots: this.shots.slice(0, -1) });
		await files.remove(last.path);
	}

	async discard() {
		await this.#save(null);
		await files.remove(`${this.#folder}/${this.#tourId}`);
	}

	/** Makes a pending scene. Gives the stitcher's report, or null if cancelled. */
	async stitch(floorId) {
		if (this.#stitching) return null;
		this.#stitching = new AbortController();
		this.progress = 0;
		const { shots, fov } = this.capture;
		const to = files.scratchPath('jpg');
		try {
			const report = await runImagingJob(
				'stitch',
				{ shots, fov, to, ...stitchingLimits() },
				{
					signal: this.#stitching.signal,
					onProgress: progress => this.set({ progress }),
				},
			);
			this.set({ progress: 1 });
			await this.#workspace
				.store(ImportStore, this.#tourId)
				.addCapture({ floorId, source: 'phone', uri: files.uriOf(to) });
			await this.discard();
			return report;
		} catch (error) {
			if (error.name === 'AbortError') return null;
			throw error;
		} finally {
			await files.remove(to);
			this.#stitching = null;
			this.set({ progress: null });
		}
	}

	cancel() {
		this.#stitching?.abort();
	}

	dispose() {
		this.cancel();
	}

	async #save(capture) {
		const { database } = this.#workspace;
		await writeSetting(database, settingOf(this.#tourId), capture);
		this.set({ capture });
	}

	async #forgetDeletedTours() {
		const tours = this.#workspace.store(TourListStore);
		// If even this tour is unknown, the list has not been read yet.
		if (!tours.get(this.#tourId)) return;
		for (const tourId of await files.list(this.#folder)) {
			if (tours.get(tourId)) continue;
			await writeSetting(this.#workspace.database, settingOf(tourId), null);
			await files.remove(`${this.#folder}/${tourId}`);
		}
	}
}
