/**
 * Every scene once, from `firstId`: through doors while there are new ones,
 * then back to the last room that has one, then to rooms that no door reaches.
 */
export function routeThrough(scenes, firstId) {
	const byId = new Map(scenes.map(scene => [scene.id, scene]));
	const route = new Set();
	const visit = id => {
		if (route.has(id) || !byId.has(id)) return;
		route.add(id);
		byId.get(id).hotspots.forEach(hotspot => visit(hotspot.targetSceneId));
	};
	[firstId, ...byId.keys()].forEach(visit);
	return [...route];
}
