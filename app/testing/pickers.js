import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import { phoneDisk, uriOfPath } from './phoneDisk';

const choices = [];

/**
 * Says what the user picks the next time that either picker opens: file paths,
 * or `{name, bytes}`. With nothing said, the user cancels.
 */
export const willPick = files => choices.push(files);

/** For the fakes: the next choice, as the temporary copies that pickers hand over. */
export const takeChoice = () =>
	(choices.shift() ?? []).map(file => {
		const { name, bytes } =
			typeof file === 'string'
				? { name: basename(file), bytes: readFileSync(file) }
				: file;
		const copy = join(phoneDisk.temporary, randomUUID() + extname(name));
		writeFileSync(copy, bytes);
		return { uri: uriOfPath(copy), name, size: bytes.length };
	});
