import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import Fastify, { LogController } from 'fastify';
import { addRoutes } from './http/routes.js';
import { openServices } from './services.js';

/** Listens, and returns `{url, app, services, close}`. */
export async function runServer(given, { now, beforeRoutes } = {}) {
	const settings = { ...given };
	if (settings.isStandIn) {
		settings.dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'tours-'));
	}
	const app = Fastify({
		logger: { level: settings.logLevel },
		logController: new LogController({ disableRequestLogging: true }),
		trustProxy: settings.trustedProxies,
		bodyLimit: 64 * 1024,
		forceCloseConnections: true,
	});
	const services = await openServices(settings, { log: app.log, now });
	beforeRoutes?.(app);
	addRoutes(app, services);

	async function close() {
		await app.close();
		await services.db.destroy();
		if (settings.isStandIn) await fs.rm(settings.dataDir, { recursive: true });
	}

	const url = await app.listen({ host: settings.host, port: settings.port });
	services.publicUrl = settings.publicUrl ?? url;
	return { url, app, services, close };
}
