import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { turnDescriptors } from './descriptor.js';
import { blankGrey, blurGrey, toGrey } from './greyImage.js';
import { findKeypoints } from './keypoints.js';
import { matchDescriptors } from './matching.js';

const SIDE = 301;

function confetti() {
	let seed = 1;
	const next = limit => (seed = (seed * 48271) % 2147483647) % limit;
	const shapes = Array.from(
		{ length: 500 },
		() =>
			`<rect x="${next(SIDE)}" y="${next(SIDE)}" width="${4 + next(24)}" height="${4 + next(24)}" fill="hsl(0,0%,${next(100)}%)"/>`,
	);
	const svg = `<svg width="${SIDE}" height="${SIDE}">${shapes.join('')}</svg>`;
	return sharp(Buffer.from(svg))
		.flatten({ background: 'grey' })
		.png()
		.toBuffer();
}

async function keypointsOf(change = image => image) {
	const { data, info } = await change(sharp(await confetti()))
		.ensureAlpha()
		.raw()
		.toBuffer({ resolveWithObject: true });
	return findKeypoints(toGrey({ data, ...info }), { count: 300 });
}

function assertMatchesFollow(a, b, place) {
	const matches = matchDescriptors(a.descriptors, b.descriptors);
	const right = matches.filter(({ indexA, indexB }) => {
		const [x, y] = place(a.points[indexA]);
		return Math.hypot(x - b.points[indexB].x, y - b.points[indexB].y) < 3;
	});
	assert.ok(right.length > 100, `${right.length} right`);
	assert.ok(right.length > 0.9 * matches.length, `of ${matches.length}`);
}

test('keypoints are found again in a larger, darker copy', async () => {
	const copy = await keypointsOf(image =>
		image.resize((SIDE * 1.7) | 0).linear(0.4, 0),
	);
	assertMatchesFollow(await keypointsOf(), copy, ({ x, y }) => [
		x * 1.7,
		y * 1.7,
	]);
});

test('turned descriptors are those of the turned picture', async () => {
	const { points, descriptors } = await keypointsOf();
	const turned = { points, descriptors: turnDescriptors(descriptors) };
	const anticlockwise = await keypointsOf(image => image.rotate(-90));
	assertMatchesFollow(turned, anticlockwise, ({ x, y }) => [y, SIDE - 1 - x]);
});

test('a plain picture stays plain when blurred, and has no keypoints', () => {
	const plain = blankGrey(65, 41);
	plain.values.fill(100);
	assert.ok(
		blurGrey(plain, 1.5).values.every(value => Math.abs(value - 100) < 1e-3),
	);
	assert.deepEqual(findKeypoints(plain, { count: 10 }).points, []);
});
