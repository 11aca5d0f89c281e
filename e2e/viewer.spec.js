// The published page, as a visitor uses it.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { publish, publishPath } from '../server/testing/publishing.js';
import { panorama } from '../server/testing/records.js';
import { button, newAccount } from './support/flows.js';
import { colourNameAt, colours } from './support/pictures.js';
import { expect, test } from './support/test.js';
import {
	beSmallPhone,
	compassPhoto,
	middleOf,
	openSharp,
	publishRooms,
	swipe,
	whenSharp,
} from './viewerTours.js';

const axeSource = readFileSync(
	createRequire(import.meta.url).resolve('axe-core'),
	'utf8',
);
const MARKUP = '<img src=x>"</script>';

let api, house;
test.beforeAll(async ({ server }) => {
	api = await newAccount(server.url);
	await api.ok('PUT', '/me/agent', {
		name: 'Dana Reyes',
		company: MARKUP,
		phone: '+1 555 0100',
		email: 'dana@example.com',
	});
	const compass = await compassPhoto();
	house = await publishRooms(
		api,
		{
			Entry: {
				photo: compass,
				doors: { Living: { yaw: 0, pitch: -12 } },
				labels: [{ yaw: 10, pitch: 15, title: 'New boiler', text: MARKUP }],
			},
			Living: {
				photo: compass,
				doors: { Entry: { yaw: -90 }, Loft: { yaw: 95, pitch: -15 } },
			},
			Loft: {
				photo: await panorama(colours.blue),
				floor: 1,
				doors: { Living: { yaw: 0 } },
			},
		},
		{ title: `Open house ${MARKUP}`, plan: await panorama('#eee', 1200, 600) },
	);
});

const expectColour = (page, name) =>
	expect.poll(() => colourNameAt(page, { x: 0.3, y: 0.25 })).toBe(name);
const expectRoom = (page, name) =>
	expect(page.locator('.heading strong')).toHaveText(name);
const inAddress = (page, name) => () =>
	Number(new URL(page.url()).searchParams.get(name) ?? NaN);

async function open(page, url = house.url) {
	await page.goto(url);
	await button(page, /^Go to/)
		.first()
		.waitFor();
}

async function expectAccessible(page) {
	await page.evaluate(axeSource);
	const { violations } = await page.evaluate(() => window.axe.run());
	expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
}

test('a visitor walks by touch, arrives facing onward, and goes Back', async ({
	page,
	server,
}) => {
	const strays = [];
	page.on(
		'request',
		request =>
			request.url().startsWith(server.url) || strays.push(request.url()),
	);
	page.on(
		'console',
		message => message.type() === 'error' && strays.push(message.text()),
	);
	await open(page);
	await expectColour(page, 'red');
	await expect(page).toHaveTitle(`Open house ${MARKUP}`);

	await button(page, 'Go to Living').tap();
	await expectColour(page, 'yellow');
	await expect(button(page, 'Go to Loft')).toHaveAttribute('data-stairs', 'up');
	await button(page, 'Go to Loft').tap();
	await expectColour(page, 'blue');
	await button(page, 'Go to Living').press('Enter');
	await expectColour(page, 'green');

	await page.goBack();
	await expectRoom(page, 'Loft');
	await page.goBack();
	await expectColour(page, 'yellow');
	await page.reload();
	await expectRoom(page, 'Living');
	await expectColour(page, 'yellow');

	const counts = () => api.ok('GET', publishPath(house.tour));
	await expect.poll(counts).toMatchObject({
		visits: 2,
		rooms: {
			[house.scenes.Entry.id]: 1,
			[house.scenes.Living.id]: 2,
			[house.scenes.Loft.id]: 1,
		},
	});
	expect(strays).toEqual([]);
	expect(await page.context().cookies()).toEqual([]);
});

