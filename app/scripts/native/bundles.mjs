import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { read, runScript, temporaryFolder } from './tools.mjs';

const server = 'https://tours.example.com';
const hermesMagic = 'c61fbc03c103191f';

// The npm package has no Hermes compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

async function exportRelease(address) {
	const folder = temporaryFolder();
	const options = ['-p', 'ios', '-p', 'android', '--output-dir', folder];
	if (!hasCompiler) options.push('--no-bytecode');
	await runScript('expo/bin/cli', ['export', ...options], {
		EXPO_PUBLIC_SERVER_URL: address,
	});
	return folder;
}

export function checkBundles() {
	it('compiles both releases to Hermes bytecode, with their server', async t => {
		const folder = await exportRelease(server);
		const { fileMetadata } = JSON.parse(read(folder, 'metadata.json'));
		for (const platform of ['ios', 'android']) {
			const bundle = readFileSync(join(folder, fileMetadata[platform].bundle));
			assert.ok(bundle.includes(server), `${platform} lacks the address`);
			if (hasCompiler) assert.equal(bundle.toString('hex', 0, 8), hermesMagic);
			t.diagnostic(`${platform}: ${(bundle.length / 1e6).toFixed(1)} MB`);
		}
		if (!hasCompiler)
			t.skip('bundled, but Hermes has no compiler for this CPU');
	});

	it('refuses a release without an HTTPS server', () =>
		assert.rejects(
			exportRelease('http://tours.example.com'),
			/A release needs EXPO_PUBLIC_SERVER_URL/,
		));
}
