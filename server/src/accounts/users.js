import { graceEndFor, planOf } from '@tours/core/plan';
import { RuleError } from '@tours/core/RuleError';

export const unauthorized = () =>
	new RuleError('unauthorized', 'Sign in to continue.');

/** A row of `users` as the API and the rules in core know it. */
export const describeUser = (row, nowMs) => ({
	id: row.id,
	email: row.email,
	plan: planOf(row, nowMs),
	proExpiresAt: row.proExpiresAt,
	graceEndsAt: graceEndFor(row.proExpiresAt),
	agent: JSON.parse(row.agent),
});

export const findUserByEmail = (db, email) =>
	db
		.selectFrom('users')
		.selectAll()
		.where('email', '=', email)
		.executeTakeFirst();

/**
 * Runs `work(account)` in a transaction that holds the user's row.
 * An account's writes therefore commit in the order
 * of their revisions, on any number of servers, and /sync can skip none.
 */
export function withAccount({ db, now }, userId, work) {
	return db.transaction().execute(async tx => {
		const write = changes =>
			tx
				.updateTable('users')
				.set(changes)
				.where('id', '=', userId)
				.returningAll()
				.executeTakeFirst();
		const row = await write(user => ({ revision: user.ref('revision') }));
		if (!row) throw unauthorized();

		const nowMs = now();
		let { revision, recordCount } = row;
		const account = {
			tx,
			nowMs,
			user: describeUser(row, nowMs),
			// Revisions keep up with the clock, so that after a restore from backup
			// new changes still lie beyond the cursors that devices hold.
			nextRevision: () => (revision = Math.max(revision + 1, nowMs)),
			countNewRecord: () => ++recordCount,
			update: async changes =>
				(account.user = describeUser(await write(changes), nowMs)),
		};
		const result = await work(account);
		if (revision !== row.revision) await write({ revision, recordCount });
		return result;
	});
}

export const updateUser = (services, userId, changes) =>
	withAccount(services, userId, account => account.update(changes));