test('fingers, keys and the wheel turn and zoom, within limits', async ({
	page,
}) => {
	await page.emulateMedia({ reducedMotion: 'reduce' });
	await open(page);
	const door = await middleOf(button(page, 'Go to Living'));
	await swipe(page, [door, { ...door, x: door.x - 120 }]);
	await expect.poll(inAddress(page, 'yaw')).toBeCloseTo(14.9, 0);
	await expectRoom(page, 'Entry');

	await swipe(
		page,
		[
			{ x: 170, y: 200 },
			{ x: 145, y: 200 },
		],
		[
			{ x: 220, y: 200 },
			{ x: 245, y: 200 },
		],
	);
	await expect.poll(inAddress(page, 'fov')).toBeCloseTo(49.2, 0);
	await page.keyboard.press('ArrowUp');
	await expect.poll(inAddress(page, 'pitch')).toBeGreaterThan(2);

	await page.mouse.move(200, 200);
	await page.mouse.wheel(0, 5000);
	await expect.poll(inAddress(page, 'fov')).toBe(110);
	await page.setViewportSize({ width: 844, height: 390 });
	// That is 110° across.
	await expect.poll(inAddress(page, 'fov')).toBeCloseTo(66.8, 0);
});

test('rooms, map and labels work by keyboard, with no axe violations', async ({
	page,
}) => {
	await open(page, `${house.brandedUrl}?yaw=180`);
	await expectAccessible(page);
	await expect(page.locator('footer')).toContainText(MARKUP);
	await expect(page.getByRole('link', { name: '+1 555 0100' })).toHaveAttribute(
		'href',
		'tel:+15550100',
	);

	await page.keyboard.press('Tab');
	await page.keyboard.press('Tab');
	await expect(button(page, 'Go to Living')).toBeFocused();
	await expect(button(page, 'Go to Living')).toBeInViewport();
	await page.keyboard.press('Tab');
	await page.keyboard.press('Enter');
	await expect(page.getByRole('dialog', { name: 'New boiler' })).toContainText(
		MARKUP,
	);
	await expectAccessible(page);
	await page.keyboard.press('Escape');

	await button(page, 'Map').press('Enter');
	await expect(page.locator('.board img')).toHaveJSProperty(
		'naturalWidth',
		1200,
	);
	await expectAccessible(page);
	const [here, cone, next] = await Promise.all(
		[button(page, 'Entry'), page.locator('.cone'), button(page, 'Living')].map(
			middleOf,
		),
	);
	const bearing = ({ x, y }) => Math.atan2(y - here.y, x - here.x);
	expect(Math.cos(bearing(cone) - bearing(next))).toBeGreaterThan(0.95);
	await button(page, 'Floor 2').press('Enter');
	await button(page, 'Loft').press('Enter');
	await expectRoom(page, 'Loft');
	await button(page, 'Map').press('Enter');

	await button(page, 'Rooms').press('Enter');
	await expectAccessible(page);
	await button(page, 'Entry').press('Enter');
	await expectColour(page, 'red');
	await button(page, 'Share this view').click();
	expect(await page.evaluate(() => window.shares[0].url)).toContain(
		house.scenes.Entry.id,
	);
	await button(page, 'Full screen').click();
	await expect(button(page, 'Full screen')).toHaveAttribute(
		'aria-pressed',
		'true',
	);

	await open(page);
	await expect(page.getByRole('link').or(button(page, /Share/))).toHaveCount(0);
});

test('motion control asks on a tap, and dragging works in any case', async ({
	page,
	server,
}) => {
	await page.addInitScript(() => {
		DeviceOrientationEvent.requestPermission = async () => window.answer;
	});
	await page.route('**/listing', route =>
		route.fulfill({
			contentType: 'text/html',
			body: `<meta name="viewport" content="width=device-width"><body style="margin:0"><iframe src="${house.url}" style="width:390px;height:840px;border:0"></iframe>`,
		}),
	);
	await page.goto(`${server.url}/listing`);
	const frame = page.frames()[1];
	const motion = button(frame, 'Look by moving the phone');
	await motion.waitFor();
	await frame.evaluate(() => (window.answer = 'denied'));
	await motion.tap();
	await expect(frame.getByRole('status')).toContainText('Drag to look around');
	await swipe(page, [
		{ x: 350, y: 150 },
		{ x: 50, y: 150 },
	]);
	await expect.poll(inAddress(frame, 'yaw')).not.toBeNaN();

	await open(page);
	await page.evaluate(() => {
		let alpha = 0;
		const report = () =>
			dispatchEvent(
				new DeviceOrientationEvent('deviceorientation', {
					alpha,
					beta: 90,
					gamma: 0,
				}),
			);
		setInterval(report, 50);
		window.turnLeft = () => (report(), (alpha = 90));
	});
	await button(page, 'Look by moving the phone').tap();
	await expect(button(page, 'Look by moving the phone')).toHaveAttribute(
		'aria-pressed',
		'true',
	);
	await page.evaluate(() => window.turnLeft());
	await expectColour(page, 'green');
});

