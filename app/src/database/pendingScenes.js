// Photos that are on the device and await their review. They are not synced.

export async function readPendingScenes(db, tourId) {
	const rows = await db.all(
		'SELECT body FROM pending_scenes WHERE tour_id = ? ORDER BY seq',
		[tourId],
	);
	return rows.map(({ body }) => JSON.parse(body));
}

export const insertPendingScene = (db, tourId, scene) =>
	db.run('INSERT INTO pending_scenes (id, tour_id, body) VALUES (?, ?, ?)', [
		scene.id,
		tourId,
		JSON.stringify(scene),
	]);

export const updatePendingScene = (db, scene) =>
	db.run('UPDATE pending_scenes SET body = ? WHERE id = ?', [
		JSON.stringify(scene),
		scene.id,
	]);

export const deletePendingScenes = (db, scenes) =>
	db.run(
		'DELETE FROM pending_scenes WHERE id IN (SELECT value FROM json_each(?))',
		[JSON.stringify(scenes.map(({ id }) => id))],
	);
