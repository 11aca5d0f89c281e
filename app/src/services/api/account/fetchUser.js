import { userSchema } from '@tours/core/user';

export const fetchUser = async session =>
	userSchema.parse(await session.send('me'));
