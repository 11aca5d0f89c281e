import { sessionSchema } from '@tours/core/user';

export const refreshTokens = async (client, refreshToken) =>
	sessionSchema.parse(
		await client.send('auth/refresh', {
			method: 'post',
			json: { refreshToken },
		}),
	);