test('the tour plays itself only when asked, and stops at a touch', async ({
	page,
}) => {
	await page.addInitScript(() => {
		const now = performance.now.bind(performance);
		performance.now = () => now() * 12;
	});
	await open(page);
	const play = button(page, 'Play the tour');
	await play.tap();
	await expectRoom(page, 'Loft');
	await expect(play).toHaveAttribute('aria-pressed', 'false');
	await play.evaluate(element => {
		element.click();
		window.wasPlaying = element.ariaPressed;
		document
			.querySelector('.stage')
			.dispatchEvent(new PointerEvent('pointerdown'));
	});
	expect(await page.evaluate(() => window.wasPlaying)).toBe('true');
	expect(await play.getAttribute('aria-pressed')).toBe('false');
});

test('a door works while the opening view and the tour are still on their way', async ({
	page,
}) => {
	const tour = await (await fetch(`${house.url}/tour.json`)).json();
	let release;
	const released = new Promise(resolve => (release = resolve));
	for (const address of ['tour.json', `p/${tour.scenes[0].views[0].cut}/*`]) {
		await page.route(`${house.url}/${address}`, route =>
			released.then(() => route.continue()),
		);
	}
	await page.goto(house.url, { waitUntil: 'domcontentloaded' });
	await expect(button(page, 'Rooms')).toBeDisabled();
	await button(page, 'Go to Living').tap();
	await expectColour(page, 'yellow');
	await expect(button(page, 'Go to Entry')).toBeVisible();
	await expect(page.getByRole('status')).toContainText('rest of the tour');
	expect((await middleOf(page.getByRole('status'))).y).toBeLessThan(120);

	release();
	await expect(button(page, 'Rooms')).toBeEnabled();
	await expect(button(page, 'Go to Loft')).toBeVisible();
	await expect(page.getByRole('status')).toBeEmpty();
});

test('with every picture stalled, Back returns to the first room and its doors', async ({
	page,
}) => {
	await page.route('**/p/**', () => {});
	await page.goto(house.linkTo('Living', { yaw: 90 }), {
		waitUntil: 'domcontentloaded',
	});
	await button(page, 'Go to Loft').tap();
	await expect(page.getByRole('status')).toHaveText(/Loading…|Trying again/);
	await page.evaluate(() => history.back());
	await expect(button(page, 'Go to Loft')).toBeVisible();
	await expect(page.getByRole('status')).toBeEmpty();
	await page.setViewportSize({ width: 844, height: 390 });
	await expect
		.poll(() => colourNameAt(page, { x: 0.02, y: 0.4, size: 4 }))
		.toBe('red');
});

test('Back after a reload finds a far room while the tour is still on its way', async ({
	page,
}) => {
	await open(page);
	await button(page, 'Rooms').tap();
	await button(page, 'Loft').tap();
	await expectRoom(page, 'Loft');
	await page.route(`${house.url}/tour.json`, () => {});
	await page.reload({ waitUntil: 'domcontentloaded' });
	await expect(button(page, 'Go to Living')).toBeVisible();
	await page.goBack({ waitUntil: 'commit' });
	await expectRoom(page, 'Entry');
});

test('a request that is never answered is made again', async ({ page }) => {
	const { scenes } = await (await fetch(`${house.url}/tour.json`)).json();
	const middles = scenes
		.slice(0, 2)
		.map(({ views }) => `p/${views[0].cut}/middle.avif`);
	const asked = new Set();
	for (const address of ['tour.json', ...middles]) {
		await page.route(`${house.url}/${address}`, route =>
			asked.has(address) ? route.continue() : asked.add(address),
		);
	}
	await page.goto(house.url, { waitUntil: 'domcontentloaded' });
	await whenSharp(page);
	await expect(button(page, 'Rooms')).toBeEnabled();
	await button(page, 'Go to Living').tap();
	await expectColour(page, 'yellow');
	await whenSharp(page);
	expect(asked.size).toBe(3);
});

