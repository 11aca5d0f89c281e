// The `media` table. `db` is the database or a transaction. A deleted row keeps
// its position until it is purged, so that Undo puts it back where it was.

const columns = {
	id: 'id',
	propertyId: 'property_id',
	isCover: 'is_cover',
	type: 'type',
	extension: 'extension',
	sha256: 'sha256',
	bytes: 'bytes',
	thumbnailBytes: 'thumbnail_bytes',
	width: 'width',
	height: 'height',
	durationSec: 'duration_sec',
	lens: 'lens',
	mode: 'mode',
	room: 'room',
	caption: 'caption',
	createdAt: 'created_at',
	sharedAt: 'shared_at',
	deletedAt: 'deleted_at',
};

const ITEM = Object.entries(columns)
	.filter(([field]) => !['sha256', 'deletedAt'].includes(field))
	.map(([field, column]) => `${column} AS ${field}`)
	.join(', ');
const LIVE = 'deleted_at IS NULL';
const LISTED = 'id IN (SELECT value FROM json_each(?))';
const LAST_POSITION =
	'SELECT coalesce(max(position), 0) FROM media WHERE property_id = ?';

export const readItems = (db, propertyId) =>
	db.all(
		`SELECT ${ITEM} FROM media WHERE property_id = ? AND ${LIVE}
		ORDER BY position`,
		[propertyId],
	);

/** Count, space and cover of one property, or of all. The cover is the chosen item, else the first photo. */
export const readSummaries = (db, propertyId) =>
	db.all(
		`SELECT property_id AS propertyId, count(*) AS count,
			sum(bytes + thumbnail_bytes) AS bytes,
			(SELECT id FROM media
				WHERE property_id = owned.property_id AND ${LIVE} AND thumbnail_bytes > 0
				ORDER BY is_cover DESC, type = 'video', position LIMIT 1) AS coverId
		FROM media AS owned
		WHERE ${LIVE} ${propertyId ? 'AND property_id = ?' : ''}
		GROUP BY property_id`,
		propertyId ? [propertyId] : [],
	);

export const hasContent = async (db, propertyId, sha256) =>
	Boolean(
		await db.first(
			`SELECT 1 FROM media WHERE sha256 = ? AND property_id = ? AND ${LIVE}`,
			[sha256, propertyId],
		),
	);

export function insertItem(db, item) {
	const fields = Object.keys(columns).filter(field => field in item);
	return db.first(
		`INSERT INTO media (position, ${fields.map(field => columns[field])})
		VALUES ((${LAST_POSITION}) + 1, ${fields.map(() => '?')})
		RETURNING ${ITEM}`,
		[item.propertyId, ...fields.map(field => item[field] ?? null)],
	);
}

export function updateItems(db, ids, changes) {
	const fields = Object.keys(changes);
	return db.run(
		`UPDATE media SET ${fields.map(field => `${columns[field]} = ?`)}
		WHERE ${LISTED}`,
		[...Object.values(changes), JSON.stringify(ids)],
	);
}

export const chooseCover = (db, { id, propertyId }) =>
	db.run('UPDATE media SET is_cover = (id = ?) WHERE property_id = ?', [
		id,
		propertyId,
	]);

/** Puts an item where `targetId` is; those between move up by one place. */
export async function takePlaceOf(tx, { id, propertyId }, targetId) {
	const positionOf = async itemId =>
		(await tx.first('SELECT position FROM media WHERE id = ?', [itemId]))
			.position;
	const [from, to] = [await positionOf(id), await positionOf(targetId)];
	await tx.run(
		`UPDATE media SET position = iif(id = ?, ?, position + ?)
		WHERE property_id = ? AND position BETWEEN ? AND ?`,
		[
			id,
			to,
			Math.sign(from - to),
			propertyId,
			Math.min(from, to),
			Math.max(from, to),
		],
	);
}

/** Lines the items up, in the order given, from the position after `after`. */
const lineUp = (tx, ids, propertyId, after) =>
	tx.run(
		`UPDATE media SET position = ? + 1 + listed.key, property_id = ?
		FROM json_each(?) AS listed WHERE media.id = listed.value`,
		[after, propertyId, JSON.stringify(ids)],
	);

export async function putFirst(tx, ids, propertyId) {
	const { first } = await tx.first(
		'SELECT min(position) AS first FROM media WHERE property_id = ?',
		[propertyId],
	);
	await lineUp(tx, ids, propertyId, first - ids.length - 1);
}

export async function moveItems(tx, ids, propertyId) {
	const { last } = await tx.first(`SELECT (${LAST_POSITION}) AS last`, [
		propertyId,
	]);
	await lineUp(tx, ids, propertyId, last);
	await updateItems(tx, ids, { isCover: 0 });
}

export const markPropertyDeleted = (db, propertyId, deletedAt) =>
	db.run('UPDATE media SET deleted_at = ? WHERE property_id = ?', [
		deletedAt,
		propertyId,
	]);

export const readDeletedIds = async (db, until) =>
	(await db.all('SELECT id FROM media WHERE deleted_at <= ?', [until])).map(
		({ id }) => id,
	);

export const eraseItems = (db, ids) =>
	db.run(`DELETE FROM media WHERE ${LISTED}`, [JSON.stringify(ids)]);
