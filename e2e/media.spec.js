import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { make, panorama, seedTour } from '../server/testing/records.js';
import { button, field, heading, takeShare } from './support/flows.js';
import {
	addFromLibrary,
	listingPhoto,
	openMedia,
	PRIVATE_TEXT,
	tile,
} from './support/listingPhotos.js';
import { colourNameAt, colours } from './support/pictures.js';
import { expect, test } from './support/test.js';

const radio = (page, name) => page.getByRole('radio', { name });

async function centreOf(locator) {
	await locator.hover();
	const { x, y, width, height } = await locator.boundingBox();
	return [x + width / 2, y + height / 2];
}

/** The colour at a place, with no orientation applied. */
async function pixelAt(buffer, across, down, options) {
	const { data, info } = await sharp(buffer, options)
		.raw()
		.toBuffer({ resolveWithObject: true });
	const [x, y] = [info.width * across, info.height * down].map(Math.floor);
	const at = (y * info.width + x) * info.channels;
	return [...data.subarray(at, at + 3)];
}

function expectNear(actual, expected) {
	const off = actual.map((value, index) => Math.abs(value - expected[index]));
	expect(Math.max(...off), `${actual} against ${expected}`).toBeLessThan(6);
}

test('acceptance 8: sharing 2 of 3 photos lists 2 items, and no media byte reaches the server', async ({
	page,
	api,
	openApp,
}) => {
	await api.put('property', make.property());
	await openApp();
	await openMedia(page, 'Elm Street');
	const sent = [];
	page.context().on('request', request => {
		if (!['GET', 'HEAD'].includes(request.method())) sent.push(request.url());
	});

	const photos = await Promise.all(
		['red', 'green', 'blue'].map(name =>
			listingPhoto({
				name: `${name}.jpg`,
				colour: colours[name],
				onItsSide: true,
			}),
		),
	);
	await addFromLibrary(page, photos);
	await expect(page.getByText('3 photos')).toBeVisible();
	await tile(page, 'Photo 3').hover();
	await page.mouse.down();
	await expect(page.getByText('1 selected')).toBeVisible();
	await page.mouse.up();
	await tile(page, 'Photo 1', 'checkbox').click();
	await expect(page.getByText('2 selected')).toBeVisible();
	await button(page, 'Share').click();

	const { files } = await takeShare(page);
	expect(files.map(({ name }) => name)).toEqual([
		'01-photo.jpg',
		'02-photo.jpg',
	]);
	for (const [{ buffer }, original] of [
		[files[0], photos[0].buffer],
		[files[1], photos[2].buffer],
	]) {
		expect(original.includes(PRIVATE_TEXT)).toBe(true);
		expect(buffer.includes(PRIVATE_TEXT)).toBe(false);
		expect((await sharp(buffer).metadata()).orientation).toBe(6);
		const scan = original.subarray(original.lastIndexOf('ffda', -1, 'hex'));
		expect(buffer.includes(scan), 'the picture is not encoded again').toBe(
			true,
		);
	}
	await expect(tile(page, 'Photo 3, Shared')).toBeVisible();
	await expect(button(page, 'Photo 2')).toBeVisible();

	await page.reload();
	await openMedia(page, 'Elm Street');
	await tile(page, 'Photo 2').click();
	await expect.poll(() => colourNameAt(page)).toBe('green');
	await page.mouse.move(195, 300);
	await page.mouse.wheel(390, 0);
	await expect(heading(page, '3 of 3')).toBeVisible();
	await expect.poll(() => colourNameAt(page)).toBe('blue');
	const picture = page.getByRole('img', { name: 'Photo 3' });
	await page.mouse.dblclick(195, 300, { delay: 20 });
	await expect
		.poll(async () => (await picture.boundingBox()).width)
		.toBeGreaterThan(900);

	expect(sent).toEqual([]);
	const { records } = await api.ok('GET', '/sync');
	expect(records.map(({ type }) => type)).toEqual(['property']);
});

