import { DESCRIPTOR_WORDS } from './descriptor.js';

// Of the first 128 bits, the sketch. Most candidates fail there, at a third of the cost.
const MAX_SKETCH_DISTANCE = 40;
// A sketch this much worse than the best rarely belongs to the nearest or its rival.
const SKETCH_SLACK = 8;
// Of all 384 bits. A poor match must not pass for want of a rival.
const FARTHEST_RIVAL = 110;

/** The number of set bits in four words. */
function countBits(a, b, c, d) {
	const odd = a ^ b ^ c;
	const carry = (a & b) | (c & (a ^ b));
	const ones = nibbleCounts(odd) + nibbleCounts(d);
	const twos = nibbleCounts(carry);
	const bytes =
		(ones & 0x0f0f0f0f) +
		((ones >>> 4) & 0x0f0f0f0f) +
		(((twos + (twos >>> 4)) & 0x0f0f0f0f) << 1);
	return Math.imul(bytes, 0x01010101) >>> 24;
}

function nibbleCounts(word) {
	const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
	return ((pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333)) | 0;
}

/** For each descriptor: its nearest, that distance, and the runner-up's. */
const nearestTable = count => ({
	index: new Int32Array(count).fill(-1),
	best: new Int32Array(count).fill(FARTHEST_RIVAL),
	second: new Int32Array(count).fill(FARTHEST_RIVAL),
});

function offer({ index, best, second }, at, candidate, distance) {
	if (distance < best[at]) {
		second[at] = best[at];
		best[at] = distance;
		index[at] = candidate;
	} else if (distance < second[at]) {
		second[at] = distance;
	}
}

/** Fills `sketches` with the distances of the first 128 bits, and returns the least. */
function compareSketches(candidates, a, at, b, sketches) {
	const a0 = a[at];
	const a1 = a[at + 1];
	const a2 = a[at + 2];
	const a3 = a[at + 3];
	let least = MAX_SKETCH_DISTANCE;
	for (let n = 0; n < candidates.length; n++) {
		const k = candidates[n] * DESCRIPTOR_WORDS;
		const sketch = countBits(
			a0 ^ b[k],
			a1 ^ b[k + 1],
			a2 ^ b[k + 2],
			a3 ^ b[k + 3],
		);
		sketches[n] = sketch;
		least = Math.min(least, sketch);
	}
	return least;
}

function restOfDistance(a, at, b, k) {
	let distance = 0;
	for (let word = 4; word < DESCRIPTOR_WORDS; word += 4) {
		const p = at + word;
		const q = k + word;
		distance += countBits(
			a[p] ^ b[q],
			a[p + 1] ^ b[q + 1],
			a[p + 2] ^ b[q + 2],
			a[p + 3] ^ b[q + 3],
		);
	}
	return distance;
}

function compareWith(candidates, a, i, b, { toA, toB, sketches }) {
	const at = i * DESCRIPTOR_WORDS;
	const least = compareSketches(candidates, a, at, b, sketches);
	const limit = Math.min(MAX_SKETCH_DISTANCE, least + SKETCH_SLACK);
	for (let n = 0; n < candidates.length; n++) {
		if (sketches[n] > limit) continue;
		const j = candidates[n];
		const distance =
			sketches[n] + restOfDistance(a, at, b, j * DESCRIPTOR_WORDS);
		offer(toA, i, j, distance);
		offer(toB, j, i, distance);
	}
}

export const indicesOf = descriptors =>
	new Int32Array(descriptors.length / DESCRIPTOR_WORDS).map((_, i) => i);

/**
 * The nearest of `b` to each descriptor of `a`, as `{indexA, indexB, distance,
 * ratio}`. `ratio` is the distance over that of the closest rivals on both
 * sides: the lower, the surer. `candidatesOf(indexA)`, if given, lists the only
 * indices of `b` to try.
 */
export function matchDescriptors(a, b, { maxRatio = 0.8, candidatesOf } = {}) {
	const countA = a.length / DESCRIPTOR_WORDS;
	const all = indicesOf(b);
	const toA = nearestTable(countA);
	const toB = nearestTable(all.length);
	const tables = { toA, toB, sketches: new Uint8Array(all.length) };
	for (let i = 0; i < countA; i++) {
		compareWith(candidatesOf?.(i) ?? all, a, i, b, tables);
	}
	const matches = [];
	for (let indexA = 0; indexA < countA; indexA++) {
		const indexB = toA.index[indexA];
		if (indexB < 0) continue;
		const distance = toA.best[indexA];
		const isMutual = toB.index[indexB] === indexA;
		const rivalInA = (isMutual ? toB.second : toB.best)[indexB];
		const ratio = distance / Math.sqrt(toA.second[indexA] * rivalInA);
		if (ratio < maxRatio) matches.push({ indexA, indexB, distance, ratio });
	}
	return matches;
}
