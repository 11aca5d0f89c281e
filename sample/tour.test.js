import assert from 'node:assert/strict';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { tourContents } from '@tours/core/contents';
import { parseRecord } from '@tours/core/records';
import { wrapYaw } from '@tours/core/sphere';
import { checkTour } from '@tours/core/tourCheck';
import { describeTour } from '@tours/core/tourJson';
import { bundleFolder, recordsFor } from './bundle.js';
import { links, scenes, walls } from './plan.js';

const bundled = JSON.parse(await readFile(join(bundleFolder, 'records.json')));
const contents = tourContents(bundled.tour, bundled.entries);

test('the bundled records fit the plan and the renders', async () => {
	assert.equal(
		JSON.stringify(bundled),
		JSON.stringify(await recordsFor(bundleFolder)),
	);
	for (const { type, record } of bundled.entries) parseRecord(type, record);
	assert.deepEqual(checkTour(contents), []);
});

test('the bundle stays within 6 MB', async () => {
	const names = await readdir(bundleFolder, { recursive: true });
	const entries = await Promise.all(
		names.map(name => stat(join(bundleFolder, name))),
	);
	assert.ok(entries.reduce((sum, { size }) => sum + size, 0) <= 6e6);
});

test("the map recovers each camera's heading from its hotspots and pins", () => {
	for (const { name, mapHeading } of describeTour(contents).scenes) {
		const { heading } = scenes.find(scene => scene.name === name);
		assert.ok(Math.abs(wrapYaw(mapHeading - heading)) < 0.5, name);
	}
});

test('rooms on one floor are linked exactly through open doors', () => {
	for (const { between } of links.filter(({ steps }) => !steps)) {
		const [from, to] = between.map(key =>
			scenes.find(scene => scene.key === key),
		);
		for (const wall of walls.filter(({ storey }) => storey === from.storey)) {
			const [along, through] = wall.axis === 'x' ? [0, 1] : [1, 0];
			const [start, end] = [from.position, to.position];
			const share =
				(wall.at - start[through]) / (end[through] - start[through]);
			const crossing = start[along] + share * (end[along] - start[along]);
			const holds = ({ span }) => crossing > span[0] && crossing < span[1];
			if (share > 0 && share < 1 && holds(wall)) {
				assert.ok(wall.openings.some(holds), between.join(' to '));
			}
		}
	}
});
