import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';

const { env: given } = process;

/** True under scripts/withServices.sh. */
export const hasServices = Boolean(given.TEST_DATABASE_URL);

async function sharedStorage() {
	const name = `tours_${randomUUID().replaceAll('-', '')}`;
	const client = new pg.Client(given.TEST_DATABASE_URL);
	await client.connect();
	await client.query(`create database ${name}`).finally(() => client.end());
	return {
		DATABASE_URL: new URL(name, given.TEST_DATABASE_URL).href,
		S3_URL: `${given.TEST_S3_URL}/${name}`,
		S3_ACCESS_KEY_ID: given.TEST_S3_ACCESS_KEY_ID,
		S3_SECRET_ACCESS_KEY: given.TEST_S3_SECRET_ACCESS_KEY,
	};
}

/** The settings of an empty installation, and a way to remove its folder. */
export async function newInstallation({ isShared = hasServices } = {}) {
	const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'tours-test-'));
	return {
		env: {
			PORT: '0',
			DATA_DIR: dataDir,
			MIN_FREE_DISK_MB: '0',
			...(isShared && (await sharedStorage())),
		},
		remove: () =>
			fs.rm(dataDir, { recursive: true, force: true, maxRetries: 5 }),
	};
}
