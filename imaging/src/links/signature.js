// A large tour cannot compare every pair of scenes. A scene's signature is the
// set of short hashes of its wall features; scenes that share rare hashes
// probably share a view.
import { DESCRIPTOR_WORDS } from '../features/descriptor.js';

export const PARTNERS = 20;
// Rooms are mostly shot in walking order.
const JUST_BEFORE = 6;
// A hash that more scenes than this have tells little, and would cost much.
const COMMON = 12;

// Each takes 24 bits, spread over all cells and directions, from the sketch.
const MASKS = [
	0x41041041, 0x82082082, 0x04104104, 0x08208208, 0x10410410, 0x20820820,
];

export function signatureOf({ groups }) {
	const hashes = new Set();
	for (const { surface, dark, descriptors } of groups) {
		if (surface !== 'wall') continue;
		for (let at = 0; at < descriptors.length; at += DESCRIPTOR_WORDS) {
			for (let table = 0; table < 3; table++) {
				let hash = table * 2 + Number(dark);
				for (let row = 0; row < 4; row++) {
					const bits = descriptors[at + row] & MASKS[(table * 2 + row * 1) % 6];
					hash = Math.imul(hash ^ (hash >>> 15), 0x9e3779b1) ^ bits;
				}
				hashes.add(hash);
			}
		}
	}
	return Int32Array.from(hashes);
}

/** For each scene, the indices of at most PARTNERS earlier ones to compare it with. */
export function choosePartners(signatures) {
	const owners = new Map();
	return signatures.map((signature, scene) => {
		const likeness = new Float32Array(scene);
		for (const hash of signature) {
			const earlier = owners.get(hash);
			if (!earlier) owners.set(hash, [scene]);
			else if (earlier.length < COMMON) {
				for (const other of earlier) likeness[other] += 1 / earlier.length ** 2;
				earlier.push(scene);
			}
		}
		likeness.fill(1e9, Math.max(0, scene - JUST_BEFORE));
		return [...likeness.keys()]
			.sort((a, b) => likeness[b] - likeness[a])
			.slice(0, PARTNERS);
	});
}
