// A session is one device's chain of token pairs. A pair stays usable until its
// successor is first used, so a lost reply to a refresh signs nobody out.
// A pair seen after that was copied, and ends the session.
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tours/core/plan';
import { RuleError } from '@tours/core/RuleError';
import { hashOf, newSecret } from '../secrets.js';
import { HOUR_MS, iso, SECOND_MS } from '../time.js';
import { unauthorized, withAccount } from './users.js';

const ACCESS_MS = HOUR_MS;
const IDLE_MS = 180 * DAY_MS;

export const invalidGrant = () =>
	new RuleError('invalid_grant', 'This sign-in has expired. Sign in again.');

async function issueTokens({ tx, user, nowMs }, sessionId, generation) {
	const accessToken = newSecret();
	const refreshToken = newSecret();
	await tx
		.insertInto('tokens')
		.values({
			sessionId,
			generation,
			accessHash: hashOf(accessToken),
			refreshHash: hashOf(refreshToken),
			accessExpiresAt: iso(nowMs + ACCESS_MS),
			expiresAt: iso(nowMs + IDLE_MS),
		})
		.execute();
	return { accessToken, refreshToken, expiresIn: ACCESS_MS / SECOND_MS, user };
}

export async function openSession(account, id = randomUUID()) {
	await account.tx
		.insertInto('sessions')
		.values({
			id,
			userId: account.user.id,
			confirmedGeneration: 0,
			expiresAt: iso(account.nowMs + IDLE_MS),
		})
		.execute();
	return issueTokens(account, id, 0);
}

export const endSession = (db, id) =>
	db.deleteFrom('sessions').where('id', '=', id).execute();

const pairs = db =>
	db
		.selectFrom('tokens')
		.innerJoin('sessions', 'sessions.id', 'tokens.sessionId')
		.select(['sessionId', 'userId', 'generation', 'confirmedGeneration']);

const findByRefreshToken = (db, token, nowMs) =>
	pairs(db)
		.where('refreshHash', '=', hashOf(token))
		.where('tokens.expiresAt', '>', iso(nowMs))
		.executeTakeFirst();

async function rotate(account, refreshToken) {
	const { tx, nowMs } = account;
	const pair = await findByRefreshToken(tx, refreshToken, nowMs);
	if (!pair) return null;
	const { sessionId, generation } = pair;
	if (generation < pair.confirmedGeneration) {
		await endSession(tx, sessionId);
		return null;
	}
	await tx
		.deleteFrom('tokens')
		.where('sessionId', '=', sessionId)
		.where('generation', '>', generation)
		.execute();
	await tx
		.updateTable('sessions')
		.set({ confirmedGeneration: generation, expiresAt: iso(nowMs + IDLE_MS) })
		.where('id', '=', sessionId)
		.execute();
	return issueTokens(account, sessionId, generation + 1);
}

export async function refreshSession(services, refreshToken) {
	const { db, now } = services;
	const pair = await findByRefreshToken(db, refreshToken, now());
	const session =
		pair &&
		(await withAccount(services, pair.userId, account =>
			rotate(account, refreshToken),
		));
	if (!session) throw invalidGrant();
	return session;
}

export async function signOut({ db, now }, refreshToken) {
	const pair = await findByRefreshToken(db, refreshToken, now());
	if (pair) await endSession(db, pair.sessionId);
}

/** The row of the user behind an `Authorization` header, or a refusal. */
export async function authenticate({ db, now }, authorization = '') {
	const [, token = ''] = /^Bearer (\S+)$/i.exec(authorization) ?? [];
	const found = await pairs(db)
		.innerJoin('users', 'users.id', 'sessions.userId')
		.selectAll('users')
		.where('accessHash', '=', hashOf(token))
		.where('accessExpiresAt', '>', iso(now()))
		.executeTakeFirst();
	if (!found) throw unauthorized();
	if (found.generation > found.confirmedGeneration) {
		await db
			.updateTable('sessions')
			.set({ confirmedGeneration: found.generation })
			.where('id', '=', found.sessionId)
			.where('confirmedGeneration', '<', found.generation)
			.execute();
	}
	return found;
}
