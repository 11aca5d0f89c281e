import { z } from 'zod';
import { requiredText } from '../fields.js';
import { limits } from '../limits.js';

export const MEGABYTE = 1_000_000;

const between = (label, min, max) => {
	const error = `${label} must be a number from ${min} to ${max}.`;
	return z.number({ error }).min(min, error).max(max, error);
};
const whole = (label, min, max) =>
	between(label, min, max).int(`${label} must be a whole number.`);
const side = label => whole(label, 100, 8192);

/** Sides are long and short, so that an upright photo is not shrunk more. */
export const presetSchema = z
	.object({
		name: requiredText('Name', limits.nameLength),
		longSide: side('Long side'),
		shortSide: side('Short side'),
		maxMegabytes: between('File size', 0.05, 100).nullish(),
		minLongSide: side('Smallest long side').nullish(),
		minShortSide: side('Smallest short side').nullish(),
		maxPhotos: whole('Most photos', 1, 1000).nullish(),
		frontFirst: z.boolean().nullish(),
	})
	.refine(({ longSide, shortSide }) => shortSide <= longSide, {
		path: ['shortSide'],
		error: 'Short side cannot be more than the long side.',
	});

/** The boards' published advice; `docs/listing-media.md` has the sources. */
export const boardPresets = [
	{
		id: 'canopy',
		name: 'Canopy',
		longSide: 2048,
		shortSide: 1536,
		maxMegabytes: 6,
	},
	{
		id: 'smartmls',
		name: 'SmartMLS',
		longSide: 1024,
		shortSide: 768,
		maxMegabytes: 20,
		maxPhotos: 40,
	},
	{
		id: 'ranw',
		name: 'RANW',
		longSide: 1280,
		shortSide: 960,
		minLongSide: 1024,
		minShortSide: 768,
	},
	{
		id: 'stellar',
		name: 'Stellar',
		longSide: 2048,
		shortSide: 1536,
		frontFirst: true,
	},
];

/** The size that an upright photo leaves at: never enlarged. */
export function fittedSize({ width, height }, { longSide, shortSide }) {
	const scale = Math.min(
		1,
		longSide / Math.max(width, height),
		shortSide / Math.min(width, height),
	);
	const scaled = length => Math.max(1, Math.round(length * scale));
	return { width: scaled(width), height: scaled(height) };
}

export function isBelowMinimum(photo, preset) {
	const { width, height } = fittedSize(photo, preset);
	return (
		Math.max(width, height) < (preset.minLongSide ?? 0) ||
		Math.min(width, height) < (preset.minShortSide ?? 0)
	);
}

const QUALITIES = [0.9, 0.8, 0.7];
const SHRINK_STEP = 0.8;

/**
 * The encodings to try, best first, until one fits the byte cap. Below
 * quality 0.7 walls turn blocky, so pixels are given up from there on.
 */
export function* encodingsOf(photo, preset) {
	let size = fittedSize(photo, preset);
	for (const quality of QUALITIES) yield { ...size, quality };
	while (Math.max(size.width, size.height) > 100) {
		const longSide = Math.max(size.width, size.height) * SHRINK_STEP;
		size = fittedSize(photo, { longSide, shortSide: longSide });
		yield { ...size, quality: QUALITIES.at(-1) };
	}
}

export const fitsByteCap = (bytes, { maxMegabytes }) =>
	!maxMegabytes || bytes < maxMegabytes * MEGABYTE;

const showsFront = ({ room, caption }) =>
	/\b(front|facade|façade)\b/i.test(`${room} ${caption}`);

/** What the preset would object to in these photos, in this order. */
export function checkAgainstPreset(photos, preset) {
	const findings = [];
	const small = photos.filter(photo => isBelowMinimum(photo, preset));
	if (small.length > 0) findings.push({ code: 'small', count: small.length });
	if (preset.maxPhotos && photos.length > preset.maxPhotos) {
		findings.push({ code: 'tooMany', count: photos.length });
	}
	if (preset.frontFirst && photos.length > 0 && !showsFront(photos[0])) {
		findings.push({ code: 'frontFirst' });
	}
	return findings;
}
