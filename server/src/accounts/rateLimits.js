import { RuleError } from '@tours/core/RuleError';
import { hashOf } from '../secrets.js';
import { HOUR_MS, iso, MINUTE_MS, SECOND_MS } from '../time.js';

const rateLimits = {
	// Per email address and client, so a stranger cannot easily lock anyone out.
	guesses: { most: 10, windowMs: 15 * MINUTE_MS },
	guessesFromAnywhere: { most: 100, windowMs: HOUR_MS },
	resetMails: { most: 3, windowMs: HOUR_MS },
	receipts: { most: 120, windowMs: HOUR_MS },
	forms: { most: 60, windowMs: 15 * MINUTE_MS },
};

/** Counts in the database, so that every copy of the server agrees. */
export async function countAttempt({ db, now }, limit, subject, client = '') {
	const { most, windowMs } = rateLimits[limit];
	const hash = hashOf(`${limit} ${subject} ${client}`);
	await db
		.deleteFrom('attempts')
		.where('hash', '=', hash)
		.where('expiresAt', '<=', iso(now()))
		.execute();
	const { count, expiresAt } = await db
		.insertInto('attempts')
		.values({
			hash,
			subjectHash: hashOf(subject),
			count: 1,
			expiresAt: iso(now() + windowMs),
		})
		.onConflict(conflict =>
			conflict
				.column('hash')
				.doUpdateSet(row => ({ count: row('attempts.count', '+', 1) })),
		)
		.returningAll()
		.executeTakeFirstOrThrow();
	if (count <= most) return;
	const seconds = Math.ceil((Date.parse(expiresAt) - now()) / SECOND_MS);
	throw new RuleError(
		'rate_limited',
		`Too many attempts. Try again in ${Math.ceil(seconds / 60)} min.`,
		{ seconds },
	);
}

export const forgetAttempts = ({ db }, subject) =>
	db
		.deleteFrom('attempts')
		.where('subjectHash', '=', hashOf(subject))
		.execute();
