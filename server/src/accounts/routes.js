import { parseOrRefuse, time } from '@tours/core/fields';
import { agentSchema } from '@tours/core/user';
import { z } from 'zod';
import { deleteAccount } from './deleteAccount.js';
import { openSession, refreshSession, signOut } from './sessions.js';
import { redeemCode } from './signInCodes.js';
import { ensureStandInUser } from './standInUser.js';
import { updateUser, withAccount } from './users.js';

const codeGrant = z.object({
	code: z.string(),
	codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
	redirectUri: z.string(),
});
const refreshGrant = z.object({ refreshToken: z.string() });
const refreshTokenIn = body =>
	parseOrRefuse(refreshGrant, body, 'invalid_grant').refreshToken;

export async function sessionRoutes(app, { services }) {
	app.post('/auth/session', async ({ body }) => {
		if (!services.settings.isStandIn) {
			return redeemCode(
				services,
				parseOrRefuse(codeGrant, body, 'invalid_grant'),
			);
		}
		const { id } = await ensureStandInUser(services);
		return withAccount(services, id, account => openSession(account));
	});

	app.post('/auth/refresh', ({ body }) =>
		refreshSession(services, refreshTokenIn(body)),
	);

	app.post('/auth/sign-out', async ({ body }) => {
		await signOut(services, refreshTokenIn(body));
		return {};
	});
}

export async function standInRoutes(app, { services }) {
	app.put('/stand-in/user', async ({ body }) => {
		const plan = parseOrRefuse(
			z.object({ proExpiresAt: time.nullable() }),
			body,
		);
		const { id } = await ensureStandInUser(services);
		return updateUser(services, id, plan);
	});
}

export async function accountRoutes(app, { services }) {
	app.get('/me', async ({ user }) => user);

	app.put('/me/agent', ({ user, body }) =>
		updateUser(services, user.id, {
			agent: JSON.stringify(parseOrRefuse(agentSchema, body)),
		}),
	);

	app.delete('/me', async ({ user }) => {
		await deleteAccount(services, user.id);
		return user;
	});
}
