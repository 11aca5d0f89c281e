// Travels inside the published page: enough to show one room and turn in it.
import { createCutSource } from '../sources/cutSource.js';
import { addGestures } from '../stage/gestures.js';
import { createStage } from '../stage/stage.js';

const opening = JSON.parse(document.querySelector('#opening').text);
const element = document.querySelector('.stage');

function start() {
	const bytes = Uint8Array.from(atob(opening.seed), each => each.charCodeAt(0));
	const seed = { cut: opening.tour.scenes[0].cut, blob: new Blob([bytes]) };
	const stage = createStage(element, createCutSource(opening.base, seed));
	stage.setTour(opening.tour);
	stage.go(opening.tour.scenes[0].id, opening.view);
	addGestures(stage);

	const poster = element.querySelector('.poster');
	const { yaw, pitch } = stage.view;
	stage.on('frame', () => {
		const { view, camera } = stage;
		const isUnmoved =
			view.yaw === yaw && view.pitch === pitch && camera.isOpening;
		const isLoading = ['waiting', 'soft'].includes(element.dataset.status);
		if (!isUnmoved || !isLoading) poster?.remove();
	});

	const script = document.createElement('script');
	script.src = opening.controls;
	script.tourPage = { stage, base: opening.base };
	document.body.append(script);
}

// Starting WebGL blocks the page, so the poster is painted first.
requestAnimationFrame(() => setTimeout(start));
