import { RuleError } from '@tours/core/RuleError';
import { requireUserByEmail } from '../accounts/credentials.js';
import { withAccount } from '../accounts/users.js';
import { extendPro } from './entitlement.js';

/** The operator's way to give Pro, with no store. */
export async function grantPro(services, email, days) {
	if (!/^[1-9]\d{0,4}$/.test(days)) {
		throw new RuleError(
			'invalid_input',
			'DAYS must be a whole number from 1 to 99999.',
		);
	}
	const { id } = await requireUserByEmail(services.db, email);
	const user = await withAccount(services, id, account =>
		extendPro(account, Number(days)),
	);
	return `${user.email} has Pro until ${user.proExpiresAt}.`;
}
