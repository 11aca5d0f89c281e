export const add = (a, b) => a.map((value, axis) => value + b[axis]);
export const subtract = (a, b) => a.map((value, axis) => value - b[axis]);
export const scale = (a, factor) => a.map(value => value * factor);
export const unit = a => scale(a, 1 / (Math.hypot(...a) || 1));
export const mix = (a, b, share) => a + (b - a) * share;
export const between = (a, b, share) =>
	a.map((value, axis) => mix(value, b[axis], share));
export const clamp = (value, low = 0, high = 1) =>
	Math.min(high, Math.max(low, value));

export const cross = ([ax, ay, az], [bx, by, bz]) => [
	ay * bz - az * by,
	az * bx - ax * bz,
	ax * by - ay * bx,
];

export const times = (count, make) =>
	Array.from({ length: count }, (_, index) => make(index));

/** The span of that length, centred on zero. */
export const across = length => [-length / 2, length / 2];
