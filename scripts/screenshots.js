// Retakes the README's picture: four screens of the sample home, side by side.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions, phone } from '../e2e/support/chromium.js';
import { button, fillSignIn, newAccount } from '../e2e/support/flows.js';
import { publish } from '../server/testing/publishing.js';
import { make } from '../server/testing/records.js';
import spawnServer from './spawnServer.cjs';

const SCALE = 1.5;
const GAP = 24;
const FRAME = 4;
const sampleFile = name => readFileSync(`app/assets/sample/${name}`);

async function backUpSample(api) {
	const { tour, entries } = JSON.parse(sampleFile('records.json'));
	await api.put('property', make.property({ id: tour.propertyId }));
	await api.put('tour', tour);
	for (const { type, record } of entries) {
		await api.put(type, record);
		if (type !== 'scene') continue;
		const photo = sampleFile(record.localPath);
		await api.ok('PUT', `/scenes/${record.id}/image`, photo);
	}
	return tour;
}

async function takeShots(page, url) {
	const api = await newAccount(url);
	await api.goPro();
	const tour = await backUpSample(api);
	const published = await publish(api, tour);
	const shots = [];
	const shoot = async () => {
		await page.waitForTimeout(6000);
		shots.push(await page.screenshot());
	};

	await page.goto(url);
	await shoot();
	await fillSignIn(page, api.email);
	await button(page, /1 tour/).click();
	await button(page, new RegExp(tour.title)).click();
	await button(page, 'Dining room on the map').waitFor();
	await page.getByText('Downloading…').last().waitFor({ state: 'hidden' });
	await shoot();
	await button(page, 'Dining room on the map').click();
	await shoot();
	await page.goto(published.url);
	await button(page, /^Go to Living room/).tap();
	await shoot();
	return shots;
}

const server = await spawnServer();
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ ...phone, deviceScaleFactor: SCALE });
const shots = await takeShots(page, server.url).finally(() =>
	Promise.all([browser.close(), server.close()]),
);

const framed = shots.map(shot =>
	sharp(shot)
		.extend({
			...{ top: FRAME, bottom: FRAME, left: FRAME, right: FRAME },
			background: '#1a1a1a',
		})
		.toBuffer(),
);
await sharp(await Promise.all(framed), {
	join: { across: shots.length, shim: GAP, background: '#ffffff' },
})
	.jpeg({ quality: 82, mozjpeg: true })
	.toFile('docs/screens.jpg');
