// Travels inside the published page: enough to show one room and turn in it.
import { createCutSource } from '../sources/cutSource.js';
import { addGestures } from '../stage/gestures.js';
import { createStage } from '../stage/stage.js';

const CONTROLS_AT_LATEST_MS = 600;
const RETRY_MS = 3000;

const opening = JSON.parse(document.querySelector('#opening').text);
const element = document.querySelector('.stage');
const isLoading = () => ['waiting', 'soft'].includes(element.dataset.status);

/** The poster is sharper than the seed, so it stays until the view changes. */
function retirePoster(stage) {
	const poster = element.querySelector('.poster');
	const { yaw, pitch } = stage.view;
	stage.on('frame', () => {
		const { view, camera } = stage;
		const hasMoved =
			view.yaw !== yaw || view.pitch !== pitch || !camera.isOpening;
		const canMove = element.dataset.status === 'soft';
		if (!isLoading() || (hasMoved && canMove)) poster?.remove();
	});
}

/** The controls keep out of the way of the room's picture, but not for long. */
function fetchControlsSoon(stage) {
	let script;
	function add() {
		if (script) return;
		script = document.createElement('script');
		script.src = opening.controls;
		script.tourPage = { stage, base: opening.base };
		script.onerror = () => {
			script.remove();
			script = null;
			setTimeout(add, RETRY_MS);
		};
		document.body.append(script);
	}
	stage.on('status', () => isLoading() || add());
	setTimeout(add, isLoading() ? CONTROLS_AT_LATEST_MS : 0);
}

const [scene] = opening.tour.scenes;
const bytes = Uint8Array.from(atob(opening.seed), each => each.charCodeAt(0));
const seed = { cut: scene.cut, blob: new Blob([bytes]) };
const stage = createStage(element, createCutSource(opening.base, seed));
stage.setTour(opening.tour);
stage.go(scene.id, opening.view);
// Listening before the first paint loses no finger that lands on the poster.
addGestures(stage);
retirePoster(stage);

// Starting WebGL blocks the page, so the poster is painted first.
requestAnimationFrame(() =>
	setTimeout(() => {
		stage.start();
		fetchControlsSoon(stage);
	}),
);
