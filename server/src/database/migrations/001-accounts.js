import { createTable, key, ownedBy, required } from '../columns.js';

export async function up(db) {
	await createTable(db, 'users', {
		id: ['text', key],
		email: ['text', column => column.notNull().unique()],
		passwordHash: ['text', required],
		proExpiresAt: ['text'],
		// The end of Pro that came from no store.
		grantedUntil: ['text'],
		agent: ['text'],
		// The last number given to a change of this account's records.
		revision: ['bigint', required],
		recordCount: ['integer', column => column.notNull().defaultTo(0)],
		// 'published' or 'suspended': what its live tours' records last said.
		announcedLiveState: ['text'],
		// When it last came back from a backup, which devices may be ahead of.
		restoredAt: ['text'],
		createdAt: ['text', required],
	});
	await createTable(
		db,
		'sessions',
		{
			id: ['text', key],
			userId: ['text', ownedBy('users.id')],
			// The newest pair of tokens that the device is known to hold.
			confirmedGeneration: ['integer', required],
			expiresAt: ['text', required],
		},
		[['userId'], ['expiresAt']],
	);
	await createTable(
		db,
		'tokens',
		{
			refreshHash: ['text', key],
			accessHash: ['text', required],
			sessionId: ['text', ownedBy('sessions.id')],
			generation: ['integer', required],
			accessExpiresAt: ['text', required],
			expiresAt: ['text', required],
		},
		[['accessHash'], ['sessionId', 'generation'], ['expiresAt']],
	);
	await createTable(
		db,
		'signInCodes',
		{
			hash: ['text', key],
			userId: ['text', ownedBy('users.id')],
			challenge: ['text', required],
			redirectUri: ['text', required],
			sessionId: ['text'],
			expiresAt: ['text', required],
		},
		[['userId']],
	);
	await createTable(
		db,
		'passwordResets',
		{
			hash: ['text', key],
			userId: ['text', ownedBy('users.id')],
			expiresAt: ['text', required],
		},
		[['userId']],
	);
	await createTable(
		db,
		'attempts',
		{
			hash: ['text', key],
			subjectHash: ['text', required],
			count: ['integer', required],
			expiresAt: ['text', required],
		},
		[['subjectHash']],
	);
}
