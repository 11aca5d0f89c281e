// Long enough for a frame to reach the screen, and a first touch to be answered.
const LULL_MS = 100;

/** Keeps heavy work from holding up the frame that is being made. */
export const painted = (ms = 0) =>
	new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, ms)));

export const afterLull = () => painted(LULL_MS);
