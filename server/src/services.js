import fs from 'node:fs/promises';
import path from 'node:path';
import { FolderBlobs } from './blobs/FolderBlobs.js';
import { scratchIn } from './blobs/scratch.js';
import { openDatabase } from './database/openDatabase.js';

/** What every route, job and command works with. */
export async function openServices(settings, { log, now = Date.now }) {
	await fs.mkdir(scratchIn(settings.dataDir), { recursive: true, mode: 0o700 });
	const blobs = new FolderBlobs(path.join(settings.dataDir, 'blobs'));
	await blobs.check();
	const db = await openDatabase(settings, log);
	return { settings, log, now, db, blobs };
}
