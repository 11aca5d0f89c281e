import { openDB } from 'idb';
import { checkedPath } from './filePaths';

/*
 * The browser's documents folder, in IndexedDB. `files` maps a path to
 * `{size, parts}` and `parts` holds the Blobs, so appending and moving copy no
 * bytes and every change is one transaction. A folder is the paths under it.
 * public/fileWorker.js reads the same two stores.
 */
let opening;

async function transact(mode, work) {
	opening ??= openDB('documents', 1, {
		upgrade(database) {
			database.createObjectStore('files');
			database.createObjectStore('parts', { autoIncrement: true });
		},
	});
	const transaction = (await opening).transaction(['files', 'parts'], mode);
	const [result] = await Promise.all([
		work({
			files: transaction.objectStore('files'),
			parts: transaction.objectStore('parts'),
		}),
		transaction.done,
	]);
	return result;
}

const missing = path => new Error(`There is no file at "${path}".`);

async function find({ files }, path) {
	const file = await files.get(path);
	if (file) return [{ path, ...file }];
	// '0' is the character after '/'.
	const inside = IDBKeyRange.bound(`${path}/`, `${path}0`, false, true);
	const [paths, found] = await Promise.all([
		files.getAllKeys(inside),
		files.getAll(inside),
	]);
	return found.map((entry, index) => ({ path: paths[index], ...entry }));
}

async function erase(stores, path) {
	const entries = await find(stores, path);
	await Promise.all(
		entries.flatMap(entry => [
			stores.files.delete(entry.path),
			...entry.parts.map(part => stores.parts.delete(part)),
		]),
	);
}

async function extend({ files, parts }, path, blob) {
	const file = (await files.get(path)) ?? { size: 0, parts: [] };
	const part = await parts.add(blob);
	const size = file.size + blob.size;
	await files.put({ size, parts: [...file.parts, part] }, path);
}

const join = async (stores, file) =>
	new Blob(await Promise.all(file.parts.map(part => stores.parts.get(part))));

/** The file at `path`, or every file under it, as `{path, size}`. */
export const entriesAt = path =>
	transact('readonly', async stores => find(stores, checkedPath(path)));

export const readBlob = path =>
	transact('readonly', async stores => {
		const file = await stores.files.get(checkedPath(path));
		if (!file) throw missing(path);
		return join(stores, file);
	});

export const writeBlob = (path, blob) =>
	transact('readwrite', async stores => {
		await erase(stores, checkedPath(path));
		await extend(stores, path, blob);
	});

export const appendBlob = (path, blob) =>
	transact('readwrite', async stores =>
		extend(stores, checkedPath(path), blob),
	);

export const remove = path =>
	transact('readwrite', async stores => erase(stores, checkedPath(path)));

const relocate = place => (source, target) =>
	transact('readwrite', async stores => {
		const [from, to] = [source, target].map(checkedPath);
		const entries = await find(stores, from);
		if (entries.length === 0) throw missing(from);
		if (from === to) return;
		await erase(stores, to);
		for (const entry of entries) {
			await place(stores, entry, to + entry.path.slice(from.length));
		}
	});

export const move = relocate(async ({ files }, { path, ...file }, to) => {
	await files.delete(path);
	await files.put(file, to);
});

export const copy = relocate(async (stores, file, to) =>
	extend(stores, to, await join(stores, file)),
);
