import { createTable, key, ownedBy } from '../columns.js';

export async function up(db) {
	await createTable(
		db,
		'localPurchases',
		{ id: ['text', key], userId: ['text', ownedBy('users.id')] },
		[['userId']],
	);
}
