import { parseOrRefuse } from '@tours/core/fields';
import { z } from 'zod';
import { iso } from '../time.js';
import { putRecord } from './putRecord.js';
import { recordOf } from './rows.js';

const PAGE_SIZE = 500;

const pullQuery = z.object({
	since: z
		.string()
		.regex(/^\d{0,15}$/, 'The since cursor must come from an earlier reply.')
		.default('')
		.transform(Number),
	limit: z.coerce.number().int().min(1).max(PAGE_SIZE).default(PAGE_SIZE),
});

export async function recordRoutes(app, { services }) {
	app.put('/records/:type/:id', ({ user, params, body }) =>
		putRecord(services, user.id, params, body),
	);

	app.get('/sync', async ({ user, query, restoredAt }) => {
		const { since, limit } = parseOrRefuse(pullQuery, query);
		const rows = await services.db
			.selectFrom('records')
			.selectAll()
			.where('ownerId', '=', user.id)
			.where('revision', '>', since)
			.orderBy('revision')
			.limit(limit + 1)
			.execute();
		const page = rows.slice(0, limit);
		return {
			records: page.map(row => ({ type: row.type, record: recordOf(row) })),
			since: String(page.at(-1)?.revision ?? since),
			more: rows.length > limit,
			now: iso(services.now()),
			restoredAt,
		};
	});
}
