import { fileNamePart } from '@tours/core/media/fileNames';
import { requirePro } from '@tours/core/plan';
import { requireScenes } from '@tours/core/tourJson';
import { makeAutoObservable, observableRef } from 'mobx';
import * as files from '@/services/files';
import { shareFiles } from '@/services/share';
import {
	planTourZip,
	requireRoomForZip,
	writeTourZip,
} from '@/services/tourZip';
import { SceneImageStore } from './SceneImageStore';

/** One visit to the export screen. Its ZIP lasts until `close`. */
export class ZipExport {
	/** 'idle', 'building' or 'ready'. */
	stage = 'idle';
	progress = 0;
	/** The estimate while building, and the true size once ready. */
	bytes = null;
	fileName = null;
	error = null;

	#workspace;
	#tour;
	#folder = files.scratchPath('zip');
	#building = null;

	constructor(workspace, tour) {
		this.#workspace = workspace;
		this.#tour = tour;
		makeAutoObservable(this, { error: observableRef });
	}

	/** Builds and shares the ZIP. Throws `pro_required`; keeps other errors. */
	async start() {
		const { session, records } = this.#workspace;
		requirePro(session.user, records.now());
		if (this.stage === 'building') return;
		this.#building = new AbortController();
		const { signal } = this.#building;
		this.set({ stage: 'building', progress: 0, error: null });
		try {
			await this.#build(signal);
		} catch (error) {
			await files.remove(this.#folder);
			return this.set({ stage: 'idle', error: signal.aborted ? null : error });
		}
		if (!signal.aborted) await this.share();
	}

	share() {
		return shareFiles([`${this.#folder}/${this.fileName}`]);
	}

	cancel() {
		this.#building?.abort();
	}

	close() {
		this.cancel();
		return files.remove(this.#folder);
	}

	set(fields) {
		Object.assign(this, fields);
	}

	async #build(signal) {
		const { description } = this.#tour;
		requireScenes(description);
		const images = this.#workspace.store(SceneImageStore);
		await images.loaded;
		const plan = await planTourZip(description, images);
		const fileName = `${fileNamePart(description.title, 'tour')}.zip`;
		this.set({ bytes: plan.bytes, fileName });
		await requireRoomForZip(plan);
		const { size } = await writeTourZip({
			plan,
			path: `${this.#folder}/${fileName}`,
			signal,
			onProgress: progress => this.set({ progress }),
		});
		this.set({ stage: 'ready', bytes: size });
	}
}
