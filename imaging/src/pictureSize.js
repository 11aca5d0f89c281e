import { RuleError } from '@tours/core/RuleError';

export const maxJpegSide = 65535;

/** The largest size of the same shape inside the box, never enlarged. */
export function fitInside({ width, height }, { maxWidth, maxHeight }) {
	const scale = Math.min(1, maxWidth / width, maxHeight / height);
	return {
		width: Math.max(1, Math.round(width * scale)),
		height: Math.max(1, Math.round(height * scale)),
	};
}

/** Fills in what a call to `io.readPixels` left out, and checks its region. */
export function planReading(picture, { width, height, region } = {}) {
	const area = region ?? {
		left: 0,
		top: 0,
		width: picture.width,
		height: picture.height,
	};
	const inside =
		area.left >= 0 &&
		area.top >= 0 &&
		area.left + area.width <= picture.width &&
		area.top + area.height <= picture.height;
	if (!inside) throw new RangeError('The region is outside the picture.');

	const scale = width / area.width || height / area.height || 1;
	return {
		region: area,
		width: width ?? Math.round(area.width * scale),
		height: height ?? Math.round(area.height * scale),
	};
}

export const unreadablePicture = () =>
	new RuleError(
		'unreadable_picture',
		'This picture is damaged, or in a format that this device cannot open.',
	);
