import { choosePartners } from '../links/signature.js';

/** For each signature file, the indices of the earlier ones worth comparing it with. */
export default async function linkPartners({ signatures }, io) {
	const hashes = [];
	for (const path of signatures) {
		hashes.push(new Int32Array((await io.readBytes(path)).buffer));
	}
	return choosePartners(hashes);
}
