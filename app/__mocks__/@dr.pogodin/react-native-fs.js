// After src/index.ts and ios/ReactNativeFs.mm, the stricter of the two platforms.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { phoneDisk } from '../../testing/phoneDisk';

export const DocumentDirectoryPath = phoneDisk.documents;
export const CachesDirectoryPath = phoneDisk.caches;
export const TemporaryDirectoryPath = `${phoneDisk.temporary}/`;

// The library drops the scheme and decodes nothing.
const local = path => path.replace(/^file:\/\//, '');

export const exists = async path => fs.existsSync(local(path));

export async function stat(path) {
	const stats = fs.statSync(local(path));
	return {
		path,
		size: stats.size,
		isFile: () => stats.isFile(),
		isDirectory: () => stats.isDirectory(),
	};
}

export const readdir = async path => fs.readdirSync(local(path));

export const readDir = async path =>
	Promise.all(
		fs
			.readdirSync(local(path))
			.map(async name => ({ name, ...(await stat(`${path}/${name}`)) })),
	);

export async function mkdir(path, options = {}) {
	fs.mkdirSync(local(path), { recursive: true });
	if (options.NSURLIsExcludedFromBackupKey) phoneDisk.notBackedUp.push(path);
}

export const unlink = async path => fs.rmSync(local(path), { recursive: true });

export const copyFile = async (from, to) =>
	fs.copyFileSync(local(from), local(to), fs.constants.COPYFILE_EXCL);

export async function moveFile(from, to) {
	if (fs.existsSync(local(to))) {
		throw new Error('An item with the same name already exists.');
	}
	fs.renameSync(local(from), local(to));
}

export const appendFile = async (path, contents, encoding = 'utf8') =>
	fs.appendFileSync(local(path), contents, encoding);

export const hash = async (path, algorithm) =>
	createHash(algorithm)
		.update(fs.readFileSync(local(path)))
		.digest('hex');

export const getFSInfo = async () => ({
	totalSpace: 128e9,
	freeSpace: phoneDisk.freeBytes,
});
