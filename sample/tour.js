import { createHash } from 'node:crypto';
import { toAngles, wrapYaw } from '@tours/core/sphere';
import { subtract } from './geometry/vectors.js';
import { footprint, links, scenes, startScene, storeys } from './plan.js';

// A hotspot floats this far below the lens that it leads to.
const HOTSPOT_DROP = 0.6;
const MAP_MARGIN = 0.5;

const idOf = name =>
	createHash('sha256')
		.update(name)
		.digest('hex')
		.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

const rounded = value => Math.round(value * 1000) / 1000;
const sceneOf = key => scenes.find(scene => scene.key === key);

function directionTo(point, { position, heading }) {
	const [east, north, up] = subtract(point, position);
	const { yaw, pitch } = toAngles([east, up, north]);
	return { yaw: rounded(wrapYaw(yaw - heading)), pitch: rounded(pitch) };
}

function pinOf({ position: [x, y] }) {
	const side = footprint.width - 2 * MAP_MARGIN;
	return {
		mapX: rounded(0.5 + (x - footprint.width / 2) / side),
		mapY: rounded(0.5 - (y - footprint.depth / 2) / side),
	};
}

const hotspotsOf = ({ between, steps }) =>
	[between, between.toReversed()].map(([from, to], end) => ({
		id: idOf(`${from} to ${to}`),
		sceneId: idOf(from),
		targetSceneId: idOf(to),
		...directionTo(
			steps?.[end] ?? subtract(sceneOf(to).position, [0, 0, HOTSPOT_DROP]),
			sceneOf(from),
		),
	}));

/** `photos` holds each scene's `{imageHash, widthPx, heightPx}` by its key. */
export function sampleRecords(photos) {
	const tourId = idOf('tour');
	const entriesOf = (type, records) =>
		records.map(record => ({ type, record }));
	return {
		tour: {
			id: tourId,
			propertyId: idOf('property'),
			title: 'Lake House',
			startSceneId: idOf(startScene),
			isSample: true,
		},
		entries: [
			...entriesOf(
				'floor',
				storeys.map((name, order) => ({ id: idOf(name), tourId, name, order })),
			),
			...entriesOf(
				'scene',
				scenes.map((scene, order) => ({
					id: idOf(scene.key),
					tourId,
					floorId: idOf(storeys[scene.storey]),
					name: scene.name,
					order,
					source: 'import',
					localPath: `${scene.key}.jpg`,
					...photos[scene.key],
					...pinOf(scene),
					initialYaw: wrapYaw(scene.opensAt - scene.heading),
				})),
			),
			...entriesOf('hotspot', links.flatMap(hotspotsOf)),
		],
	};
}
