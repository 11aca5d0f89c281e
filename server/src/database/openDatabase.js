import fs from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
	Kysely,
	Migrator,
	PostgresDialect,
	SqliteAdapter,
	SqliteDialect,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';

export const sqliteFileIn = dataDir => path.join(dataDir, 'tours.sqlite');

// SQLite can roll back a migration that was cut short, if Kysely asks it to.
class AtomicSqliteAdapter extends SqliteAdapter {
	get supportsTransactionalDdl() {
		return true;
	}
}

function sqliteDialect(file) {
	const database = new Sqlite(file);
	database.pragma('journal_mode = WAL');
	// A write is acknowledged only once it would survive a power cut.
	database.pragma('synchronous = FULL');
	database.pragma('foreign_keys = ON');
	database.pragma('secure_delete = ON');
	// Kysely prepares each query anew, which costs more than running it.
	const statements = new LRUCache({
		max: 300,
		memoMethod: sql => database.prepare(sql),
	});
	// On a full disk SQLite has rolled back already, and Kysely's own attempt
	// would fail with an error that hides the cause.
	const isNeedless = sql => sql === 'rollback' && !database.inTransaction;
	const reusing = {
		prepare: sql => statements.memo(isNeedless(sql) ? 'select 1' : sql),
		close: () => database.close(),
	};
	return Object.assign(new SqliteDialect({ database: reusing }), {
		createAdapter: () => new AtomicSqliteAdapter(),
	});
}

function postgresDialect(connectionString, log) {
	const types = new pg.TypeOverrides();
	types.setTypeParser(pg.types.builtins.INT8, Number);
	types.setTypeParser(pg.types.builtins.NUMERIC, Number);
	const pool = new pg.Pool({
		connectionString,
		types,
		connectionTimeoutMillis: 10_000,
		// A copy that hangs must not hold an account's lock for ever.
		idle_in_transaction_session_timeout: 60_000,
	});
	// Without listeners, a dropped connection would end the process.
	pool.on('error', () => {});
	pool.on('connect', client =>
		client.on('error', err => log.warn({ err }, 'database connection lost')),
	);
	return new PostgresDialect({ pool });
}

async function readMigrations() {
	const folder = new URL('migrations/', import.meta.url);
	const migrations = {};
	for (const file of await fs.readdir(folder)) {
		migrations[path.parse(file).name] = await import(new URL(file, folder));
	}
	return migrations;
}

/** Opens PostgreSQL or SQLite and brings it up to date. */
export async function openDatabase({ databaseUrl, dataDir, isStandIn }, log) {
	const db = new Kysely({
		dialect: databaseUrl
			? postgresDialect(databaseUrl, log)
			: sqliteDialect(isStandIn ? ':memory:' : sqliteFileIn(dataDir)),
	});
	const provider = { getMigrations: readMigrations };
	const { error } = await new Migrator({ db, provider }).migrateToLatest();
	if (!error) return db;
	await db.destroy();
	throw error;
}
