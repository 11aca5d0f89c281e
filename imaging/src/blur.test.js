import assert from 'node:assert/strict';
import { test } from 'node:test';
import { angleBetween } from '@tours/core/sphere';
import { burnBlurs, measureBlurs, spotPicture } from './blur.js';

const [width, height] = [720, 360];
const blurs = [
	{ yaw: 180, pitch: 0, radius: 12 },
	{ yaw: 30, pitch: 88, radius: 10 },
	{ yaw: -60, pitch: -90, radius: 20 },
];

function pictureOf(shade, channels = 3) {
	const data = new Uint8ClampedArray(width * height * channels).map((_, at) => {
		const pixel = Math.floor(at / channels);
		return shade(pixel % width, Math.floor(pixel / width));
	});
	return { data, width, height };
}

const checks = (x, y) => ((x + y) % 2) * 255;
const overview = pictureOf((x, y) => (x + y) / 5);
const spots = measureBlurs(overview, blurs);

test('nothing of the pixels within a blur is left, at the seam and the poles too', () => {
	const original = pictureOf(checks);
	const [one, other] = [
		pictureOf(checks),
		pictureOf((x, y) => checks(x + 1, y)),
	];
	burnBlurs(one, spots);
	burnBlurs(other, spots);
	let inside = 0;
	for (let pixel = 0; pixel < width * height; pixel++) {
		const point = {
			yaw: ((pixel % width) + 0.5) / 2 - 180,
			pitch: 90 - (Math.floor(pixel / width) + 0.5) / 2,
		};
		const distance = Math.min(
			...blurs.map(blur => angleBetween(blur, point) / blur.radius),
		);
		if (distance > 1.2)
			assert.equal(one.data[pixel * 3], original.data[pixel * 3]);
		if (distance > 1) continue;
		assert.equal(one.data[pixel * 3], other.data[pixel * 3]);
		inside++;
	}
	assert.ok(inside > 30_000);
});

test('strips and regions blurred one by one match the whole', () => {
	const whole = pictureOf(checks, 4);
	burnBlurs(whole, spots);
	for (const [left, top, columns, rows] of [
		[0, 0, 720, 7],
		[700, 170, 20, 30],
	]) {
		const cutOut = ({ data }) =>
			new Uint8ClampedArray(columns * rows * 4).map((_, at) => {
				const row = Math.floor(at / 4 / columns);
				return data[((top + row) * width + left) * 4 + at - row * columns * 4];
			});
		const part = {
			data: cutOut(pictureOf(checks, 4)),
			width: columns,
			height: rows,
		};
		burnBlurs(part, spots, { left, top, fullWidth: width, fullHeight: height });
		assert.deepEqual(part.data, cutOut(whole));
	}
});

test('the picture for the app has the colours that are burned in, the right way up', () => {
	const [spot] = measureBlurs(overview, [{ yaw: 0, pitch: 0, radius: 30 }]);
	const burned = pictureOf(checks);
	burnBlurs(burned, [spot]);
	const { data, width: side } = spotPicture(spot);
	// 10° to the right and 15° up, on the touching plane.
	const x = Math.tan(Math.PI / 18);
	const y = Math.tan(Math.PI / 12) * Math.hypot(1, x);
	const [column, row] = [x, -y].map(offset =>
		Math.floor(((offset / spot.reach + 1) * side) / 2),
	);
	const at = (row * side + column) * 4;
	assert.ok(Math.abs(data[at] - burned.data[(150 * width + 380) * 3]) <= 1);
	assert.deepEqual([data[at + 3], data[3]], [255, 0]);
});
