import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { nodeIo } from '../testing/nodeIo.js';
import { looksLikeFisheyePair, SAMPLE_SIZE } from './fisheye.js';

const { width, height } = SAMPLE_SIZE;
const corpus = process.env.PHOTO_CORPUS;

function paint(lightAt) {
	const data = new Uint8ClampedArray(width * height * 4);
	for (let pixel = 0; pixel < width * height; pixel++) {
		const light = lightAt(pixel % width, Math.floor(pixel / width));
		data.fill(light, pixel * 4, pixel * 4 + 3);
	}
	return { data, width, height };
}

const speckle = (x, y, most) => (x * 37 + y * 91) % most;

/** Two circles of a picture, on a sensor that is not quite black. */
const throughLenses = (lightAt, size = 1) =>
	paint((x, y) => {
		const radius = Math.hypot((x % height) - height / 2, y - height / 2);
		return radius < (size * height) / 2 ? lightAt(x, y) : speckle(x, y, 9);
	});

test('two circles are noticed, bright or dim, small or cropped', () => {
	for (const size of [0.9, 1, 1.08]) {
		for (const light of [40, 200]) {
			const pixels = throughLenses((x, y) => light + speckle(x, y, 20), size);
			assert.ok(looksLikeFisheyePair(pixels), `size ${size}, light ${light}`);
		}
	}
});

test('a night sky, black poles and a plain room are not', () => {
	const spheres = {
		stars: (x, y) => (speckle(x, y, 53) === 0 ? 255 : 6),
		milkyWay: (x, y) => 160 - 4 * Math.abs(y - height / 2),
		blackPoles: (x, y) => (Math.abs(y - height / 2) < 42 ? 150 : 0),
		room: () => 150,
	};
	for (const [name, lightAt] of Object.entries(spheres)) {
		assert.equal(looksLikeFisheyePair(paint(lightAt)), false, name);
	}
});

test(
	'no real panorama is warned about, but its rooms behind lenses are',
	{ skip: !corpus },
	async () => {
		const io = nodeIo(corpus);
		const names = readdirSync(corpus).filter(name => /\.(jpg|png)$/.test(name));
		for (const name of names) {
			const pixels = await io.readPixels(name, SAMPLE_SIZE);
			assert.equal(looksLikeFisheyePair(pixels), false, name);
			if (!/^(house|library|studio)/.test(name)) continue;
			const green = (x, y) => pixels.data[(y * width + x) * 4 + 1];
			assert.ok(looksLikeFisheyePair(throughLenses(green)), name);
		}
	},
);
