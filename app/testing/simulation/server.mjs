// The real server, on a clock that the simulation sets, handing out accounts
// without the cost of hashing a password.
import { randomUUID } from 'node:crypto';
import { insertUser } from '../../../server/src/accounts/credentials.js';
import { openSession } from '../../../server/src/accounts/sessions.js';
import { withAccount } from '../../../server/src/accounts/users.js';
import { startServer } from '../../../server/testing/startServer.js';

let clock = Date.now();

async function newProAccount({ body: { devices } }) {
	const id = randomUUID();
	await insertUser(server.services, {
		id,
		email: `${id}@example.com`,
		passwordHash: '',
		proExpiresAt: '2999-01-01T00:00:00.000Z',
	});
	const signIn = () => withAccount(server.services, id, openSession);
	return Promise.all(Array.from({ length: devices }, signIn));
}

/** Leaves an account as a backup taken before its first record would. */
const restoreEmpty = ({ body: { userId } }) =>
	withAccount(server.services, userId, async ({ tx, update }) => {
		await tx.deleteFrom('records').where('ownerId', '=', userId).execute();
		return update({ restoredAt: new Date(clock).toISOString() });
	});

const server = await startServer({
	now: () => clock,
	beforeRoutes(app) {
		app.addHook('onRequest', async ({ headers }) => {
			clock = Number(headers['x-true-time'] ?? clock);
		});
		app.post('/simulation/account', newProAccount);
		app.post('/simulation/restore', restoreEmpty);
	},
});
console.log(`Listening on ${server.url}`);
process.once('SIGTERM', server.close);
