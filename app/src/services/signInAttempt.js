import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { signInClient } from '@tours/core/user';

const randomText = () => bytesToHex(crypto.getRandomValues(new Uint8Array(32)));

export const challengeFor = verifier =>
	btoa(String.fromCharCode(...sha256(verifier)))
		.replace(/\+/g, '-')
		.replace(/\//g, '_')
		.replace(/=/g, '');

/** The secrets of one PKCE attempt, and the page that it opens. */
export function newSignInAttempt(serverUrl, redirectUri) {
	const codeVerifier = randomText();
	const state = randomText();
	const query = new URLSearchParams({
		client_id: signInClient.id,
		response_type: 'code',
		redirect_uri: redirectUri,
		state,
		code_challenge: challengeFor(codeVerifier),
		code_challenge_method: 'S256',
	});
	return { codeVerifier, state, url: `${serverUrl}/auth/authorize?${query}` };
}

export const queryOf = url =>
	Object.fromEntries(new URLSearchParams(url.split('#')[0].split('?')[1]));
