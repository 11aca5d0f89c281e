import { fileNamePart, numberedNames } from '@tours/core/media/fileNames';
import { makeAutoObservable } from 'mobx';
import * as files from '@/services/files';
import { writePack } from '@/services/photoPack';
import { shareFiles } from '@/services/share';
import { MediaStore } from './MediaStore';

/** Prepares media for the share sheet, one hand-over at a time. */
export class HandOverStore {
	/** From 0 to 1 while files are prepared, else null. */
	progress = null;

	#workspace;
	#media;
	#lastFolder;
	#job;

	constructor(workspace) {
		this.#workspace = workspace;
		this.#media = workspace.store(MediaStore);
		makeAutoObservable(this);
	}

	get isBusy() {
		return this.progress !== null;
	}

	/**
	 * `options` are `{preset, asZip, keepLocation, withCaptions}`; with none,
	 * originals leave without their location. False if the user backed out.
	 */
	async share(items, options) {
		if (this.isBusy) return false;
		this.progress = 0;
		this.#job = new AbortController();
		const paths = await this.#prepare(items, options, this.#job.signal).finally(
			() => this.setProgress(null),
		);
		if (!paths || !(await shareFiles(paths))) return false;
		await this.#media.markShared(items);
		return true;
	}

	setProgress(progress) {
		this.progress = progress;
	}

	cancel() {
		this.#job?.abort();
	}

	dispose() {
		this.cancel();
	}

	async #prepare(items, options, signal) {
		// The receiving app may read a pack late, so it stays until the next one.
		if (this.#lastFolder) await files.remove(this.#lastFolder);
		const folder = files.scratchPath('pack');
		this.#lastFolder = folder;
		try {
			const paths = await writePack({
				...options,
				...(await this.#nameAll(items)),
				folder,
				signal,
				onProgress: progress => this.setProgress(progress),
			});
			signal?.throwIfAborted();
			return paths;
		} catch (error) {
			await files.remove(folder);
			if (signal.aborted) return null;
			throw error;
		}
	}

	/** Items of several properties also carry their property's name. */
	async #nameAll(items) {
		const labels = new Map();
		for (const id of new Set(items.map(item => item.propertyId))) {
			const property = await this.#workspace.records.get('property', id);
			labels.set(id, fileNamePart(property?.name, 'property'));
		}
		const isMixed = labels.size > 1;
		const names = numberedNames(items);
		return {
			zipName: `${isMixed ? 'listing' : labels.get(items[0].propertyId)}-photos`,
			sources: items.map((item, index) => ({
				item,
				path: this.#media.pathOf(item),
				name: isMixed
					? `${labels.get(item.propertyId)}-${names[index]}`
					: names[index],
			})),
		};
	}
}
