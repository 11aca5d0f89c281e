import { RADIANS } from '@tours/core/sphere';
import { fovOf, tangentOf } from './camera.js';
import { prefersStillness } from './stage.js';

export const DRAG_POINTS = 8;
const GLIDE_MS = 280;
const FLICK_MS = 100;
const KEY_POINTS = 50;
const KEY_ZOOM = 1.25;
const KEY_PANS = {
	ArrowLeft: [1, 0],
	ArrowRight: [-1, 0],
	ArrowUp: [0, 1],
	ArrowDown: [0, -1],
};
const KEY_ZOOMS = { '+': KEY_ZOOM, '=': KEY_ZOOM, '-': 1 / KEY_ZOOM };

export const zoomBy = (stage, factor) =>
	stage.look({ fov: fovOf(tangentOf(stage.view.fov) / factor) });

/** The point of the image under a pointer. */
export function pointUnder(stage, { clientX, clientY }) {
	const { left, top, width, height } = stage.element.getBoundingClientRect();
	return stage.camera.pointAt(
		(2 * (clientX - left)) / width - 1,
		1 - (2 * (clientY - top)) / height,
	);
}

/** Drag with inertia, pinch, wheel and keys. Emits `grab` and `tap`. */
export function addGestures(stage) {
	const { element } = stage;
	const pointers = new Map();
	let isDragging, trail;

	function pan(right, down) {
		const { view, camera } = stage;
		const degrees = (2 * camera.y) / element.clientHeight / RADIANS;
		stage.look({
			yaw: view.yaw - right * degrees,
			pitch: view.pitch + down * degrees,
		});
	}

	const canLook = () => stage.scene && !stage.isFlat;

	function grab() {
		stage.move(null);
		stage.emit('grab');
	}

	function glide({ clientX, clientY, timeStamp }) {
		const from = trail.find(event => timeStamp - event.timeStamp < FLICK_MS);
		const elapsed = timeStamp - from?.timeStamp;
		if (!(elapsed > 0) || prefersStillness()) return;
		const right = ((clientX - from.clientX) / elapsed) * GLIDE_MS;
		const down = ((clientY - from.clientY) / elapsed) * GLIDE_MS;
		const start = performance.now();
		let left = 1;
		stage.move(now => {
			const share = left - Math.exp((start - now) / GLIDE_MS);
			left -= share;
			pan(right * share, down * share);
			return left * Math.hypot(right, down) > 2;
		});
	}

	const gap = (a, b) =>
		Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
	const listen = (name, listener, options) =>
		element.addEventListener(
			name,
			event => canLook() && listener(event),
			options,
		);

	listen('pointerdown', event => {
		if (event.button) return;
		if (event.isPrimary) pointers.clear();
		pointers.set(event.pointerId, event);
		isDragging = pointers.size > 1;
		trail = [];
		grab();
	});

	addEventListener('pointermove', event => {
		const last = pointers.get(event.pointerId);
		if (!last || (!isDragging && gap(last, event) < DRAG_POINTS)) return;
		isDragging = true;
		element.setPointerCapture(event.pointerId);
		pointers.set(event.pointerId, event);
		const other = [...pointers.values()].find(each => each !== event);
		if (other) zoomBy(stage, gap(other, event) / gap(other, last) || 1);
		else trail = [...trail.slice(-12), event];
		pan(
			(event.clientX - last.clientX) / pointers.size,
			(event.clientY - last.clientY) / pointers.size,
		);
	});

	addEventListener('pointerup', event => {
		if (pointers.delete(event.pointerId) && !pointers.size) glide(event);
	});
	addEventListener('pointercancel', event => pointers.delete(event.pointerId));

	listen(
		'click',
		event => {
			// A click from the keyboard has no `detail`.
			if (isDragging && event.detail) event.stopPropagation();
			else if (!event.target.closest('button')) {
				stage.emit('tap', pointUnder(stage, event));
			}
		},
		true,
	);
	// Also for a press that a draggable marker keeps to itself.
	listen('pointerdown', () => (isDragging &&= pointers.size > 0), true);

	listen(
		'wheel',
		event => {
			event.preventDefault();
			grab();
			const points = event.deltaY * (event.deltaMode ? 30 : 1);
			// A trackpad's pinch arrives as small steps with the Control key.
			zoomBy(stage, Math.exp(-points / (event.ctrlKey ? 100 : 600)));
		},
		{ passive: false },
	);

	addEventListener('keydown', event => {
		const { key, target, ctrlKey, metaKey, altKey } = event;
		const isTaken = ctrlKey || metaKey || altKey || target.closest('dialog');
		if (isTaken || !canLook() || !(KEY_PANS[key] || KEY_ZOOMS[key])) return;
		event.preventDefault();
		grab();
		if (KEY_ZOOMS[key]) zoomBy(stage, KEY_ZOOMS[key]);
		else pan(...KEY_PANS[key].map(sign => sign * KEY_POINTS));
	});
}
