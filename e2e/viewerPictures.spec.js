// What is drawn, on the published page and in an exported tour.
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
import { colourAt, colourNameAt, colours } from './support/pictures.js';
import { expect, test } from './support/test.js';
import {
	beSmallPhone,
	compassPhoto,
	middleOf,
	publishRooms,
	whenSharp,
} from './viewerTours.js';

const corpus = process.env.PHOTO_CORPUS;
const MIDDLE = { x: 0.5, y: 0.5, size: 4 };

/** Blue, with a red dot at each of `points`. */
function dottedPhoto(points, width) {
	const dots = points.map(({ yaw, pitch }) =>
		[-360, 0, 360].map(
			lap =>
				`<ellipse cx="${yaw + lap}" cy="${-pitch}" rx="${Math.abs(pitch) > 85 ? 180 : 1}" ry="1"/>`,
		),
	);
	const picture =
		`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width >> 1}" viewBox="-180 -90 360 180" preserveAspectRatio="none">` +
		`<rect x="-180" y="-90" width="360" height="180" fill="rgb(${Object.values(colours.blue)})"/>` +
		`<g fill="rgb(${Object.values(colours.red)})">${dots.flat().join('')}</g></svg>`;
	return sharp(Buffer.from(picture))
		.removeAlpha()
		.jpeg({ quality: 95 })
		.toBuffer();
}

async function open(page, url) {
	await page.goto(url);
	await button(page, 'Rooms').waitFor();
	await whenSharp(page);
}

const hideMarkers = page =>
	page.locator('.markers').evaluate(layer => (layer.style.opacity = 0));

async function spreadOnScreen(page, clip) {
	const { channels } = await sharp(await page.screenshot({ clip }))
		.removeAlpha()
		.stats();
	return Math.max(...channels.map(({ min, max }) => max - min));
}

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

test('hotspots stay on their doors, tilted or not, with no line at the seam', async ({
	page,
	api,
}) => {
	const points = [
		{ yaw: 179, pitch: 20 },
		{ yaw: -179, pitch: -30 },
		{ yaw: 0, pitch: -89 },
	];
	const labels = points.map((point, index) => ({
		...point,
		title: `Dot ${index}`,
	}));
	// An odd width leaves a sliver of a tile at the seam.
	const photo = await dottedPhoto(points, 4097);
	const { linkTo } = await publishRooms(api, {
		Tilted: {
			photo,
			labels,
			pitch: 12,
			roll: -25,
			doors: { Level: { yaw: 60 } },
		},
		Level: { photo, labels, pitch: 12, roll: -25, levelled: false },
	});
	await page.emulateMedia({ reducedMotion: 'reduce' });
	await open(page, linkTo('Tilted'));
	await hideMarkers(page);

	for (const room of ['Tilted', 'Level']) {
		if (room === 'Level') await button(page, 'Go to Level').press('Enter');
		for (const { title } of labels) {
			await whenSharp(page);
			await page.keyboard.press('ArrowLeft');
			await button(page, title).focus();
			await expect(button(page, title)).toBeInViewport();
			await page.keyboard.press('ArrowLeft');
			await expect
				.poll(async () => {
					const { x, y } = await middleOf(button(page, title));
					return colourNameAt(page, { x: x / 390, y: y / 844, size: 4 });
				})
				.toBe('red');
		}
	}

	await open(page, linkTo('Level', { yaw: 180, pitch: 60 }));
	expect(
		await spreadOnScreen(page, { x: 0, y: 90, width: 390, height: 500 }),
	).toBeLessThan(8);
	await open(page, linkTo('Level', { yaw: 179, pitch: 20 }));
	await hideMarkers(page);
	expect(await colourNameAt(page, MIDDLE)).toBe('red');
});

test('each room is levelled by its own tilt, in its arrival view and its tiles', async ({
	page,
	api,
}) => {
	const photo = await dottedPhoto(
		[
			{ yaw: 0, pitch: -30 },
			{ yaw: 90, pitch: 0 },
		],
		2000,
	);
	const { url } = await publishRooms(api, {
		Raised: { photo, pitch: 30, doors: { Rolled: { yaw: 50 } } },
		Rolled: { photo, roll: -90, doors: { Level: { yaw: 50 } } },
		Level: { photo, initialYaw: 90 },
	});
	const expectDotAt = async (x, y) => {
		await whenSharp(page);
		await expect.poll(() => colourNameAt(page, { x, y, size: 4 })).toBe('red');
	};
	await open(page, url);
	await expectDotAt(0.5, 0.5);
	// With the right side up, what the photo has 30° below lies 30° to the right.
	await page.setViewportSize({ width: 600, height: 600 });
	await button(page, 'Go to Rolled').press('Enter');
	await expectDotAt(0.815, 0.5);
	await page.keyboard.press('-');
	await expectDotAt(0.752, 0.5);
	await button(page, 'Go to Level').press('Enter');
	await expectDotAt(0.5, 0.5);
});

test('a wide-colour photo keeps its colour, under a tripod cover', async ({
	page,
	api,
}) => {
	const photo = await sharp(await panorama(colours.green))
		.withIccProfile('p3')
		.jpeg({ quality: 98 })
		.toBuffer();
	const { url, linkTo } = await publishRooms(
		api,
		{ Hall: { photo } },
		{ tripodCover: 15 },
	);
	await open(page, url);
	const seen = await colourAt(page);
	for (const key of 'rgb')
		expect(Math.abs(seen[key] - colours.green[key])).toBeLessThan(6);
	await open(page, linkTo('Hall', { pitch: -90 }));
	expect(await colourAt(page, MIDDLE)).toEqual({ r: 140, g: 140, b: 140 });
	expect(await colourNameAt(page, { y: 0.3 })).toBe('green');
});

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
		await open(page, url);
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
	await open(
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
	await open(page, `${await exportRooms(outputDir, [photo])}?fov=20`);
	expect(
		await spreadOnScreen(page, { x: 0, y: 90, width: 390, height: 300 }),
	).toBeGreaterThan(100);
});
