import formBody from '@fastify/formbody';
import { prepareErrorReply } from '../http/errors.js';
import { addDeletionPage } from './deletionPage.js';
import { markup } from './html.js';
import { sendPage } from './page.js';
import { addResetPages } from './resetPages.js';
import { addSignInPage } from './signInPage.js';

/** The account's own web pages: plain forms, with no script and no cookie. */
export async function accountPages(app, { services }) {
	app.register(formBody);
	app.setErrorHandler((error, request, reply) => {
		const { message } = prepareErrorReply(error, reply);
		return sendPage(reply, 'That did not work', markup`<p>${message}</p>`);
	});
	addSignInPage(app, services);
	addResetPages(app, services);
	addDeletionPage(app, services);
}
