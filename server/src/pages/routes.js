import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import formBody from '@fastify/formbody';
import { prepareErrorReply } from '../http/errors.js';
import { addDeletionPage } from './deletionPage.js';
import { markup } from './html.js';
import { sendPage } from './page.js';
import { addResetPages } from './resetPages.js';
import { addSignInPage } from './signInPage.js';

const font = readFileSync(
	createRequire(import.meta.url).resolve(
		'@fontsource/bitter/files/bitter-latin-900-normal.woff2',
	),
);

/** The account's own web pages: plain forms, with no script and no cookie. */
export async function accountPages(app, { services }) {
	app.register(formBody);
	app.setErrorHandler((error, request, reply) => {
		const { message } = prepareErrorReply(error, reply);
		return sendPage(reply, 'That did not work', markup`<p>${message}</p>`);
	});
	app.get('/bitter.woff2', (request, reply) =>
		reply
			.type('font/woff2')
			.header('cache-control', 'max-age=86400')
			.send(font),
	);
	addSignInPage(app, services);
	addResetPages(app, services);
	addDeletionPage(app, services);
}
