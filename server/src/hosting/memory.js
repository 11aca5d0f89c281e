import { LRUCache } from 'lru-cache';

const ENTRY_OVERHEAD = 500;

/**
 * Returns `remember(key, make)`, for keys whose content can never change.
 * Callers who miss together share one `make()`; nothing is kept of a failure.
 */
export function createMemory(maxBytes, sizeOf) {
	const kept = new LRUCache({
		maxSize: Math.max(1, Math.floor(maxBytes)),
		sizeCalculation: value => sizeOf(value) + ENTRY_OVERHEAD,
	});
	// Lighter than LRUCache's fetch(), which makes an AbortController for each miss.
	const making = new Map();

	async function makeAndKeep(key, make) {
		const value = await make();
		if (value) kept.set(key, value);
		return value;
	}

	return function remember(key, make) {
		const known = kept.get(key) ?? making.get(key);
		if (known) return known;
		const made = makeAndKeep(key, make).finally(() => making.delete(key));
		making.set(key, made);
		return made;
	};
}
