// A large tour cannot compare every pair of scenes. A scene's signature is a
// set of short hashes of its wall features; scenes that share rare hashes
// probably share a view.
import { DESCRIPTOR_WORDS } from '../features/descriptor.js';

export const PARTNERS = 16;
// Rooms are mostly shot in walking order.
const JUST_BEFORE = 8;
// A hash that more scenes than this have tells little, and would cost much.
const COMMON = 12;
const HASHES_PER_FEATURE = 3;
const EVERY_SIXTH_BIT = 0x41041041;

/** Of a sixth of the feature's sketch, its shade, and roughly its height. */
function hashOf({ dark, descriptors, slope, size }, i, variant) {
	const height = 3 * Math.asinh(slope[i] / size[i] / 10);
	const band = Math.round(height + variant / HASHES_PER_FEATURE);
	let hash = 64 * band + 2 * variant + Number(dark);
	for (let row = 0; row < 4; row++) {
		const mask = EVERY_SIXTH_BIT << ((2 * variant + row) % 6);
		const bits = descriptors[i * DESCRIPTOR_WORDS + row] & mask;
		hash = Math.imul(hash ^ (hash >>> 15), 0x9e3779b1) ^ bits;
	}
	return hash;
}

export function signatureOf({ groups }) {
	const hashes = new Set();
	for (const group of groups.filter(({ surface }) => surface === 'wall')) {
		for (let i = 0; i < group.count; i++) {
			for (let variant = 0; variant < HASHES_PER_FEATURE; variant++) {
				hashes.add(hashOf(group, i, variant));
			}
		}
	}
	return Int32Array.from(hashes);
}

/** How alike each scene is to each earlier one: row `later`, column `earlier`. */
function likenessOf(signatures) {
	const count = signatures.length;
	// One sorted list of hash-and-scene numbers takes far less memory than a Map.
	const entries = new Float64Array(
		signatures.reduce((sum, { length }) => sum + length, 0),
	);
	let end = 0;
	signatures.forEach((signature, scene) => {
		for (const hash of signature) entries[end++] = (hash >>> 0) * count + scene;
	});
	entries.sort();

	const likeness = signatures.map((_, scene) => new Float32Array(scene));
	for (let i = 0, first = 0; i < entries.length; i++) {
		const scene = entries[i] % count;
		const base = entries[i] - scene;
		if (entries[first] < base) first = i;
		const sharers = i - first;
		for (let j = first; j < i && sharers < COMMON; j++) {
			const other = entries[j] - base;
			likeness[scene][other] += 1 / sharers ** 2 / signatures[other].length;
		}
	}
	return likeness;
}

/** For each scene, the indices of at most PARTNERS earlier ones to compare it with. */
export const choosePartners = signatures =>
	likenessOf(signatures).map((likeness, scene) => {
		// No likeness can pass 1.
		likeness.fill(2, Math.max(0, scene - JUST_BEFORE));
		return [...likeness.keys()]
			.sort((a, b) => likeness[b] - likeness[a])
			.slice(0, PARTNERS);
	});
