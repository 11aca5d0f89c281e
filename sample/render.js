import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { RADIANS } from '@tours/core/sphere';
import { bundleFolder, completeBundle } from './bundle.js';
import { cover, scenes } from './plan.js';
import { traceShots } from './rendering/cycles.js';
import { develop } from './rendering/develop.js';
import { lightsFor } from './rendering/lights.js';

const { values: options, positionals: wanted } = parseArgs({
	allowPositionals: true,
	options: {
		width: { type: 'string', default: '4096' },
		samples: { type: 'string', default: '5' },
		threads: { type: 'string', default: '0' },
		out: { type: 'string', default: bundleFolder },
	},
});
const [width, samples] = [options.width, options.samples].map(Number);

const shots = [
	{
		...cover,
		camera: { angle: cover.fieldOfView * RADIANS },
		lights: lightsFor(cover.room),
		width: Math.round(width * 0.3),
		height: Math.round(width * 0.3),
		samples: samples * 2,
		margin: 0,
	},
	...scenes.map(scene => ({
		...scene,
		camera: { type: 'PANO' },
		lights: lightsFor(scene.key),
		width,
		height: width / 2,
		samples,
		// The denoiser sees past both edges, so that it leaves no seam.
		margin: 64,
	})),
].filter(({ key }) => wanted.length === 0 || wanted.includes(key));

const folder = await mkdtemp(join(tmpdir(), 'sample-home-'));
try {
	await mkdir(options.out, { recursive: true });
	await traceShots(shots, { folder, threads: options.threads });
	for (const shot of shots) {
		await develop(shot, folder, join(options.out, `${shot.key}.jpg`));
		console.log(`Rendered ${shot.key}`);
	}
	if (options.out === bundleFolder) await completeBundle(bundleFolder);
} finally {
	await rm(folder, { recursive: true });
}
