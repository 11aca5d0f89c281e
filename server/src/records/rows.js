import { id as idField } from '@tours/core/fields';
import { notFound } from '../http/errors.js';

export const keyOf = (type, id) => `${type}/${id}`;

/** A row of `records` as devices see it. */
export const recordOf = row => ({
	...JSON.parse(row.body),
	ownerId: row.ownerId,
	...JSON.parse(row.serverFields),
});

export const findRow = (db, key) =>
	db
		.selectFrom('records')
		.selectAll()
		.where('key', '=', key)
		.executeTakeFirst();

/** Another account's record is answered like one that does not exist. */
export async function requireOwnRow(db, ownerId, type, id) {
	const row =
		idField.safeParse(id).success && (await findRow(db, keyOf(type, id)));
	if (row?.ownerId !== ownerId) throw notFound(type);
	return row;
}

/** Changes fields that only the server sets, and lets /sync carry them. */
export async function setServerFields(
	{ tx, nextRevision },
	row,
	fields,
	columns,
) {
	const serverFields = JSON.stringify({
		...JSON.parse(row.serverFields),
		...fields,
	});
	if (serverFields === row.serverFields) return;
	await tx
		.updateTable('records')
		.set({ ...columns, serverFields, revision: nextRevision() })
		.where('key', '=', row.key)
		.execute();
}

/** The account's tours that are not deleted, nor under a deleted property. */
export const visibleTours = (db, ownerId) =>
	db
		.selectFrom('records as tour')
		.innerJoin('records as property', 'property.key', 'tour.parentKey')
		.where('tour.ownerId', '=', ownerId)
		.where('tour.type', '=', 'tour')
		.where('tour.deletedAt', 'is', null)
		.where('property.deletedAt', 'is', null);

export async function countOf(query) {
	const { count } = await query
		.select(({ fn }) => fn.countAll().as('count'))
		.executeTakeFirstOrThrow();
	return count;
}
