import { randomUUID } from 'node:crypto';
import { hashOf, newSecret } from '../secrets.js';
import { iso, MINUTE_MS } from '../time.js';
import { endSession, invalidGrant, openSession } from './sessions.js';
import { withAccount } from './users.js';

const CODE_MS = 2 * MINUTE_MS;

export async function issueCode({ db, now }, userId, challenge, redirectUri) {
	const code = newSecret();
	await db
		.insertInto('signInCodes')
		.values({
			hash: hashOf(code),
			userId,
			challenge,
			redirectUri,
			expiresAt: iso(now() + CODE_MS),
		})
		.execute();
	return code;
}

/** Trades a code for a session, once. A second use ends the first's session. */
export async function redeemCode(
	services,
	{ code, codeVerifier, redirectUri },
) {
	const hash = hashOf(code);
	const find = db =>
		db
			.selectFrom('signInCodes')
			.selectAll()
			.where('hash', '=', hash)
			// PKCE's S256 is the same hash as ours.
			.where('challenge', '=', hashOf(codeVerifier))
			.where('expiresAt', '>', iso(services.now()))
			.executeTakeFirst();

	const issued = await find(services.db);
	if (issued?.redirectUri !== redirectUri) throw invalidGrant();
	const session = await withAccount(services, issued.userId, async account => {
		const standing = await find(account.tx);
		if (standing?.sessionId) await endSession(account.tx, standing.sessionId);
		if (!standing || standing.sessionId) return null;
		const sessionId = randomUUID();
		await account.tx
			.updateTable('signInCodes')
			.set({ sessionId })
			.where('hash', '=', hash)
			.execute();
		return openSession(account, sessionId);
	});
	if (!session) throw invalidGrant();
	return session;
}
