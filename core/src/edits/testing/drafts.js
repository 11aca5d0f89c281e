import { randomUUID } from 'node:crypto';
import { parseRecord } from '../../records.js';
import { Draft } from '../Draft.js';
import { addHotspots } from '../hotspots.js';
import { addScenes } from '../scenes.js';

export const photo = {
	source: 'import',
	imageHash: 'a'.repeat(64),
	widthPx: 4000,
	heightPx: 2000,
};

/** A one-floor tour in memory. Like the app, it refuses an invalid record. */
export function emptyDraft() {
	const tourId = randomUUID();
	const draft = new Draft(tourId, entries => {
		for (const { type, record } of entries) parseRecord(type, record);
		draft.receive(entries);
	});
	draft.receive([
		{
			type: 'tour',
			record: { id: tourId, propertyId: randomUUID(), title: 'Tour' },
		},
		{
			type: 'floor',
			record: { id: randomUUID(), tourId, name: 'Ground', order: 0 },
		},
	]);
	return draft;
}

/**
 * `rooms` are names, with "Floor/" before those on a new floor, and `links`
 * are `[from, to, yaw]`. `id(name)` gives a scene's id.
 */
export async function draftOf(rooms, links = []) {
	const draft = emptyDraft();
	const scenes = rooms.map(room => {
		const [name, newFloorName] = room.split('/').reverse();
		return { ...photo, name, newFloorName };
	});
	await draft.apply(addScenes, { scenes });
	const ids = new Map(draft.contents.scenes.map(({ name, id }) => [name, id]));
	const id = name => ids.get(name);
	const hotspots = links.map(([from, to, yaw = 0]) => ({
		sceneId: id(from),
		targetSceneId: id(to),
		yaw,
		pitch: -10,
	}));
	await draft.apply(addHotspots, { hotspots });
	return { draft, id };
}
