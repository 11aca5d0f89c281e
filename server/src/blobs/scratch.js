import fs from 'node:fs/promises';
import path from 'node:path';

export const scratchIn = dataDir => path.join(dataDir, 'scratch');

/** Lends a folder on the blobs' own disk, so that files can be moved in. */
export async function withScratch({ settings }, work) {
	const folder = await fs.mkdtemp(scratchIn(settings.dataDir) + path.sep);
	try {
		return await work(folder);
	} finally {
		await fs.rm(folder, { recursive: true, force: true });
	}
}
