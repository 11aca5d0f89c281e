import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { cameraAttitude, quaternionOfOrientation } from './attitude.js';
import { bytesSource } from './imageInspection.js';
import { readLens } from './images/lens.js';
import {
	aimAt,
	degreesBetween,
	fovOfPhoto,
	planTargets,
	poseOf,
	watchSteadiness,
} from './phoneCapture.js';
import { RADIANS, rotation, toVector, unrotate } from './sphere.js';

const held = (pose, screenAngle = 0) => ({
	roll: 0,
	...pose,
	rotation: rotation(pose),
	screenAngle,
});

test('the targets cover the sphere for any lens, even when every aim is off', () => {
	for (const [width, height] of [
		[3, 4],
		[4, 3],
		[9, 16],
	]) {
		for (let fov = 40; fov <= 110; fov += 7) {
			const focal = Math.min(width, height) / 2 / Math.tan((fov * RADIANS) / 2);
			const turns = planTargets({ width, height, fov }).map(
				({ yaw, pitch }, i) =>
					rotation({
						yaw: yaw + 2 * Math.sin(i * i),
						pitch: pitch + 2 * Math.cos(i * i),
						roll: Math.abs(pitch) === 90 ? 40 * i : 6 * Math.sin(3 * i * i),
					}),
			);
			for (let i = 0; i < 1500; i++) {
				const point = {
					yaw: i * 137.5,
					pitch: Math.asin(i / 750 - 1) / RADIANS,
				};
				const isSeen = turns.some(turn => {
					const [x, y, z] = unrotate(turn, toVector(point));
					const [across, up] = [x, y].map(v => (2 * Math.abs(v) * focal) / z);
					return z > 0 && across < width && up < height;
				});
				assert.ok(
					isSeen,
					`${width}:${height} at ${fov}°, pitch ${point.pitch}`,
				);
			}
		}
	}
});

test('the field of view comes from EXIF, unless that describes another lens', async () => {
	const photo = async exif =>
		readLens(
			bytesSource(
				await sharp({
					create: { width: 400, height: 300, channels: 3, background: 'grey' },
				})
					.withMetadata({ orientation: 6 })
					.withExifMerge({ IFD2: exif })
					.jpeg()
					.toBuffer(),
			),
		);
	const stated = await photo({ FocalLengthIn35mmFilm: '13' });
	assert.deepEqual(stated, { width: 300, height: 400, filmFocalMm: 13 });
	assert.equal(Math.round(fovOfPhoto(stated, 'ultra-wide')), 90);

	// Android's combined cameras may state the main lens while zoomed out.
	const main = await photo({ FocalLengthIn35mmFilm: '24' });
	assert.equal(Math.round(fovOfPhoto(main, 'wide')), 57);
	assert.equal(Math.round(fovOfPhoto(main, 'ultra-wide')), 78);
	assert.equal(Math.round(fovOfPhoto(await photo({}), 'wide')), 52);
	assert.equal(Math.round(fovOfPhoto({ width: 9, height: 16 }, 'wide')), 40);
});

test('the advice leads to the target, across north and at the poles', () => {
	const frame = { heading: 170, screenAngle: 0 };
	const advice = (target, ...attitude) =>
		aimAt(target, held(...attitude), frame).advice;
	const wall = { yaw: 30, pitch: 0 };
	assert.equal(advice(wall, { yaw: 170, pitch: 0 }), 'right');
	assert.equal(advice(wall, { yaw: -100, pitch: 10 }), 'left');
	assert.equal(advice(wall, { yaw: -158, pitch: 20 }), 'down');
	assert.equal(advice(wall, { yaw: -161, pitch: 1 }), 'hold');
	assert.equal(advice(wall, { yaw: -160, pitch: 0, roll: 15 }), 'straighten');
	assert.equal(advice(wall, { yaw: -160, pitch: 0 }, 90), 'rotate');

	const ceiling = { yaw: 0, pitch: 90 };
	assert.equal(advice(ceiling, { yaw: 10, pitch: 60 }), 'up');
	assert.equal(advice(ceiling, { yaw: 10, pitch: 88, roll: 120 }, 90), 'hold');
});

test('a pose is the same turn as its attitude, also straight up and down', () => {
	for (const [beta, gamma] of [
		[0, 0],
		[180, 0],
		[1, 2],
		[120, 9],
	]) {
		const at = alpha =>
			cameraAttitude(quaternionOfOrientation({ alpha, beta, gamma }));
		const pose = poseOf(at(-70), 30);
		assert.ok(degreesBetween(held(pose), at(-40)) < 0.001, `beta ${beta}`);
	}
});

test('a phone is steady only once it has rested, and a twist restarts the wait', () => {
	const steadinessAt = watchSteadiness();
	assert.equal(steadinessAt(held({ yaw: 0 }), 0), 0);
	assert.equal(steadinessAt(held({ yaw: 0.5 }), 175), 0.5);
	assert.equal(steadinessAt(held({ yaw: 0.5, roll: 2 }), 300), 0);
	assert.equal(steadinessAt(held({ yaw: 0.5, roll: 2 }), 700), 1);
});
