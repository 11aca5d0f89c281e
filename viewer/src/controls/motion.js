import { RADIANS, toAngles, wrapYaw } from '@tours/core/sphere';
import { toggleButton } from './dom.js';
import { words } from './words.js';

const SILENCE_MS = 1500;

/** Where the back of the phone points, however the screen is turned. */
export function aimOf({ alpha, beta, gamma }) {
	const [a, b, g] = [alpha, beta, gamma].map(angle => angle * RADIANS);
	const { sin, cos } = Math;
	const east = -cos(a) * sin(g) - sin(a) * sin(b) * cos(g);
	const north = cos(a) * sin(b) * cos(g) - sin(a) * sin(g);
	return toAngles([east, -cos(b) * cos(g), north]);
}

/** Adds the phone's turns to the view, so dragging goes on working. */
export function motionButton(stage, tell) {
	let last, silence;

	function follow(event) {
		if (event.alpha === null) return;
		clearTimeout(silence);
		const aim = aimOf(event);
		const turn = last ? wrapYaw(aim.yaw - last.yaw) : 0;
		stage.look({ yaw: stage.view.yaw + turn, pitch: aim.pitch });
		last = aim;
	}

	function stop() {
		set(false);
		clearTimeout(silence);
		removeEventListener('deviceorientation', follow);
	}

	function giveUp() {
		stop();
		tell(words.noMotion);
	}

	async function start() {
		// iOS asks only during a tap. A frame that may not listen hears nothing.
		const answer =
			await window.DeviceOrientationEvent?.requestPermission?.().catch(
				() => 'denied',
			);
		if (answer === 'denied') return giveUp();
		set(true);
		last = null;
		silence = setTimeout(giveUp, SILENCE_MS);
		addEventListener('deviceorientation', follow);
	}

	const { button, set } = toggleButton('motion', words.motion, isOn =>
		isOn ? start() : stop(),
	);
	button.classList.add('for-touch');
	return button;
}
