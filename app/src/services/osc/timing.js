export const timing = {
	commandMs: 10_000,
	pollMs: 1000,
	shotMs: 60_000,
	// What a THETA needs between a change of options and a shot.
	settleMs: 1000,
	wifiMs: 3000,
};

export const wait = ms => new Promise(resolve => setTimeout(resolve, ms));
