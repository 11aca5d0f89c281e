import fs from 'node:fs/promises';
import path from 'node:path';
import { RuleError } from '@tours/core/RuleError';
import { FolderBlobs } from './blobs/FolderBlobs.js';
import { S3Blobs } from './blobs/S3Blobs.js';
import { scratchIn } from './blobs/scratch.js';
import { openDatabase } from './database/openDatabase.js';

const blame = setting => error => {
	const reason = error.cause?.message ?? (error.message || error.code);
	throw new RuleError(
		'invalid_settings',
		`${setting} cannot be used: ${reason}`,
	);
};

/** What every route, job and command works with. */
export async function openServices(settings, { log, now = Date.now }) {
	const { dataDir, databaseUrl, s3, publicUrl } = settings;
	await fs
		.mkdir(scratchIn(dataDir), { recursive: true, mode: 0o700 })
		.catch(blame('DATA_DIR'));
	const blobs = s3
		? new S3Blobs(s3)
		: new FolderBlobs(path.join(dataDir, 'blobs'));
	await blobs.check().catch(blame(s3 ? 'S3_URL' : 'DATA_DIR'));
	const db = await openDatabase(settings, log).catch(
		blame(databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'),
	);
	return { settings, publicUrl, log, now, db, blobs };
}
