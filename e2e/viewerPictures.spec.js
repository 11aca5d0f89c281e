// What the published page draws.
import sharp from 'sharp';
import { panorama } from '../server/testing/records.js';
import { button } from './support/flows.js';
import { colourAt, colourNameAt, colours } from './support/pictures.js';
import { expect, test } from './support/test.js';
import {
	middleOf,
	openSharp,
	publishRooms,
	spreadOnScreen,
	whenSharp,
} from './viewerTours.js';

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

const hideMarkers = page =>
	page.locator('.markers').evaluate(layer => (layer.style.opacity = 0));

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
	await openSharp(page, linkTo('Tilted'));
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

	await openSharp(page, linkTo('Level', { yaw: 180, pitch: 60 }));
	expect(
		await spreadOnScreen(page, { x: 0, y: 90, width: 390, height: 500 }),
	).toBeLessThan(8);
	await openSharp(page, linkTo('Level', { yaw: 179, pitch: 20 }));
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
	await openSharp(page, url);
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

test('zooming in shows the photo’s own pixels', async ({ page, api }) => {
	const raw = { width: 4000, height: 2000, channels: 1 };
	// Lines of one pixel, which are plain grey at any smaller size.
	const lines = Buffer.alloc(raw.width * raw.height, Buffer.from([0, 255]));
	const photo = await sharp(lines, { raw }).jpeg().toBuffer();
	const { linkTo } = await publishRooms(api, { Hall: { photo } });
	await openSharp(page, linkTo('Hall', { fov: 30 }));
	expect(
		await spreadOnScreen(page, { x: 180, y: 410, width: 30, height: 20 }),
	).toBeGreaterThan(180);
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
	await openSharp(page, url);
	const seen = await colourAt(page);
	for (const key of 'rgb')
		expect(Math.abs(seen[key] - colours.green[key])).toBeLessThan(6);
	await openSharp(page, linkTo('Hall', { pitch: -90 }));
	expect(await colourAt(page, MIDDLE)).toEqual({ r: 140, g: 140, b: 140 });
	expect(await colourNameAt(page, { y: 0.3 })).toBe('green');
});
