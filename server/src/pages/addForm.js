import { RuleError } from '@tours/core/RuleError';
import { countAttempt } from '../accounts/rateLimits.js';
import { prepareErrorReply } from '../http/errors.js';
import { formProblem, sendPage } from './page.js';
import { markup } from './html.js';

/**
 * A page that posts to its own address. `fields(request, form, problem)` draws
 * it, and draws it again with the reason if `submit(request, reply)` refuses.
 */
export function addForm(app, services, { url, title, fields, submit, guard }) {
	const show = (request, reply, problem) =>
		sendPage(
			reply,
			title,
			markup`<form method="post" novalidate>${formProblem(problem)}${fields(request, request.body ?? {}, problem)}</form>`,
		);

	app.get(url, { preHandler: guard }, (request, reply) => show(request, reply));

	app.post(url, { preHandler: guard }, async (request, reply) => {
		try {
			if (request.headers['sec-fetch-site'] === 'cross-site') {
				throw new RuleError('forbidden', 'Fill in the form on this page.');
			}
			// Locally every client has the same address.
			if (!services.settings.isLocal) {
				await countAttempt(services, 'forms', request.ip);
			}
			return await submit(request, reply);
		} catch (error) {
			return show(request, reply, prepareErrorReply(error, reply));
		}
	});
}
