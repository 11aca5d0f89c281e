import { RADIANS, rotation } from '@tours/core/sphere';
import { unit } from './vectors.js';

export const MESH_SIDE = 10;

export const focalOf = fov => 0.5 / Math.tan((fov * RADIANS) / 2);

export const fovOf = focal => (2 * Math.atan(0.5 / focal)) / RADIANS;

const meshPlace = (value, half) =>
	(MESH_SIDE - 1) * Math.min(0.999999, Math.max(0, 0.5 + value / (2 * half)));

/**
 * How one frame saw the room. A point of the frame is [right, up] from its
 * middle, in lengths of its short side. It is a pinhole camera, plus a smooth
 * `mesh` of shifts that takes up parallax and the distortion of the lens.
 */
export class Camera {
	mesh = new Float64Array(2 * MESH_SIDE ** 2);

	constructor({ width, height }, pose, fov) {
		this.halfWidth = width / Math.min(width, height) / 2;
		this.halfHeight = height / Math.min(width, height) / 2;
		this.sensed = rotation(pose);
		this.rotation = this.sensed;
		this.focal = focalOf(fov);
	}

	get forward() {
		return this.ray([0, 0]);
	}

	/** The angle from the middle to a corner. */
	get reach() {
		return Math.atan(Math.hypot(this.halfWidth, this.halfHeight) / this.focal);
	}

	/** Writes where the pinhole shows a direction. False if it is far out of view. */
	pinhole(ray, point) {
		const m = this.rotation;
		const x = ray[0];
		const y = ray[1];
		const z = ray[2];
		const ahead = m[2] * x + m[5] * y + m[8] * z;
		const scale = this.focal / Math.max(0.1, ahead);
		point[0] = (m[0] * x + m[3] * y + m[6] * z) * scale;
		point[1] = (m[1] * x + m[4] * y + m[7] * z) * scale;
		return ahead > 0.1;
	}

	/**
	 * Writes where the frame shows a unit direction. Gives its depth in the
	 * frame: 0 at the edge, 1 in the middle, negative outside.
	 */
	project(ray, point) {
		if (!this.pinhole(ray, point)) return -1;
		this.shift(point, 1, point);
		const across = 1 - (point[0] / this.halfWidth) ** 2;
		const down = 1 - (point[1] / this.halfHeight) ** 2;
		return across > 0 && down > 0 ? across * down : -1;
	}

	/** Adds `sign` times the mesh's shift at `place` to a point. */
	shift(place, sign, point) {
		const { mesh } = this;
		const x = meshPlace(place[0], this.halfWidth);
		const y = meshPlace(place[1], this.halfHeight);
		const right = x - (x | 0);
		const up = y - (y | 0);
		for (let k = 0; k < 2; k++) {
			const i = 2 * ((y | 0) * MESH_SIDE + (x | 0)) + k;
			const j = i + 2 * MESH_SIDE;
			const lower = mesh[i] + right * (mesh[i + 2] - mesh[i]);
			const upper = mesh[j] + right * (mesh[j + 2] - mesh[j]);
			point[k] += sign * (lower + up * (upper - lower));
		}
		return point;
	}

	/** The four knots of the mesh around a point, and the share of each. */
	knotsAt([u, v]) {
		const x = meshPlace(u, this.halfWidth);
		const y = meshPlace(v, this.halfHeight);
		const [s, t] = [x % 1, y % 1];
		const first = (y | 0) * MESH_SIDE + (x | 0);
		return {
			knots: [first, first + 1, first + MESH_SIDE, first + MESH_SIDE + 1],
			shares: [(1 - s) * (1 - t), s * (1 - t), (1 - s) * t, s * t],
		};
	}

	/** The direction of a point through the pinhole alone. */
	ray([u, v]) {
		const { rotation: m, focal } = this;
		return unit([
			m[0] * u + m[1] * v + m[2] * focal,
			m[3] * u + m[4] * v + m[5] * focal,
			m[6] * u + m[7] * v + m[8] * focal,
		]);
	}

	/** The inverse of `project`. */
	bentRay(point) {
		const guess = this.shift(point, -1, point.slice());
		return this.ray(this.shift(guess, -1, point.slice()));
	}
}
