import { readFile } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

// Much cheaper for small files than its twin in fs/promises.
const readWhole = promisify(readFile);

async function flush(target) {
	const handle = await fs.open(target);
	await handle.sync().finally(() => handle.close());
}

/**
 * Blobs are named like paths, written once and never changed. Nothing reads
 * one before the database names it, so a half-written blob is never seen.
 */
export class FolderBlobs {
	constructor(root) {
		this.root = root;
	}

	/** Takes over local files, `{blob name: path}`, durably. */
	async takeIn(files) {
		const folders = new Set();
		for (const [name, file] of Object.entries(files)) {
			const target = path.join(this.root, name);
			await fs.mkdir(path.dirname(target), { recursive: true });
			await fs.rename(file, target);
			await flush(target);
			for (let at = name; at !== '.';) folders.add((at = path.dirname(at)));
		}
		// Windows cannot open a folder, and journals its entries by itself.
		if (process.platform === 'win32') return;
		for (const folder of folders) await flush(path.join(this.root, folder));
	}

	async stream(name) {
		return (await fs.open(path.join(this.root, name))).createReadStream();
	}

	/** The bytes, or null if there is no such blob. */
	read(name) {
		return readWhole(path.join(this.root, name)).catch(error => {
			if (['ENOENT', 'ENOTDIR', 'EISDIR'].includes(error.code)) return null;
			throw error;
		});
	}

	/** The blob of this name, or the blobs directly under it. */
	async list(name) {
		const target = path.join(this.root, name);
		if ((await fs.stat(target)).isFile()) return [name];
		return (await fs.readdir(target)).map(file => `${name}/${file}`);
	}

	/** Removes a blob, or all the blobs under a folder-like name. */
	remove(name) {
		return fs.rm(path.join(this.root, name), { recursive: true, force: true });
	}

	async check() {
		await fs.mkdir(this.root, { recursive: true });
	}
}
