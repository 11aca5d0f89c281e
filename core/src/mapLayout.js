import { packGroups } from './map/pack.js';
import { PinSpace } from './map/PinSpace.js';
import { walkFrom } from './map/walk.js';
import { imageToLevel, RADIANS, tiltOf, wrapYaw } from './sphere.js';

/** A floor's map is square, or shaped like its plan. Its longer side is 1. */
export function frameOf({ planHash, planWidthPx, planHeightPx }) {
	if (!planHash || !planWidthPx || !planHeightPx)
		return { width: 1, height: 1 };
	const longer = Math.max(planWidthPx, planHeightPx);
	return { width: planWidthPx / longer, height: planHeightPx / longer };
}

/** The least distance between a floor's pins, in lengths of the longer side. */
export const pinGap = (frame, count) =>
	Math.min(0.14, 0.55 * Math.sqrt((frame.width * frame.height) / count));

function levelYaw(hotspot, scene) {
	const tilt = tiltOf(scene);
	return tilt.pitch || tilt.roll
		? imageToLevel(hotspot, tilt).yaw
		: hotspot.yaw;
}

function markGroups(rooms) {
	for (const root of rooms.values()) {
		if (root.group) continue;
		const group = new Set([root]);
		for (const room of group) {
			room.group = root;
			for (const next of room.links.keys()) group.add(next);
		}
	}
}

function linkedRooms({ scenes, hotspots }, bearings) {
	const rooms = new Map(
		scenes.map(scene => [scene.id, { scene, links: new Map() }]),
	);
	const link = (hotspot, isWanted) => {
		const from = rooms.get(hotspot.sceneId);
		const to = rooms.get(hotspot.targetSceneId);
		if (!from || from.scene.floorId !== to?.scene.floorId) return;
		if (!isWanted(from, to)) return;
		from.links.set(to, from.links.get(to) ?? levelYaw(hotspot, from.scene));
		to.links.set(from, to.links.get(from) ?? null);
	};
	for (const hotspot of hotspots) link(hotspot, () => true);
	if (bearings.length > 0) markGroups(rooms);
	for (const bearing of bearings) link(bearing, (a, b) => a.group !== b.group);
	// Among solved directions, a guessed way back would twist the whole floor.
	const unfinished = new Set(
		[...rooms.values()]
			.filter(a => [...a.links.keys()].some(b => a.group !== b.group))
			.map(({ group }) => group),
	);
	for (const bearing of bearings) {
		link(bearing, (a, b) => unfinished.has(a.group) && a.links.get(b) === null);
	}
	return [...rooms.values()];
}

/** The heading that best points a room's hotspots at its neighbours' pins. */
function headingOf(room) {
	let [east, north] = [0, 0];
	for (const [next, yaw] of room.links) {
		if (yaw === null) continue;
		const turn = Math.atan2(next.x - room.x, room.y - next.y) - yaw * RADIANS;
		// Pins that the user placed are better evidence than guessed ones.
		const weight = next.scene.autoPin ? 1 : 4;
		east += weight * Math.sin(turn);
		north += weight * Math.cos(turn);
	}
	return east || north ? Math.atan2(east, north) / RADIANS : room.heading;
}

function layOutFloor(floor, rooms) {
	const frame = frameOf(floor);
	const groups = [];
	for (const room of rooms) {
		if (room.heading === undefined) groups.push(walkFrom(room));
	}
	// Dragged pins take part too, so that dragging one does not move the rest.
	packGroups(groups, frame);

	const space = new PinSpace(frame, pinGap(frame, rooms.length));
	for (const room of rooms.filter(({ scene }) => !scene.autoPin)) {
		room.x = room.scene.mapX * frame.width;
		room.y = room.scene.mapY * frame.height;
		space.take(room);
	}
	for (const room of rooms.filter(({ scene }) => scene.autoPin)) {
		const { x, y } = space.nearestTo(room);
		space.take(Object.assign(room, { x, y }));
	}

	return rooms.map(room => {
		const { id, autoPin, mapX, mapY } = room.scene;
		const x = autoPin ? room.x / frame.width : mapX;
		const y = autoPin ? room.y / frame.height : mapY;
		return [id, { x, y, heading: wrapYaw(headingOf(room)) }];
	});
}

/**
 * Each scene's pin, by id: `x` and `y` in 0..1 of its floor's frame, and
 * `heading`, the direction of the scene's levelled yaw 0 on the map as drawn,
 * clockwise from the top.
 *
 * `bearings`, shaped like hotspots, are directions solved from the pictures.
 * They place only rooms that hotspots do not join yet, so a finished tour has
 * the same map on every device.
 */
export function layOutMap(contents, bearings = []) {
	const rooms = linkedRooms(contents, bearings);
	return new Map(
		contents.floors.flatMap(floor => {
			const here = rooms.filter(({ scene }) => scene.floorId === floor.id);
			return here.length > 0 ? layOutFloor(floor, here) : [];
		}),
	);
}

/**
 * Where a pin dropped at `point` comes to rest: there, unless it would hide
 * another dragged pin. Automatic pins make way by themselves.
 */
export function restingPlace({ floors, scenes }, sceneId, point) {
	const { floorId } = scenes.find(({ id }) => id === sceneId);
	const frame = frameOf(floors.find(({ id }) => id === floorId));
	const here = scenes.filter(scene => scene.floorId === floorId);
	const space = new PinSpace(frame, pinGap(frame, here.length) * 0.6);
	for (const { id, autoPin, mapX, mapY } of here) {
		if (autoPin || id === sceneId) continue;
		space.take({ x: mapX * frame.width, y: mapY * frame.height });
	}
	const dropped = { x: point.x * frame.width, y: point.y * frame.height };
	const rest = space.nearestTo(dropped);
	return rest === dropped
		? point
		: { x: rest.x / frame.width, y: rest.y / frame.height };
}
