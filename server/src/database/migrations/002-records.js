import { createTable, key, ownedBy, required } from '../columns.js';

export async function up(db) {
	await createTable(
		db,
		'records',
		{
			// "type/id"
			key: ['text', key],
			type: ['text', required],
			id: ['text', required],
			ownerId: ['text', ownedBy('users.id')],
			revision: ['bigint', required],
			// JSON: what devices write, and what the server alone sets.
			body: ['text', required],
			serverFields: ['text', required],
			// The rest repeat parts of the body, for queries.
			parentKey: ['text'],
			tourKey: ['text'],
			imageKey: ['text'],
			deletedAt: ['text'],
		},
		[
			['ownerId', 'revision'],
			['ownerId', 'imageKey'],
			['ownerId', 'type'],
			['parentKey', 'type'],
			['tourKey'],
		],
	);
	await createTable(
		db,
		'clampedWrites',
		{ hash: ['text', key], ownerId: ['text', ownedBy('users.id')] },
		[['ownerId']],
	);
	await createTable(
		db,
		'images',
		{
			blob: ['text', key],
			ownerId: ['text', ownedBy('users.id')],
			key: ['text', required],
			bytes: ['bigint', required],
			// When a record last let go of it. Null once it is seen to be in use.
			releasedAt: ['text'],
		},
		[['ownerId', 'key'], ['releasedAt']],
	);
	await createTable(
		db,
		'litter',
		{ blob: ['text', key], dueAt: ['text', required] },
		[['dueAt']],
	);
	await createTable(db, 'litterHolds', {
		id: ['text', key],
		expiresAt: ['text', required],
	});
}