test('a room fills the screen after a slight zoom, and turned while the next is awaited', async ({
	page,
}) => {
	const { scenes } = await (await fetch(`${house.url}/tour.json`)).json();
	for (const { cut } of [scenes[1], ...scenes[1].views]) {
		await page.route(`${house.url}/p/${cut}/*`, route => route.abort());
	}
	const loft = house.linkTo('Loft', { yaw: scenes[2].views[0].yaw });
	await openSharp(page, loft);
	await page.locator('.stage').dispatchEvent('wheel', { deltaY: 5 });
	await expect.poll(inAddress(page, 'fov')).toBeGreaterThan(85);
	expect(await colourNameAt(page, { y: 1 / 844, size: 2 })).toBe('blue');

	await openSharp(page, loft);
	// The next room is asked for once the whole of this one has come.
	await page.waitForEvent('requestfailed', each => each.url().includes('/p/'));
	await button(page, 'Go to Living').dispatchEvent('click');
	await page.setViewportSize({ width: 844, height: 390 });
	await expect(page.locator('canvas')).toHaveJSProperty('width', 844);
	await expectColour(page, 'blue');
});

test('failed pictures are retried, and a lost context is rebuilt', async ({
	page,
}) => {
	await page.addInitScript(beSmallPhone);
	await page.route('**/p/**', route => route.abort());
	await open(page);
	await swipe(page, [
		{ x: 200, y: 150 },
		{ x: 200, y: 170 },
	]);
	await expectColour(page, 'red');
	await button(page, 'Go to Living').press('Enter');
	await button(page, 'Rooms').tap();
	await button(page, 'Loft').tap();
	await expect(page.getByRole('status')).toContainText('Trying again');
	expect(await colourNameAt(page, { y: 0.2 })).not.toBeNull();

	// As in a browser that cannot read AVIF.
	await page.unrouteAll();
	await page.route('**/*.avif', route => route.fulfill({ body: 'no' }));
	await expectColour(page, 'blue');
	await button(page, 'Go to Living').press('Enter');
	await expectColour(page, 'green');

	await page.evaluate(() =>
		window.context.getExtension('WEBGL_lose_context').loseContext(),
	);
	await page.waitForFunction(() => window.held.contexts === 2);
	await page.unrouteAll();
	await page.locator('[data-status=patchy], [data-status=sharp]').waitFor();
	await expectColour(page, 'green');
	await expect(page.locator('canvas')).toHaveCount(1);
});

test('a visitor who is in the tour gets its update, and learns of its end', async ({
	page,
}) => {
	const { url, tour, scenes } = await publishRooms(api, {
		Hall: { photo: await panorama(colours.red) },
		Den: { photo: await panorama(colours.blue) },
		Attic: { photo: await panorama(colours.yellow) },
	});
	async function enter(room) {
		await button(page, 'Rooms').tap();
		await button(page, room).tap();
	}
	await openSharp(page, url);
	await expect(button(page, 'Rooms')).toBeEnabled();

	await api.ok(
		'PUT',
		`/scenes/${scenes.Den.id}/image`,
		await panorama(colours.green),
	);
	await publish(api, tour);
	await enter('Den');
	await expectColour(page, 'green');
	await whenSharp(page);

	await api.ok('DELETE', publishPath(tour));
	await enter('Attic');
	await expect(page.getByRole('heading')).toHaveText('No tour here');
});

test('without WebGL there are flat pictures and the links', async ({
	page,
}) => {
	await page.addInitScript(
		() => (HTMLCanvasElement.prototype.getContext = () => null),
	);
	await open(page);
	await expect(page.getByText('New boiler')).toBeVisible();
	await expectAccessible(page);
	await button(page, 'Go to Living').tap();
	await expect(
		page.getByRole('img', { name: 'Panorama of Living' }),
	).toHaveJSProperty('naturalWidth', 1024);
});
