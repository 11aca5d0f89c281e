import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import test, { after } from 'node:test';
import { angleBetween, imageToLevel, wrapYaw } from '@tours/core/sphere';
import { stillFrame } from '@tours/core/stills';
import sharp from 'sharp';
import { nodeIo } from '../testing/nodeIo.js';
import still from './jobs/still.js';

const [width, height] = [1200, 600];
const folder = await mkdtemp(join(tmpdir(), 'still-'));
const io = nodeIo(folder);
after(() => rm(folder, { recursive: true }));

/** Cuts a still from a grey photo painted by `shade(point, column, row)`. */
async function cut(shade, view, more) {
	const data = Buffer.alloc(width * height).map((_, at) => {
		const [column, row] = [at % width, Math.floor(at / width)];
		const yaw = ((column + 0.5) / width - 0.5) * 360;
		return shade(
			{ yaw, pitch: (0.5 - (row + 0.5) / height) * 180 },
			column,
			row,
		);
	});
	const path = 'photo.png';
	await sharp(data, { raw: { width, height, channels: 1 } }).toFile(
		join(folder, path),
	);
	const frame = stillFrame({ widthPx: width }, view);
	const input = { path, overviewPath: path, to: 'still.jpg', frame };
	await still({ ...input, tilt: {}, blurs: [], ...more }, io);
	const pixels = await io.readPixels('still.jpg');
	const rowAt = share => {
		const start = Math.floor(share * (pixels.height - 1)) * pixels.width;
		return Array.from(
			{ length: pixels.width },
			(_, x) => pixels.data[(start + x) * 4],
		);
	};
	return { ...pixels, rowAt };
}

test('a still has the pixels that the photo has, at 4:3', () => {
	const fov = 73.74;
	const { width: wide, height: high } = stillFrame(
		{ widthPx: 6720 },
		{ yaw: 0, pitch: 0, fov },
	);
	assert.deepEqual([wide, high], [1680, 1260]);
});

test('a door frame stays upright when looking up from a tilted camera, across the seam', async () => {
	for (const tilt of [
		{ pitch: 6, roll: -9 },
		{ pitch: 70, roll: 0 },
	]) {
		const wall = point =>
			wrapYaw(imageToLevel(point, tilt).yaw + 160) > 0 ? 240 : 20;
		const picture = await cut(wall, { yaw: 170, pitch: 25, fov: 74 }, { tilt });
		// The edge is 30° to the right, in a frame that is 90° wide.
		const expected = (picture.width * (1 + Math.tan(Math.PI / 6))) / 2;
		for (const share of [0, 0.5, 1]) {
			const edge = picture.rowAt(share).findIndex(shade => shade > 130);
			assert.ok(Math.abs(edge - expected) < 3, `${edge} is not ${expected}`);
		}
	}
});

test('a blur on the seam and the tripod cover are burned in', async () => {
	const spot = { yaw: 180, pitch: -35, radius: 12 };
	const secret = (point, column) => {
		if (point.pitch < -55) return 0;
		return angleBetween(point, spot) < 11 ? 255 * ((column >> 2) % 2) : 128;
	};
	const view = { yaw: 180, pitch: -35, fov: 90 };
	const contrast = row => Math.max(...row) - Math.min(...row);
	const middle = row => row[row.length / 2];

	const plain = await cut(secret, view);
	assert.ok(contrast(plain.rowAt(0.5)) > 200);
	assert.ok(middle(plain.rowAt(1)) < 10);

	const finished = await cut(secret, view, { blurs: [spot], tripodCover: 38 });
	assert.ok(contrast(finished.rowAt(0.5)) < 40);
	assert.ok(Math.abs(middle(finished.rowAt(1)) - 0x8c) < 4);
});
