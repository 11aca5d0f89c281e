import { parseOrRefuse } from '@tours/core/fields';
import { RuleError } from '@tours/core/RuleError';
import nodemailer from 'nodemailer';
import { z } from 'zod';
import { hashOf, newSecret } from '../secrets.js';
import { HOUR_MS, iso } from '../time.js';
import { emailField, newPasswordField } from './credentials.js';
import { hashPassword } from './passwords.js';
import { countAttempt, forgetAttempts } from './rateLimits.js';
import { findUserByEmail, withAccount } from './users.js';

export const RESET_PATH = '/auth/reset';

export async function createResetLink({ db, now, publicUrl }, userId) {
	const token = newSecret();
	await db
		.insertInto('passwordResets')
		.values({ hash: hashOf(token), userId, expiresAt: iso(now() + HOUR_MS) })
		.execute();
	return `${publicUrl}${RESET_PATH}?token=${token}`;
}

async function sendLink(services, email) {
	const user = await findUserByEmail(services.db, email);
	if (!user) return;
	const link = await createResetLink(services, user.id);
	const { url, from } = services.settings.mail;
	await nodemailer.createTransport(url).sendMail({
		from,
		to: { address: user.email },
		subject: 'Reset your 360 Property Tour Creator password',
		text: `Choose a new password within an hour:\n\n${link}\n\nIf you did not ask for this, ignore it; your password stays as it is.\n`,
	});
}

export async function mailResetLink(services, form) {
	const { email } = parseOrRefuse(z.object({ email: emailField }), form);
	await countAttempt(services, 'resetMails', email);
	// Not awaited: the reply takes as long for an address with no account.
	sendLink(services, email).catch(err =>
		services.log.error({ err }, 'a reset mail was not sent'),
	);
}

export async function requireReset({ db, now }, token) {
	const reset = await db
		.selectFrom('passwordResets')
		.select('userId')
		.where('hash', '=', hashOf(String(token)))
		.where('expiresAt', '>', iso(now()))
		.executeTakeFirst();
	if (reset) return reset;
	throw new RuleError(
		'invalid_reset',
		'This link has expired or has been used. Ask for a new one.',
	);
}

/** Sets the password, and signs out whoever knew the old one. */
export async function resetPassword(services, token, form) {
	const { password } = parseOrRefuse(
		z.object({ password: newPasswordField }),
		form,
	);
	const { userId } = await requireReset(services, token);
	const passwordHash = await hashPassword(password);
	const { email } = await withAccount(
		services,
		userId,
		async ({ tx, update }) => {
			await requireReset({ ...services, db: tx }, token);
			for (const table of ['passwordResets', 'signInCodes', 'sessions']) {
				await tx.deleteFrom(table).where('userId', '=', userId).execute();
			}
			return update({ passwordHash });
		},
	);
	await forgetAttempts(services, email);
}
