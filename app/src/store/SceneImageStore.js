import {
	inspectPanorama,
	requireBytesWithinLimit,
} from '@tours/core/imageInspection';
import { limits } from '@tours/core/limits';
import { RuleError } from '@tours/core/RuleError';
import { observable, runInAction } from 'mobx';
import {
	deleteImage,
	insertImage,
	readImageKeys,
	readUnusedImageKeys,
} from '@/database/images';
import * as files from '@/services/files';
import { fileSource } from '@/services/fileSource';
import { runImagingJob } from '@/services/imagingJobs';
import { writeResized } from '@/services/pictures';

const VIEW = { maxWidth: 4096, maxHeight: 4096, quality: 0.88 };
const THUMBNAIL = { maxWidth: 1024, maxHeight: 1024, quality: 0.8 };
const CONVERTED = {
	maxWidth: limits.maxImageWidth,
	maxHeight: limits.maxImageHeight,
	quality: 0.92,
};

// For the copies, and so that the database can still be written.
const SPARE_BYTES = 20_000_000;

async function requireFreeSpace(fileBytes) {
	const [needed, free] = [fileBytes + SPARE_BYTES, await files.freeBytes()];
	if (free >= needed) return;
	throw new RuleError(
		'disk_full',
		`This photo needs ${Math.ceil(needed / 1e6)} MB of free space, and the phone has ${Math.floor(free / 1e6)} MB.`,
	);
}

/**
 * The account's panoramas and floor plans, each stored once under its SHA-256.
 * Work takes turns: one photo is decoded at a time, and cleaning never
 * overlaps an import.
 */
export class SceneImageStore {
	#workspace;
	#keys = observable.set();
	#addedOnce = new Set();
	#lastTurn = Promise.resolve();

	constructor(workspace) {
		this.#workspace = workspace;
		/** Resolves once `has` can be trusted. */
		this.loaded = this.#inTurn(async () => {
			const keys = await readImageKeys(workspace.database);
			runInAction(() => this.#keys.replace(keys));
		});
		// Only at launch, when no undo step can name a replaced photo.
		this.#inTurn(() => this.#cleanUp());
	}

	has = key => this.#keys.has(key);
	originalPath = key => `${this.#folderOf(key)}/original.jpg`;
	viewPath = key => `${this.#folderOf(key)}/view.jpg`;
	thumbnailPath = key => `${this.#folderOf(key)}/thumbnail.jpg`;

	pictureOf = key =>
		this.has(key)
			? {
					thumbnail: files.uriOf(this.thumbnailPath(key)),
					view: files.uriOf(this.viewPath(key)),
					original: files.uriOf(this.originalPath(key)),
				}
			: null;

	/** Takes in a picked or captured 360° photo, or throws a RuleError. */
	add({ uri, size }) {
		return this.#inTurn(async () => {
			requireBytesWithinLimit(size ?? 0);
			await requireFreeSpace(size ?? 0);
			const folder = files.scratchPath('import');
			try {
				await files.takeIn(uri, `${folder}/photo`);
				return await this.#addPhoto(`${folder}/photo`);
			} catch (error) {
				// Platforms word a full disk in many ways.
				if (!(error instanceof RuleError)) await requireFreeSpace(0);
				throw error;
			} finally {
				await files.remove(folder);
			}
		});
	}

	/** Moves in the JPEG at `path`, which must have the SHA-256 `key`. */
	adopt(path, key) {
		return this.#inTurn(async () => {
			try {
				if ((await files.sha256(path)) !== key) {
					throw new RuleError(
						'image_mismatch',
						'The picture was damaged on its way to this device.',
					);
				}
				await this.#install(path, key);
			} finally {
				await files.remove(path);
			}
		});
	}

	/** Frees at once what an import added and its review then discarded. */
	release(keys) {
		return this.#inTurn(async () => {
			const unused = new Set(await this.#unusedKeys());
			for (const key of keys) {
				if (unused.has(key) && this.#addedOnce.has(key))
					await this.#remove(key);
			}
		});
	}

	dispose() {
		return this.#lastTurn;
	}

	async #addPhoto(path) {
		const { format, pitch, roll, initialYaw, capturedAt } =
			await inspectPanorama(await fileSource(path));
		const jpeg = format === 'jpeg' ? path : `${path}.jpg`;
		if (jpeg !== path)
			await writeResized({ from: path, to: jpeg, ...CONVERTED });
		// A conversion's size is the decoder's to say.
		const { width, height } = await inspectPanorama(await fileSource(jpeg));
		const key = await files.sha256(jpeg);
		if (await this.#install(jpeg, key)) this.#addedOnce.add(key);
		return {
			imageHash: key,
			widthPx: width,
			heightPx: height,
			pitch,
			roll,
			initialYaw,
			capturedAt,
			warnings: await runImagingJob('photoWarnings', {
				path: this.thumbnailPath(key),
				// A photo is not lost over advice that could not be worked out.
			}).catch(() => []),
		};
	}

	/** Resolves to whether the image is new. */
	async #install(path, key) {
		this.#addedOnce.delete(key);
		if (this.has(key)) return false;
		try {
			await files.remove(this.#folderOf(key));
			await files.move(path, this.originalPath(key));
			await writeResized({
				from: this.originalPath(key),
				to: this.viewPath(key),
				...VIEW,
			});
			await writeResized({
				from: this.viewPath(key),
				to: this.thumbnailPath(key),
				...THUMBNAIL,
			});
			await insertImage(this.#workspace.database, key);
		} catch (error) {
			await files.remove(this.#folderOf(key));
			throw error;
		}
		runInAction(() => this.#keys.add(key));
		return true;
	}

	async #cleanUp() {
		const folders = await files.list(this.#folderOf());
		const halfMade = folders.filter(key => !this.has(key));
		for (const key of [...halfMade, ...(await this.#unusedKeys())]) {
			await this.#remove(key);
		}
	}

	async #remove(key) {
		await deleteImage(this.#workspace.database, key);
		runInAction(() => this.#keys.delete(key));
		await files.remove(this.#folderOf(key));
	}

	#unusedKeys() {
		const { database, records } = this.#workspace;
		return readUnusedImageKeys(database, records.now());
	}

	#folderOf(...key) {
		return [this.#workspace.folder, 'images', ...key].join('/');
	}

	#inTurn(task) {
		const turn = this.#lastTurn.then(task);
		this.#lastTurn = turn.catch(() => {});
		return turn;
	}
}
