import { addressOf, currentPlace } from '../pages/address.js';

// Safari refuses more than 100 changes of address in 10 seconds.
const SETTLE_MS = 300;

/** Keeps the address at the room and view, with one history entry a room. */
export function addHistory(stage) {
	let timer, isGoingBack;
	function record() {
		clearTimeout(timer);
		history.replaceState(null, '', addressOf(stage));
	}

	stage.on('view', () => {
		clearTimeout(timer);
		timer = setTimeout(record, SETTLE_MS);
	});
	stage.on('leave', () => isGoingBack || record());
	stage.on('scene', () => {
		if (!isGoingBack) history.pushState(null, '', addressOf(stage));
	});
	addEventListener('popstate', () => {
		const { sceneId, view } = currentPlace();
		const { isPartial, scenes } = stage.tour;
		// After a reload, Back can name a room that only the server knows yet.
		if (isPartial && sceneId && !scenes.some(({ id }) => id === sceneId))
			return location.reload();
		isGoingBack = true;
		stage.go(sceneId, view);
		isGoingBack = false;
	});
}
