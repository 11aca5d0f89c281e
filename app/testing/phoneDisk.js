import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function createDisk() {
	const root = mkdtempSync(join(tmpdir(), 'phone-'));
	const [documents, caches, temporary] = ['Documents', 'Caches', 'tmp'].map(
		name => join(root, name),
	);
	[documents, caches, temporary].forEach(folder => mkdirSync(folder));
	afterAll(() => rmSync(root, { recursive: true, force: true, maxRetries: 3 }));
	return { documents, caches, temporary, freeBytes: 64e9, notBackedUp: [] };
}

/**
 * The fake phone's folders: real ones, one set for each test file. Lower
 * `freeBytes` to play a full phone. It outlives `jest.resetModules`, as a disk would.
 */
export const phoneDisk = (globalThis.phoneDisk ??= createDisk());

export const pathOfUri = uri =>
	decodeURIComponent(uri.replace(/^file:\/\//, '').replace(/[?#].*/, ''));

export const uriOfPath = path =>
	`file://${path.split('/').map(encodeURIComponent).join('/')}`;
