import { storedRecordSchema } from '@tours/core/syncReplies';

export const putRecord = async (session, type, record) =>
	storedRecordSchema.parse(
		await session.send(`records/${type}/${record.id}`, {
			method: 'put',
			json: record,
		}),
	);
