import {
	mailResetLink,
	requireReset,
	RESET_PATH,
	resetPassword,
} from '../accounts/passwordReset.js';
import { addForm } from './addForm.js';
import { markup } from './html.js';
import { emailInput, passwordInput, sendPage } from './page.js';

const title = 'Reset password';

// The sheet's own query comes along, so that the person can go back to it.
const wayBack = ({ query }) =>
	query.client_id &&
	markup`<a href="/auth/authorize?${new URLSearchParams(query)}">Back to sign-in</a>`;

function addForgotPage(app, services) {
	const url = '/auth/forgot';
	if (!services.settings.mail) {
		const advice = markup`<p>This server sends no mail. Ask whoever runs it for a reset link.</p>`;
		app.get(url, (request, reply) =>
			sendPage(reply, title, [advice, wayBack(request)]),
		);
		return;
	}
	addForm(app, services, {
		url,
		title,
		fields: (request, form, problem) => markup`
			<p>We will mail you a link for choosing a new password.</p>
			${emailInput(form, problem)}
			<button class="main">Send link</button>
			${wayBack(request)}`,
		async submit(request, reply) {
			await mailResetLink(services, request.body);
			return sendPage(reply, 'Check your mail', [
				markup`<p>If that address has an account, a link is on its way. It works for an hour.</p>`,
				wayBack(request),
			]);
		},
	});
}

export function addResetPages(app, services) {
	addForgotPage(app, services);
	addForm(app, services, {
		url: RESET_PATH,
		title,
		guard: ({ query }) => requireReset(services, query.token),
		fields: (request, form, problem) => markup`
			<p>Your phones will be signed out. Nothing on them is lost.</p>
			${passwordInput(problem, { isNew: true, note: 'At least 8 characters.' })}
			<button class="main">Save password</button>`,
		async submit({ query, body }, reply) {
			await resetPassword(services, query.token, body);
			return sendPage(
				reply,
				'Password saved',
				markup`<p>Open the app and sign in with your new password.</p>`,
			);
		},
	});
}
