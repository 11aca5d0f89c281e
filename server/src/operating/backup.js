import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { RuleError } from '@tours/core/RuleError';
import { holdingLitter } from '../blobs/litter.js';
import { sqliteFileIn } from '../database/openDatabase.js';
import { countOf } from '../records/rows.js';
import { openServices } from '../services.js';
import { iso } from '../time.js';
import { copyBlobs, copyRows } from './copyInstallation.js';

// A backup is an ordinary DATA_DIR, whatever the installation runs on.
async function withFolder({ log }, dataDir, work) {
	const folder = await openServices({ dataDir }, { log });
	return work(folder).finally(() => folder.db.destroy());
}

const countAccounts = ({ db }) => countOf(db.selectFrom('users'));

/** Safe while servers run. The folder gets its name only once it is whole. */
export async function backUp(services, folder) {
	const target = path.resolve(folder);
	if (existsSync(target)) {
		throw new RuleError(
			'invalid_input',
			`${target} exists. Name a new folder.`,
		);
	}
	const partial = `${target}.partial`;
	await fs.rm(partial, { recursive: true, force: true });
	const accounts = await holdingLitter(services, () =>
		withFolder(services, partial, async backup => {
			await copyRows(services, backup);
			await copyBlobs(backup.db, services, backup);
			return countAccounts(backup);
		}),
	);
	await fs.rename(partial, target);
	return `Backed up ${accounts} accounts to ${target}.`;
}

/** Rows go last, so a restore that was cut short can simply be run again. */
export async function fillFrom(services, folder, finish) {
	if (!existsSync(sqliteFileIn(folder))) {
		throw new RuleError(
			'invalid_input',
			`${folder} is not a backup or a DATA_DIR.`,
		);
	}
	if ((await countAccounts(services)) > 0) {
		throw new RuleError(
			'invalid_input',
			'This installation already has accounts. Restore into an empty one.',
		);
	}
	await withFolder(services, folder, async backup => {
		await copyBlobs(backup.db, backup, services);
		await copyRows(backup, services, finish);
	});
	return `Restored ${await countAccounts(services)} accounts from ${folder}.`;
}

/** Marks each account, so that its devices send what the backup lacks. */
export const restore = (services, folder) =>
	fillFrom(services, folder, tx =>
		tx
			.updateTable('users')
			.set({ restoredAt: iso(services.now()) })
			.execute(),
	);
