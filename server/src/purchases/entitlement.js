import { DAY_MS } from '@tours/core/plan';
import { iso } from '../time.js';

/** Pro lasts until the latest of a grant and the account's subscriptions. */
export async function updateEntitlement({ tx, user, update }) {
	const ends = await tx
		.selectFrom('subscriptions')
		.select('accessUntil as end')
		.where('userId', '=', user.id)
		.where('replacedAt', 'is', null)
		.unionAll(
			tx
				.selectFrom('users')
				.select('grantedUntil as end')
				.where('id', '=', user.id),
		)
		.execute();
	const latest = ends
		.map(({ end }) => end)
		.filter(Boolean)
		.sort()
		.at(-1);
	return update({ proExpiresAt: latest ?? null });
}

/** Adds days, with no store, to what is left of Pro. Returns the user. */
export function extendPro({ user, nowMs, update }, days) {
	const fromMs = Math.max(nowMs, Date.parse(user.proExpiresAt) || 0);
	const grantedUntil = iso(fromMs + days * DAY_MS);
	return update({ grantedUntil, proExpiresAt: grantedUntil });
}
