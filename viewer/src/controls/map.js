import { RADIANS } from '@tours/core/sphere';
import { html, svg } from './dom.js';
import { floorsOf } from './rooms.js';
import { words } from './words.js';

// A floor with many rooms gets a larger map, which scrolls.
const POINTS_A_PIN = 80;
const FEW_PINS = 12;
const CONE = 40;

const LEAST_SHARE = 0.15;

/** The part of a floor's map to show: a whole plan, or else just the pins. */
function cropOf({ plan, scenes }) {
	const [across, down] = ['mapX', 'mapY'].map(axis => {
		const shares = plan ? [0, 1] : scenes.map(scene => scene[axis]);
		const [low, high] = [Math.min(...shares), Math.max(...shares)];
		const size = Math.max(high - low, LEAST_SHARE);
		const place = scene =>
			`${50 + (100 * (scene[axis] - (low + high) / 2)) / size}%`;
		return { size, place };
	});
	const shape = plan ? plan.width / plan.height : across.size / down.size;
	const longerSide =
		POINTS_A_PIN * Math.sqrt(Math.max(FEW_PINS, scenes.length));
	return {
		x: across.place,
		y: down.place,
		shape,
		leastWidth: longerSide * (plan ? Math.min(1, shape) : across.size),
	};
}

function linkLines(stage, { id, scenes }, { x, y }) {
	return scenes.flatMap(scene =>
		scene.hotspots
			.map(hotspot => stage.sceneOf(hotspot.targetSceneId))
			.filter(target => target?.floorId === id)
			.map(target =>
				svg('line', {
					x1: x(scene),
					y1: y(scene),
					x2: x(target),
					y2: y(target),
				}),
			),
	);
}

/** Drawn in points, not in the map's shares, so a plan's shape cannot skew it. */
function conePath({ scene, view, camera }) {
	const heading = (scene.mapHeading + view.yaw) * RADIANS;
	const edge = side => {
		const angle = heading + side * Math.atan(camera.x);
		return `${CONE * Math.sin(angle)} ${-CONE * Math.cos(angle)}`;
	};
	return `M0 0L${edge(-1)}A${CONE} ${CONE} 0 0 1 ${edge(1)}z`;
}

function pin(stage, scene, { x, y }) {
	const isHere = scene.id === stage.scene.id;
	const button = html(
		'button',
		{
			class: 'pin',
			'data-id': scene.id,
			'aria-current': isHere ? 'location' : null,
			onclick: () => isHere || stage.go(scene.id),
		},
		html('span', {}, scene.name),
	);
	button.style.left = x(scene);
	button.style.top = y(scene);
	return button;
}

function board(stage, floor, cone, planUrlOf) {
	const { scene } = stage;
	const { plan, scenes } = floor;
	const crop = cropOf(floor);
	const element = html(
		'div',
		{ class: 'board' },
		svg(
			'svg',
			{ class: 'links', 'aria-hidden': true },
			...linkLines(stage, floor, crop),
			scene.floorId === floor.id &&
				svg('svg', { x: crop.x(scene), y: crop.y(scene) }, cone),
		),
		...scenes.map(each => pin(stage, each, crop)),
	);
	const planUrl = plan && planUrlOf(plan);
	if (planUrl) element.prepend(html('img', { src: planUrl, alt: '' }));

	element.style.setProperty('--shape', crop.shape);
	element.style.minWidth = `${crop.leastWidth}px`;
	return element;
}

/** The floors and their maps, beside the room, so that the cone is seen to turn. */
export function createMap(stage, planUrlOf) {
	const cone = svg('path', { class: 'cone' });
	const panel = html('section', { class: 'map', 'aria-label': words.map });
	panel.hidden = true;
	const turnCone = () =>
		panel.hidden || cone.setAttribute('d', conePath(stage));

	function show(floorId = stage.scene.floorId) {
		if (panel.hidden) return;
		const floors = floorsOf(stage.tour);
		const focusedId = panel.querySelector(':focus')?.dataset.id;
		const tab = ({ id, name }) =>
			html(
				'button',
				{
					'data-id': id,
					'aria-pressed': id === floorId,
					onclick: () => show(id),
				},
				name,
			);
		const floor = floors.find(({ id }) => id === floorId);
		const viewport = html(
			'div',
			{ class: 'window' },
			board(stage, floor, cone, planUrlOf),
		);
		panel.replaceChildren(
			html(
				'div',
				{ class: 'floors', role: 'group', 'aria-label': words.floors },
				...floors.map(tab),
			),
			viewport,
		);
		const here = viewport.querySelector('[aria-current]');
		viewport.scrollTo(
			here?.offsetLeft - viewport.clientWidth / 2,
			here?.offsetTop - viewport.clientHeight / 2,
		);
		[...panel.querySelectorAll('button')]
			.find(button => button.dataset.id === focusedId)
			?.focus();
		turnCone();
	}

	stage.on('scene', () => show());
	stage.on('tour', () => show());
	stage.on('view', turnCone);
	return {
		panel,
		setOpen(isOpen) {
			panel.hidden = !isOpen;
			show();
		},
	};
}
