import { randomUUID } from 'node:crypto';
import { parseOrRefuse } from '@tours/core/fields';
import { RuleError } from '@tours/core/RuleError';
import { z } from 'zod';
import { notFound } from '../http/errors.js';
import { iso } from '../time.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { countAttempt, forgetAttempts } from './rateLimits.js';
import { findUserByEmail } from './users.js';

const badEmail = 'Enter an email address like name@example.com.';
const shortPassword = 'Choose a password of at least 8 characters.';

export const emailField = z
	.string({ error: badEmail })
	.trim()
	.toLowerCase()
	.max(254, badEmail)
	.regex(z.regexes.html5Email, badEmail);

export const newPasswordField = z
	.string({ error: shortPassword })
	.min(8, shortPassword)
	.max(200, 'Choose a password of at most 200 characters.');

const newCredentials = z.object({
	email: emailField,
	password: newPasswordField,
});
const credentials = z.object({
	email: emailField,
	password: z.string().min(1, 'Enter your password.'),
});

/** Returns the new row, or nothing if the address is taken. */
export const insertUser = ({ db, now }, user) =>
	db
		.insertInto('users')
		.values({ ...user, revision: 0, createdAt: iso(now()) })
		.onConflict(conflict => conflict.doNothing())
		.returningAll()
		.executeTakeFirst();

export async function createAccount(services, form) {
	const { email, password } = parseOrRefuse(newCredentials, form);
	const user = await insertUser(services, {
		id: randomUUID(),
		email,
		passwordHash: await hashPassword(password),
	});
	if (user) return user;
	throw new RuleError(
		'email_taken',
		'This address already has an account. Sign in instead.',
		{ field: 'email' },
	);
}

/** Returns the user whose email and password these are, or refuses. */
export async function checkCredentials(services, form, clientAddress) {
	const { email, password } = parseOrRefuse(credentials, form);
	await countAttempt(services, 'guesses', email, clientAddress);
	await countAttempt(services, 'guessesFromAnywhere', email);

	const user = await findUserByEmail(services.db, email);
	// An unknown address takes as long as a known one.
	if (!user) await hashPassword(password);
	if (!user || !(await passwordMatches(password, user.passwordHash))) {
		throw new RuleError(
			'wrong_credentials',
			'The email or password is wrong. If you are new, create an account.',
			{ field: 'password' },
		);
	}
	await forgetAttempts(services, email);
	return user;
}

export async function requireUserByEmail(db, email) {
	const user = await findUserByEmail(db, parseOrRefuse(emailField, email));
	if (!user) throw notFound('account');
	return user;
}
