export const revokeTokens = (client, refreshToken) =>
	client.send('auth/sign-out', { method: 'post', json: { refreshToken } });
