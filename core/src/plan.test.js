import assert from 'node:assert/strict';
import test from 'node:test';
import {
	graceEndFor,
	isPro,
	linksAreLive,
	requireRoomForTour,
} from './plan.js';

const proExpiresAt = '2030-01-01T00:00:00.000Z';
const user = { proExpiresAt, graceEndsAt: graceEndFor(proExpiresAt) };
const expiry = Date.parse(proExpiresAt);
const graceEnd = Date.parse('2030-01-08T00:00:00.000Z');

test('Pro ends at its expiry, and links exactly seven days later', () => {
	assert.ok(isPro(user, expiry - 1));
	assert.ok(!isPro(user, expiry));
	assert.ok(linksAreLive(user, graceEnd - 1));
	assert.ok(!linksAreLive(user, graceEnd));
});

test('without Pro, only an account with no tour may add one', () => {
	requireRoomForTour(user, 5, expiry - 1);
	requireRoomForTour({}, 0, expiry);
	assert.throws(() => requireRoomForTour(user, 1, expiry), {
		code: 'tour_limit',
	});
});
