import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createCamera, limitView, openingFov } from '../stage/camera.js';
import { PANELS } from './cutLayout.js';
import { createLevel, visibleTiles } from './grid.js';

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

test('panels cover the opening view of any screen', () => {
	assert.equal(Math.round(openingFov({ width: 390, height: 844 })), 85);
	check(
		fc.property(screens, screen => {
			const { x, y } = createCamera({}, { fov: openingFov(screen) }, screen);
			const shown = PANELS.filter(panel => panel.from < x).map(
				panel => panel.box,
			);
			const reach = Math.max(...shown.map(box => box[2]));
			return reach >= x && shown.every(box => box[1] >= y - 1e-9) && x < 1.192;
		}),
	);
});
