const isLive = record => !record.deletedAt;

const compareText = (a = '', b = '') => (a < b ? -1 : Number(a > b));

// Ties are broken by id, so that every device shows the same order.
const inOrder = records =>
	[...records].sort(
		(a, b) =>
			(a.order ?? 0) - (b.order ?? 0) ||
			compareText(a.createdAt ?? '', b.createdAt ?? '') ||
			compareText(a.id, b.id),
	);

function visibleFloors(floors) {
	const live = floors.filter(isLive);
	// Two devices may each delete the other's last floor.
	return live.length > 0 ? inOrder(live) : inOrder(floors).slice(0, 1);
}

/**
 * What a tour shows, from all its records (`{type, record}`, deleted ones too).
 * Whatever hangs on a deleted scene is hidden, and returns with the scene.
 * A scene whose floor has gone stands on the first floor.
 */
export function tourContents(tour, entries) {
	const ofType = wanted =>
		entries.filter(({ type }) => type === wanted).map(({ record }) => record);

	const floors = visibleFloors(ofType('floor'));
	const floorIds = new Set(floors.map(floor => floor.id));
	const placed = inOrder(ofType('scene').filter(isLive)).map(scene =>
		floorIds.has(scene.floorId) ? scene : { ...scene, floorId: floors[0]?.id },
	);
	const scenes = floors.flatMap(floor =>
		placed.filter(scene => scene.floorId === floor.id),
	);

	const sceneIds = new Set(scenes.map(scene => scene.id));
	const onScenes = type =>
		inOrder(
			ofType(type).filter(
				record =>
					isLive(record) &&
					sceneIds.has(record.sceneId) &&
					sceneIds.has(record.targetSceneId ?? record.sceneId),
			),
		);

	return {
		tour,
		startSceneId: sceneIds.has(tour.startSceneId)
			? tour.startSceneId
			: (scenes[0]?.id ?? null),
		floors,
		scenes,
		hotspots: onScenes('hotspot'),
		blurs: onScenes('blur'),
		labels: onScenes('label'),
		dismissals: onScenes('dismissal'),
	};
}

/** Groups hotspots, blurs or labels by their scene. */
export function bySceneId(records) {
	const groups = new Map();
	for (const record of records) {
		if (!groups.has(record.sceneId)) groups.set(record.sceneId, []);
		groups.get(record.sceneId).push(record);
	}
	return groups;
}
