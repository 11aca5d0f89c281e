import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { unzipSync } from 'fflate';
import { blank } from '../core/src/testing/images.js';
import { make, seedTour } from '../server/testing/records.js';
import { button, openTour, takeShare } from './support/flows.js';
import { colourNameAt, colours } from './support/pictures.js';
import { expect, test } from './support/test.js';

const SECRETS = /SERIAL-1234|GPS-DATUM|Lockbox/;

const fromCamera = image =>
	image
		.withExif({
			IFD2: { BodySerialNumber: 'SERIAL-1234' },
			IFD3: { GPSMapDatum: 'GPS-DATUM', GPSLatitude: '51/1 30/1 0/1' },
		})
		.jpeg()
		.toBuffer();

const scanOf = jpeg => jpeg.subarray(jpeg.lastIndexOf(Buffer.of(0xff, 0xda)));

async function walk(page, url) {
	await page.goto(url);
	await expect.poll(() => colourNameAt(page, { y: 0.3 })).toBe('red');
	await button(page, 'Go to <b>Study</b>').click();
	await expect.poll(() => colourNameAt(page, { y: 0.3 })).toBe('blue');
}

test('acceptance 9: a Pro user exports a clean ZIP offline, which opens from disk and from a host', async ({
	page,
	context,
	api,
	openApp,
}, testInfo) => {
	await api.goPro();
	const photos = [
		await fromCamera(blank(2000, 1000, colours.red)),
		await fromCamera(blank(2000, 1000, colours.blue)),
	];
	expect(photos[0].toString('latin1')).toMatch(SECRETS);
	const seeded = await seedTour(api, photos, { notes: 'Lockbox 4321' });
	const [hall, study] = seeded.scenes;
	const updatedAt = new Date(Date.now() + 1000).toISOString();
	await api.put('scene', { ...study, name: '<b>Study</b>', updatedAt });
	await api.put('hotspot', make.hotspot(hall, study, { pitch: -10 }));
	await api.put('blur', {
		id: randomUUID(),
		sceneId: study.id,
		yaw: 180,
		pitch: 0,
		radius: 12,
	});

	await openApp();
	await openTour(page, seeded);
	await expect(button(page, /^Options for/)).toHaveCount(2);
	await expect(page.getByText(/Downloading/)).toHaveCount(0);
	await context.setOffline(true);
	await button(page, 'Export ZIP').click();
	const [zip] = (await takeShare(page)).files;
	await context.setOffline(false);
	expect(zip.name).toBe('open-house.zip');

	const [path, folder] = [zip.name, 'unpacked'].map(name =>
		testInfo.outputPath(name),
	);
	writeFileSync(path, zip.buffer);
	const check = spawnSync('unzip', ['-t', path]);
	// Not every machine has unzip.
	if (!check.error) expect(check.status).toBe(0);
	for (const [name, bytes] of Object.entries(unzipSync(zip.buffer))) {
		mkdirSync(dirname(join(folder, name)), { recursive: true });
		writeFileSync(join(folder, name), bytes);
	}
	const read = name => readFileSync(join(folder, name));
	const tour = JSON.parse(read('tour.json'));
	expect(tour.version).toBe(1);
	expect(readdirSync(join(folder, 'scenes'))).toHaveLength(2);

	const [plain, blurred] = tour.scenes.map(({ image }) => read(image));
	expect(scanOf(plain).equals(scanOf(photos[0]))).toBe(true);
	for (const { id, image } of tour.scenes) {
		const [, base64] = String(read(`from-disk/${id}.js`)).split('"');
		expect(Buffer.from(base64, 'base64').equals(read(image))).toBe(true);
	}
	for (const bytes of [plain, blurred, read('tour.json'), read('index.html')]) {
		expect(bytes.toString('latin1')).not.toMatch(SECRETS);
	}

	await walk(page, pathToFileURL(join(folder, 'index.html')).href);
	// A static host, serving the folder under a path of its own.
	await page.route('**/homes/elm/**', route => {
		const [, name] = new URL(route.request().url()).pathname.split('/elm/');
		return route.fulfill({ path: join(folder, name) });
	});
	await walk(page, 'http://127.0.0.1/homes/elm/index.html');
});
