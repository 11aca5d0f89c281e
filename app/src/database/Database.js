import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { RuleError } from '@tours/core/RuleError';
import * as migrations from './migrations';

/**
 * One account's SQLite database. Calls take turns, because expo-sqlite would
 * let an unrelated statement join, or read from, an open transaction.
 * Inside `transaction`, use its `tx`: a call on the database would wait for ever.
 */
export class Database {
	#connection;
	#statements;
	#lastTurn = Promise.resolve();

	static async open(name) {
		const database = new Database(await openDatabaseAsync(name));
		await database.#migrate();
		return database;
	}

	static async erase(name) {
		// Opened first, as deleting a database that has gone already is an error.
		await (await openDatabaseAsync(name)).closeAsync();
		await deleteDatabaseAsync(name);
	}

	constructor(connection) {
		this.#connection = connection;
		this.#statements = {
			all: (sql, params = []) => connection.getAllAsync(sql, params),
			first: (sql, params = []) => connection.getFirstAsync(sql, params),
			run: (sql, params = []) => connection.runAsync(sql, params),
		};
	}

	all = (sql, params) => this.#inTurn(tx => tx.all(sql, params));
	first = (sql, params) => this.#inTurn(tx => tx.first(sql, params));
	run = (sql, params) => this.#inTurn(tx => tx.run(sql, params));

	transaction = work =>
		this.#inTurn(async tx => {
			await this.#connection.execAsync('BEGIN IMMEDIATE');
			try {
				const result = await work(tx);
				await this.#connection.execAsync('COMMIT');
				return result;
			} catch (error) {
				// On a full disk, SQLite has rolled back by itself.
				await this.#connection.execAsync('ROLLBACK').catch(() => {});
				throw error;
			}
		});

	close = () => this.#inTurn(() => this.#connection.closeAsync());

	#inTurn(work) {
		const turn = this.#lastTurn.then(() => work(this.#statements));
		this.#lastTurn = turn.catch(() => {});
		return turn;
	}

	async #migrate() {
		const steps = Object.entries(migrations)
			.map(([name, sql]) => ({ version: Number(name.slice(1)), sql }))
			.sort((a, b) => a.version - b.version);
		const { user_version: current } = await this.first('PRAGMA user_version');
		const latest = steps.at(-1).version;
		if (current === latest) return;
		if (current > latest) {
			throw new RuleError(
				'newer_database',
				'Your work was saved by a newer version of the app. Update the app to open it.',
			);
		}
		await this.transaction(async () => {
			for (const { sql } of steps.filter(step => step.version > current)) {
				await this.#connection.execAsync(sql);
			}
			await this.#connection.execAsync(`PRAGMA user_version = ${latest}`);
		});
	}
}
