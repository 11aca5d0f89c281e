import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY_MS } from '@tours/core/plan';
import {
	beginSignIn,
	clientFor,
	obtainGrant,
	postForm,
	testPassword,
} from '../../testing/client.js';
import { assertRefused, serverFor } from '../../testing/fixture.js';
import { newSecret } from '../secrets.js';
import { HOUR_MS, MINUTE_MS } from '../time.js';

const email = 'ann@example.com';
const production = {
	mode: 'serve',
	env: { PUBLIC_URL: 'https://tours.example.com', LOG_LEVEL: 'silent' },
};

test('the sheet creates an account, signs in, and explains refusals', async t => {
	const server = await serverFor(t);
	const { user } = await server.signUp({ email: ' Ann@Example.com ' });
	assert.deepEqual([user.email, user.plan], [email, 'free']);
	assert.equal(
		(await server.signIn({ email: 'ANN@example.com ' })).user.id,
		user.id,
	);

	const { sheet } = beginSignIn(server.url);
	for (const [fields, reason] of [
		[{ email, password: 'not the password' }, /email or password is wrong/],
		[
			{ email: 'bo@example.com', password: testPassword },
			/email or password is wrong/,
		],
		[
			{ email, password: testPassword, action: 'create' },
			/already has an account/,
		],
		[
			{ email: 'bo@example.com', password: 'short', action: 'create' },
			/password of at least 8/,
		],
		[
			{ email: '"><b>', password: testPassword },
			/value="&#34;&#62;&#60;b&#62;"/,
		],
	]) {
		const response = await postForm(sheet, fields);
		assert.equal(response.status, 400);
		assert.match(await response.text(), reason);
		assert.match(
			response.headers.get('content-security-policy'),
			/frame-ancestors 'none'/,
		);
	}

	const rightFields = { email, password: testPassword };
	const forged = await postForm(sheet, rightFields, {
		'sec-fetch-site': 'cross-site',
	});
	assert.equal(forged.status, 403);
	for (const wrong of [
		{ redirect_uri: 'com.example.other:/auth/callback' },
		{ code_challenge_method: 'plain' },
		{ code_challenge: '' },
	]) {
		const response = await postForm(
			beginSignIn(server.url, wrong).sheet,
			rightFields,
		);
		assert.deepEqual(
			[response.status, response.headers.get('location')],
			[400, null],
		);
	}
});

test('a code works once, soon, and only with its verifier', async t => {
	const { url, anyone, clock } = await serverFor(t);
	const redeem = grant => anyone.call('POST', '/auth/session', grant);
	const grant = await obtainGrant(url, { email, action: 'create' });
	const stolen = { ...grant, codeVerifier: newSecret() };
	await assertRefused(redeem(stolen), 400, 'invalid_grant');
	await assertRefused(
		redeem({ ...grant, redirectUri: url }),
		400,
		'invalid_grant',
	);

	const { body, headers } = await redeem(grant);
	assert.equal(headers.get('cache-control'), 'no-store');
	const client = clientFor(url, body.accessToken);
	await assertRefused(redeem(stolen), 400, 'invalid_grant');
	await client.ok('GET', '/me');
	await assertRefused(redeem(grant), 400, 'invalid_grant');
	await assertRefused(client.call('GET', '/me'), 401, 'unauthorized');

	const late = await obtainGrant(url, { email });
	clock.advance(10 * MINUTE_MS);
	await assertRefused(redeem(late), 400, 'invalid_grant');
});

test('a refresh survives a lost reply, and a copied token ends the session', async t => {
	const server = await serverFor(t);
	const refresh = session =>
		server.anyone.call('POST', '/auth/refresh', session);
	const me = ({ accessToken }) =>
		clientFor(server.url, accessToken).call('GET', '/me');
	const { session: first } = await server.signUp({ email });
	const { session: otherPhone } = await server.signIn({ email });
	server.clock.advance(2 * HOUR_MS);
	await assertRefused(me(first), 401, 'unauthorized');

	const { body: lost } = await refresh(first);
	server.clock.advance(DAY_MS);
	const { body: second } = await refresh(first);
	await assertRefused(refresh(lost), 400, 'invalid_grant');
	assert.equal((await me(second)).status, 200);

	await assertRefused(refresh(first), 400, 'invalid_grant');
	await assertRefused(me(second), 401, 'unauthorized');

	const { body: unharmed } = await refresh(otherPhone);
	await server.anyone.ok('POST', '/auth/sign-out', unharmed);
	await assertRefused(me(unharmed), 401, 'unauthorized');
	await assertRefused(refresh(unharmed), 400, 'invalid_grant');
});

test('guessing is limited by account and by client, for a while', async t => {
	const server = await serverFor(t, production);
	await server.signUp({ email });
	const { sheet } = beginSignIn(server.url);
	const attempt = (fields, from) =>
		postForm(sheet, fields, { 'x-forwarded-for': from });
	const statusesOf = async (length, fields, from) => {
		const replies = await Promise.all(
			Array.from({ length }, () => attempt(fields, from)),
		);
		return replies.map(({ status }) => status).sort();
	};
	const right = { email, password: testPassword };

	const guesses = await statusesOf(
		11,
		{ email, password: 'a guess' },
		'127.0.0.2',
	);
	assert.deepEqual(guesses, [...Array(10).fill(400), 429]);
	const locked = await attempt(right, '127.0.0.2');
	assert.ok(locked.headers.get('retry-after') > 0);
	assert.match(await locked.text(), /Too many attempts/);
	assert.equal((await attempt(right, '127.0.0.3')).status, 303);

	assert.deepEqual(
		(await statusesOf(61, {}, '127.0.0.4')).slice(-2),
		[400, 429],
	);
	server.clock.advance(16 * MINUTE_MS);
	assert.equal((await attempt(right, '127.0.0.4')).status, 303);
});

test('a local receipt adds its days once, and production has no stand-ins', async t => {
	const receipt = { store: 'local', offerId: 'yearly', transactionId: 'first' };
	const local = await serverFor(t);
	const buyer = await local.signUp();
	const user = await buyer.ok('POST', '/purchases', receipt);
	const daysTo = time => Math.round((Date.parse(time) - Date.now()) / DAY_MS);
	assert.deepEqual(
		[user.plan, daysTo(user.proExpiresAt), daysTo(user.graceEndsAt)],
		['pro', 365, 372],
	);
	assert.deepEqual(await buyer.ok('POST', '/purchases', receipt), user);
	assert.equal(daysTo((await buyer.goPro()).proExpiresAt), 395);

	const real = await serverFor(t, production);
	const client = await real.signUp();
	await assertRefused(
		client.call('POST', '/purchases', receipt),
		400,
		'invalid_receipt',
	);
	await assertRefused(
		client.call('POST', '/auth/session', {}),
		400,
		'invalid_grant',
	);
	for (const each of [buyer, client]) {
		await assertRefused(
			each.call('PUT', '/stand-in/user', user),
			404,
			'not_found',
		);
	}
});

test('the stand-in lets any credentials in as one user', async t => {
	const server = await serverFor(t, { mode: 'stand-in' });
	const client = await server.signIn({ email: 'whoever', password: '' });
	const { user } = await server.anyone.ok('POST', '/auth/session', {});
	assert.deepEqual(user, client.user);
	await server.anyone.ok('PUT', '/stand-in/user', {
		proExpiresAt: server.clock.time(DAY_MS),
	});
	assert.equal((await client.ok('GET', '/me')).plan, 'pro');
});
