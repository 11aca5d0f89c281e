import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { planTargets } from '@tours/core/phoneCapture';
import { toVector } from '@tours/core/sphere';
import sharp from 'sharp';
import { panoramaOfRoom, photographRoom } from './room.js';

export const asImage = ({ data, width, height }) =>
	sharp(data, { raw: { width, height, channels: 4 } });

/** From -1 to 1, and the same on every run. */
const wobble = (shot, what) => Math.sin(((shot + 1) * (what + 7)) ** 2);

/**
 * Writes the frames of a guided capture of the room into `folder`, and gives
 * them as the sensor saw them. Aim, sensor and exposure are all a little off.
 * The lens is `reach` metres in front of the point that the phone turns about.
 */
export async function captureRoom(folder, { reach = 0, ...camera }) {
	await mkdir(folder, { recursive: true });
	const shots = [];
	for (const [i, { yaw, pitch }] of planTargets(camera).entries()) {
		const off = (pose, degrees, first) => ({
			yaw: pose.yaw + degrees * wobble(i, first),
			pitch: pose.pitch + degrees * wobble(i, first + 1),
			roll: pose.roll + degrees * wobble(i, first + 2),
		});
		const pose = off({ yaw, pitch, roll: 0 }, 2, 0);
		const position = toVector(pose).map(
			(along, axis) => reach * (along + wobble(i, 6 + axis) / 4),
		);
		const path = `frame-${i}.jpg`;
		await asImage(photographRoom({ ...camera, pose, position }))
			.removeAlpha()
			.linear(1 + 0.08 * wobble(i, 9))
			.jpeg({ quality: 90 })
			.toFile(join(folder, path));
		shots.push({ path, ...off({ ...pose, yaw: pose.yaw + i / 10 }, 0.8, 3) });
	}
	return shots;
}

/**
 * The mean difference, in levels, of a stitched JPEG from the room itself, at
 * the best brightness and heading within 10°. A tilted horizon counts as an error.
 */
export async function errorOfStitch(jpeg, { isBare } = {}) {
	const width = 720;
	const shrink = image =>
		image
			.resize(width, width / 2)
			.removeAlpha()
			.raw()
			.toBuffer();
	const truth = await shrink(asImage(panoramaOfRoom({ width, isBare })));
	const stitched = await shrink(sharp(jpeg));
	const sumOf = levels => levels.reduce((sum, level) => sum + level, 0);
	const gain = sumOf(truth) / sumOf(stitched);
	const errors = [];
	for (let columns = -20; columns <= 20; columns++) {
		let total = 0;
		for (let i = 0; i < truth.length; i++) {
			const shifted = (i + 3 * columns + truth.length) % truth.length;
			total += Math.abs(truth[i] - gain * stitched[shifted]);
		}
		errors.push(total / truth.length);
	}
	return Math.min(...errors);
}
