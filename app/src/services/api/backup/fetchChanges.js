import { syncPageSchema } from '@tours/core/syncReplies';

export const fetchChanges = async (session, since) =>
	syncPageSchema.parse(
		await session.send('sync', {
			searchParams: since === null ? {} : { since },
		}),
	);
