import { zoomBy } from '../stage/gestures.js';
import { html, iconButton, toggleButton } from './dom.js';
import { addFlatView } from './flat.js';
import { createMap } from './map.js';
import { addMarkers } from './markers.js';
import { motionButton } from './motion.js';
import { addNotice } from './notice.js';
import { playButton } from './playThrough.js';
import { openRooms } from './rooms.js';
import { openSheet } from './sheet.js';
import { walk } from './turning.js';
import { words } from './words.js';

const ZOOM_STEP = 1.4;

function heading(stage) {
	const [title, room] = [html('h1'), html('p', { 'aria-live': 'polite' })];
	function show() {
		const { tour, scene } = stage;
		const floor = tour.floors.find(({ id }) => id === scene.floorId);
		title.textContent = [tour.title, tour.address].filter(Boolean).join(' · ');
		room.replaceChildren(html('strong', {}, scene.name));
		if (tour.floors.length > 1) room.append(` · ${floor.name}`);
		stage.element.setAttribute('aria-label', words.stage(scene.name));
	}
	stage.on('scene', show);
	stage.on('tour', show);
	if (stage.scene) show();
	return html('div', { class: 'heading' }, title, room);
}

function fullScreenButton() {
	const { button, set } = toggleButton('fullScreen', words.fullScreen, isOn =>
		isOn
			? document.documentElement.requestFullscreen()
			: document.exitFullscreen(),
	);
	document.addEventListener('fullscreenchange', () =>
		set(Boolean(document.fullscreenElement)),
	);
	return button;
}

function zoomButton(stage, name, factor) {
	const button = iconButton(name, words[name], () => zoomBy(stage, factor));
	button.classList.add('for-mouse');
	return button;
}

/**
 * Everything that a visitor gets, in the app's preview, on the web and in a
 * ZIP. `planUrlOf(plan)` and `flatUrlOf(scene)` say where pictures are.
 */
export function addVisitControls(stage, { planUrlOf, flatUrlOf, onPress }) {
	const tell = addNotice(stage);
	const map = createMap(stage, planUrlOf);
	const mapToggle = toggleButton('map', words.map, isOn => {
		mapToggle.set(isOn);
		map.setOpen(isOn);
	});
	const roomsButton = iconButton('rooms', words.rooms, () => openRooms(stage));
	for (const button of [roomsButton, mapToggle.button]) {
		button.append(html('span', {}, button.title));
	}

	const markers = addMarkers(stage, {
		onPress(marker) {
			const { kind, item } = marker;
			onPress?.(marker);
			if (kind === 'hotspot') walk(stage, item);
			else openSheet(stage, item.title, html('p', {}, item.text));
		},
	});

	const play = playButton(stage);
	const awaitAllRooms = () =>
		(roomsButton.disabled = play.disabled = Boolean(stage.tour?.isPartial));
	stage.on('tour', awaitAllRooms);
	stage.on('scene', awaitAllRooms);
	awaitAllRooms();

	const lookingTools = [
		motionButton(stage, tell),
		zoomButton(stage, 'zoomOut', 1 / ZOOM_STEP),
		zoomButton(stage, 'zoomIn', ZOOM_STEP),
	];
	const tools = html(
		'nav',
		{ class: 'tools', 'aria-label': words.controls },
		roomsButton,
		mapToggle.button,
		play,
		...lookingTools,
		document.fullscreenEnabled && fullScreenButton(),
	);
	stage.element.before(heading(stage));
	stage.element.after(tools, map.panel);

	function goFlat() {
		for (const each of [markers, ...lookingTools]) each.remove();
		addFlatView(stage, flatUrlOf);
	}
	if (stage.isFlat) goFlat();
	else stage.on('flat', goFlat);
	return { tell };
}
