import { limits } from './limits.js';
import { RuleError } from './RuleError.js';

export const DAY_MS = 24 * 60 * 60 * 1000;

const isBefore = (nowMs, time) => Boolean(time) && nowMs < Date.parse(time);

export const isPro = (user, nowMs) => isBefore(nowMs, user.proExpiresAt);

export const planOf = (user, nowMs) => (isPro(user, nowMs) ? 'pro' : 'free');

export const graceEndFor = proExpiresAt =>
	proExpiresAt
		? new Date(
				Date.parse(proExpiresAt) + limits.graceDays * DAY_MS,
			).toISOString()
		: null;

/** Published links outlive the subscription by the grace period. */
export const linksAreLive = (user, nowMs) =>
	isPro(user, nowMs) || isBefore(nowMs, user.graceEndsAt);

/** Covers creating, duplicating and undeleting alike. */
export function requireRoomForTour(user, ownedTours, nowMs) {
	if (isPro(user, nowMs) || ownedTours < limits.freeTours) return;
	throw new RuleError(
		'tour_limit',
		'A free account holds one tour at a time. Delete one, or go Pro.',
	);
}

export function requirePro(user, nowMs) {
	if (isPro(user, nowMs)) return;
	throw new RuleError('pro_required', 'This needs a Pro subscription.');
}
