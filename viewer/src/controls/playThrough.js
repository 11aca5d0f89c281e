import { imageToLevel } from '@tours/core/sphere';
import { prefersStillness } from '../stage/stage.js';
import { icon, toggleButton } from './dom.js';
import { routeThrough } from './route.js';
import { turnTo, walk } from './turning.js';
import { words } from './words.js';

const LOOK_MS = 7000;
const DEGREES_A_SECOND = 14;
const TO_DOOR_MS = 1400;
const NOT_THERE_YET = ['waiting', 'failed', 'stepping'];

/** Looks round each room and walks on, until the last or the first touch. */
export function playButton(stage) {
	let route = null;
	let isStepping = false;

	function setRoute(value) {
		route = value;
		set(Boolean(route));
		button.replaceChildren(icon(route ? 'pause' : 'play'));
	}

	function stop() {
		if (!route) return;
		setRoute(null);
		stage.move(null);
	}

	function step(go) {
		if (!route) return;
		isStepping = true;
		go();
		isStepping = false;
		lookRound();
	}

	function moveOn() {
		const nextId = route?.shift();
		if (!nextId) return stop();
		const door = stage.scene.hotspots.find(
			each => each.targetSceneId === nextId,
		);
		if (!door) return step(() => stage.go(nextId));
		const { yaw } = imageToLevel(door, stage.scene);
		const onDone = () => step(() => walk(stage, door));
		turnTo(stage, { yaw, pitch: 0 }, { ms: TO_DOOR_MS, onDone });
	}

	function lookRound() {
		let last = performance.now();
		let left = LOOK_MS;
		stage.move(now => {
			// A tab in the background gets no frames, and must not skip a room.
			const elapsed = Math.min(now - last, 1000);
			last = now;
			if (NOT_THERE_YET.includes(stage.element.dataset.status)) return true;
			left -= elapsed;
			if (!prefersStillness()) {
				stage.look({
					yaw: stage.view.yaw + (DEGREES_A_SECOND * elapsed) / 1000,
				});
			}
			if (left <= 0) queueMicrotask(moveOn);
			return left > 0;
		});
	}

	const { button, set } = toggleButton('play', words.play, isOn => {
		if (!isOn) return stop();
		setRoute(routeThrough(stage.tour.scenes, stage.scene.id).slice(1));
		lookRound();
	});
	stage.on('grab', stop);
	stage.on('scene', () => isStepping || stop());
	return button;
}
