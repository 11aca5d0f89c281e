import { randomUUID } from 'node:crypto';
import { signInClient } from '@tours/core/user';
import { hashOf, newSecret } from '../src/secrets.js';

export const testPassword = 'correct horse battery';

/** `call(method, path, body)` gives `{status, headers, body}`; `ok` the body. */
export function clientFor(url, accessToken) {
	async function call(method, path, body) {
		const isImage = body instanceof Uint8Array;
		const response = await fetch(url + path, {
			method,
			headers: {
				...(accessToken && { authorization: `Bearer ${accessToken}` }),
				...(body && {
					'content-type': isImage ? 'image/jpeg' : 'application/json',
				}),
			},
			body: isImage ? body : JSON.stringify(body),
		});
		const { status, headers } = response;
		const bytes = Buffer.from(await response.arrayBuffer());
		const isJson =
			headers.get('content-type')?.includes('json') && bytes.length;
		return { status, headers, body: isJson ? JSON.parse(bytes) : bytes };
	}

	async function ok(method, path, body) {
		const reply = await call(method, path, body);
		if (reply.status < 300) return reply.body;
		const reason = reply.body.message ?? reply.body;
		throw new Error(`${method} ${path}: ${reply.status} ${reason}`);
	}

	return {
		call,
		ok,
		put: (type, record) => ok('PUT', `/records/${type}/${record.id}`, record),
		goPro: () =>
			ok('POST', '/purchases', {
				store: 'local',
				offerId: 'monthly',
				transactionId: randomUUID(),
			}),
	};
}

export const postForm = (address, fields, headers) =>
	fetch(address, {
		method: 'POST',
		headers,
		body: new URLSearchParams(fields),
		redirect: 'manual',
	});

/** The address of the sign-in sheet, and the rest of the grant for its code. */
export function beginSignIn(url, overrides) {
	const codeVerifier = newSecret();
	const redirectUri = signInClient.phoneRedirectUri;
	const query = new URLSearchParams({
		client_id: signInClient.id,
		response_type: 'code',
		redirect_uri: redirectUri,
		state: 'state',
		code_challenge: hashOf(codeVerifier),
		code_challenge_method: 'S256',
		...overrides,
	});
	return { sheet: `${url}/auth/authorize?${query}`, codeVerifier, redirectUri };
}

/** Fills in the sheet as a person would; returns the body for /auth/session. */
export async function obtainGrant(url, fields) {
	const { sheet, ...grant } = beginSignIn(url);
	const response = await postForm(sheet, { password: testPassword, ...fields });
	if (response.status !== 303) {
		throw new Error(`The sign-in sheet answered ${response.status}.`);
	}
	const { searchParams } = new URL(response.headers.get('location'));
	return { ...grant, code: searchParams.get('code') };
}

/** Returns a client that also has `session` and `user`. */
export async function signIn(url, fields) {
	const grant = await obtainGrant(url, fields);
	const session = await clientFor(url).ok('POST', '/auth/session', grant);
	return {
		...clientFor(url, session.accessToken),
		session,
		user: session.user,
	};
}

export const signUp = (url, fields) =>
	signIn(url, {
		email: `${randomUUID()}@example.com`,
		action: 'create',
		...fields,
	});
