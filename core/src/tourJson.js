import { bySceneId } from './contents.js';
import { layOutMap } from './mapLayout.js';
import { imageKeyOf } from './records.js';
import { RuleError } from './RuleError.js';
import { imageToLevel, tiltOf, wrapYaw } from './sphere.js';

export const TOUR_JSON_VERSION = 1;

const rounded = value => Math.round(value * 1000) / 1000;
const pointOf = ({ id, yaw, pitch }) => ({
	id,
	yaw: rounded(yaw),
	pitch: rounded(pitch),
});

export function requireScenes({ scenes }) {
	if (scenes.length > 0) return;
	throw new RuleError('no_scenes', 'Add at least one scene first.');
}

/**
 * The tour as the viewer reads it, in the app, on the web and in a ZIP.
 * It holds nothing private. `image` is a key that a picture source resolves.
 */
export function describeTour(contents, property) {
	const { tour, floors, scenes } = contents;
	const pins = layOutMap(contents);
	const sceneById = new Map(scenes.map(scene => [scene.id, scene]));
	const storeyOf = new Map(floors.map((floor, index) => [floor.id, index]));
	const hotspotsOf = bySceneId(contents.hotspots);
	const labelsOf = bySceneId(contents.labels);
	const blursOf = bySceneId(contents.blurs);

	const describeHotspot = (hotspot, scene) => {
		const target = sceneById.get(hotspot.targetSceneId);
		const climb = storeyOf.get(target.floorId) - storeyOf.get(scene.floorId);
		const wayBack = hotspotsOf
			.get(target.id)
			?.find(({ targetSceneId }) => targetSceneId === scene.id);
		const arrivalYaw = wayBack
			? imageToLevel(wayBack, tiltOf(target)).yaw + 180
			: target.initialYaw;
		return {
			...pointOf(hotspot),
			targetSceneId: target.id,
			label: hotspot.label || null,
			stairs: climb === 0 ? null : climb > 0 ? 'up' : 'down',
			arrivalYaw: rounded(wrapYaw(arrivalYaw)),
		};
	};

	const describeScene = scene => ({
		id: scene.id,
		name: scene.name,
		floorId: scene.floorId,
		image: imageKeyOf('scene', scene),
		width: scene.widthPx,
		height: scene.heightPx,
		...tiltOf(scene),
		initialYaw: rounded(wrapYaw(scene.initialYaw)),
		mapX: rounded(pins.get(scene.id).x),
		mapY: rounded(pins.get(scene.id).y),
		mapHeading: rounded(pins.get(scene.id).heading),
		hotspots: (hotspotsOf.get(scene.id) ?? []).map(hotspot =>
			describeHotspot(hotspot, scene),
		),
		labels: (labelsOf.get(scene.id) ?? []).map(label => ({
			...pointOf(label),
			title: label.title,
			text: label.text ?? '',
		})),
		blurs: (blursOf.get(scene.id) ?? []).map(blur => ({
			...pointOf(blur),
			radius: blur.radius,
		})),
	});

	return {
		version: TOUR_JSON_VERSION,
		title: tour.title,
		address: (tour.showAddress && property?.address) || null,
		startSceneId: contents.startSceneId,
		tripodCover: tour.tripodCover ?? null,
		floors: floors.map(floor => ({
			id: floor.id,
			name: floor.name,
			plan: floor.planHash
				? {
						image: floor.planHash,
						width: floor.planWidthPx,
						height: floor.planHeightPx,
					}
				: null,
		})),
		scenes: scenes.map(describeScene),
	};
}
