export const SAMPLE_SIZE = { width: 256, height: 128 };

const DARK = 40;
const LEAST_STEP = 12;

const quantile = (values, share) =>
	values.sort((a, b) => a - b)[Math.floor(values.length * share)];

// Compares a circle with the corners beside it, on the same rows: a night sky
// or a black cap over the poles is as dark in one as in the other.
function isLitCircle({ data, width, height }, centreX, side) {
	const [inside, corners] = [[], []];
	for (let y = 0; y < height; y++) {
		const up = (side * (height - 2 * y - 1)) / height;
		if (up < 0.55 || up > 0.85) continue;
		for (let x = centreX - width / 4; x < centreX + width / 4; x++) {
			const radius = Math.hypot((x + 0.5 - centreX) / (width / 4), up);
			const at = (y * width + x) * 4;
			const light = Math.max(data[at], data[at + 1], data[at + 2]);
			if (radius < 0.9) inside.push(light);
			else if (radius > 1.12) corners.push(light);
		}
	}
	const corner = quantile(corners, 0.75);
	return corner < DARK && quantile(inside, 0.5) > 1.5 * corner + LEAST_STEP;
}

/**
 * Whether a 2:1 picture is a camera's two unstitched circles. Each circle has
 * an upper and a lower half, and one of the four may face something black.
 */
export function looksLikeFisheyePair(pixels) {
	const halves = [pixels.width / 4, (pixels.width * 3) / 4].flatMap(centreX =>
		[1, -1].map(side => isLitCircle(pixels, centreX, side)),
	);
	return halves.filter(Boolean).length >= 3;
}
