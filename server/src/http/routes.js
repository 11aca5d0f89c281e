import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import {
	accountRoutes,
	sessionRoutes,
	standInRoutes,
} from '../accounts/routes.js';
import { authenticate } from '../accounts/sessions.js';
import { describeUser } from '../accounts/users.js';
import { requireDiskSpace } from '../blobs/scratch.js';
import { hostingRoutes } from '../hosting/routes.js';
import { imageRoutes } from '../images/routes.js';
import { accountPages } from '../pages/routes.js';
import { announceLiveState } from '../publishing/publications.js';
import { publishRoutes } from '../publishing/routes.js';
import { openPurchaseRoutes, purchaseRoutes } from '../purchases/routes.js';
import { recordRoutes } from '../records/routes.js';
import { standInCameraRoutes } from '../standInCamera/routes.js';
import { notFound, prepareErrorReply } from './errors.js';

const browserApp = fileURLToPath(new URL('../../../app/dist', import.meta.url));

/** Everything registered here answers only to a signed-in user. */
async function signedInRoutes(app, { services }) {
	app.decorateRequest('user');
	app.decorateRequest('restoredAt');
	app.addHook('onRequest', async request => {
		const row = await authenticate(services, request.headers.authorization);
		request.user = describeUser(row, services.now());
		request.restoredAt = row.restoredAt;
		await announceLiveState(services, request.user, row.announcedLiveState);
	});
	app.addHook('preHandler', async ({ method, body }) => {
		// A deletion must get through, since it frees space and stops a link.
		if (['PUT', 'POST'].includes(method) && !body?.deletedAt)
			await requireDiskSpace(services);
	});
	for (const routes of [
		accountRoutes,
		purchaseRoutes,
		recordRoutes,
		imageRoutes,
		publishRoutes,
	]) {
		app.register(routes, { services });
	}
}

// The route's pattern stands in for the address, which may hold a token.
async function logRequest({ method, routeOptions, user, log }, reply) {
	log.info(
		{
			method,
			route: routeOptions.url,
			status: reply.statusCode,
			ms: Math.round(reply.elapsedTime),
			userId: user?.id,
		},
		'request',
	);
}

async function privateRoutes(app, { services }) {
	app.addHook('onRequest', async (request, reply) => {
		reply.headers({
			'cache-control': 'no-store',
			'x-content-type-options': 'nosniff',
		});
	});
	app.addHook('onResponse', logRequest);
	app.get('/healthz', { logLevel: 'warn' }, async () => {
		await services.db.selectFrom('users').select('id').limit(1).execute();
		await services.blobs.check();
		return { ok: true };
	});
	app.register(accountPages, { services });
	app.register(sessionRoutes, { services });
	app.register(openPurchaseRoutes, { services });
	app.register(signedInRoutes, { services });
	if (services.settings.isStandIn) app.register(standInRoutes, { services });
}

export function addRoutes(app, services) {
	// Clients often name JSON as the type of a call that has no body.
	const parseJson = app.getDefaultJsonParser('error', 'error');
	app.addContentTypeParser(
		'application/json',
		{ parseAs: 'string' },
		(request, text, done) => (text ? parseJson(request, text, done) : done()),
	);
	app.setErrorHandler(async (error, request, reply) =>
		prepareErrorReply(error, reply.type('application/json')),
	);
	app.setNotFoundHandler(async () => {
		throw notFound('address');
	});

	app.register(privateRoutes, { services });
	app.register(hostingRoutes, { services });
	if (services.settings.isLocal) {
		app.register(standInCameraRoutes, { prefix: '/stand-in/camera' });
	}
	if (services.settings.isLocal && existsSync(browserApp)) {
		app.register(fastifyStatic, { root: browserApp });
	}
}
