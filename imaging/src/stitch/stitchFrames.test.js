import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { captureRoom, errorOfStitch } from '../../testing/captureRoom.js';
import { nodeIo } from '../../testing/nodeIo.js';
import stitch from '../jobs/stitch.js';

const folder = await mkdtemp(join(tmpdir(), 'stitch-'));
after(() => rm(folder, { recursive: true }));

const camera = { width: 300, height: 400, fov: 88 };
// Painting is a third of the work. The browser test paints at full size.
const output = { to: join(folder, 'room.jpg'), maxWidth: 1024 };
const { to } = output;

test('a hand-held capture is joined, despite a wrong lens and a jump of the compass', async () => {
	const shots = await captureRoom(folder, { ...camera, reach: 0.03 });
	for (const shot of shots.slice(9)) shot.yaw += 6;
	const steps = [];
	const io = nodeIo(folder, { onProgress: step => steps.push(step) });
	const report = await stitch({ shots, fov: 78, ...output }, io);

	assert.deepEqual(
		[report.width, report.height, report.missing, report.unmatched],
		[1024, 512, 0, 0],
	);
	assert.ok(Math.abs(report.fov - camera.fov) < 2, `${report.fov}°`);
	const error = await errorOfStitch(to);
	assert.ok(error < 5, `${error} levels`);
	assert.deepEqual(
		steps,
		steps.toSorted((a, b) => a - b),
	);
});

test('bare walls give a room, and a missed floor is filled from its edge', async () => {
	const all = await captureRoom(folder, { ...camera, fov: 100, isBare: true });
	const shots = all.slice(0, -1);
	const report = await stitch({ shots, fov: 98, ...output }, nodeIo(folder));

	assert.ok(report.missing > 0 && report.missing < 0.02, `${report.missing}`);
	const error = await errorOfStitch(to, { isBare: true });
	assert.ok(error < 2, `${error} levels`);
	const floor = await sharp(to)
		.extract({ left: 0, top: 437, width: 1024, height: 75 })
		.greyscale()
		.raw()
		.toBuffer();
	const levels = [...new Set(floor)];
	assert.ok(Math.max(...levels) - Math.min(...levels) < 12, `${levels}`);
});

test('a capture that cannot be stitched is refused with its cause', async () => {
	await writeFile(join(folder, 'cut.jpg'), 'not a picture');
	const shot = { path: 'cut.jpg', yaw: 0, pitch: 0, roll: 0 };
	for (const [capture, message] of [
		[{ shots: [], fov: 50 }, /1 to 80 photos/],
		[{ shots: Array(81).fill(shot), fov: 50 }, /1 to 80 photos/],
		[{ shots: [shot], fov: 180 }, /field of view/],
		[{ shots: [{ ...shot, roll: null }], fov: 50 }, /cut.jpg has no yaw/],
		[{ shots: [shot], fov: 50 }, /damaged/],
	]) {
		await assert.rejects(stitch({ ...capture, to }, nodeIo(folder)), {
			name: 'RuleError',
			message,
		});
	}
});
