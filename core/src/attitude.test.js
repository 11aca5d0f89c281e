import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
	cameraAttitude,
	quaternionOfOrientation,
	rollOffSquare,
} from './attitude.js';
import { rotation } from './sphere.js';

const held = (alpha, beta, gamma, screenAngle) =>
	cameraAttitude(quaternionOfOrientation({ alpha, beta, gamma }), screenAngle);

function assertNear(actual, expected) {
	expected.forEach((value, index) =>
		assert.ok(Math.abs(actual[index] - value) < 1e-6, `${actual}`),
	);
}

const angles = ({ yaw, pitch, roll }) => [yaw, pitch, roll];

test('an upright phone is level; turning left lowers yaw, leaning back raises pitch', () => {
	assertNear(angles(held(0, 90, 0)), [0, 0, 0]);
	assertNear(angles(held(30, 90, 0)), [-30, 0, 0]);
	assertNear(angles(held(0, 100, 0)), [0, 10, 0]);
});

test('a phone on its side is level once its screen has turned', () => {
	assertNear(angles(held(90, 0, -90, 90)), [0, 0, 0]);
	assertNear(angles(held(90, 0, -90, 0)), [0, 0, -90]);
	assert.equal(rollOffSquare(-88), 2);
});

test('the matrix is the rotation of the angles', () => {
	const attitude = held(40, 70, 25, 270);
	assertNear(attitude.rotation, rotation(attitude));
});
