// An image has a row only while all its files are whole.
import { DAY_MS } from '@tours/core/plan';

const KEEP_DELETED_DAYS = 30;

const keysOf = rows => rows.map(({ key }) => key);

export const readImageKeys = async db =>
	keysOf(await db.all('SELECT key FROM images'));

export const insertImage = (db, key) =>
	db.run('INSERT OR IGNORE INTO images VALUES (?)', [key]);

export const deleteImage = (db, key) =>
	db.run('DELETE FROM images WHERE key = ?', [key]);

const isKept = alias =>
	`coalesce(${alias}.body ->> 'deletedAt' >= (SELECT * FROM lately), true)`;

/**
 * The images that no scene, floor or pending scene names. Whatever was deleted
 * lately, with its tour or property or by itself, may return and still counts.
 */
export async function readUnusedImageKeys(db, nowMs) {
	const lately = new Date(nowMs - KEEP_DELETED_DAYS * DAY_MS).toISOString();
	return keysOf(
		await db.all(
			`WITH lately AS (SELECT ?), owners AS (
				SELECT body, parent_id AS tour_id FROM records AS owner
				WHERE type IN ('scene', 'floor') AND ${isKept('owner')}
				UNION ALL SELECT body, tour_id FROM pending_scenes
			)
			SELECT key FROM images EXCEPT
			SELECT coalesce(o.body ->> 'planHash', o.body ->> 'imageHash', o.body ->> 'remoteKey')
			FROM owners AS o
			LEFT JOIN records AS tour ON tour.type = 'tour' AND tour.id = o.tour_id
			LEFT JOIN records AS property
				ON property.type = 'property' AND property.id = tour.parent_id
			WHERE ${isKept('tour')} AND ${isKept('property')}`,
			[lately],
		),
	);
}
