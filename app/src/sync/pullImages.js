import { downloadImage } from '@/services/api/backup/transferImage';
import * as files from '@/services/files';
import { isInterruption } from './attempt';

const backedUpImages = database =>
	database.all(
		`SELECT r.type, r.id, tour.id AS tourId, r.body ->> 'remoteKey' AS key
		FROM records AS r
		JOIN records AS tour ON tour.type = 'tour' AND tour.id = r.parent_id
		JOIN records AS home ON home.type = 'property' AND home.id = tour.parent_id
		WHERE r.type IN ('scene', 'floor') AND key IS NOT NULL
			AND NOT (r.is_deleted OR tour.is_deleted OR home.is_deleted)
		ORDER BY tour.body ->> 'createdAt' DESC, r.body ->> 'order'`,
	);

/**
 * Downloads the images that this device lacks, the open tour's first.
 * One that fails holds up no other; the last such error is returned.
 */
export async function pullImages(context) {
	const { database, session, images, signal, openTourId, onProgress } = context;
	const all = await backedUpImages(database);
	let waiting = all.filter(({ key }) => !images.has(key));
	const total = waiting.length;
	let failure = null;

	while (waiting.length > 0 && !signal.aborted) {
		onProgress({ done: total - waiting.length, total });
		const { type, id, key } =
			waiting.find(({ tourId }) => tourId === openTourId()) ?? waiting[0];
		const path = `scratch/restoring-${key}.jpg`;
		try {
			await downloadImage(session, { type, id, path, signal });
			await images.adopt(path, key);
		} catch (error) {
			if (await isInterruption(context, error)) throw error;
			failure = error;
		} finally {
			await files.remove(path);
		}
		waiting = waiting.filter(image => image.key !== key);
	}
	return failure;
}
