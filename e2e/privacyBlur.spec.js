import {
	CARD,
	levelsOf,
	POSTER,
	SEED,
	tileName,
	WHOLE,
} from '@tours/viewer/sources/cutLayout';
import { cutUrl } from '@tours/viewer/sources/cutSource';
import { panelsIn } from '@tours/viewer/sources/panels';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { drawn } from '../core/src/testing/images.js';
import { seedRooms } from '../server/testing/seedRooms.js';
import { button, heading, openTour, takeShare } from './support/flows.js';
import { tile } from './support/listingPhotos.js';
import { room, untilSharp } from './support/room.js';
import { expect, test } from './support/test.js';

// A chequer of 2° squares, 13° wide, across the seam of a plain grey room.
// Wherever a picture puts it, it is that picture's only contrast.
const chequer = `
	<pattern id="squares" x="-36" y="464" width="24" height="24" patternUnits="userSpaceOnUse">
		<path d="M0 0h24v24H0z" fill="white"/><path d="M0 0h12v24h12V12H0z"/>
	</pattern>
	<path d="M0 464h36v72H0zM1964 464h36v72h-36z" fill="url(#squares)"/>`;
const MOST_CONTRAST_OF_A_WASH = 50;

/** The names of those `{name: bytes}` that show the pattern. */
async function showingPattern(pictures) {
	const names = [];
	for (const [name, bytes] of Object.entries(pictures)) {
		const [{ min, max }] = (await sharp(bytes).stats()).channels;
		if (max - min > MOST_CONTRAST_OF_A_WASH) names.push(name);
	}
	return names;
}

const tilesOf = level =>
	Array.from({ length: level.columns * level.rows }, (_, index) =>
		tileName(level, index % level.columns, Math.floor(index / level.columns)),
	);

/** Every picture that the link serves or embeds, and the addresses of the former. */
async function publishedAt(request, link) {
	const tour = await (await request.get(`${link}/tour.json`)).json();
	const [{ cut, views, width }] = tour.scenes;
	const addressesIn = (cutId, names) =>
		names.map(name => cutUrl(link, cutId, name));
	const viewNames = [POSTER, ...panelsIn(views[0])].map(({ name }) => name);
	const addresses = [
		...addressesIn(cut, levelsOf(width).flatMap(tilesOf)),
		...addressesIn(cut, [WHOLE.name, SEED.name]),
		...views.flatMap(view => addressesIn(view.cut, viewNames)),
		...addressesIn(tour.card, [CARD.name]),
	];
	const pictures = {};
	for (const address of addresses) {
		const reply = await request.get(address, { failOnStatusCode: true });
		pictures[address.split('/').pop()] = await reply.body();
	}
	const html = await (await request.get(link)).text();
	expect(html).toContain(`"og:image" content="${addresses.at(-1)}"`);
	const embedded = after => Buffer.from(html.match(after)[1], 'base64');
	pictures['poster in the page'] = embedded(/webp;base64,([^"]+)/);
	pictures['seed in the page'] = embedded(/id="seed">"([^"]+)/);
	return { addresses, pictures };
}

test('privacy blur', async ({ page, context, request, api, openApp }) => {
	await api.goPro();
	const photo = await drawn('#808080', chequer).jpeg().toBuffer();
	const seeded = await seedRooms(api, { Study: photo });
	const study = seeded.scenes.Study;
	await api.put('scene', { ...study, initialYaw: 180, updatedAt: null });
	await openApp();
	await openTour(page, seeded);

	const back = () => button(page, 'Back').click();
	const view = page.locator('iframe[name=panorama]');

	async function publish(action) {
		await button(page, 'Publish').click();
		await heading(page, 'Publish').waitFor();
		await button(page, action).click();
		await page
			.getByRole('status')
			.filter({ hasText: /^Published$/ })
			.waitFor({ timeout: 120_000 });
		await button(page, 'Share').click();
		const { text: link } = await takeShare(page);
		await back();
		return publishedAt(request, link);
	}

	async function previewed() {
		await button(page, 'Preview').click();
		await untilSharp(page);
		const { x, y, width, height } = await view.boundingBox();
		const middle = { x: x + width / 2 - 90, y: y + height / 2 - 90 };
		const clip = { ...middle, width: 180, height: 180 };
		const preview = await page.screenshot({ clip });
		await back();
		return { preview };
	}

	const before = await test.step('unblurred, the pattern shows', async () => {
		const published = await publish('Publish');
		const pictures = { ...published.pictures, ...(await previewed()) };
		expect(await showingPattern(pictures)).toEqual(
			expect.arrayContaining([
				'2000-1-0.webp',
				'2000-1-5.webp',
				WHOLE.name,
				SEED.name,
				POSTER.name,
				'middle.avif',
				CARD.name,
				'poster in the page',
				'seed in the page',
				'preview',
			]),
		);
		return published;
	});

	await test.step('offline, it is blurred and leaves the preview and the export', async () => {
		await context.setOffline(true);
		await button(page, 'Options for Study').click();
		await button(page, /^Blur, labels/).click();
		await untilSharp(page);
		await view.click();
		await button(room(page), 'Blur 1').waitFor();
		for (let press = 0; press < 9; press++) {
			await button(page, 'Increase Size of blur 1').click();
		}
		await expect(page.getByText('21°')).toBeVisible();
		await page.getByRole('tab', { name: 'Still' }).click();
		// Here, a drag that starts on the blur must turn the view and not move it.
		await expect(button(room(page), 'Blur 1')).toHaveCount(0);
		await button(page, 'Save as listing photo').click();
		await page.getByText(/^Saved to the property's media/).waitFor();
		await back();
		expect(await showingPattern(await previewed())).toEqual([]);

		await button(page, 'Export ZIP').click();
		const [zip] = (await takeShare(page)).files;
		const files = unzipSync(zip.buffer);
		const [image, script] = [
			`scenes/${study.id}.jpg`,
			`from-disk/${study.id}.js`,
		];
		expect(Object.keys(files).sort()).toEqual([
			script,
			'index.html',
			image,
			'tour.json',
		]);
		const [, base64] = String(Buffer.from(files[script])).split('"');
		const exported = {
			[image]: files[image],
			[script]: Buffer.from(base64, 'base64'),
		};
		expect(await showingPattern(exported)).toEqual([]);
		await back();
		await context.setOffline(false);
	});

	await test.step('after Update, no picture shows it and the old ones are gone', async () => {
		const { pictures } = await publish('Update');
		expect(await showingPattern(pictures)).toEqual([]);
		for (const address of before.addresses) {
			expect((await request.get(address)).status(), address).toBe(404);
		}
	});

	await test.step('the shared still does not show it, and the original is whole', async () => {
		await back();
		await page.getByRole('tab', { name: 'Media' }).click();
		await tile(page, 'Photo 1').click();
		await button(page, 'Share').click();
		const [{ buffer: still }] = (await takeShare(page)).files;
		expect(await showingPattern({ still })).toEqual([]);
		const original = await api.ok('GET', `/scenes/${study.id}/image`);
		expect(original.equals(photo)).toBe(true);
	});
});
