import { publishStatusSchema } from '@tours/core/publishStatus';

// One route answers all three verbs with the tour's status.
const call = method => async (session, tourId, json) =>
	publishStatusSchema.parse(
		await session.send(`tours/${tourId}/publish`, { method, json }),
	);

export const fetchPublishStatus = call('get');
export const startPublish = call('post');
export const withdrawPublish = call('delete');
