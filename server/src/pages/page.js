import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { signInClient } from '@tours/core/user';
import { markup, trusted } from './html.js';

const style = readFileSync(new URL('page.css', import.meta.url), 'utf8');

const policy = [
	"default-src 'none'",
	`style-src 'sha256-${createHash('sha256').update(style).digest('base64')}'`,
	// Browsers apply this to the redirect after a form, too.
	`form-action 'self' ${new URL(signInClient.phoneRedirectUri).protocol}`,
	"font-src 'self'",
	"base-uri 'none'",
].join('; ');

export const sendPage = (reply, title, content, { isEmbeddable } = {}) =>
	reply
		.type('text/html; charset=utf-8')
		.headers({
			'content-security-policy': isEmbeddable
				? policy
				: `${policy}; frame-ancestors 'none'`,
			'referrer-policy': 'no-referrer',
			'x-robots-tag': 'noindex',
		})
		.send(
			markup`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${trusted(style)}</style>
<header><h1>${title}</h1></header>
<main>${content}</main>
</html>`.text,
		);

const problemNote = (id, message) =>
	markup`<p class="problem" id="${id}" role="alert">${message}</p>`;

/** A refusal that belongs to no one field. */
export const formProblem = problem =>
	problem && !problem.details?.field && problemNote('problem', problem.message);

function field({ name, label, attributes, note, problem }) {
	const isWrong = problem?.details?.field === name;
	const noteId = `${name}-note`;
	return markup`
		<label for="${name}">${label}</label>
		<input id="${name}" name="${name}" required ${attributes}
			${isWrong && markup`aria-invalid="true" autofocus`}
			${(isWrong || note) && markup`aria-describedby="${noteId}"`}>
		${
			isWrong
				? problemNote(noteId, problem.message)
				: note && markup`<p class="note" id="${noteId}">${note}</p>`
		}`;
}

export const emailInput = (form, problem) =>
	field({
		name: 'email',
		label: 'Email',
		attributes: markup`type="email" autocomplete="username" autocapitalize="none" value="${form.email}"`,
		problem,
	});

export const passwordInput = (problem, { isNew, note } = {}) =>
	field({
		name: 'password',
		label: isNew ? 'New password' : 'Password',
		attributes: markup`type="password" autocomplete="${isNew ? 'new' : 'current'}-password"`,
		note,
		problem,
	});
