import {
	RADIANS,
	rotate,
	rotation,
	toAngles,
	toVector,
	unrotate,
	wrapYaw,
} from '@tours/core/sphere';

export const tangentOf = fov => Math.tan((fov * RADIANS) / 2);
export const fovOf = tangent => (2 * Math.atan(tangent)) / RADIANS;
export const clamp = (value, low, high) => Math.max(low, Math.min(high, value));

/** Half the opening view on a plane at distance 1: 100° across, 85° down. */
export const OPENING = { x: tangentOf(100), y: tangentOf(85) };
// Degrees. Any more, and the screen could reach past an arrival view's margin.
const OPENING_SLACK = 0.1;
const WIDEST = tangentOf(110);
const ALWAYS_REACHABLE = tangentOf(30);
const MOST_POINTS_PER_PHOTO_PIXEL = 1.5;

export const openingFov = ({ width, height }) =>
	fovOf(Math.min(OPENING.y, (OPENING.x * height) / width));

/** Limits the angle on the screen's longer side, and zoom by the photo. */
export function limitView({ yaw, pitch, fov }, { width, height }, scene) {
	const closestFocal =
		(MOST_POINTS_PER_PHOTO_PIXEL * scene.width) / (2 * Math.PI);
	return {
		yaw: wrapYaw(yaw),
		pitch: clamp(pitch, -90, 90),
		fov: clamp(
			fov,
			fovOf(Math.min(ALWAYS_REACHABLE, height / 2 / closestFocal)),
			fovOf(WIDEST * Math.min(1, height / width)),
		),
	};
}

/**
 * The one transform between a scene's image and the screen, shared by picture
 * and markers. `fov` is vertical. Screen positions run from -1 to 1, y up.
 */
export function createCamera(scene, view, screen) {
	const tilt = rotation({ pitch: scene.pitch, roll: scene.roll });
	const eye = rotation(view);
	const y = tangentOf(view.fov);
	const x = (y * screen.width) / screen.height;
	return {
		scene,
		view,
		tilt,
		eye,
		x,
		y,
		/** Device pixels a radian at the screen's centre. */
		density: (screen.height * screen.ratio) / 2 / y,
		isOpening: Math.abs(view.fov - openingFov(screen)) < OPENING_SLACK,
		pointAt: (across, up) =>
			toAngles(unrotate(tilt, rotate(eye, [across * x, up * y, 1]))),
		/** A point behind the camera lies at infinity. */
		positionOf(point) {
			const [right, up, ahead] = unrotate(eye, rotate(tilt, toVector(point)));
			return ahead > 0
				? [right / ahead / x, up / ahead / y]
				: [Infinity, Infinity];
		},
	};
}
