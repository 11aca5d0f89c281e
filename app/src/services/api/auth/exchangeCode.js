import { sessionSchema } from '@tours/core/user';

export const exchangeCode = async (client, json) =>
	sessionSchema.parse(
		await client.send('auth/session', { method: 'post', json }),
	);
