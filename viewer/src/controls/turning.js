import { imageToLevel, wrapYaw } from '@tours/core/sphere';
import { prefersStillness } from '../stage/stage.js';

const TURN_MS = 350;

/** Turns the short way round to `target`, then calls `onDone`. */
export function turnTo(stage, target, { ms = TURN_MS, onDone } = {}) {
	const from = stage.view;
	const to = { ...from, ...target };
	const start = performance.now();
	stage.move(now => {
		const time = prefersStillness() ? 1 : Math.min(1, (now - start) / ms);
		const share = time * time * (3 - 2 * time);
		stage.look({
			yaw: from.yaw + wrapYaw(to.yaw - from.yaw) * share,
			pitch: from.pitch + (to.pitch - from.pitch) * share,
		});
		if (time === 1 && onDone) queueMicrotask(onDone);
		return time < 1;
	});
}

export const face = (stage, point) =>
	turnTo(stage, imageToLevel(point, stage.scene));

export const walk = (stage, { targetSceneId, arrivalYaw }) =>
	stage.go(targetSceneId, { yaw: arrivalYaw }, true);
