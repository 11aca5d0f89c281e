import { userSchema } from '@tours/core/user';

export const saveAgent = async (session, json) =>
	userSchema.parse(await session.send('me/agent', { method: 'put', json }));
