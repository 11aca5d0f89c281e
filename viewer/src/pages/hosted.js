// The published page's first script: enough to show one room and turn in it.
import { createCutSource, panelsOf } from '../sources/cutSource.js';
import { addGestures } from '../stage/gestures.js';
import { needed } from '../stage/patches.js';
import { createStage } from '../stage/stage.js';
import { readData } from './shell.js';
import { showStill } from './still.js';

const parsed = new Promise(resolve =>
	addEventListener('DOMContentLoaded', resolve),
);

/** The seed follows this script in the page, so that a finger is heard sooner. */
async function readSeed() {
	await parsed;
	const text = atob(readData('seed'));
	return new Blob([Uint8Array.from(text, each => each.charCodeAt(0))]);
}

const { base, tour, view } = readData('opening');
const [scene] = tour.scenes;
const element = document.querySelector('.stage');
const seed = { cut: scene.cut, read: readSeed };
const stage = createStage(element, createCutSource(base, seed));
stage.setTour(tour);
stage.go(scene.id, view);
addGestures(stage);
element.tourPage = { stage, base };

const poster = document.querySelector('.poster');
if (poster) {
	const panels = needed(panelsOf(base, stage.camera));
	showStill(stage, poster, panels).then(stage.start);
} else stage.start();
