import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { planPublication } from '../pictures/plan.js';
import { renderTourPage } from './render.js';

const MARKUP = '"></title></script><img src=x>';

function tourOf(count) {
	const scenes = Array.from({ length: count }, (_, index) => ({
		id: randomUUID(),
		name: `Room ${index} ${MARKUP}`,
		floorId: 'ground',
		image: `photo-${index}`,
		width: 4000,
		initialYaw: 0,
		hotspots: [],
		blurs: [],
	}));
	scenes[0].hotspots = scenes
		.slice(1)
		.map(({ id }) => ({ targetSceneId: id, arrivalYaw: 0 }));
	const floors = [{ id: 'ground', name: MARKUP }];
	return planPublication({
		title: MARKUP,
		address: MARKUP,
		startSceneId: scenes[0].id,
		floors,
		scenes,
	}).tour;
}

const render = (tour, more) =>
	renderTourPage({
		tour,
		base: '/t/slug',
		pageUrl: 'https://tours.example/t/slug',
		readPicture: cutId => Buffer.from(cutId),
		...more,
	});
const dataOf = ({ html }, id) =>
	JSON.parse(html.match(`id="${id}">(.*?)</script>`)[1]);
const openingOf = page => dataOf(page, 'opening');

test('the stage leaves room for its pictures in ten packets, whatever the tour’s size', async () => {
	const { html } = await render(tourOf(200));
	const [beforeSeed] = html.split('id="seed"');
	assert.ok(brotliCompressSync(beforeSeed).length < 10000);
});

test('the page holds the rooms next door, but not all of a great hall’s', async () => {
	const roomsIn = async (...args) =>
		dataOf(await render(...args), 'nearby').scenes.length;
	const tour = tourOf(3);
	assert.equal(await roomsIn(tour), 3);
	assert.equal(await roomsIn(tour, { query: { room: tour.scenes[1].id } }), 1);
	assert.equal(await roomsIn(tourOf(200)), 13);
});

test('users’ text stays text, and only the branded page has links', async () => {
	const tour = tourOf(1);
	const agent = {
		name: MARKUP,
		company: MARKUP,
		phone: MARKUP,
		email: 'a@b.example?cc=c',
	};
	const [plain, branded] = [await render(tour), await render(tour, { agent })];
	assert.ok(!branded.html.includes('<img src=x'));
	assert.match(branded.html, /href="mailto:a@b.example%3Fcc%3Dc"/);
	assert.doesNotMatch(plain.html, /<a |<footer/);
	assert.equal(openingOf(plain).tour.title, MARKUP);
	assert.match(plain.csp, /^default-src 'none'/);
	assert.doesNotMatch(plain.csp, /unsafe|\*|https?:/);
	assert.ok(
		plain.html.includes(`https://tours.example/t/slug/p/${tour.card}/card.jpg`),
	);
});

test('a link opens its room and view; a senseless one opens the start', async () => {
	const tour = tourOf(3);
	const opened = async query => {
		const { tour: part, view } = openingOf(await render(tour, { query }));
		return [part.scenes[0].id, view];
	};
	const room = tour.scenes[2].id;
	assert.deepEqual(await opened({ room, yaw: '12.5', fov: '40' }), [
		room,
		{ yaw: 12.5, fov: 40 },
	]);
	for (const query of [
		{ room: 'gone', yaw: '9' },
		{ yaw: '1e999', pitch: ['x', 'y'] },
	]) {
		assert.deepEqual(await opened(query), [tour.startSceneId, { yaw: 0 }]);
	}
});

test('a tour published with the first layout asks for the panels that it has', async () => {
	const tour = tourOf(1);
	delete tour.scenes[0].views[0].layout;
	const { html } = await render(tour);
	const sides = ['near', 'far', 'high', 'low'].flatMap(name => [
		`${name}-left`,
		`${name}-right`,
	]);
	assert.deepEqual(html.match(/[\w-]+(?=\.avif">)/g), ['middle', ...sides]);
});
