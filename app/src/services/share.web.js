import { readBlob } from './browserDisk';
import { nameOf } from './filePaths';
import { mediaTypeOf } from './mediaTypes';

// Browsers drop some downloads when more than ten start in a second.
const downloadGapMs = 120;

async function download(files) {
	for (const file of files) {
		const href = URL.createObjectURL(file);
		const link = document.createElement('a');
		Object.assign(link, { href, download: file.name }).click();
		await new Promise(resolve => setTimeout(resolve, downloadGapMs));
		URL.revokeObjectURL(href);
	}
}

async function share(content, filesInstead) {
	try {
		await navigator.share(content);
	} catch (error) {
		if (error.name === 'AbortError') return false;
		// No share sheet, a type that it refuses, or too long after the tap.
		await download(filesInstead);
	}
	return true;
}

const fileAt = async path =>
	new File([await readBlob(path)], nameOf(path), { type: mediaTypeOf(path) });

export async function shareFiles(paths) {
	const files = await Promise.all(paths.map(fileAt));
	return share({ files }, files);
}

export const shareText = text =>
	share({ text }, [new File([text], 'shared.txt', { type: 'text/plain' })]);
