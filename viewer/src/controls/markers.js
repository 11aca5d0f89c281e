import { RADIANS } from '@tours/core/sphere';
import { DRAG_POINTS, pointUnder } from '../stage/gestures.js';
import { html, icon } from './dom.js';
import { face } from './turning.js';
import { words } from './words.js';

// Markers out of sight wait here, where Tab and screen readers still reach them.
const OFF_SCREEN = 3;

export function hotspotButton(stage, hotspot) {
	const room = stage.sceneOf(hotspot.targetSceneId).name;
	return html(
		'button',
		{
			class: hotspot.suggested ? 'marker suggested' : 'marker',
			'aria-label': (hotspot.suggested ? words.suggested : words.goTo)(room),
			'aria-description': hotspot.label ?? words.stairs[hotspot.stairs],
			'data-stairs': hotspot.stairs,
		},
		icon(hotspot.stairs ?? 'walk'),
		html('span', { class: 'caption' }, hotspot.label ?? room),
	);
}

const labelButton = ({ title }) =>
	html(
		'button',
		{ class: 'marker label', 'aria-label': title },
		icon('label'),
		html('span', { class: 'caption' }, title),
	);

const blurButton = (_, index) =>
	html('button', { class: 'marker blur', 'aria-label': words.blur(index + 1) });

function makeDraggable(stage, marker, onMove) {
	const { button } = marker;
	let press, hasMoved;
	button.addEventListener('pointerdown', event => {
		event.stopPropagation();
		stage.move(null);
		button.setPointerCapture(event.pointerId);
		const { left, top, width, height } = button.getBoundingClientRect();
		press = { event, x: left + width / 2, y: top + height / 2 };
		hasMoved = false;
	});
	button.addEventListener('pointermove', ({ clientX, clientY }) => {
		if (!press) return;
		const [right, down] = [
			clientX - press.event.clientX,
			clientY - press.event.clientY,
		];
		hasMoved ||= Math.hypot(right, down) >= DRAG_POINTS;
		if (!hasMoved) return;
		marker.point = pointUnder(stage, {
			clientX: press.x + right,
			clientY: press.y + down,
		});
		stage.invalidate();
	});
	button.addEventListener('lostpointercapture', () => {
		press = null;
		if (hasMoved) onMove(marker);
	});
	button.addEventListener('click', event => {
		if (hasMoved && event.detail) event.stopImmediatePropagation();
	});
}

/**
 * Real buttons over the picture for a scene's hotspots and labels. Given
 * `onMove`, they can be dragged, and blurs get a handle too, unless the scene
 * `locksBlurs`. Returns the element that holds them.
 */
export function addMarkers(stage, { onPress, onMove }) {
	const layer = html('div', { class: 'markers' });
	let markers = [];
	let builtFrom;

	const markersOf = (kind, items = [], makeButton) =>
		items.map((item, index) => {
			const button = makeButton(item, index);
			const marker = { kind, item, button, point: item };
			if (onMove) makeDraggable(stage, marker, onMove);
			button.addEventListener('click', () => onPress(marker));
			button.addEventListener('focus', () => {
				const offsets = stage.camera.positionOf(marker.point).map(Math.abs);
				const isInSight = Math.max(...offsets) < 0.8;
				if (!isInSight && button.matches(':focus-visible')) {
					face(stage, marker.point);
				}
			});
			return marker;
		});

	function build() {
		const { id, hotspots, labels, locksBlurs } = stage.scene;
		const blurs = onMove && !locksBlurs ? stage.scene.blurs : [];
		const doors = hotspots.filter(each => stage.sceneOf(each.targetSceneId));
		const names = doors.map(each => stage.sceneOf(each.targetSceneId).name);
		// A sync that changes another room must not break off a drag here.
		const state = JSON.stringify([id, doors, names, labels, blurs]);
		if (state === builtFrom) return;
		builtFrom = state;
		const hadFocus = layer.contains(document.activeElement);
		markers = [
			...markersOf('blur', blurs, blurButton),
			...markersOf('hotspot', doors, each => hotspotButton(stage, each)),
			...markersOf('label', labels, labelButton),
		];
		layer.replaceChildren(...markers.map(marker => marker.button));
		if (hadFocus) stage.element.focus({ preventScroll: true });
		place();
	}

	function place() {
		const { clientWidth, clientHeight } = stage.element;
		for (const { button, point, item } of markers) {
			const position = stage.camera.positionOf(point);
			const isNear = position.every(offset => Math.abs(offset) < OFF_SCREEN);
			const [across, up] = isNear ? position : [OFF_SCREEN, OFF_SCREEN];
			const x = ((1 + across) * clientWidth) / 2;
			const y = ((1 - up) * clientHeight) / 2;
			button.style.transform = `translate(${x}px,${y}px) translate(-50%,-50%)`;
			if (item.radius) {
				const side =
					(Math.tan(item.radius * RADIANS) * clientHeight) / stage.camera.y;
				button.style.width = button.style.height = `${side}px`;
			}
		}
	}

	stage.element.append(layer);
	stage.on('scene', build);
	stage.on('tour', build);
	stage.on('frame', place);
	if (stage.scene) build();
	return layer;
}
