import { greyAt } from './Overlap.js';

// Lucas and Kanade's tracker on small patches. Unlike keypoints it also uses
// plain edges, such as where a bare wall meets the ceiling.
const RADIUS = 6;
const AREA = (2 * RADIUS + 1) ** 2;
const FARTHEST = 5;
const STEPS = 10;
const LEAST_LIKENESS = 0.9;
// Squared grey levels a pixel. Below this a slope may be noise.
const LEAST_SLOPE = 0.15;
const LEAST_CORNERNESS = 0.1;
// Neighbouring pixels' errors are not independent, and no match is perfect.
const NOISE_FACTOR = 8;
const BEST_SIGMA = 0.08;

const [shown, slopesX, slopesY, seen] = [0, 1, 2, 3].map(
	() => new Float64Array(AREA),
);

/** Takes away the mean, and gives the sum of squares that is left. */
function centre(values) {
	let sum = 0;
	for (let i = 0; i < AREA; i++) sum += values[i];
	for (let i = 0; i < AREA; i++) values[i] -= sum / AREA;
	return product(values, values);
}

function product(a, b) {
	let sum = 0;
	for (let i = 0; i < AREA; i++) sum += a[i] * b[i];
	return sum;
}

function holdsPatch({ inside, width, height }, x, y) {
	const [left, right] = [x - RADIUS - 1, x + RADIUS + 1];
	const [top, bottom] = [y - RADIUS - 1, y + RADIUS + 1];
	return (
		left >= 0 &&
		top >= 0 &&
		right < width &&
		bottom < height &&
		inside[top * width + left] &&
		inside[top * width + right] &&
		inside[bottom * width + left] &&
		inside[bottom * width + right]
	);
}

/** Loads a patch, and gives the directions in which it can tell a shift. */
function loadPatch({ values, width }, x, y) {
	for (let row = y - RADIUS, k = 0; row <= y + RADIUS; row++) {
		const middle = row * width + x;
		for (let i = middle - RADIUS; i <= middle + RADIUS; i++, k++) {
			shown[k] = values[i];
			slopesX[k] = (values[i + 1] - values[i - 1]) / 2;
			slopesY[k] = (values[i + width] - values[i - width]) / 2;
		}
	}
	const [xx, yy] = [centre(slopesX), centre(slopesY)];
	const xy = product(slopesX, slopesY);
	const angle = Math.atan2(2 * xy, xx - yy) / 2;
	const spread = Math.hypot((xx - yy) / 2, xy);
	const strongest = (xx + yy) / 2 + spread;
	const least = Math.max(LEAST_SLOPE * AREA, LEAST_CORNERNESS * strongest);
	return [
		{ x: Math.cos(angle), y: Math.sin(angle), strength: strongest },
		{
			x: -Math.sin(angle),
			y: Math.cos(angle),
			strength: strongest - 2 * spread,
		},
	].filter(({ strength }) => strength > least);
}

/** Where the loaded patch lies in `image`, and how noisy the fit is. */
function track(image, start, axes) {
	const contrast = centre(shown);
	let { x, y } = start;
	for (let step = 0; step < STEPS; step++) {
		for (let row = -RADIUS, k = 0; row <= RADIUS; row++) {
			for (let column = -RADIUS; column <= RADIUS; column++) {
				seen[k++] = greyAt(image, x + column, y + row);
			}
		}
		const gain = Math.sqrt(contrast / centre(seen));
		if (!(gain > 0.3 && gain < 3)) return null;
		for (let k = 0; k < AREA; k++) seen[k] = shown[k] - gain * seen[k];
		const [pullX, pullY] = [product(seen, slopesX), product(seen, slopesY)];
		let moved = 0;
		for (const axis of axes) {
			const by = (pullX * axis.x + pullY * axis.y) / axis.strength;
			x += by * axis.x;
			y += by * axis.y;
			moved += Math.abs(by);
		}
		if (Math.hypot(x - start.x, y - start.y) > FARTHEST) return null;
		if (moved < 0.03) {
			const misfit = product(seen, seen);
			const isAlike = 1 - misfit / contrast / 2 > LEAST_LIKENESS;
			const isWhole = holdsPatch(image, Math.round(x), Math.round(y));
			return isAlike && isWhole ? { x, y, noise: misfit / AREA } : null;
		}
	}
	return null;
}

/** Exact matches, for cameras that are within a few pixels of the truth. */
export function matchPatches(overlap) {
	const [a, b] = [overlap.draw(overlap.a), overlap.draw(overlap.b)];
	// Finer views have pixels to spare; coarse ones need every patch they hold.
	const spacing = Math.round(5 * Math.sqrt(overlap.density));
	const matches = [];
	for (let y = RADIUS + 1; y < a.height; y += spacing) {
		for (let x = RADIUS + 1; x < a.width; x += spacing) {
			if (!holdsPatch(a, x, y) || !holdsPatch(b, x, y)) continue;
			const axes = loadPatch(a, x, y);
			const found = axes.length > 0 && track(b, { x, y }, axes);
			if (!found) continue;
			for (const axis of axes) {
				const variance = (NOISE_FACTOR * found.noise) / axis.strength;
				axis.sigma = Math.sqrt(variance + BEST_SIGMA ** 2);
			}
			matches.push(overlap.match({ x, y }, found, axes));
		}
	}
	return matches;
}
