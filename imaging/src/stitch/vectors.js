// Vectors are [right, up, forward] and matrices row-major, as in core/sphere.

export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a, b) => [
	a[1] * b[2] - a[2] * b[1],
	a[2] * b[0] - a[0] * b[2],
	a[0] * b[1] - a[1] * b[0],
];

export const plus = (a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];

export const minus = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];

export const times = (a, by) => [a[0] * by, a[1] * by, a[2] * by];

export const unit = a => times(a, 1 / Math.sqrt(dot(a, a)));

const columnsOf = m => [0, 1, 2].map(i => [m[i], m[i + 3], m[i + 6]]);

/** The rotation `m`, turned in the world about `turn` by its length in radians. */
export function turned(m, turn) {
	const angle = Math.sqrt(dot(turn, turn));
	if (angle === 0) return m;
	const axis = unit(turn);
	const columns = columnsOf(m).map(column => {
		const across = cross(axis, column);
		const inward = times(cross(axis, across), 1 - Math.cos(angle));
		return plus(column, plus(times(across, Math.sin(angle)), inward));
	});
	return [0, 1, 2].flatMap(row => columns.map(column => column[row]));
}

/** The small turn that takes the rotation `from` to `to`. */
export function turnBetween(from, to) {
	const ends = columnsOf(to);
	const turns = columnsOf(from).map((column, i) => cross(column, ends[i]));
	return times(turns.reduce(plus), 0.5);
}
