// Like descriptors mostly share one of a few short hashes, which spares
// comparing each with every other.
import { DESCRIPTOR_WORDS } from './descriptor.js';

const HASHES = 10;
const HASH_BITS = 10;
// Steps through the 128 bits of the sketch, so that a hash samples all its cells.
const BIT_STRIDE = 51;
// A descriptor with more sharers is a plain edge or corner: costly, and no proof.
const MOST_SHARERS = 110;

/** Each descriptor's hashes, and for each hash its count and a chain through its owners. */
export function hashDescriptors(descriptors) {
	const hashes = new Int32Array(
		(descriptors.length / DESCRIPTOR_WORDS) * HASHES,
	);
	const counts = new Uint16Array(HASHES << HASH_BITS);
	const first = new Int32Array(counts.length).fill(-1);
	const next = new Int32Array(hashes.length);
	for (let at = 0, entry = 0; at < descriptors.length; at += DESCRIPTOR_WORDS) {
		for (let table = 0, bit = 0; table < HASHES; table++, entry++) {
			let hash = table;
			for (let i = 0; i < HASH_BITS; i++, bit = (bit + BIT_STRIDE) & 127) {
				hash = (hash << 1) | ((descriptors[at + (bit >> 5)] >>> bit) & 1);
			}
			hashes[entry] = hash;
			counts[hash]++;
			next[entry] = first[hash];
			first[hash] = entry;
		}
	}
	return { hashes, counts, first, next };
}

/** A `candidatesOf` for matchDescriptors: those of `b` that share a hash. */
export function sharersOfHashes({ hashes }, { counts, first, next }) {
	const found = new Int32Array(MOST_SHARERS);
	const foundFor = new Int32Array(next.length / HASHES).fill(-1);
	return i => {
		const end = (i + 1) * HASHES;
		let sharers = 0;
		for (let own = i * HASHES; own < end; own++) sharers += counts[hashes[own]];
		let count = 0;
		for (let own = i * HASHES; own < end && sharers <= MOST_SHARERS; own++) {
			for (let entry = first[hashes[own]]; entry >= 0; entry = next[entry]) {
				const j = (entry / HASHES) | 0;
				found[count] = j;
				count += +(foundFor[j] !== i);
				foundFor[j] = i;
			}
		}
		return found.subarray(0, count);
	};
}
