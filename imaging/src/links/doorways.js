// Relates a pose to the ways out of its two rooms. A room is `{frame, openings}`.
import { toAngles, unrotate } from '@tours/core/sphere';
import { wrap, yawsOf } from './angles.js';

// How far from the line between two cameras their door usually is, in radians.
const DOOR_SPREAD = 0.15;
const MOST_LEAN = 0.3;
const UNSEEN_DOOR = 0.05;

/** The `mean` of a room's openings around `yaw`, and their `middle`. */
function openingsAround({ openings }, yaw) {
	let [nearness, total, moment] = [0, 0, 0];
	openings.forEach((opening, sector) => {
		const off = wrap((2 * Math.PI * sector) / openings.length - yaw);
		if (Math.abs(off) > 3 * DOOR_SPREAD) return;
		const near = Math.exp(-((off / DOOR_SPREAD) ** 2) / 2);
		nearness += near;
		total += near * (opening + UNSEEN_DOOR);
		moment += near * (opening + UNSEEN_DOOR) * off;
	});
	return { mean: total / nearness, middle: yaw + moment / total };
}

/** Above 0 if the line between the cameras leaves both rooms where a door seems to be. */
export function opennessOf(pose, ends) {
	const [atA, atB] = yawsOf(pose).map(
		(yaw, end) => openingsAround(ends[end], yaw).mean,
	);
	return Math.log(atA * atB);
}

/**
 * A pose's two hotspots, each in its image's frame. People put one at about waist
 * height, and on the door more than on the camera behind it.
 */
export function pointsOf(pose, ends) {
	const { distance, climb = 0, lean = [0, 0] } = pose;
	const dip = Math.min(0.45, Math.max(0.1, 0.4 / distance));
	return yawsOf(pose).map((yaw, end) => {
		const leaning = yaw + MOST_LEAN * Math.tanh(lean[end] / 2 / MOST_LEAN);
		const { middle } = openingsAround(ends[end], leaning);
		const rise = (end === 0 ? climb : -climb) - dip;
		return toAngles(
			unrotate(ends[end].frame, [Math.sin(middle), rise, Math.cos(middle)]),
		);
	});
}
