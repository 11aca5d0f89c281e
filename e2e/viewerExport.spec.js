// The viewer of an exported tour, which draws from whole photos as the app does.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import {
	diskCopy,
	staticIndexHtml,
	staticTour,
} from '@tours/viewer/staticTour';
import sharp from 'sharp';
import { panorama } from '../server/testing/records.js';
import { button } from './support/flows.js';
import { colourNameAt, colours } from './support/pictures.js';
import { expect, test } from './support/test.js';
import {
	beSmallPhone,
	compassPhoto,
	openSharp,
	spreadOnScreen,
} from './viewerTours.js';

const corpus = process.env.PHOTO_CORPUS;

/** Writes an exported tour in which each room leads to the next. */
async function exportRooms(folder, photos, count = photos.length) {
	const scenes = await Promise.all(
		Array.from({ length: count }, async (_, index) => ({
			id: `s${index}`,
			name: `Room ${index}`,
			floorId: 'f',
			...(({ width, height }) => ({ width, height }))(
				await sharp(photos[index % photos.length]).metadata(),
			),
			initialYaw: 0,
			hotspots: [
				{
					id: `h${index}`,
					yaw: 0,
					pitch: -10,
					targetSceneId: `s${(index + 1) % count}`,
					arrivalYaw: 0,
				},
			],
			labels: [],
		})),
	);
	const tour = staticTour({
		title: 'Open house',
		startSceneId: 's0',
		floors: [{ id: 'f', name: 'Ground', plan: null }],
		scenes,
	});
	const files = {
		'index.html': staticIndexHtml(tour),
		'tour.json': JSON.stringify(tour),
	};
	for (const [index, { image }] of tour.scenes.entries()) {
		const photo = photos[index % photos.length];
		const { path, before, after } = diskCopy(image);
		files[image] = photo;
		files[path] = before + photo.toString('base64') + after;
	}
	for (const [path, content] of Object.entries(files)) {
		await mkdir(dirname(join(folder, path)), { recursive: true });
		await writeFile(join(folder, path), content);
	}
	return pathToFileURL(join(folder, 'index.html')).href;
}

test('an export walks from disk and from a static host', async ({
	page,
	server,
}, { outputDir }) => {
	const photos = [await compassPhoto(), await panorama(colours.yellow)];
	const fromDisk = await exportRooms(outputDir, photos);
	const host = `${server.url}/any/folder/`;
	await page.route(`${host}**`, route => {
		const path = new URL(route.request().url()).pathname.slice(
			'/any/folder/'.length,
		);
		return path.endsWith('.js')
			? route.abort()
			: route.fulfill({ path: join(outputDir, path || 'index.html') });
	});
	for (const url of [fromDisk, host]) {
		await openSharp(page, url);
		expect(await colourNameAt(page)).toBe('red');
		await button(page, 'Go to Room 1').tap();
		await expect.poll(() => colourNameAt(page)).toBe('yellow');
		await page.goBack();
		await expect.poll(() => colourNameAt(page)).toBe('red');
	}
});

test('100 steps through 30 rooms hold one context and level memory', async ({
	page,
}, { outputDir }) => {
	await page.setViewportSize({ width: 160, height: 320 });
	await page.emulateMedia({ reducedMotion: 'reduce' });
	await page.addInitScript(beSmallPhone);
	await openSharp(
		page,
		await exportRooms(outputDir, [await panorama(colours.red)], 30),
	);
	const samples = await page.evaluate(async () => {
		const frame = () => new Promise(requestAnimationFrame);
		const taken = [];
		for (let step = 0; step < 100; step++) {
			document.querySelector('.marker').click();
			do await frame();
			while (document.querySelector('.stage').dataset.status !== 'sharp');
			taken.push({ ...window.held });
		}
		return taken;
	});
	await expect(page.locator('.heading strong')).toHaveText('Room 10');
	const most = name => Math.max(...samples.map(sample => sample[name]));
	expect(most('contexts')).toBe(1);
	expect(most('textures')).toBeLessThan(25);
	expect(most('bitmaps')).toBeLessThan(10);

	// At rest, nothing is drawn.
	const drawsOverFrames = () =>
		page.evaluate(async () => {
			const { draws } = window.held;
			for (let frame = 0; frame < 10; frame++)
				await new Promise(requestAnimationFrame);
			return window.held.draws - draws;
		});
	await expect.poll(drawsOverFrames).toBe(0);
});

test('72 megapixels are drawn within a small phone’s limits', async ({ page }, {
	outputDir,
}) => {
	test.skip(!corpus, 'needs PHOTO_CORPUS');
	await page.addInitScript(beSmallPhone);
	const photo = await readFile(join(corpus, 'chart-grid-11968.jpg'));
	await openSharp(page, `${await exportRooms(outputDir, [photo])}?fov=20`);
	expect(
		await spreadOnScreen(page, { x: 0, y: 90, width: 390, height: 300 }),
	).toBeGreaterThan(100);
});
