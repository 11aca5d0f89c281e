import { RADIANS } from './sphere.js';

export const STILL_ASPECT = 4 / 3;

/** Past this, upright verticals stretch the picture too much to be of use. */
export const STEEPEST_STILL = 40;

const WIDEST_STILL = 4096;

/**
 * A listing photo of the levelled view `{yaw, pitch, fov}`. As with a shift
 * lens, the camera stays level and the frame slides up or down by `shift`,
 * which keeps verticals upright. It has as many pixels as the photo has there.
 */
export function stillFrame({ widthPx }, { yaw, pitch, fov }) {
	const halfHeight = Math.tan((fov * RADIANS) / 2);
	const halfWidth = halfHeight * STILL_ASPECT;
	const pixels = (widthPx * Math.atan(halfWidth)) / Math.PI;
	const width = 4 * Math.round(Math.min(WIDEST_STILL, pixels) / 4);
	return {
		yaw,
		shift: Math.tan(pitch * RADIANS),
		halfWidth,
		halfHeight,
		width,
		height: Math.round(width / STILL_ASPECT),
	};
}
