import { userSchema } from '@tours/core/user';

export const submitReceipt = async (session, json) =>
	userSchema.parse(await session.send('purchases', { method: 'post', json }));
