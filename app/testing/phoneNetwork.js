const listeners = new Set();

/** The fake phone's connection. `requests` lists every address it has called. */
export const phoneNetwork = {
	isOnline: true,
	requests: [],

	setOnline(isOnline) {
		phoneNetwork.isOnline = isOnline;
		listeners.forEach(listener => listener());
	},

	watch(listener) {
		listeners.add(listener);
		return () => listeners.delete(listener);
	},

	async fetch(input, init) {
		if (!phoneNetwork.isOnline) throw new TypeError('Network request failed');
		phoneNetwork.requests.push(input.url ?? String(input));
		return globalThis.node.fetch(input, init);
	},
};
