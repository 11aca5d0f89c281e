// The walls give a scene's heading only modulo 90°, so two scenes are matched
// four times: each face of A with the face of B that is 0, 1, 2 or 3
// quarter-turns further round.
import { turnDescriptors } from '../features/descriptor.js';
import { hashDescriptors, sharersOfHashes } from '../features/hashing.js';
import { indicesOf, matchDescriptors } from '../features/matching.js';
import { countSupport } from './matchSupport.js';

// Loose: the pose, not the descriptor, tells true matches from false.
const MAX_RATIO = 1;
const MAX_RATIO_AT_ANY_HEIGHT = 0.95;
const HEIGHT_SLACK = 0.3;
const LEVEL_ERROR = 0.02;

function firstAsHigh({ count, slope, size }, height) {
	let low = 0;
	let high = count;
	while (low < high) {
		const middle = (low + high) >> 1;
		if (slope[middle] < height * size[middle]) low = middle + 1;
		else high = middle;
	}
	return low;
}

const heightOf = ({ slope, size }, i) => slope[i] / size[i];
const slackOf = (group, i) =>
	Math.abs(heightOf(group, i)) * HEIGHT_SLACK + LEVEL_ERROR / group.size[i];

const toMatch = (a, b, { indexA, indexB, ratio, distance }, isLevel) => ({
	surface: a.surface,
	face: a.turn,
	isLevel,
	contrast: Math.min(a.contrast[indexA], b.contrast[indexB]),
	support: 0,
	weight: NaN,
	ratio,
	distance,
	yawA: a.yaw[indexA],
	slopeA: a.slope[indexA],
	sizeA: a.size[indexA],
	yawB: b.yaw[indexB],
	slopeB: b.slope[indexB],
	sizeB: b.size[indexB],
});

/** Between cameras at one height, a feature keeps its height over its size. */
function matchAtOneHeight(a, b, descriptorsOfB) {
	const all = indicesOf(descriptorsOfB);
	function candidatesOf(i) {
		const height = heightOf(a, i);
		const slack = slackOf(a, i);
		return all.subarray(
			firstAsHigh(b, height - slack),
			firstAsHigh(b, height + slack),
		);
	}
	const options = { maxRatio: MAX_RATIO, candidatesOf };
	return matchDescriptors(a.descriptors, descriptorsOfB, options).map(found =>
		toMatch(a, b, found, true),
	);
}

/** What stairs, a step or a raised tripod would hide from matchAtOneHeight. */
const matchAtOtherHeights = (a, b) =>
	matchDescriptors(a.descriptors, b.descriptors, {
		maxRatio: MAX_RATIO_AT_ANY_HEIGHT,
		candidatesOf: sharersOfHashes(a.hashed, b.hashed),
	})
		.filter(
			({ indexA, indexB }) =>
				Math.abs(heightOf(a, indexA) - heightOf(b, indexB)) >
				slackOf(a, indexA),
		)
		.map(found => toMatch(a, b, found, false));

const withHashes = group =>
	group.surface === 'wall'
		? { ...group, hashed: hashDescriptors(group.descriptors) }
		: group;

/** Four lists of matches, one per quarter-turn. */
export function matchScenes(sceneA, sceneB) {
	const byTurn = [[], [], [], []];
	const groupsOfB = sceneB.groups.map(withHashes);
	for (const a of sceneA.groups.map(withHashes)) {
		const partners = groupsOfB.filter(
			({ surface, dark }) => surface === a.surface && dark === a.dark,
		);
		// A floor or a ceiling has one face, which is turned instead.
		let turned = partners[0].descriptors;
		byTurn.forEach((matches, turns) => {
			if (a.surface === 'wall') {
				const b = partners[(a.turn + turns) % 4];
				matches.push(...matchAtOneHeight(a, b, b.descriptors));
				matches.push(...matchAtOtherHeights(a, b));
			} else {
				matches.push(...matchAtOneHeight(a, partners[0], turned));
				turned = turnDescriptors(turned);
			}
		});
	}
	byTurn.forEach(countSupport);
	return byTurn;
}
