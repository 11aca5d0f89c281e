import { dot } from './vectors.js';

/** Pixels of the panorama between two nodes of its grid. */
export const CELL = 8;

/**
 * A coarse grid over the panorama, on which exposure, seams and gaps are worked
 * out. Nodes lie on the corners of cells, row by row, from pole to pole.
 */
export class SphereGrid {
	constructor(panoramaWidth) {
		this.columns = panoramaWidth / CELL;
		this.rows = this.columns / 2 + 1;
		this.size = this.columns * this.rows;
		this.step = (2 * Math.PI) / this.columns;
		const yaws = Float64Array.from(
			{ length: this.columns },
			(_, column) => column * this.step - Math.PI,
		);
		this.sines = yaws.map(Math.sin);
		this.cosines = yaws.map(Math.cos);
	}

	/** The rows `[first, end)` that a camera can reach, with room to spare. */
	bandOf(camera) {
		const fromTop = Math.acos(Math.max(-1, Math.min(1, camera.forward[1])));
		const reach = camera.reach + 0.1;
		return [
			Math.max(0, Math.floor((fromTop - reach) / this.step)),
			Math.min(this.rows, Math.ceil((fromTop + reach) / this.step)),
		];
	}

	/** Calls `visit(node, depth, point)` with `camera.project` of each node near it. */
	project(camera, visit) {
		const { columns, sines, cosines, step } = this;
		const [first, end] = this.bandOf(camera);
		const { forward } = camera;
		const least = Math.cos(camera.reach + 0.1);
		const [ray, point] = [
			[0.5, 0.5, 0.5],
			[0.5, 0.5],
		];
		for (let row = first; row < end; row++) {
			const radius = Math.sin(row * step);
			ray[1] = Math.cos(row * step);
			for (let column = 0; column < columns; column++) {
				ray[0] = radius * sines[column];
				ray[2] = radius * cosines[column];
				if (dot(ray, forward) < least) continue;
				visit(row * columns + column, camera.project(ray, point), point);
			}
		}
	}

	/** A box blur in place, `radius` nodes each way and as wide near the poles. */
	blur(values, radius, [first, end] = [0, this.rows]) {
		const { columns } = this;
		const across = (this.scratch ??= new Float32Array(this.size));
		for (let row = first; row < end; row++) {
			const stretched = Math.round(radius / Math.sin(row * this.step));
			const reach = Math.min(columns / 2 - 1, Math.abs(stretched));
			const start = row * columns;
			let sum = values[start];
			for (let i = 1; i <= reach; i++) {
				sum += values[start + i] + values[start + columns - i];
			}
			let [entering, leaving] = [reach, columns - reach - 1];
			for (let column = 0; column < columns; column++) {
				across[start + column] = sum / (2 * reach + 1);
				if (++entering === columns) entering = 0;
				if (++leaving === columns) leaving = 0;
				sum += values[start + entering] - values[start + leaving];
			}
		}
		const sums = new Float64Array(columns);
		const startOf = row => Math.max(first, Math.min(end - 1, row)) * columns;
		for (let row = first - radius; row <= first + radius; row++) {
			const start = startOf(row);
			for (let i = 0; i < columns; i++) sums[i] += across[start + i];
		}
		const share = 1 / (2 * radius + 1);
		for (let row = first; row < end; row++) {
			const entering = startOf(row + radius + 1);
			const leaving = startOf(row - radius);
			for (let i = 0; i < columns; i++) {
				values[row * columns + i] = sums[i] * share;
				sums[i] += across[entering + i] - across[leaving + i];
			}
		}
		return values;
	}
}
