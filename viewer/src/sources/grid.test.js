import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createCamera, limitView, openingFov } from '../stage/camera.js';
import { createLevel, visibleTiles } from './grid.js';
import { panelsIn, showsPanel, VIEW_LAYOUT } from './panels.js';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const screens = fc.record({
	width: fc.integer({ min: 200, max: 3000 }),
	height: fc.integer({ min: 200, max: 2000 }),
	ratio: fc.constant(1),
});
const cameras = fc
	.tuple(
		fc.record({
			pitch: between(-90, 90),
			roll: between(-180, 180),
			width: fc.constant(6720),
		}),
		fc.record({
			yaw: between(-180, 180),
			pitch: between(-90, 90),
			fov: between(1, 179),
		}),
		screens,
	)
	.map(([scene, view, screen]) =>
		createCamera(scene, limitView(view, screen, scene), screen),
	);
const offsets = between(-0.95, 0.95);
const check = property => fc.assert(property, { seed: 7, numRuns: 300 });

test('a point of the image is drawn where the screen finds it', () =>
	check(
		fc.property(cameras, offsets, offsets, (camera, across, up) => {
			const [x, y] = camera.positionOf(camera.pointAt(across, up));
			return Math.hypot(x - across, y - up) < 1e-6;
		}),
	));

test('every point on screen lies in a tile that is fetched', () => {
	const level = createLevel(6720, 382);
	check(
		fc.property(cameras, offsets, offsets, (camera, across, up) => {
			const { yaw, pitch } = camera.pointAt(across, up);
			const [x, y] = [(yaw / 360 + 0.5) * 6720, (0.5 - pitch / 180) * 3360];
			const holds = (index, pixel) =>
				Math.abs(pixel / 382 - index - 0.5) < 0.501;
			return visibleTiles(level, camera).some(
				([column, row]) =>
					[x, x - 6720, x + 6720].some(lap => holds(column, lap)) &&
					holds(row, y),
			);
		}),
	);
});

test('the panels that a screen fetches cover its opening view, in either layout', () => {
	assert.equal(Math.round(openingFov({ width: 390, height: 844 })), 85);
	const views = fc.constantFrom({}, { layout: VIEW_LAYOUT });
	const edges = between(-0.9999, 0.9999);
	check(
		fc.property(views, screens, edges, edges, (view, screen, across, up) => {
			const camera = createCamera({}, { fov: openingFov(screen) }, screen);
			const [x, y] = [across * camera.x, up * camera.y];
			return panelsIn(view)
				.filter(panel => showsPanel(camera, panel))
				.some(
					({ box }) => box[0] <= x && y <= box[1] && x <= box[2] && box[3] <= y,
				);
		}),
	);
});
