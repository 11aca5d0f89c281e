import { addMarkers } from '../controls/markers.js';
import { addNotice } from '../controls/notice.js';
import { addVisitControls } from '../controls/visit.js';
import { withBlurs } from '../sources/blurDecals.js';
import { createPhotos } from '../sources/photos.js';
import { createPhotoSource } from '../sources/photoSource.js';
import { addGestures } from '../stage/gestures.js';
import { createStage } from '../stage/stage.js';

const VIEW_EVERY_MS = 60;

const post = (type, fields) =>
	window.ReactNativeWebView.postMessage(JSON.stringify({ type, ...fields }));

/** Reports the first change at once and the last without fail. */
function reportViews(stage) {
	let isResting, isOwed;
	function report() {
		isOwed = isResting;
		if (isResting) return;
		isResting = true;
		post('view', { sceneId: stage.scene?.id, view: stage.view });
		setTimeout(() => {
			isResting = false;
			if (isOwed) report();
		}, VIEW_EVERY_MS);
	}
	stage.on('view', report);
}

/** The page inside the app. docs/viewer.md describes its messages. */
export function startEmbed({ blur }) {
	let pictures = {};
	let hasControls = false;
	const pictureOf = key => pictures[key];
	const cut = createPhotos();
	const source = withBlurs(createPhotoSource(cut, pictureOf), {
		cut,
		pictureOf,
		blur,
	});
	const stage = createStage(document.querySelector('.stage'), source);
	const onPress = ({ kind, item }) =>
		post('markerPress', { kind, id: item.id });
	const onMove = ({ kind, item, point }) =>
		post('markerMove', { kind, id: item.id, ...point });

	function addControls(mode) {
		hasControls = true;
		if (mode === 'visit') {
			addVisitControls(stage, {
				onPress,
				planUrlOf: plan => pictureOf(plan.image)?.view,
				// A flat picture cannot show blurs, and this one is the owner's own.
				flatUrlOf: scene => pictureOf(scene.image)?.view ?? '',
			});
			return;
		}
		stage.preloadsNeighbours = false;
		addNotice(stage);
		addMarkers(stage, { onPress, onMove });
	}

	const handlers = {
		show({ mode, resume, sceneId, view, ...content }) {
			if (!hasControls) addControls(mode);
			pictures = content.pictures;
			stage.setTour(content.tour);
			handlers.go(stage.scene ? { sceneId, view } : resume);
		},
		go({ sceneId, view }) {
			if (!stage.tour) return;
			const isElsewhere = stage.sceneOf(sceneId) && sceneId !== stage.scene?.id;
			if (isElsewhere || !stage.scene) stage.go(sceneId, view);
			else if (view) handlers.look({ view });
		},
		look({ view }) {
			stage.move(null);
			stage.look(view);
		},
	};

	stage.start();
	addGestures(stage);
	reportViews(stage);
	stage.on('scene', () => post('scene', { sceneId: stage.scene.id }));
	stage.on('tap', point => post('tap', { point }));
	window.receive = text => {
		const { type, ...fields } = JSON.parse(text);
		handlers[type](fields);
	};
	post('ready');
}
