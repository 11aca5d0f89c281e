import assert from 'node:assert/strict';
import test from 'node:test';
import {
	angleBetween,
	imageToLevel,
	levelToImage,
	rotate,
	rotation,
	toAngles,
	toVector,
} from './sphere.js';

test("a pose turns the image as GPano's formula does", () => {
	const pose = rotation({ yaw: 45, pitch: 5, roll: 5 });
	const turned = yaw =>
		Object.values(toAngles(rotate(pose, toVector({ yaw, pitch: 0 })))).map(
			angle => Number(angle.toFixed(2)),
		);
	assert.deepEqual([0, 90, -90].map(turned), [
		[45, 5],
		[134.56, -4.98],
		[-45.44, 4.98],
	]);
});

test('levelling can be undone at the seam and near the poles', () => {
	const tilt = { pitch: 12, roll: -7 };
	for (const point of [
		{ yaw: 179, pitch: 0 },
		{ yaw: -179, pitch: -89 },
	]) {
		const back = levelToImage(imageToLevel(point, tilt), tilt);
		assert.ok(angleBetween(point, back) < 1e-5);
	}
});
