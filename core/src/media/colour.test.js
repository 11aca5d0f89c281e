import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { bytesSource } from '../imageInspection.js';
import { isSrgbJpeg } from './colour.js';

test('only a JPEG with no profile, or an sRGB one, is sRGB', async () => {
	const create = { width: 8, height: 8, channels: 3, background: 'red' };
	const verdicts = [];
	for (const profile of [null, 'srgb', 'p3']) {
		const image = sharp({ create });
		if (profile) image.withIccProfile(profile);
		verdicts.push(await isSrgbJpeg(bytesSource(await image.jpeg().toBuffer())));
	}
	assert.deepEqual(verdicts, [true, true, false]);
});
