// The published page's second script, which arrives while the first runs.
import { addHistory } from '../controls/history.js';
import { addSharing } from '../controls/sharing.js';
import { addVisitControls } from '../controls/visit.js';
import { PLAN, WHOLE } from '../sources/cutLayout.js';
import { cutUrl } from '../sources/cutSource.js';
import { download } from '../sources/download.js';
import { afterLull } from './painted.js';
import { readData } from './shell.js';

/* global CONTROLS_STYLE -- filled in by build.js */
const RETRY_MS = 2000;
const SUSPENDED_OR_GONE = [403, 404];
const { stage, base } = document.querySelector('.stage').tourPage;

async function fetchTour() {
	const file = await download(`${base}/tour.json`, { priority: 'low' });
	return JSON.parse(await file.text());
}

async function loadTour() {
	try {
		const tour = await fetchTour();
		if (tour.revision === stage.tour.revision && !stage.tour.isPartial) return;
		stage.setTour(tour);
		if (!stage.scene) stage.go();
	} catch ({ cause }) {
		if (stage.tour.isPartial) setTimeout(loadTour, RETRY_MS);
		// The server's own page says why. A fresh page is partial, so this cannot loop.
		else if (SUSPENDED_OR_GONE.includes(cause)) location.reload();
	}
}

function countRooms() {
	const seen = new Set();
	function count() {
		const sceneId = stage.scene.id;
		if (seen.has(sceneId)) return;
		const visit = seen.size === 0;
		navigator.sendBeacon(`${base}/seen`, JSON.stringify({ visit, sceneId }));
		seen.add(sceneId);
	}
	stage.on('scene', count);
	count();
}

function addControls() {
	const style = document.createElement('style');
	style.textContent = CONTROLS_STYLE;
	document.head.append(style);

	stage.setTour(readData('nearby'));
	const { tell } = addVisitControls(stage, {
		planUrlOf: plan => cutUrl(base, plan.cut, PLAN.name),
		flatUrlOf: scene => cutUrl(base, scene.cut, WHOLE.name),
	});
	addSharing(stage, tell);
	addHistory(stage);
	countRooms();
	loadTour();
	// An update during a visit takes the old pictures away.
	stage.on('status', status => {
		if (['failed', 'patchy'].includes(status)) loadTour();
	});
}

afterLull().then(addControls);
