import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import Fastify, { LogController } from 'fastify';
import { startChores } from './chores.js';
import { ViewCounter } from './hosting/ViewCounter.js';
import { addRoutes } from './http/routes.js';
import { Publisher } from './publishing/Publisher.js';
import { openStores } from './purchases/stores.js';
import { openServices } from './services.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time.js';

const DRAIN_MS = 8 * SECOND_MS;

/** Lets requests under way finish, for a while. */
async function drain(app) {
	const { server } = app;
	const idle = setInterval(() => server.closeIdleConnections(), 100);
	const late = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
	await app.close();
	clearInterval(idle);
	clearTimeout(late);
}

/** Listens, and returns `{url, app, services, close}`. */
export async function runServer(given, { now, storeFetch, beforeRoutes } = {}) {
	const settings = { ...given };
	if (settings.isStandIn) {
		settings.dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'tours-'));
	}
	const app = Fastify({
		logger: { level: settings.logLevel },
		// Fastify's own lines hold addresses, and those hold tokens and slugs.
		logController: new LogController({ disableRequestLogging: true }),
		trustProxy: settings.trustedProxies,
		bodyLimit: 64 * 1024,
		connectionTimeout: 2 * MINUTE_MS,
		requestTimeout: HOUR_MS,
		forceCloseConnections: settings.isLocal,
		routerOptions: { ignoreTrailingSlash: true },
	});
	const services = await openServices(settings, { log: app.log, now });
	services.stores = await openStores(services, storeFetch);
	services.publisher = new Publisher(services);
	services.viewCounter = new ViewCounter(services);
	beforeRoutes?.(app);
	addRoutes(app, services);

	const stopChores = startChores(services);
	async function shutDown() {
		await drain(app);
		await Promise.all([stopChores(), services.publisher.close()]);
		await services.viewCounter.flush();
		await services.db.destroy();
		if (settings.isStandIn) await fs.rm(settings.dataDir, { recursive: true });
	}
	let closing;
	const close = () => (closing ??= shutDown());

	const url = await app
		.listen({ host: settings.host, port: settings.port })
		.catch(async error => {
			await close();
			throw error;
		});
	services.publicUrl ??= url;
	return { url, app, services, close };
}
