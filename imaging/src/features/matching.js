import { DESCRIPTOR_WORDS } from './descriptor.js';

// Of the first 128 bits. Most candidates fail this, and cost a third.
const MAX_SKETCH_DISTANCE = 40;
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

const blockDistance = (a, i, b, j) =>
	countBits(
		a[i] ^ b[j],
		a[i + 1] ^ b[j + 1],
		a[i + 2] ^ b[j + 2],
		a[i + 3] ^ b[j + 3],
	);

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

function compareWithRange(a, i, b, start, end, toA, toB) {
	const at = i * DESCRIPTOR_WORDS;
	const a0 = a[at];
	const a1 = a[at + 1];
	const a2 = a[at + 2];
	const a3 = a[at + 3];
	for (let j = start; j < end; j++) {
		const k = j * DESCRIPTOR_WORDS;
		const sketch = countBits(
			a0 ^ b[k],
			a1 ^ b[k + 1],
			a2 ^ b[k + 2],
			a3 ^ b[k + 3],
		);
		if (sketch > MAX_SKETCH_DISTANCE) continue;
		const distance =
			sketch +
			blockDistance(a, at + 4, b, k + 4) +
			blockDistance(a, at + 8, b, k + 8);
		offer(toA, i, j, distance);
		offer(toB, j, i, distance);
	}
}

/**
 * The nearest of `b` to each descriptor of `a`, as `{indexA, indexB, distance,
 * ratio}`. `ratio` is the distance over that of the closest rivals on both
 * sides: the lower, the surer. `ranges`, if given, holds for each of `a` the
 * start and the end of the part of `b` to search.
 */
export function matchDescriptors(a, b, { maxRatio = 0.8, ranges } = {}) {
	const countA = a.length / DESCRIPTOR_WORDS;
	const countB = b.length / DESCRIPTOR_WORDS;
	const toA = nearestTable(countA);
	const toB = nearestTable(countB);
	for (let i = 0; i < countA; i++) {
		const start = ranges ? ranges[2 * i] : 0;
		const end = ranges ? ranges[2 * i + 1] : countB;
		compareWithRange(a, i, b, start, end, toA, toB);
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
