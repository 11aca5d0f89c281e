import { RADIANS, toAngles } from './sphere.js';

// A device quaternion is [x, y, z, w]. It turns the phone's axes (right, top,
// out of the screen) into the world's (two level axes, then up).

function turn([x, y, z, w], [a, b, c]) {
	const [tx, ty, tz] = [y * c - z * b, z * a - x * c, x * b - y * a];
	return [
		a + 2 * (w * tx + y * tz - z * ty),
		b + 2 * (w * ty + z * tx - x * tz),
		c + 2 * (w * tz + x * ty - y * tx),
	];
}

/**
 * Where the back camera looks, in the terms of `sphere.js`. `rotation` is the
 * same pose as a matrix, which stays exact when looking straight up or down.
 * `screenAngle` is how far the phone was turned anticlockwise for its screen.
 */
export function cameraAttitude(quaternion, screenAngle = 0) {
	const cos = Math.cos(screenAngle * RADIANS);
	const sin = Math.sin(screenAngle * RADIANS);
	const [right, up, forward] = [
		[cos, -sin, 0],
		[sin, cos, 0],
		[0, 0, -1],
	].map(axis => {
		const [east, north, above] = turn(quaternion, axis);
		return [east, above, north];
	});
	return {
		quaternion,
		screenAngle,
		...toAngles(forward),
		roll: Math.atan2(-right[1], up[1]) / RADIANS,
		rotation: [0, 1, 2].flatMap(row => [right[row], up[row], forward[row]]),
	};
}

/** From a browser's `deviceorientation` angles (Z, then X, then Y). */
export function quaternionOfOrientation({ alpha, beta, gamma }) {
	const [cz, sz, cx, sx, cy, sy] = [alpha, beta, gamma].flatMap(angle => [
		Math.cos((angle * RADIANS) / 2),
		Math.sin((angle * RADIANS) / 2),
	]);
	return [
		sx * cy * cz - cx * sy * sz,
		cx * sy * cz + sx * cy * sz,
		cx * cy * sz + sx * sy * cz,
		cx * cy * cz - sx * sy * sz,
	];
}

/** How far a roll is from the nearest of upright and sideways. */
export const rollOffSquare = roll => roll - 90 * Math.round(roll / 90);
