import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { runServer } from '../src/runServer.js';
import { readSettings } from '../src/settings.js';
import { signIn, signUp } from './client.js';

/**
 * The real server, in this process, on a free port and a temporary folder.
 * `now` is its clock, `env` adds settings, and `beforeRoutes(app)` adds hooks.
 */
export async function startServer({ mode = 'start', env, ...options } = {}) {
	const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'tours-test-'));
	const settings = readSettings(mode, {
		PORT: '0',
		DATA_DIR: dataDir,
		MIN_FREE_DISK_MB: '0',
		...env,
	});
	const server = await runServer(settings, options);
	return {
		...server,
		signUp: fields => signUp(server.url, fields),
		signIn: fields => signIn(server.url, fields),
		async close() {
			await server.close();
			await fs.rm(dataDir, { recursive: true });
		},
	};
}
