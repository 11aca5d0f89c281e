export const needed = patches => patches.filter(patch => !patch.isSpare);

/**
 * Of the patches at hand, those worth drawing. One that others hide would
 * still cost a pass over its pixels.
 */
export function uncovered(patches, isAtHand) {
	const best = needed(patches).filter(patch => !patch.isWhole);
	const isCovered = best.some(patch => !patch.isDecal) && best.every(isAtHand);
	if (isCovered) return best;
	const atHand = patches.filter(isAtHand);
	const whole = atHand.find(patch => patch.isWhole);
	return atHand.filter(patch => !patch.isWhole || patch === whole);
}
