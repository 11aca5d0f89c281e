import { Draft } from '@tours/core/edits/Draft';
import { addFloor, deleteFloor, renameFloor } from '@tours/core/edits/floors';
import {
	addHotspots,
	deleteHotspots,
	moveHotspot,
} from '@tours/core/edits/hotspots';
import {
	addScenes,
	deleteScene,
	moveScene,
	renameScene,
	setStartScene,
} from '@tours/core/edits/scenes';
import { deleteTour, renameTour, restoreTour } from '@tours/core/edits/tour';
import { RuleError } from '@tours/core/RuleError';
import { make } from '../../../server/testing/records';

const tourEdits = [
	...[addScenes, addScenes, addScenes, renameScene, renameScene, moveScene],
	...[deleteScene, deleteScene, setStartScene, addFloor, renameFloor],
	...[deleteFloor, addHotspots, addHotspots, moveHotspot, deleteHotspots],
	...[renameTour, deleteTour, restoreTour, 'undo', 'undo', 'undo', 'redo'],
];

// One set of arguments, from which each edit takes what it needs.
function argumentsFor({ floors, scenes, hotspots }, { pick, now }) {
	const name = `Named at ${now}`;
	const [floorId, sceneId, targetSceneId, hotspotId] = [
		floors,
		scenes,
		scenes,
		hotspots,
	].map(records => pick(records)?.id);
	const point = { yaw: now % 180, pitch: 0 };
	const photo = { source: 'import', widthPx: 2000, heightPx: 1000 };
	return {
		...{ name, title: name, floorId, sceneId, hotspotId, ...point },
		scenes: [{ name, floorId, initialYaw: 0, ...photo }],
		hotspots: [{ sceneId, targetSceneId, ...point }],
		hotspotIds: [hotspotId],
	};
}

export function newProperty() {
	const property = make.property();
	const tour = make.tour(property);
	return Object.entries({ property, tour, floor: make.floor(tour) }).map(
		([type, record]) => ({ type, record }),
	);
}

/** Makes one edit that a user of this device could make, through `save`. */
export async function randomEdit(world, device, save) {
	const { records } = device;
	const tour = world.pick(await records.ofType('tour'));
	const property = tour && (await records.get('property', tour.propertyId));
	const chance = world.random();
	if (!property || chance < 0.03) return save(newProperty());
	if (chance < 0.15) {
		const deletedAt =
			chance < 0.07 ? new Date(records.now()).toISOString() : null;
		const record = { ...property, name: `Named at ${world.now}`, deletedAt };
		return save([{ type: 'property', record }]);
	}

	device.drafts ??= {};
	const draft = (device.drafts[tour.id] ??= new Draft(tour.id));
	draft.save = async entries => draft.receive(await save(entries));
	draft.receive(await records.ofTour(tour.id));
	if (draft.contents.floors.length === 0) return;
	const edit = world.pick(tourEdits);
	try {
		if (typeof edit === 'string') await draft[edit]();
		else await draft.apply(edit, argumentsFor(draft.contents, world));
	} catch (error) {
		if (!(error instanceof RuleError)) throw error;
	}
}
