/** Brings an angle in radians into -π..π. */
export const wrap = angle =>
	angle - 2 * Math.PI * Math.round(angle / 2 / Math.PI);

/** How far two poses differ, in radians, at the end where they differ more. */
export const poseGap = (a, b) =>
	Math.max(
		Math.abs(wrap(a.direction - b.direction)),
		Math.abs(wrap(a.direction + a.heading - b.direction - b.heading)),
	);

/** How far an angle is from the nearest quarter-turn. */
export const offWalls = angle => wrap(4 * angle) / 4;

/** Where each camera sees the other, in its own room's frame. */
export const yawsOf = ({ direction, heading }) => [
	direction,
	direction + heading + Math.PI,
];
