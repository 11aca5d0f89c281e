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
	const entranceOf = new Map(hotspots.map(link => [link.targetSceneId, link]));
	const reached = reachableFrom(startSceneId, exitsOf);
	const faultOf = id => {
		if (!exitsOf.has(id)) return entranceOf.has(id) ? 'dead_end' : 'unlinked';
		if (!reached.has(id)) return 'unreachable';
		return entranceOf.has(id) ? null : 'no_return';
	};
	const missingLink = (kind, id) => {
		const oneWay =
			kind === 'dead_end'
				? entranceOf.get(id)
				: exitsOf.get(id)?.find(exit => reached.has(exit.targetSceneId));
		return oneWay
			? { sceneId: oneWay.targetSceneId, targetSceneId: oneWay.sceneId }
			: null;
	};
	return scenes.flatMap(({ id, floorId }) => {
		const kind = faultOf(id);
		return kind
			? { kind, sceneId: id, floorId, fix: missingLink(kind, id) }
			: [];
	});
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
 *
 * Where one missing way back is the cause, `fix` is that link.
 */
export const checkTour = (contents, isDefaultName = isNumberedScene) => [
	...linkFindings(contents),
	...stairFindings(contents),
	...contents.scenes
		.filter(scene => isDefaultName(scene.name))
		.map(({ id, floorId }) => ({ kind: 'default_name', sceneId: id, floorId })),
];
