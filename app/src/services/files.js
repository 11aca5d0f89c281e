import * as disk from '@dr.pogodin/react-native-fs';
import { Asset } from 'expo-asset';
import { DownloadTask, File, FileMode, UploadTask } from 'expo-file-system';
import {
	checkedPath,
	encodePath,
	scratchFolder,
	scratchPath,
} from './filePaths';

export { scratchPath };

export const rootUri = `file://${encodePath(disk.DocumentDirectoryPath)}/`;

export const uriOf = path => rootUri + encodePath(checkedPath(path));

const locate = path => `${disk.DocumentDirectoryPath}/${checkedPath(path)}`;

const makeFolderFor = path => disk.mkdir(locate(path).replace(/\/[^/]+$/, ''));

/** iOS refuses to copy or move onto something that exists. */
async function makeRoomFor(path) {
	await remove(path);
	await makeFolderFor(path);
}

// What the pickers, the camera and the share sheet leave in the system's folders.
const leftover =
	/^(DocumentPicker|ImageManipulator|Shared)$|^(rn_image_picker|VisionCamera)|^(?!ExponentAsset).*\.(jpe?g|hei[cf]|png|gif|webp|mov|mp4)$/i;

/** Removes every temporary copy of the user's pictures. */
export async function emptyScratch() {
	await remove(scratchFolder);
	const folders = [disk.CachesDirectoryPath, disk.TemporaryDirectoryPath];
	for (const folder of folders) {
		const entries = await disk.readDir(folder);
		// The system purges these folders too, and may get there first.
		await Promise.allSettled(
			entries
				.filter(entry => leftover.test(entry.name))
				.map(entry => disk.unlink(entry.path)),
		);
	}
}

export async function prepareFiles() {
	// The databases and the token store are in this folder too. Android's
	// manifest has the same rule.
	await disk.mkdir(disk.DocumentDirectoryPath, {
		NSURLIsExcludedFromBackupKey: true,
	});
	await emptyScratch();
}

export const exists = async path => disk.exists(locate(path));

export const list = async path =>
	(await exists(path)) ? (await disk.readdir(locate(path))).sort() : [];

async function sizeOfEntry(entry) {
	if (!entry.isDirectory()) return entry.size;
	const entries = await disk.readDir(entry.path);
	const sizes = await Promise.all(entries.map(sizeOfEntry));
	return sizes.reduce((sum, size) => sum + size, 0);
}

export const sizeOf = async path =>
	(await exists(path)) ? sizeOfEntry(await disk.stat(locate(path))) : 0;

export const freeBytes = async () => (await disk.getFSInfo()).freeSpace;

export const sha256 = async path => disk.hash(locate(path), 'sha256');

// Contents go through expo-file-system: react-native-fs would turn them into
// base64 on the JavaScript thread.
const fileAt = path => new File(uriOf(path));

export const readText = async path => fileAt(path).text();

export async function readBytes(
	path,
	{ position = 0, length = Infinity } = {},
) {
	const handle = fileAt(path).open(FileMode.ReadOnly);
	try {
		const count = Math.min(length, handle.size - position);
		if (count <= 0) return new Uint8Array();
		handle.offset = position;
		return handle.readBytes(count);
	} finally {
		handle.close();
	}
}

export async function writeText(path, text) {
	await makeFolderFor(path);
	fileAt(path).write(text);
}

export async function appendBase64(path, base64) {
	await makeFolderFor(path);
	await disk.appendFile(locate(path), base64, 'base64');
}

export async function openWriter(path) {
	await writeText(path, '');
	const handle = fileAt(path).open(FileMode.Append);
	return {
		write: async bytes => handle.writeBytes(bytes),
		close: async () => handle.close(),
	};
}

export async function remove(path) {
	try {
		await disk.unlink(locate(path));
	} catch (error) {
		if (await exists(path)) throw error;
	}
}

export async function move(from, to) {
	// Throws for a missing source before the target is touched.
	await disk.stat(locate(from));
	if (from === to) return;
	await makeRoomFor(to);
	await disk.moveFile(locate(from), locate(to));
}

/** `write` fills a scratch path, which becomes `path` only if it succeeds. */
async function writeWhole(path, write) {
	const draft = scratchPath('part');
	await makeFolderFor(draft);
	try {
		await write(draft);
		await move(draft, path);
	} finally {
		await remove(draft);
	}
}

export async function takeIn(sourceUri, path) {
	const source = sourceUri.startsWith('file://')
		? decodeURIComponent(sourceUri)
		: sourceUri;
	await writeWhole(path, draft => disk.copyFile(source, locate(draft)));
}

/** Takes over a temporary file, such as the camera's. */
export async function moveIn(sourceUri, path) {
	await makeRoomFor(path);
	await disk.moveFile(decodeURIComponent(sourceUri), locate(path));
}

export async function copy(from, to) {
	if (!(await disk.stat(locate(from))).isDirectory()) {
		return takeIn(uriOf(from), to);
	}
	await writeWhole(to, async draft => {
		await disk.mkdir(locate(draft));
		for (const name of await list(from)) {
			await copy(`${from}/${name}`, `${draft}/${name}`);
		}
	});
}

export async function copyAsset(requiredModule, path) {
	// In an Android release an image claims to be downloaded already, with a
	// resource name for its address. A fresh Asset is copied out to a real file.
	const { name, type, hash, uri } = Asset.fromModule(requiredModule);
	const asset = await new Asset({ name, type, hash, uri }).downloadAsync();
	await takeIn(asset.localUri, path);
}

// Transfers use expo-file-system as well. With react-native-fs an interrupted
// iOS download never settles, and an Android upload cannot be stopped.
// A background session would wait for days rather than report being offline.
const sessionType = 'foreground';

export async function upload({ path, url, headers, onProgress, signal }) {
	const { status, body } = await new UploadTask(fileAt(path), url, {
		httpMethod: 'PUT',
		headers,
		sessionType,
		signal,
		onProgress: ({ bytesSent, totalBytes }) =>
			totalBytes > 0 && onProgress?.(bytesSent / totalBytes),
	}).uploadAsync();
	return { status, body };
}

export async function download({ url, path, headers, onProgress, signal }) {
	const options = {
		headers,
		sessionType,
		signal,
		onProgress: ({ bytesWritten, totalBytes }) =>
			totalBytes > 0 && onProgress?.(bytesWritten / totalBytes),
	};
	try {
		await writeWhole(path, draft =>
			new DownloadTask(url, fileAt(draft), options).downloadAsync(),
		);
		return { status: 200 };
	} catch (error) {
		// Both platforms give a refusal's status only in the message.
		const status = error.message.match(/\bHTTP (\d{3})\b/)?.[1];
		if (!status) throw error;
		return { status: Number(status) };
	}
}
