// The page inside the app, driven through its message protocol.
import { embedHtml } from '@tours/viewer/dist/embed';
import { button } from './support/flows.js';
import { colourAt, colourNameAt } from './support/pictures.js';
import { expect, test } from './support/test.js';
import {
	compassPhoto,
	middleOf,
	publishRooms,
	swipe,
	whenSharp,
} from './viewerTours.js';

const blur = { yaw: 45, pitch: 10, radius: 15 };
const tilt = { pitch: 0, roll: 20 };
const room = (id, more) => ({
	id,
	name: id,
	image: 'compass',
	width: 2000,
	initialYaw: 0,
	hotspots: [],
	labels: [],
	blurs: [],
	...more,
});

async function openEmbed(page, baseURL, scenes) {
	const url = `data:image/jpeg;base64,${(await compassPhoto()).toString('base64')}`;
	await page.addInitScript(() => {
		window.posted = [];
		window.ReactNativeWebView = {
			postMessage: text => window.posted.push(JSON.parse(text)),
		};
	});
	await page.route('**/embed', route =>
		route.fulfill({ contentType: 'text/html', body: embedHtml }),
	);
	await page.goto(`${baseURL}/embed`);
	const send = message =>
		page.evaluate(text => window.receive(text), JSON.stringify(message));
	await send({
		type: 'show',
		mode: 'edit',
		tour: { scenes, startSceneId: scenes[0].id },
		pictures: { compass: { thumbnail: url, view: url, original: url } },
		resume: {},
	});
	await whenSharp(page);
	return send;
}

const lastPosted = (page, type) => () =>
	page.evaluate(
		wanted => window.posted.findLast(message => message.type === wanted),
		type,
	);

test('an editor hears of taps, presses and dragged markers', async ({
	page,
	baseURL,
}) => {
	const door = { id: 'door', yaw: 0, pitch: 0, targetSceneId: 'Loft' };
	const proposal = { ...door, id: 'proposal', pitch: -25, suggested: true };
	const send = await openEmbed(page, baseURL, [
		room('Hall', { hotspots: [door, proposal] }),
		room('Loft', { image: 'not downloaded' }),
	]);
	await page.touchscreen.tap(195, 100);
	await expect
		.poll(lastPosted(page, 'tap'))
		.toMatchObject({ point: { pitch: expect.closeTo(35, 0) } });
	await button(page, 'Suggested: Go to Loft').tap();
	await expect
		.poll(lastPosted(page, 'markerPress'))
		.toMatchObject({ kind: 'hotspot', id: 'proposal' });

	const from = await middleOf(button(page, 'Go to Loft'));
	await swipe(page, [from, { ...from, x: from.x + 81 }]);
	await expect
		.poll(lastPosted(page, 'markerMove'))
		.toMatchObject({ id: 'door', yaw: expect.closeTo(10, 0) });
	expect(await lastPosted(page, 'view')()).toMatchObject({
		sceneId: 'Hall',
		view: { yaw: 0 },
	});

	await send({ type: 'look', view: { yaw: -90 } });
	await expect.poll(() => colourNameAt(page)).toBe('green');
	await send({ type: 'go', sceneId: 'Loft' });
	await expect(page.getByRole('status')).toContainText(
		'not on this device yet',
	);
});

test('a blur looks the same in the app as once published', async ({
	page,
	baseURL,
	api,
}) => {
	const view = { yaw: 46, pitch: -4 };
	const sample = async () => {
		const seen = [];
		for (const x of [0.4, 0.5, 0.6]) {
			seen.push(...Object.values(await colourAt(page, { x, y: 0.5, size: 4 })));
		}
		return seen;
	};
	const send = await openEmbed(page, baseURL, [
		room('Hall', { ...tilt, blurs: [{ id: 'blur', ...blur }] }),
	]);
	await send({ type: 'look', view });
	await expect(button(page, 'Blur 1')).toBeInViewport({ ratio: 0.9 });
	await whenSharp(page);
	const inApp = await sample();
	// The edge between red and yellow has become a mixture.
	expect(await colourNameAt(page, { y: 0.5, size: 4 })).toBeNull();

	const photo = await compassPhoto();
	const { linkTo } = await publishRooms(api, {
		Hall: { photo, ...tilt, blurs: [blur] },
	});
	await page.goto(linkTo('Hall', view));
	await whenSharp(page);
	const differences = (await sample()).map((value, index) =>
		Math.abs(value - inApp[index]),
	);
	expect(Math.max(...differences)).toBeLessThan(10);
});
