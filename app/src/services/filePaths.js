import 'react-native-get-random-values';
import { v4 as uuid } from 'uuid';

export const scratchFolder = 'scratch';

/** The path without a closing slash. Throws unless it stays in the documents folder. */
export function checkedPath(path) {
	const parts = path.replace(/\/$/, '').split('/');
	if (parts.some(part => ['', '.', '..'].includes(part))) {
		throw new Error(`"${path}" is not a path inside the documents folder.`);
	}
	return parts.join('/');
}

export const encodePath = path =>
	path.split('/').map(encodeURIComponent).join('/');

export const nameOf = path => path.slice(path.lastIndexOf('/') + 1);

/** A path that nothing else uses, gone by the next launch. */
export const scratchPath = extension =>
	`${scratchFolder}/${uuid()}.${extension}`;
