import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import {
	blank,
	fisheyePair,
	gpanoElements,
} from '../core/src/testing/images.js';

const folder = mkdtempSync(join(tmpdir(), 'inspect-'));
after(() => rmSync(folder, { recursive: true }));

async function inspect(image) {
	const path = join(folder, 'photo.png');
	await image.jpeg().toFile(path);
	const script = join(import.meta.dirname, 'inspect.js');
	return JSON.parse(execFileSync(process.execPath, [script, path]));
}

test('an accepted photo is printed with its pose and warnings', async () => {
	const pose = gpanoElements({ PosePitchDegrees: 4, PoseRollDegrees: -1 });
	const { warnings, ...verdict } = await inspect(fisheyePair().withXmp(pose));
	assert.match(warnings.join(), /fisheye/);
	assert.deepEqual(verdict, {
		accepted: true,
		reason: null,
		width: 2000,
		height: 1000,
		pitch: 4,
		roll: -1,
		initialYaw: 0,
	});
});

test('a refusal exits 0 too, with its reason and the size', async () => {
	const { accepted, reason, width, height } = await inspect(blank(400, 300));
	assert.deepEqual([accepted, width, height], [false, 400, 300]);
	assert.match(reason, /aspect ratio/);
});
