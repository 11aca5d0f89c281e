import { DAY_MS } from '@tours/core/plan';
import { HOUR_MS, iso, MINUTE_MS } from '../time.js';

export const RETRY_MS = 10 * MINUTE_MS;
const LONGEST_BRIDGE_MS = 30 * DAY_MS;
// Both stores may recover a failed payment for this long.
const WATCH_MS = 60 * DAY_MS;

/**
 * From a subscription's row, how long it grants Pro and when to ask again.
 * One that is due to renew stays an hour ahead of the clock until its store
 * says otherwise, so neither a late renewal nor an outage is an expiry.
 */
export function scheduleOf({ expiresAt, willRenew, createdAt }, nowMs) {
	const expiresMs = Date.parse(expiresAt ?? createdAt);
	if (!willRenew) {
		const isWatched = nowMs < expiresMs + WATCH_MS;
		return {
			accessUntil: expiresAt,
			nextCheckAt: isWatched ? iso(nowMs + DAY_MS) : null,
		};
	}
	const bridgeMs = Math.min(nowMs + HOUR_MS, expiresMs + LONGEST_BRIDGE_MS);
	const dueMs = Math.max(nowMs + RETRY_MS, expiresMs - HOUR_MS / 2);
	return {
		accessUntil: iso(Math.max(expiresMs, bridgeMs)),
		nextCheckAt: iso(Math.min(dueMs, nowMs + DAY_MS)),
	};
}