test('photo pack: mixed photos leave in order, upright, in sRGB, within the caps and without metadata', async ({
	page,
	api,
	openApp,
}) => {
	await seedTour(api);
	await openApp();
	await openMedia(page, 'Elm Street');
	const { red, green, blue, yellow } = colours;
	const photos = await Promise.all(
		[
			{ name: 'p3.jpg', colour: red, width: 2400, height: 1800, profile: 'p3' },
			{
				name: 'side.jpg',
				colour: green,
				width: 1500,
				height: 2000,
				onItsSide: true,
			},
			{
				name: 'small.png',
				colour: blue,
				width: 640,
				height: 480,
				format: 'png',
			},
			{
				name: 'web.webp',
				colour: yellow,
				width: 1920,
				height: 1080,
				format: 'webp',
			},
		].map(listingPhoto),
	);
	const noise = { type: 'gaussian', mean: 128, sigma: 60 };
	const busy = sharp({
		create: {
			width: 1280,
			height: 960,
			channels: 3,
			background: 'grey',
			noise,
		},
	});
	await addFromLibrary(page, [
		{ name: 'notes.jpg', buffer: Buffer.from('not a photo at all') },
		{
			name: 'iphone.heic',
			buffer: await readFile(
				new URL('../core/src/testing/upright.heic', import.meta.url),
			),
		},
		...photos,
		{ name: 'again.jpg', buffer: photos[0].buffer },
		{ name: 'sphere.jpg', buffer: await panorama(blue) },
		{ name: 'busy.jpg', buffer: await busy.jpeg().toBuffer() },
	]);
	await expect(page.getByText('5 photos')).toBeVisible();
	await expect(page.getByText(/notes\.jpg: This is not a JPEG/)).toBeVisible();
	// Chromium cannot decode HEIC.
	await expect(page.getByText(/iphone\.heic: /)).toBeVisible();
	await expect(page.getByText(/Already here.*again\.jpg/)).toBeVisible();
	await expect(page.getByText(/sphere\.jpg is a 360° photo/)).toBeVisible();

	await tile(page, 'Photo 4').click();
	await button(page, 'Tag with a room').click();
	await button(page, 'Front').click();
	await expect(page.getByRole('img', { name: 'Photo 4, Front' })).toBeVisible();
	await button(page, 'Back').click();

	await button(page, 'Arrange').click();
	const handle = number => tile(page, `Move Photo ${number}`, 'img');
	const target = await centreOf(handle(1));
	await handle(4).hover();
	await page.mouse.down();
	await page.mouse.move(...target, { steps: 8 });
	await page.mouse.up();
	await expect(handle('1, Front')).toBeVisible();
	await button(page, 'Done').click();

	await button(page, 'Photo pack').click();
	await button(page, 'Edit RANW').click();
	await field(page, 'Largest file (MB)').fill('0,2');
	await button(page, 'Save').click();
	await expect(radio(page, 'RANW')).toBeChecked();
	await expect(page.getByText(/2 photos are under this preset/)).toBeVisible();
	await page.getByRole('switch', { name: 'One ZIP file' }).click();
	await button(page, 'Share').click();

	const { files } = await takeShare(page);
	expect(files.map(({ name }) => name)).toEqual(['elm-street-photos.zip']);
	const pack = Object.entries(unzipSync(files[0].buffer));
	const expected = [
		['01-front.jpg', [1280, 720], yellow],
		['02-photo.jpg', [1280, 960], red],
		['03-photo.jpg', [960, 1280], green],
		['04-photo.jpg', [640, 480], blue],
		['05-photo.jpg'],
	];
	expect(pack.map(([name]) => name)).toEqual(expected.map(([name]) => name));
	for (const [index, [, size, colour]] of expected.entries()) {
		const buffer = Buffer.from(pack[index][1]);
		const { format, width, height, exif, xmp } = await sharp(buffer).metadata();
		expect({ format, exif, xmp }).toEqual({ format: 'jpeg' });
		expect(buffer.length).toBeLessThan(200_000);
		if (!size) continue;
		expect([width, height]).toEqual(size);
		expectNear(await pixelAt(buffer, 0.1, 0.1), [255, 255, 255]);
		// True colour both to a reader that obeys profiles and to one that does not.
		for (const ignoreIcc of [true, false]) {
			expectNear(
				await pixelAt(buffer, 0.7, 0.7, { ignoreIcc }),
				Object.values(colour),
			);
		}
	}

	await button(page, 'Choose').click();
	await button(page, 'Add to Open house').click();
	await expect(field(page, 'Name')).toBeVisible();
});

