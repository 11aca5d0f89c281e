// Math.hypot is several times slower in an interpreter.
const lengthOf = (x, y) => Math.sqrt(x * x + y * y);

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
		this.rows = Math.floor(frame.height / this.step);
		this.blocked = new Uint8Array(this.columns * this.rows);
		this.cells = new Map();
	}

	take(point) {
		const key = this.cellOf(point);
		this.cells.set(key, [...(this.cells.get(key) ?? []), point]);
		this.visitLattice(point, [0, 1, 2], (index, distance) => {
			if (distance < this.gap) this.blocked[index] = 1;
		});
	}

	/** The point itself if it is clear, else the nearest place that is. */
	nearestTo(point) {
		if (this.isClear(point)) return point;
		let [best, least] = [null, Infinity];
		const rings = Math.max(this.columns, this.rows);
		for (let ring = 0; ring <= rings && best === null; ring++) {
			this.visitLattice(point, [ring], (index, distance) => {
				if (distance >= least) return;
				best = index;
				least = distance;
			});
		}
		if (best === null) return point;
		return {
			x: (best % this.columns) * this.step,
			y: Math.floor(best / this.columns) * this.step,
		};
	}

	cellOf({ x, y }, across = 0, down = 0) {
		const row = Math.floor(y / this.gap) + down;
		return row * (this.columns + 3) + Math.floor(x / this.gap) + across;
	}

	isClear(point) {
		for (let across = -1; across <= 1; across++) {
			for (let down = -1; down <= 1; down++) {
				const near = this.cells.get(this.cellOf(point, across, down)) ?? [];
				for (const { x, y } of near) {
					if (lengthOf(x - point.x, y - point.y) < this.gap) return false;
				}
			}
		}
		return true;
	}

	/** Visits the free lattice places on square rings around a point. */
	visitLattice({ x, y }, rings, visit) {
		const { step, columns, rows, blocked } = this;
		const midColumn = Math.round(x / step);
		const midRow = Math.round(y / step);
		for (const ring of rings) {
			const last = Math.min(rows - 1, midRow + ring);
			for (let row = Math.max(1, midRow - ring); row <= last; row++) {
				const stride = Math.abs(row - midRow) === ring ? 1 : 2 * ring;
				const end = Math.min(columns - 1, midColumn + ring);
				for (let column = midColumn - ring; column <= end; column += stride) {
					const index = row * columns + column;
					if (column < 1 || blocked[index]) continue;
					visit(index, lengthOf(column * step - x, row * step - y));
				}
			}
		}
	}
}
