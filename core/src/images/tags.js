import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import ExifReader from 'exifreader';
import { wrapYaw } from '../sphere.js';
import { viewOf } from './bytes.js';

export const MOST_CHUNKS = 1000;
export const MOST_METADATA_BYTES = 256 * 1024;

// Hermes and Node have no XML parser of their own.
const domParser = new DOMParser({ onError: onErrorStopParsing });

const includeTags = {
	file: true,
	exif: [
		'Orientation',
		'DateTimeOriginal',
		'SubSecTimeOriginal',
		'OffsetTimeOriginal',
	],
	xmp: true,
};

/** EXIF and XMP by group. Damaged tags do not spoil a good picture. */
export function readTags(bytes) {
	try {
		return ExifReader.loadView(viewOf(bytes), {
			expanded: true,
			domParser,
			includeTags,
		});
	} catch {
		return {};
	}
}

const heifTurns = { 90: 8, 180: 3, 270: 6 };

/** The EXIF orientation, 1 to 8. HEIF has a rotation of its own instead. */
export function orientationOf({ exif, file }, format) {
	if (['heic', 'avif'].includes(format)) {
		return heifTurns[file?.Rotation?.value] ?? 1;
	}
	const value = exif?.Orientation?.value;
	return Number.isInteger(value) && value >= 1 && value <= 8 ? value : 1;
}

function exifTimeOf({
	DateTimeOriginal,
	SubSecTimeOriginal,
	OffsetTimeOriginal,
}) {
	const part = (tag, pattern) => pattern.exec(tag?.description ?? '') ?? [];
	const [, year, month, day, time] = part(
		DateTimeOriginal,
		/^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/,
	);
	const [fraction = ''] = part(SubSecTimeOriginal, /^\d{1,3}/);
	const [zone = ''] = part(OffsetTimeOriginal, /^[+-]\d\d:\d\d$/);
	return `${year}-${month}-${day}T${time}.${fraction.padEnd(3, '0')}${zone}`;
}

/** When the photo was taken, or null. A time with no zone is read as local. */
export function captureTimeOf({ exif = {}, xmp = {} }) {
	const time = [
		exifTimeOf(exif),
		xmp.DateTimeOriginal?.value,
		xmp.FirstPhotoDate?.value,
		xmp.CreateDate?.value,
	]
		.filter(text => /^\d{4}-\d\d-\d\dT/.test(text))
		.map(text => Date.parse(text))
		.find(Number.isFinite);
	return time === undefined ? null : new Date(time).toISOString();
}

function numberOf(tag) {
	const value = Number.parseFloat(tag?.description);
	return Number.isFinite(value) ? value : undefined;
}

function angleOf(tag) {
	const value = numberOf(tag);
	return Math.abs(value) <= 360 ? value : undefined;
}

// Adding 0 turns -0 into 0.
const tidy = angle => Math.round(wrapYaw(angle) * 1000) / 1000 + 0;

/** The camera's tilt and the opening view, from GPano. */
export function poseOf({ xmp = {} }) {
	const pitch = tidy(angleOf(xmp.PosePitchDegrees) ?? 0);
	const heading = angleOf(xmp.PoseHeadingDegrees) ?? 0;
	return {
		pitch: Math.abs(pitch) <= 90 ? pitch : 0,
		roll: tidy(angleOf(xmp.PoseRollDegrees) ?? 0),
		initialYaw: tidy(
			(angleOf(xmp.InitialViewHeadingDegrees) ?? heading) - heading,
		),
	};
}

/**
 * How many degrees of the sphere GPano says the picture covers, or null.
 * The sizes go stale on resizing, so they count only as ratios, and only
 * while they still have the picture's shape.
 */
export function coverageOf({ xmp = {} }, { width, height }) {
	const [cropWidth, cropHeight, fullWidth] = [
		xmp.CroppedAreaImageWidthPixels,
		xmp.CroppedAreaImageHeightPixels,
		xmp.FullPanoWidthPixels,
	].map(numberOf);
	const reshaping = cropWidth / cropHeight / (width / height);
	if (!(Math.abs(reshaping - 1) < 0.02 && fullWidth > 0)) return null;
	return {
		across: Math.round((360 * cropWidth) / fullWidth),
		upward: Math.round((360 * cropHeight) / fullWidth),
	};
}
