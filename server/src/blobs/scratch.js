import fs from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@tours/core/plan';
import { storageFull } from '../http/errors.js';

export const scratchIn = dataDir => path.join(dataDir, 'scratch');

const removeFolder = folder => fs.rm(folder, { recursive: true, force: true });

/** Lends a folder on the blobs' own disk, so that files can be moved in. */
export async function withScratch({ settings }, work) {
	const folder = await fs.mkdtemp(scratchIn(settings.dataDir) + path.sep);
	try {
		return await work(folder);
	} finally {
		await removeFolder(folder);
	}
}

/** Removes what a killed process left. Newer folders may be another's. */
export async function removeOldScratch({ settings }) {
	const root = scratchIn(settings.dataDir);
	for (const name of await fs.readdir(root)) {
		const folder = path.join(root, name);
		const stats = await fs.stat(folder).catch(() => null);
		if (stats?.mtimeMs < Date.now() - DAY_MS) {
			await removeFolder(folder);
		}
	}
}

/** Keeps a reserve, in which signing in, deleting and serving still work. */
export async function requireDiskSpace({ settings }) {
	const { bavail, bsize } = await fs.statfs(settings.dataDir);
	if (bavail * bsize < settings.minFreeBytes) throw storageFull();
}
