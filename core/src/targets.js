import { frameOf, layOutMap } from './mapLayout.js';
import { RADIANS, wrapYaw } from './sphere.js';

const AHEAD = 30;

function joinedTo(sceneId, hotspots) {
	const neighbours = new Map();
	const join = (a, b) => neighbours.set(a, [...(neighbours.get(a) ?? []), b]);
	for (const link of hotspots) {
		join(link.sceneId, link.targetSceneId);
		join(link.targetSceneId, link.sceneId);
	}
	const joined = new Set([sceneId]);
	for (const id of joined)
		neighbours.get(id)?.forEach(next => joined.add(next));
	joined.delete(sceneId);
	return joined;
}

/** The levelled yaw at which the map puts each room joined to a scene, by id. */
export function yawsOnMap(contents, sceneId) {
	const floorOf = new Map(contents.scenes.map(s => [s.id, s.floorId]));
	const floorId = floorOf.get(sceneId);
	const { width, height } = frameOf(
		contents.floors.find(f => f.id === floorId),
	);
	const doors = contents.hotspots.filter(
		link =>
			floorOf.get(link.sceneId) === floorId &&
			floorOf.get(link.targetSceneId) === floorId,
	);
	const pins = layOutMap(contents);
	const here = pins.get(sceneId);
	return new Map(
		[...joinedTo(sceneId, doors)].map(id => {
			const { x, y } = pins.get(id);
			const bearing = Math.atan2((x - here.x) * width, (here.y - y) * height);
			return [id, wrapYaw(bearing / RADIANS - here.heading)];
		}),
	);
}

/**
 * The scenes that a hotspot aimed at the levelled `yaw` could lead to, the
 * likeliest first, as `{scene, reason}`. `sighted` are the ids of scenes that
 * the pictures themselves put in that direction, the surest first.
 */
export function rankTargets(contents, { sceneId, yaw, sighted = [] }) {
	const { scenes, hotspots } = contents;
	const position = scenes.findIndex(({ id }) => id === sceneId);
	const { floorId } = scenes[position];
	const onMap = yawsOnMap(contents, sceneId);
	const idsOf = (links, end) => new Set(links.map(link => link[end]));
	const exits = hotspots.filter(link => link.sceneId === sceneId);
	const entrances = hotspots.filter(link => link.targetSceneId === sceneId);
	const linked = idsOf(exits, 'targetSceneId');
	const leadingHere = idsOf(entrances, 'sceneId');
	const entered = idsOf(hotspots, 'targetSceneId');
	const offAim = id => Math.abs(wrapYaw(onMap.get(id) - yaw));

	const judge = ({ id, floorId: itsFloor }, index) => {
		// Rooms are shot in walking order, so the next ones are likelier.
		const steps = (index - position + scenes.length) % scenes.length;
		if (linked.has(id)) return ['linked', 6, steps];
		if (sighted.includes(id)) return ['ahead', 0, sighted.indexOf(id)];
		if (leadingHere.has(id)) return ['leads_here', 1, steps];
		if (itsFloor !== floorId) return [null, 5, steps];
		if (!entered.has(id)) return [null, 2, steps];
		if (offAim(id) < AHEAD) return [null, 3, offAim(id)];
		return [null, 4, steps];
	};

	return scenes
		.map((scene, index) => [scene, ...judge(scene, index)])
		.filter(([scene]) => scene.id !== sceneId)
		.sort(([, , tierA, a], [, , tierB, b]) => tierA - tierB || a - b)
		.map(([scene, reason]) => ({ scene, reason }));
}
