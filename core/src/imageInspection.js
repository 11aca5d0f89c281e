// The verdict on an image, from its headers and its last bytes. Nothing is
// decoded. A source is `{size, read: async (position, length) => Uint8Array}`.
import { cutShort, damaged } from './images/bytes.js';
import { avif, heic } from './images/heif.js';
import { jpeg } from './images/jpeg.js';
import { png } from './images/png.js';
import {
	captureTimeOf,
	coverageOf,
	orientationOf,
	poseOf,
	readTags,
} from './images/tags.js';
import { webp } from './images/webp.js';
import { limits } from './limits.js';
import { RuleError } from './RuleError.js';

const formats = [jpeg, png, webp, heic, avif];
const SIGNATURE_BYTES = 12;
const LEAST_DEGREES_ACROSS = 356;

export const bytesSource = bytes => ({
	size: bytes.length,
	read: async (position, length) => bytes.subarray(position, position + length),
});

async function open(source) {
	if (source.size === 0) {
		throw new RuleError('image_unreadable', 'This file is empty.');
	}
	const head = await source.read(0, Math.min(source.size, SIGNATURE_BYTES));
	const reader = formats.find(({ matches }) => matches(head));
	if (!reader) {
		throw new RuleError(
			'image_unreadable',
			'This is not a JPEG, PNG, WebP or HEIC image.',
		);
	}
	const { format } = reader;
	const opened = await reader.open(source);
	const tags = readTags(opened.metadata);
	const stored = [
		opened.width ?? tags.file?.['Image Width']?.value,
		opened.height ?? tags.file?.['Image Height']?.value,
	];
	if (!stored.every(side => side > 0)) throw damaged();
	const orientation = orientationOf(tags, format);
	const [width, height] = orientation >= 5 ? stored.reverse() : stored;
	return {
		header: { format, width, height, orientation },
		tags,
		isWhole: opened.isWhole,
	};
}

/** `{format, width, height, orientation}`; the size is after orientation. */
export const readImageHeader = async source => (await open(source)).header;

export const readCaptureTime = async source =>
	captureTimeOf((await open(source)).tags);

export function requireBytesWithinLimit(size) {
	if (size <= limits.maxImageBytes) return;
	const megabytes = Math.ceil(size / 100_000) / 10;
	throw new RuleError(
		'image_too_large',
		`This file is ${megabytes} MB; the most is ${limits.maxImageBytes / 1e6} MB.`,
	);
}

async function openWithinLimits(source) {
	requireBytesWithinLimit(source.size);
	const image = await open(source);
	const { width, height } = image.header;
	if (
		Math.max(width, height) > limits.maxImageWidth ||
		Math.min(width, height) > limits.maxImageHeight
	) {
		throw new RuleError(
			'image_too_many_pixels',
			`This image is ${width}×${height} px; the most is ${limits.maxImageWidth}×${limits.maxImageHeight}.`,
			{ width, height },
		);
	}
	if (!(await image.isWhole())) throw cutShort({ width, height });
	return image;
}

/** The header of any picture that is whole and within the limits. */
export const inspectImage = async source =>
	(await openWithinLimits(source)).header;

function requireSphere({ header: { width, height }, tags }) {
	const refuse = (code, message) => {
		throw new RuleError(code, message, { width, height });
	};
	// In integers: floating point refuses sizes that are exactly 1% off.
	if (Math.abs(width - 2 * height) * 50 > height) {
		refuse(
			'image_ratio',
			`This photo is ${width}×${height} px, an aspect ratio of ${(width / height).toFixed(2)}:1. A 360° photo is 2:1 (±1%).`,
		);
	}
	if (width < limits.minImageWidth) {
		refuse(
			'image_too_small',
			`This photo is ${width} px wide. A 360° photo needs at least ${limits.minImageWidth} px.`,
		);
	}
	const coverage = coverageOf(tags, { width, height });
	if (coverage && coverage.across < LEAST_DEGREES_ACROSS) {
		refuse(
			'image_partial',
			`This is a partial panorama, cropped to ${coverage.across}°×${coverage.upward}°. A scene needs the whole 360°×180°.`,
		);
	}
}

/** The header, pose and capture time of a 360° photo, or a RuleError. */
export async function inspectPanorama(source) {
	const image = await openWithinLimits(source);
	requireSphere(image);
	return {
		...image.header,
		...poseOf(image.tags),
		capturedAt: captureTimeOf(image.tags),
	};
}
