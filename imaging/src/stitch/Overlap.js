import { RADIANS } from '@tours/core/sphere';
import { blankGrey } from '../features/greyImage.js';
import { cross, dot, minus, plus, times, unit } from './vectors.js';

/** Pixels a degree at level 0 of a frame's pyramid. Each level halves it. */
export const FINEST_DENSITY = 8;

const SEARCH_DEGREES = 64;
const SEARCH_STEP = 2;
const LEAST_SQUARE_DEGREES = 40;

/** Bilinear, at pixel indices. The border repeats. */
export function greyAt({ values, width, height }, column, row) {
	const x = Math.max(0, Math.min(width - 1.001, column));
	const y = Math.max(0, Math.min(height - 1.001, row));
	const i = (y | 0) * width + (x | 0);
	const right = x - (x | 0);
	const upper = values[i] + right * (values[i + 1] - values[i]);
	const j = i + width;
	const lower = values[j] + right * (values[j + 1] - values[j]);
	return upper + (y - (y | 0)) * (lower - upper);
}

/**
 * What two frames share, drawn from each onto one stereographic plane. There
 * both look alike, upright and at one scale, even at the poles.
 */
class Overlap {
	#ray = [0, 0, 0];

	constructor(a, b, level) {
		Object.assign(this, { a, b, level });
		this.density = FINEST_DENSITY / 2 ** level;
		this.ahead = unit(plus(a.camera.forward, b.camera.forward));
		// The nudge gives two frames that face the same way a direction too.
		const apart = minus(b.camera.forward, a.camera.forward);
		this.up = unit(cross(this.ahead, plus(apart, [1e-9, 2e-9, 3e-9])));
		this.right = cross(this.up, this.ahead);
	}

	/** Frames the shared part and `margin` degrees more. False if it is tiny. */
	frame(margin) {
		const [xs, ys, point] = [[], [], [0, 0]];
		for (let y = -SEARCH_DEGREES; y <= SEARCH_DEGREES; y += SEARCH_STEP) {
			for (let x = -SEARCH_DEGREES; x <= SEARCH_DEGREES; x += SEARCH_STEP) {
				const ray = this.#rayAt(x, y);
				if (
					this.a.camera.project(ray, point) > 0 &&
					this.b.camera.project(ray, point) > 0
				) {
					xs.push(x);
					ys.push(y);
				}
			}
		}
		this.left = Math.min(...xs) - margin;
		this.top = Math.max(...ys) + margin;
		this.width = (Math.max(...xs) + margin - this.left) * this.density;
		this.height = (this.top - Math.min(...ys) + margin) * this.density;
		return xs.length * SEARCH_STEP ** 2 >= LEAST_SQUARE_DEGREES;
	}

	/** A grey image of one of the two frames, and where it is `inside` the frame. */
	draw({ camera, pyramid }) {
		const { width, height } = this;
		const image = blankGrey(width, height);
		const inside = new Uint8Array(width * height);
		const [finest, source] = [pyramid[0], pyramid[this.level]];
		const zoom = 2 ** -this.level;
		const acrossScale = (zoom * finest.width) / (2 * camera.halfWidth);
		const downScale = (zoom * finest.height) / (2 * camera.halfHeight);
		const middleX = (zoom * (finest.width - 1)) / 2;
		const middleY = (zoom * (finest.height - 1)) / 2;
		// Over half a degree the projection is as good as straight.
		const run = this.density / 2;
		let [from, to] = [
			[0.5, 0.5],
			[0.5, 0.5],
		];
		for (let y = 0, i = 0; y < height; y++) {
			let depth = camera.project(this.#rayOfPixel(0, y), to);
			for (let x = run; x <= width; x += run) {
				const wasInside = depth > 0;
				const spare = from;
				from = to;
				to = spare;
				depth = camera.project(this.#rayOfPixel(x, y), to);
				for (let k = 0; k < run; k++, i++) {
					const u = from[0] + ((to[0] - from[0]) * k) / run;
					const v = from[1] + ((to[1] - from[1]) * k) / run;
					const column = middleX + u * acrossScale;
					image.values[i] = greyAt(source, column, middleY - v * downScale);
					inside[i] = wasInside && depth > 0 ? 1 : 0;
				}
			}
		}
		return { ...image, inside };
	}

	/**
	 * Says that pixel `inA` of the first drawing is `inB` of the second. Each of
	 * `axes` is a direction {x, y} in which that holds to `sigma` pixels: a
	 * corner has two, and a straight edge only one.
	 */
	match(inA, inB, axes) {
		const rayOf = ({ x, y }) => [...this.#rayOfPixel(x, y)];
		const pointOf = ({ camera }, pixel) => {
			const point = [0, 0];
			camera.project(rayOf(pixel), point);
			return point;
		};
		const ray = rayOf(inA);
		return {
			a: this.a.index,
			b: this.b.index,
			inA: pointOf(this.a, inA),
			inB: pointOf(this.b, inB),
			axes: axes.map(({ x, y, sigma }) => {
				const step = minus(rayOf({ x: inA.x + x, y: inA.y + y }), ray);
				const length = Math.sqrt(dot(step, step));
				return { along: times(step, 1 / length), sigma: sigma * length };
			}),
		};
	}

	#rayOfPixel(x, y) {
		const { left, top, density } = this;
		return this.#rayAt(left + x / density, top - y / density);
	}

	/** The array is reused by the next call. */
	#rayAt(xDegrees, yDegrees) {
		const { right, up, ahead } = this;
		const x = xDegrees * RADIANS;
		const y = yDegrees * RADIANS;
		const bulge = (x * x + y * y) / 4;
		const scale = 1 / (1 + bulge);
		const ray = this.#ray;
		for (let k = 0; k < 3; k++) {
			ray[k] = (x * right[k] + y * up[k] + (1 - bulge) * ahead[k]) * scale;
		}
		return ray;
	}
}

/** Every overlap of two frames, as their cameras stand now. */
export const overlapsOf = (frames, { level, margin }) =>
	frames.flatMap((a, index) =>
		frames
			.slice(index + 1)
			.filter(({ camera }) => {
				const cosine = dot(a.camera.forward, camera.forward);
				return cosine > Math.cos(a.camera.reach + camera.reach);
			})
			.map(b => new Overlap(a, b, level))
			.filter(overlap => overlap.frame(margin)),
	);
