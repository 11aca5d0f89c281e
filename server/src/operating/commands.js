import { existsSync } from 'node:fs';
import { RuleError } from '@tours/core/RuleError';
import { requireUserByEmail } from '../accounts/credentials.js';
import { createResetLink } from '../accounts/passwordReset.js';
import { sqliteFileIn } from '../database/openDatabase.js';
import { grantPro } from '../purchases/grantPro.js';
import { openServices } from '../services.js';
import { backUp, fillFrom, restore } from './backup.js';
import { liftTakeDown, takeDown } from './takeDown.js';

async function resetLink(services, email) {
	const { id } = await requireUserByEmail(services.db, email);
	const { publicUrl = `http://127.0.0.1:${services.settings.port}` } = services;
	return createResetLink({ ...services, publicUrl }, id);
}

function moveToPostgres(services) {
	const { databaseUrl, dataDir } = services.settings;
	if (databaseUrl) return fillFrom(services, dataDir);
	throw new RuleError('invalid_settings', 'Set DATABASE_URL and S3_URL first.');
}

/** Each `run(services, ...args)` returns the line to print. */
export const commands = {
	'reset-link': {
		args: ['EMAIL'],
		about: 'Print a link for choosing a new password',
		run: resetLink,
	},
	'grant-pro': {
		args: ['EMAIL', 'DAYS'],
		about: 'Add days of Pro to an account',
		run: grantPro,
	},
	'take-down': {
		args: ['LINK'],
		about: 'Stop a published tour, and bar it from publishing',
		run: takeDown,
	},
	'lift-take-down': {
		args: ['LINK'],
		about: 'Let its owner publish it again',
		run: liftTakeDown,
	},
	backup: {
		args: ['FOLDER'],
		about: 'Copy everything into a new folder, while serving',
		run: backUp,
	},
	restore: {
		args: ['FOLDER'],
		about: 'Fill an empty installation from a backup',
		run: restore,
	},
	'move-to-postgres': {
		args: [],
		about: 'Copy DATA_DIR to DATABASE_URL and S3_URL',
		run: moveToPostgres,
	},
};

export async function runCommand(settings, name, args) {
	const { databaseUrl, dataDir } = settings;
	// Or a mistyped DATA_DIR would make a flawless backup of nothing.
	if (
		name !== 'restore' &&
		!databaseUrl &&
		!existsSync(sqliteFileIn(dataDir))
	) {
		throw new RuleError(
			'invalid_settings',
			`${dataDir} holds no installation. Use the server's own settings.`,
		);
	}
	const services = await openServices(settings, { log: console });
	try {
		return await commands[name].run(services, ...args);
	} finally {
		await services.db.destroy();
	}
}
