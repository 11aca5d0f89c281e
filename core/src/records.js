import { z } from 'zod';
import {
	id,
	parseOrRefuse,
	requiredText,
	sha256Hex,
	text,
	time,
} from './fields.js';
import { limits } from './limits.js';
import { RuleError } from './RuleError.js';

const between = (min, max) => z.number().min(min).max(max);
const yaw = between(-180, 180);
const pitch = between(-90, 90);
const pixels = z.int().positive().max(limits.maxImageWidth);
const name = requiredText('Name', limits.nameLength);
const title = requiredText('Title', limits.nameLength);

const record = shape =>
	z.object({
		id,
		...shape,
		createdAt: time.nullish(),
		updatedAt: time.nullish(),
		deletedAt: time.nullish(),
	});

const leadsElsewhere = [
	({ sceneId, targetSceneId }) => sceneId !== targetSceneId,
	{ path: ['targetSceneId'], error: 'A hotspot must lead to another scene.' },
];

export const propertyFields = z.object({
	name,
	address: text('Address', limits.addressLength).nullish(),
	notes: text('Notes', limits.notesLength).nullish(),
});

/** The fields that a device may write, parents before children. */
export const recordSchemas = {
	property: record(propertyFields.shape),
	tour: record({
		propertyId: id,
		title,
		startSceneId: id.nullish(),
		showAddress: z.boolean().nullish(),
		// The radius of the disc over the tripod, in degrees.
		tripodCover: between(1, 60).nullish(),
	}),
	floor: record({
		tourId: id,
		name,
		order: z.int(),
		planHash: sha256Hex.nullish(),
		planWidthPx: pixels.nullish(),
		planHeightPx: pixels.nullish(),
	}),
	scene: record({
		tourId: id,
		floorId: id,
		name,
		widthPx: pixels,
		heightPx: pixels,
		source: z.enum(['import', 'phone', 'osc']),
		mapX: between(0, 1),
		mapY: between(0, 1),
		initialYaw: z.number(),
		// Fractional, so that moving one scene writes one record.
		order: z.number().nullish(),
		imageHash: sha256Hex.nullish(),
		// The camera's tilt, which the viewer undoes while `levelled` is on.
		pitch: pitch.nullish(),
		roll: yaw.nullish(),
		levelled: z.boolean().nullish(),
		// While true, the pin is laid out from the hotspots, not from mapX/mapY.
		autoPin: z.boolean().nullish(),
	}),
	hotspot: record({
		sceneId: id,
		targetSceneId: id,
		yaw,
		pitch,
		label: text('Label', limits.nameLength).nullish(),
	}).refine(...leadsElsewhere),
	blur: record({ sceneId: id, yaw, pitch, radius: between(0.5, 45) }),
	label: record({
		sceneId: id,
		yaw,
		pitch,
		title,
		text: text('Text', limits.labelTextLength).nullish(),
	}),
	// A suggested link that the user turned down.
	dismissal: record({ sceneId: id, targetSceneId: id }).refine(
		...leadsElsewhere,
	),
};

export const recordTypes = Object.keys(recordSchemas);

/** The records that each type points at. The first is its parent. */
export const references = {
	property: {},
	tour: { propertyId: 'property' },
	floor: { tourId: 'tour' },
	scene: { tourId: 'tour', floorId: 'floor' },
	hotspot: { sceneId: 'scene', targetSceneId: 'scene' },
	blur: { sceneId: 'scene' },
	label: { sceneId: 'scene' },
	dismissal: { sceneId: 'scene', targetSceneId: 'scene' },
};

/** Set by the server alone. Changing one does not move `updatedAt`. */
export const serverFields = [
	'ownerId',
	'remoteKey',
	'publishState',
	'publicSlug',
	'publishedAt',
	'publishedFingerprint',
];

/** Returns only the fields that a device may write, or throws a RuleError. */
export function parseRecord(type, input) {
	if (!recordTypes.includes(type)) {
		throw new RuleError('unknown_type', `There is no record type "${type}".`);
	}
	return parseOrRefuse(recordSchemas[type], input, 'invalid_record');
}

/** An edit's time: always later than the version it changes. */
export const stampAfter = (previous, nowMs) =>
	new Date(
		Math.max(nowMs, previous ? Date.parse(previous.updatedAt) + 1 : 0),
	).toISOString();

/** The SHA-256 of a scene's photo or a floor's plan, which names its file. */
export const imageKeyOf = (type, owner) =>
	(type === 'floor' ? owner.planHash : (owner.imageHash ?? owner.remoteKey)) ??
	null;
