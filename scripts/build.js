// Builds the embedded pages, then the browser app if any source has changed.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import buildPages from './buildPages.cjs';

const stampFile = 'app/dist/.sources';
const folders = [
	'app/src',
	'app/assets',
	'app/public',
	'core/src',
	'imaging/src',
	'viewer/src',
];

function hashSources() {
	const files = folders
		.filter(existsSync)
		.flatMap(dir => readdirSync(dir, { recursive: true, withFileTypes: true }))
		.filter(entry => entry.isFile() && !entry.name.endsWith('.test.js'))
		.map(entry => path.join(entry.parentPath, entry.name));
	const hash = createHash('sha256');
	for (const file of [
		'package-lock.json',
		'app/index.js',
		'app/app.json',
		...files.sort(),
	]) {
		hash.update(file).update(readFileSync(file));
	}
	return hash.digest('hex');
}

buildPages();

const sources = hashSources();
if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== sources) {
	console.error('Building the app for the browser...');
	execSync('npx expo export --platform web --output-dir dist', {
		cwd: 'app',
		env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
		stdio: ['ignore', 'ignore', 'inherit'],
	});
	writeFileSync(stampFile, sources);
}
