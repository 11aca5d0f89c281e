import { boardPresets } from '@tours/core/media/presets';
import { when } from 'mobx';
import { MediaStore } from '@/store/MediaStore';
import { PresetStore } from '@/store/PresetStore';
import { PropertyStore } from '@/store/PropertyStore';
import { PublishQueueStore } from '@/store/PublishQueueStore';
import { ShotStore } from '@/store/ShotStore';
import { TourListStore } from '@/store/TourListStore';

/**
 * What no backup holds: `{media, others}`. Each of the others is
 * `{kind, count}`, with its `tour` and `property` names where it has them.
 */
export async function readDeviceOnly(workspace) {
	const properties = workspace.store(PropertyStore);
	const presets = workspace.store(PresetStore);
	const inTours = await workspace.database.all(
		`SELECT 'scenes' AS kind, tour_id AS tourId, count(*) AS count
		FROM pending_scenes GROUP BY tour_id
		UNION ALL
		SELECT 'capture', replace(name, 'phoneCapture/', ''),
			json_array_length(value, '$.shots')
		FROM settings WHERE name LIKE 'phoneCapture/%'`,
	);
	for (const tourId of workspace.store(PublishQueueStore).tourIds) {
		inTours.push({ kind: 'publish', tourId, count: 1 });
	}
	await when(() => presets.isLoaded);

	const others = [
		// What a deleted tour held was given up with it.
		...inTours.flatMap(({ kind, tourId, count }) => {
			const tour = workspace.store(TourListStore).get(tourId);
			if (!tour) return [];
			const property = properties.get(tour.propertyId).name;
			return { kind, count, tour: tour.title, property };
		}),
		...properties.all.map(({ id, name }) => ({
			kind: 'shots',
			count: workspace.store(ShotStore, id).unsaved.length,
			property: name,
		})),
		{ kind: 'presets', count: presets.all.filter(isOwnPreset).length },
	];
	return {
		media: await workspace.store(MediaStore).countAll(),
		others: others.filter(({ count }) => count > 0),
	};
}

function isOwnPreset(preset) {
	const given = boardPresets.find(({ id }) => id === preset.id) ?? {};
	const fields = Object.keys({ ...given, ...preset });
	return fields.some(
		field => (preset[field] || null) !== (given[field] || null),
	);
}
