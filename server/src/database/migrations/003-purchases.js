import { createTable, key, ownedBy, required } from '../columns.js';

export async function up(db) {
	await createTable(
		db,
		'localPurchases',
		{ id: ['text', key], userId: ['text', ownedBy('users.id')] },
		[['userId']],
	);
	await createTable(
		db,
		'subscriptions',
		{
			id: ['text', key],
			userId: ['text', ownedBy('users.id')],
			store: ['text', required],
			reference: ['text', required],
			createdAt: ['text', required],
			// What the store said, and when it was asked.
			expiresAt: ['text'],
			willRenew: ['integer', required],
			askedAt: ['text'],
			// What we make of that.
			accessUntil: ['text'],
			nextCheckAt: ['text'],
			replacedAt: ['text'],
		},
		[['userId'], ['nextCheckAt']],
	);
}
