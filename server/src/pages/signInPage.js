import { RuleError } from '@tours/core/RuleError';
import { signInClient } from '@tours/core/user';
import { z } from 'zod';
import { checkCredentials, createAccount } from '../accounts/credentials.js';
import { issueCode } from '../accounts/signInCodes.js';
import { ensureStandInUser } from '../accounts/standInUser.js';
import { addForm } from './addForm.js';
import { markup } from './html.js';
import { emailInput, passwordInput } from './page.js';

function redirectUris({ settings, publicUrl }) {
	// The browser app is only served locally, under either name of loopback.
	const origins = settings.isLocal
		? [publicUrl, publicUrl.replace('127.0.0.1', 'localhost')]
		: [];
	return [
		signInClient.phoneRedirectUri,
		...origins.map(origin => origin + signInClient.browserRedirectPath),
	];
}

function checkRequest(services, query) {
	const { error } = z
		.object({
			client_id: z.literal(signInClient.id),
			response_type: z.literal('code'),
			redirect_uri: z.enum(redirectUris(services)),
			state: z.string().max(500).optional(),
			code_challenge: z.string().regex(/^[\w-]{43}$/),
			code_challenge_method: z.literal('S256'),
		})
		.safeParse(query);
	if (!error) return;
	throw new RuleError(
		'invalid_request',
		`This sign-in link has a wrong ${error.issues[0].path[0]}. Close this page and sign in from the app.`,
	);
}

function userFor(services, { body, ip }) {
	if (services.settings.isStandIn) return ensureStandInUser(services);
	return body?.action === 'create'
		? createAccount(services, body)
		: checkCredentials(services, body, ip);
}

// The keyboard's Go presses the first, so it is the one that was just tried.
function buttons(form, problem) {
	const actions = [
		['sign-in', 'Sign in'],
		['create', 'Create account'],
	];
	if (form.action === 'create' && problem.code !== 'email_taken')
		actions.reverse();
	return actions.map(
		([value, label], index) =>
			markup`<button name="action" value="${value}" class="${index === 0 && 'main'}">${label}</button>`,
	);
}

export function addSignInPage(app, services) {
	addForm(app, services, {
		url: '/auth/authorize',
		title: 'Your account',
		guard: async ({ query }) => checkRequest(services, query),
		fields: (request, form, problem) => markup`
			<p>Your properties and tours are backed up privately to your account.</p>
			${emailInput(form, problem)}
			${passwordInput(problem, { note: 'For a new account, choose at least 8 characters.' })}
			${buttons(form, problem)}
			<a href="/auth/forgot?${new URLSearchParams(request.query)}">Forgot your password?</a>`,
		async submit(request, reply) {
			const { code_challenge, redirect_uri, state } = request.query;
			const { id } = await userFor(services, request);
			const code = await issueCode(services, id, code_challenge, redirect_uri);
			const result = new URLSearchParams({ code, ...(state && { state }) });
			return reply.redirect(`${redirect_uri}?${result}`, 303);
		},
	});
}
