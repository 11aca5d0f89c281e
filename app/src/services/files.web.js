import { RuleError } from '@tours/core/RuleError';
import { Asset } from 'expo-asset';
import { strToU8 } from 'fflate';
import {
	appendBlob,
	copy,
	entriesAt,
	move,
	readBlob,
	remove,
	writeBlob,
} from './browserDisk';
import { transfer } from './browserTransfer';
import {
	checkedPath,
	encodePath,
	scratchFolder,
	scratchPath,
} from './filePaths';

export { copy, move, remove, scratchPath };

/** public/fileWorker.js answers for everything under this address. */
export const rootUri = `${location.origin}/documents/`;

export const uriOf = path => rootUri + encodePath(checkedPath(path));

export const emptyScratch = () => remove(scratchFolder);

async function startFileWorker() {
	const workers = navigator.serviceWorker;
	if (!workers) {
		throw new RuleError(
			'no_file_storage',
			'This browser cannot keep photos here. Open the app over HTTPS or on 127.0.0.1, outside private browsing.',
		);
	}
	if (workers.controller) return;
	// Neither a first visit nor a hard reload starts under the worker's control.
	const controlled = new Promise(resolve =>
		workers.addEventListener('controllerchange', resolve, { once: true }),
	);
	await workers.register('/fileWorker.js');
	(await workers.ready).active.postMessage('claim');
	await controlled;
}

export async function prepareFiles() {
	await Promise.all([startFileWorker(), emptyScratch()]);
	// Not awaited: Firefox asks the user.
	navigator.storage.persist();
}

export const exists = async path => (await entriesAt(path)).length > 0;

export async function list(path) {
	const start = checkedPath(path).length + 1;
	const entries = await entriesAt(path);
	const names = entries.map(entry => entry.path.slice(start).split('/')[0]);
	return [...new Set(names)].sort();
}

export const sizeOf = async path =>
	(await entriesAt(path)).reduce((sum, { size }) => sum + size, 0);

export async function freeBytes() {
	const { quota, usage } = await navigator.storage.estimate();
	return quota - usage;
}

export async function sha256(path) {
	const digest = await crypto.subtle.digest('SHA-256', await readBytes(path));
	return Array.from(new Uint8Array(digest), byte =>
		byte.toString(16).padStart(2, '0'),
	).join('');
}

export const readText = async path => (await readBlob(path)).text();

export async function readBytes(
	path,
	{ position = 0, length = Infinity } = {},
) {
	const blob = await readBlob(path);
	const end = Math.min(blob.size, position + length);
	return new Uint8Array(await blob.slice(position, end).arrayBuffer());
}

export const writeText = (path, text) => writeBlob(path, new Blob([text]));

async function fetchBlob(uri) {
	const response = await fetch(uri);
	if (!response.ok) throw new Error(`There is no file at "${uri}".`);
	return response.blob();
}

// Fetching a `data:` address instead would hold each chunk until a late collection.
export const appendBase64 = async (path, base64) =>
	appendBlob(path, new Blob([strToU8(atob(base64), true)]));

// A ZIP arrives in many small pieces, and a transaction for each would be slow.
const writerBufferBytes = 4 * 1024 * 1024;

export async function openWriter(path) {
	await writeText(path, '');
	let pieces = [];
	let buffered = 0;
	let written = Promise.resolve();
	const flush = () => {
		const blob = new Blob(pieces);
		pieces = [];
		buffered = 0;
		written = written.then(() => appendBlob(path, blob));
		return written;
	};
	return {
		async write(bytes) {
			pieces.push(new Blob([bytes]));
			buffered += bytes.length;
			if (buffered >= writerBufferBytes) await flush();
		},
		close: flush,
	};
}

export const takeIn = async (sourceUri, path) =>
	writeBlob(path, await fetchBlob(sourceUri));

export async function moveIn(sourceUri, path) {
	await takeIn(sourceUri, path);
	URL.revokeObjectURL(sourceUri);
}

export const copyAsset = (requiredModule, path) =>
	takeIn(Asset.fromModule(requiredModule).uri, path);

export async function upload({ path, ...request }) {
	const body = await readBlob(path);
	const { status, blob } = await transfer({ ...request, method: 'PUT', body });
	return { status, body: await blob.text() };
}

export async function download({ path, ...request }) {
	const { status, blob } = await transfer({ ...request, method: 'GET' });
	if (status >= 200 && status < 300) await writeBlob(path, blob);
	return { status };
}
