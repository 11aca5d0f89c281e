import { bySceneId } from './contents.js';

const isNumberedScene = name => /^Scene \d+$/.test(name);

function reachableFrom(startSceneId, exitsOf) {
	const reached = new Set([startSceneId]);
	for (const sceneId of reached) {
		for (const exit of exitsOf.get(sceneId) ?? []) {
			reached.add(exit.targetSceneId);
		}
	}
	return reached;
}

function linkFindings({ scenes, hotspots, startSceneId }) {
	if (scenes.length < 2) return [];
	const exitsOf = bySceneId(hotspots);
	const entered = new Set(hotspots.map(hotspot => hotspot.targetSceneId));
	const reached = reachableFrom(startSceneId, exitsOf);
	const faultOf = id => {
		if (!exitsOf.has(id)) return entered.has(id) ? 'dead_end' : 'unlinked';
		if (!reached.has(id)) return 'unreachable';
		return entered.has(id) ? null : 'no_return';
	};
	return scenes
		.map(({ id, floorId }) => ({ kind: faultOf(id), sceneId: id, floorId }))
		.filter(({ kind }) => kind);
}

function stairFindings({ floors, scenes, hotspots }) {
	const floorOf = new Map(scenes.map(scene => [scene.id, scene.floorId]));
	const used = new Set(floorOf.values());
	if (used.size < 2) return [];
	const withStairs = new Set(
		hotspots
			.map(link => [floorOf.get(link.sceneId), floorOf.get(link.targetSceneId)])
			.filter(([from, to]) => from !== to)
			.flat(),
	);
	return floors
		.filter(({ id }) => used.has(id) && !withStairs.has(id))
		.map(({ id }) => ({
			kind: 'no_stairs',
			sceneId: scenes.find(scene => scene.floorId === id).id,
			floorId: id,
		}));
}

/**
 * What a visitor would stumble on, as `{kind, sceneId, floorId}`:
 * - `unlinked`: no hotspot leads in or out
 * - `dead_end`: none leads out
 * - `unreachable`: no walk from the start scene arrives here
 * - `no_return`: none leads back to the start scene
 * - `no_stairs`: none joins this floor to another
 * - `default_name`: the scene was never named
 */
export const checkTour = (contents, isDefaultName = isNumberedScene) => [
	...linkFindings(contents),
	...stairFindings(contents),
	...contents.scenes
		.filter(scene => isDefaultName(scene.name))
		.map(({ id, floorId }) => ({ kind: 'default_name', sceneId: id, floorId })),
];
