// Installs the package into an empty folder and publishes a tour with its bin.
// Usage: npm run check:install -- [tarball] [git]     (git takes the last commit)
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { signUp } from '../server/testing/client.js';
import { publish } from '../server/testing/publishing.js';
import { panorama, seedTour } from '../server/testing/records.js';
import { spawnServer } from '../server/testing/spawnServer.js';

const checkout = path.dirname(import.meta.dirname);
const npm = (cwd, ...args) =>
	execFileSync('npm', args, { cwd, stdio: ['ignore', 'ignore', 'inherit'] });

const sources = {
	async tarball(folder) {
		npm(checkout, 'pack', '--loglevel=warn', '--pack-destination', folder);
		return path.join(folder, (await fs.readdir(folder))[0]);
	},
	git: async () => `git+${pathToFileURL(checkout)}`,
};

async function withBin(cwd, args, settings, check) {
	const bin = path.join(cwd, 'node_modules/.bin/property-tour-creator');
	const env = { PATH: process.env.PATH, PORT: '0', ...settings };
	const server = await spawnServer(env, { command: [bin, ...args], cwd });
	try {
		return await check(server.url);
	} finally {
		assert.equal(await server.stop(), 0);
	}
}

/** Loads a page and the script that it names. */
async function assertServed(client, page, scriptPattern) {
	const html = String(await client.ok('GET', page));
	await client.ok('GET', scriptPattern.exec(html)[0]);
}

async function tryInstalled(folder) {
	const link = await withBin(folder, [], {}, async url => {
		const client = await signUp(url);
		await assertServed(client, '/', /\/_expo\/[^"]+\.js/);
		await client.goPro();
		const { tour } = await seedTour(client, [await panorama('teal')]);
		return `/t/${(await publish(client, tour)).publicSlug}`;
	});
	await withBin(
		folder,
		['serve'],
		{ PUBLIC_URL: 'https://tours.example.com' },
		async url => {
			const client = await signUp(url);
			await assertServed(client, link, /\/v\/[^"]+\.js/);
			await assert.rejects(client.goPro(), /app store/);
		},
	);
}

const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(sources)) {
	assert.ok(name in sources, `Name "tarball" or "git", not "${name}".`);
	const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'tours-install-'));
	try {
		const source = await sources[name](folder);
		npm(
			folder,
			'install',
			'--prefix',
			folder,
			'--no-audit',
			'--no-fund',
			source,
		);
		await tryInstalled(folder);
		console.log(
			`${name}: installs, publishes a tour and serves it in production`,
		);
	} finally {
		await fs.rm(folder, { recursive: true, force: true });
	}
}
