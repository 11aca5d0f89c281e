import { runServer } from '../src/runServer.js';
import { readSettings } from '../src/settings.js';
import { signIn, signUp } from './client.js';
import { newInstallation } from './installation.js';

const noStore = () => Promise.reject(new Error('Tests reach no real store.'));

/**
 * The real server, in this process, on a free port and a temporary folder.
 * `now` is its clock, `env` adds settings, and `beforeRoutes(app)` adds hooks.
 */
export async function startServer({ mode = 'start', env, ...options } = {}) {
	const installation = await newInstallation();
	const settings = readSettings(mode, { ...installation.env, ...env });
	const server = await runServer(settings, { storeFetch: noStore, ...options });
	return {
		...server,
		env: { ...installation.env, ...env },
		signUp: fields => signUp(server.url, fields),
		signIn: fields => signIn(server.url, fields),
		async close() {
			await server.close();
			await installation.remove();
		},
	};
}
