import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { imageKeyOf, recordSchemas } from './records.js';

const bookkeeping = ['createdAt', 'updatedAt', 'deletedAt', 'imageHash'];

const valuesOf = (type, records) => {
	const fields = Object.keys(recordSchemas[type].shape).filter(
		field => !bookkeeping.includes(field),
	);
	return records.map(record => [
		...fields.map(field => record[field] ?? null),
		imageKeyOf(type, record),
	]);
};

/**
 * Names everything that a visitor would see. It is taken from the records,
 * not from tour.json, whose trigonometry may differ between engines.
 */
export const tourFingerprint = (contents, property) =>
	bytesToHex(
		sha256(
			JSON.stringify([
				contents.tour.showAddress ? (property.address ?? '') : '',
				valuesOf('tour', [contents.tour]),
				valuesOf('floor', contents.floors),
				valuesOf('scene', contents.scenes),
				valuesOf('hotspot', contents.hotspots),
				valuesOf('blur', contents.blurs),
				valuesOf('label', contents.labels),
			]),
		),
	);
