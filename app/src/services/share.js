import * as disk from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';
import { encodePath, nameOf } from './filePaths';
import { uriOf } from './files';

async function openSheet(content) {
	const { success } = await Share.open({ ...content, failOnCancel: false });
	return success;
}

/**
 * Android lends other apps the cache folder only. They read the copy after the
 * sheet has closed, so it stays until the next launch.
 */
async function lendCopy(path) {
	const folder = `${disk.CachesDirectoryPath}/Shared/${uuid()}`;
	const copy = `${folder}/${nameOf(path)}`;
	await disk.mkdir(folder);
	await disk.copyFile(decodeURIComponent(uriOf(path)), copy);
	return `file://${encodePath(copy)}`;
}

export async function shareFiles(paths) {
	const addressOf = Platform.OS === 'android' ? lendCopy : uriOf;
	return openSheet({ urls: await Promise.all(paths.map(addressOf)) });
}

export const shareText = message => openSheet({ message });