test('30 photos reach the share sheet, sized and zipped, in at most 6 taps', async ({
	page,
	api,
	openApp,
}) => {
	await api.put('property', make.property());
	await openApp();
	await openMedia(page, 'Elm Street');
	const photos = Array.from({ length: 30 }, (_, index) =>
		listingPhoto({ name: `${index}.jpg`, width: 160 + index, height: 120 }),
	);
	await addFromLibrary(page, await Promise.all(photos));
	await expect(page.getByText('30 photos')).toBeVisible();
	await button(page, 'Back').click();

	await page.evaluate(() => {
		window.taps = 0;
		window.addEventListener('pointerdown', () => (window.taps += 1), true);
	});
	await openMedia(page, 'Elm Street');
	await button(page, 'Photo pack').click();
	await radio(page, 'SmartMLS').click();
	await page.getByRole('switch', { name: 'One ZIP file' }).click();
	await button(page, 'Share').click();

	const { files } = await takeShare(page);
	expect(Object.keys(unzipSync(files[0].buffer))).toHaveLength(30);
	expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(6);
});

test('the camera explains a refusal, then shoots the rooms that lack a photo and records without a microphone', async ({
	page,
	context,
	api,
	openApp,
}) => {
	await seedTour(api, [await panorama(colours.blue)]);
	await context.grantPermissions([]);
	await openApp();
	await openMedia(page, 'Elm Street');
	await expect(page.getByText('no photo yet: Hall')).toBeVisible();
	await button(page, 'Shoot').click();
	await button(page, 'Open settings').click();
	await expect(page.getByText(/in the site settings/)).toBeVisible();

	await context.grantPermissions(['camera']);
	await page.evaluate(() => window.dispatchEvent(new Event('focus')));
	await button(page, 'Take photo').click();
	await expect(button(page, 'View the last shot')).toBeVisible();
	await page.evaluate(() => {
		const upright = { alpha: 0, beta: 90, gamma: 0 };
		window.dispatchEvent(
			new DeviceOrientationEvent('deviceorientation', upright),
		);
	});
	await expect(page.getByText('Level', { exact: true })).toBeVisible();

	await page.getByRole('tab', { name: 'Video' }).click();
	await expect(page.getByText(/record without sound/)).toBeVisible();
	await button(page, 'Start recording').click();
	await expect(page.getByText(/^0:(?!00|01)\d\d$/)).toBeVisible();
	await button(page, 'Back').click();

	await expect(page.getByText('1 photo, 1 video')).toBeVisible();
	await expect(tile(page, 'Photo 1, Hall')).toBeVisible();
	await expect(page.getByText('no photo yet')).toBeHidden();
	await button(page, /^Video 2, 0:\d\d, Hall/).click();
	await expect(page.getByText(/Wide · Silent video/)).toBeVisible();
	const video = page.locator('video');
	await video.evaluate(element => element.play());
	await expect
		.poll(() => video.evaluate(({ currentTime }) => currentTime))
		.toBeGreaterThan(0);
	await button(page, 'Share').click();
	await expect(page.getByText(/still carry their sound/)).toBeVisible();
});
