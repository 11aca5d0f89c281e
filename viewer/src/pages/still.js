import { STALL_MS } from '../sources/download.js';
import { VIEW_DENSITY } from '../sources/panels.js';
import { OPENING } from '../stage/camera.js';
import { afterLull, painted } from './painted.js';

const POSTER_SPAN = [-OPENING.x, OPENING.y, OPENING.x, -OPENING.y];

const box = className =>
	Object.assign(document.createElement('div'), { className });

/** Places an image on a plane whose side is its distance from the eye. */
function laid(image, [left, top, right, bottom]) {
	const sides = { left, top: -top, width: right - left, height: top - bottom };
	for (const [name, share] of Object.entries(sides)) {
		image.style[name] = `${100 * share}%`;
	}
	return image;
}

function addPanel(plane, { key: src, span }) {
	const image = Object.assign(new Image(), { src, alt: '' });
	return image.decode().then(() => plane.append(laid(image, span)));
}

const turned = (yaw, pitch, distance) =>
	`perspective(${distance}px) translateZ(${distance}px) ` +
	`rotateX(${pitch}deg) rotateY(${yaw}deg) translateZ(${-distance}px)`;

/**
 * Shows the opening view as plain images, which a browser paints and turns
 * sooner than WebGL can, until the canvas has something better. Starting WebGL
 * blocks the page, so this resolves at a good time for it: once the view is
 * whole or overdue, or the visitor has moved.
 */
export function showStill(stage, poster, panels) {
	const { element, camera: opening } = stage;
	const [still, plane] = [box('still'), box('plane')];
	// The poster itself stays behind, to fill the corners that a turn uncovers.
	const turningPoster = laid(poster.cloneNode(), POSTER_SPAN);
	// Panels keep their own size in pixels, so that they are resampled only once.
	const side = VIEW_DENSITY / devicePixelRatio;
	plane.style.width = plane.style.height = `${side}px`;
	still.append(poster, plane);
	element.append(still);
	stage.standIn();

	/** Returns whether the camera has left the opening view. */
	function follow({ view, y, isOpening }) {
		const distance = element.clientHeight / 2 / y;
		const yaw = view.yaw - opening.view.yaw;
		const hasMoved = yaw || view.pitch || !isOpening;
		const turn = hasMoved ? turned(yaw, view.pitch, distance) : '';
		plane.style.transform = `${turn} scale(${distance / side})`;
		return hasMoved;
	}

	/** Once the canvas shows the whole room, the poster would only hide it. */
	function turnPoster() {
		if (element.querySelector('canvas')) {
			poster.remove();
			turningPoster.remove();
		} else if (!turningPoster.isConnected) plane.prepend(turningPoster);
	}

	const moved = new Promise(resolve => {
		stage.on('scene', resolve);
		stage.on('frame', () => {
			if (!still.isConnected) return;
			const { status } = element.dataset;
			const isSameRoom = stage.scene.id === opening.scene.id;
			const isBest =
				status === 'soft' ? isSameRoom : ['waiting', 'failed'].includes(status);
			if (!isBest) still.remove();
			else if (isSameRoom && follow(stage.camera)) resolve(turnPoster());
		});
	});
	// The stage retries a panel that has failed or stalled.
	const whole = Promise.allSettled(panels.map(panel => addPanel(plane, panel)));
	return Promise.race([
		moved.then(() => painted()),
		whole.then(afterLull),
		painted(STALL_MS),
	]);
}
