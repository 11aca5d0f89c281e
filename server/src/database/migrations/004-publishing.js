import { createTable, key, ownedBy, required } from '../columns.js';

const ofTour = ['text', ownedBy('publications.tourKey')];
const unique = column => column.notNull().unique();

export async function up(db) {
	// One for each tour that was ever published, so that its links never change.
	await createTable(
		db,
		'publications',
		{
			tourKey: ['text', key],
			ownerId: ['text', ownedBy('users.id')],
			slug: ['text', unique],
			brandedSlug: ['text', unique],
			snapshotId: ['text'],
			error: ['text'],
			takenDownAt: ['text'],
		},
		[['ownerId']],
	);
	await createTable(
		db,
		'snapshots',
		{ id: ['text', key], tourKey: ofTour, body: ['text', required] },
		[['tourKey']],
	);
	await createTable(
		db,
		'publishJobs',
		{
			id: ['text', key],
			tourKey: ofTour,
			ownerId: ['text', required],
			fingerprint: ['text', required],
			progress: ['double precision', required],
			// Counts claims, and so tells the job's holder from earlier ones.
			claims: ['integer', required],
			failures: ['integer', required],
			availableAt: ['text', required],
			description: ['text', required],
		},
		[['tourKey'], ['availableAt']],
	);
	// A folder of pictures, made from one image by one recipe.
	await createTable(
		db,
		'cuts',
		{
			blob: ['text', key],
			tourKey: ofTour,
			cutId: ['text', required],
		},
		[['tourKey']],
	);
	await createTable(
		db,
		'viewCounts',
		{
			id: ['text', key],
			tourKey: ofTour,
			// Null counts visits to the tour as a whole.
			sceneId: ['text'],
			count: ['bigint', required],
		},
		[['tourKey']],
	);
}
