import {
	RADIANS,
	rotation,
	toAngles,
	toVector,
	unrotate,
	wrapYaw,
} from './sphere.js';

// Of a frame's width and height, the share that is not left for overlap.
const OWN_SHARE = 0.72;
const AIM_DEGREES = 3;
const ROLL_DEGREES = 8;
const STEADY_DEGREES = 1;
const STEADY_MS = 350;

const FILM_DIAGONAL_MM = Math.hypot(36, 24);
// On the narrow side of what phones have, since too wide a guess leaves holes.
const TYPICAL_FOV = { 'ultra-wide': 78, wide: 52 };
const BELIEVABLE_FOV = { 'ultra-wide': [65, 110], wide: [35, 75] };

/** The degrees across a side that is `ratio` times as long as one of `fov`. */
const fovOfSide = (fov, ratio) =>
	(2 * Math.atan(ratio * Math.tan((fov * RADIANS) / 2))) / RADIANS;

/**
 * The degrees across a photo's short side: from the focal length in its EXIF
 * (as on 35 mm film) where that fits the kind of lens, else typical for it.
 */
export function fovOfPhoto({ width, height, filmFocalMm }, lensKind) {
	const shortShare = Math.min(width, height) / Math.hypot(width, height);
	const halfSideMm = (shortShare * FILM_DIAGONAL_MM) / 2;
	const stated = (2 * Math.atan(halfSideMm / filmFocalMm)) / RADIANS;
	const [least, most] = BELIEVABLE_FOV[lensKind];
	if (stated >= least && stated <= most) return stated;
	// Typical is for 4:3. A longer picture is cut from the same sensor.
	const shape = Math.min(width, height) / Math.max(width, height);
	return fovOfSide(TYPICAL_FOV[lensKind], Math.min(1, shape / 0.75));
}

/**
 * Where to aim, in order, so that photos of this shape cover the sphere:
 * rings from the horizon up, the ceiling, then down to the floor.
 */
export function planTargets({ width, height, fov }) {
	const [across, upward] = [width, height].map(side =>
		fovOfSide(fov, side / Math.min(width, height)),
	);
	// The pole photos may be turned any way, so only their short side counts.
	const ringsSpan = 180 - OWN_SHARE * fov;
	const ringCount = Math.ceil(ringsSpan / (OWN_SHARE * upward));
	const ringHeight = ringsSpan / ringCount;

	const ring = pitch => {
		// A ring is longest, and its photos narrowest, nearest the horizon.
		const edge = Math.max(0, Math.abs(pitch) - ringHeight / 2) * RADIANS;
		const count = Math.ceil((360 * Math.cos(edge)) / (OWN_SHARE * across));
		return Array.from({ length: count }, (_, i) => ({
			yaw: wrapYaw((360 * i) / count),
			pitch,
		}));
	};
	const pitches = Array.from(
		{ length: ringCount },
		(_, i) => (i - (ringCount - 1) / 2) * ringHeight,
	);
	const below = pitches.filter(pitch => pitch < 0).reverse();
	return [
		...pitches.filter(pitch => pitch >= 0).flatMap(ring),
		{ yaw: 0, pitch: 90 },
		...below.flatMap(ring),
		{ yaw: 0, pitch: -90 },
	];
}

/**
 * How a camera (`cameraAttitude`) stands to a target. `right` and `up` are the
 * degrees to it on the screen; `advice` is the next thing to do about it.
 * `heading` is the sensor's yaw for the capture's yaw 0, and `screenAngle` is
 * how the screen was turned when the targets were planned.
 */
export function aimAt(target, attitude, { heading, screenAngle }) {
	const { yaw, pitch, roll } = attitude;
	const goal = { yaw: target.yaw + heading, pitch: target.pitch };
	const seen = toAngles(unrotate(attitude.rotation, toVector(goal)));
	const isPole = Math.abs(target.pitch) === 90;
	const place = { right: seen.yaw, up: seen.pitch };
	if (Math.hypot(seen.yaw, seen.pitch) <= AIM_DEGREES) {
		if (isPole) return { ...place, advice: 'hold' };
		if ((attitude.screenAngle - screenAngle) % 180 !== 0) {
			return { ...place, advice: 'rotate' };
		}
		const isUpright = Math.abs(roll) <= ROLL_DEGREES;
		return { ...place, advice: isUpright ? 'hold' : 'straighten' };
	}
	// A person turns about the vertical and tilts, whatever the screen shows.
	const turn = isPole ? 0 : wrapYaw(goal.yaw - yaw);
	const tilt = goal.pitch - pitch;
	const sideways = Math.abs(turn) * Math.cos(goal.pitch * RADIANS);
	if (sideways > Math.abs(tilt)) {
		return { ...place, advice: turn > 0 ? 'right' : 'left' };
	}
	return { ...place, advice: tilt > 0 ? 'up' : 'down' };
}

/** An attitude as the stitcher's `{yaw, pitch, roll}`, with yaw 0 at `heading`. */
export function poseOf({ yaw, pitch, rotation: turn }, heading) {
	// Straight up or down, yaw is arbitrary, and the roll must make up for it.
	const right = [turn[0], turn[3], turn[6]];
	const [x, y] = unrotate(rotation({ yaw, pitch }), right);
	const roll = Math.atan2(-y, x) / RADIANS;
	return { yaw: wrapYaw(yaw - heading), pitch, roll };
}

/** The angle of the turn between two attitudes, about whatever axis. */
export function degreesBetween(a, b) {
	const trace = a.rotation.reduce((sum, v, i) => sum + v * b.rotation[i], 0);
	return Math.acos(Math.max(-1, Math.min(1, (trace - 1) / 2))) / RADIANS;
}

/** Gives `(attitude, nowMs) => how much of the wait for stillness is over`, 0 to 1. */
export function watchSteadiness() {
	let rest = null;
	return (attitude, now) => {
		if (!rest || degreesBetween(rest.attitude, attitude) > STEADY_DEGREES) {
			rest = { attitude, since: now };
		}
		return Math.min(1, (now - rest.since) / STEADY_MS);
	};
}
