/**
 * The room left on a map for pins that stay `gap` apart. Taken pins are kept
 * by cell, and free places on a lattice, so that finding a place costs little
 * however many pins there are.
 */
export class PinSpace {
	constructor(frame, gap) {
		this.gap = gap;
		this.step = gap / 2;
		this.columns = Math.floor(frame.width / this.step);
		// Row 0 and column 0 lie on the map's edge, so they are never free.
		this.free = Array.from(
			{ length: Math.floor(frame.height / this.step) },
			(_, row) => new Uint8Array(this.columns).fill(row > 0 ? 1 : 0, 1),
		);
		this.cells = new Map();
	}

	take(point) {
		const key = this.cellOf(point);
		if (!this.cells.has(key)) this.cells.set(key, []);
		this.cells.get(key).push(point);

		// In steps of the lattice, a pin takes up a disc of radius 2.
		const x = point.x / this.step;
		const y = point.y / this.step;
		for (let row = Math.floor(y) - 1; row < y + 2; row++) {
			const half = Math.sqrt(4 - (row - y) * (row - y));
			const from = Math.max(0, Math.floor(x - half) + 1);
			this.free[row]?.fill(0, from, Math.ceil(x + half));
		}
	}

	/** The point itself if it is clear, else the nearest place that is. */
	nearestTo(point) {
		if (this.isClear(point)) return point;
		const { free, step } = this;
		const x = point.x / step;
		const y = point.y / step;
		const left = Math.floor(x);
		let best = point;
		let least = Infinity;
		const consider = (column, row) => {
			const square = (column - x) * (column - x) + (row - y) * (row - y);
			if (column < 0 || square >= least) return;
			least = square;
			best = { x: column * step, y: row * step };
		};
		// Rows go outward, and the engine's own search runs along each.
		const middle = Math.round(y);
		for (let turn = 0; turn <= 2 * free.length; turn++) {
			const out = (turn + 1) >> 1;
			if (out * (out - 1) >= least) break;
			const row = turn % 2 ? middle - out : middle + out;
			if (!free[row]) continue;
			consider(free[row].lastIndexOf(1, left), row);
			consider(free[row].indexOf(1, left), row);
		}
		return best;
	}

	cellOf({ x, y }) {
		const row = Math.floor(y / this.gap);
		return row * (this.columns + 3) + Math.floor(x / this.gap);
	}

	isClear(point) {
		const { cells, columns, gap } = this;
		const middle = this.cellOf(point);
		for (let cell = 0; cell < 9; cell++) {
			const down = Math.floor(cell / 3) - 1;
			const near = cells.get(middle + down * (columns + 3) + (cell % 3) - 1);
			if (!near) continue;
			for (const { x, y } of near) {
				const square =
					(x - point.x) * (x - point.x) + (y - point.y) * (y - point.y);
				if (square < gap * gap) return false;
			}
		}
		return true;
	}
}
