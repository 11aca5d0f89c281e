const LOADS_AHEAD = 6;
const SPARE_PIXELS = 8e6;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15000;

/**
 * Holds a texture for each wanted patch. An entry is in one of three states:
 * loading (`abort`), resident (`texture`), or failed and waiting (`retry`).
 * Those no longer wanted are dropped, but for a few recent textures.
 */
export function createTextures(painter, onChange) {
	const entries = new Map();

	function drop(key) {
		const { abort, texture, retry } = entries.get(key);
		entries.delete(key);
		abort?.abort();
		clearTimeout(retry);
		if (texture) painter.free(texture);
	}

	async function load(patch, entry, isUrgent) {
		const { signal } = (entry.abort = new AbortController());
		try {
			const bitmap = await patch.load({
				signal,
				priority: isUrgent ? 'high' : 'low',
			});
			if (!signal.aborted) entry.texture = painter.upload(bitmap, patch);
			entry.pixels = bitmap.width * bitmap.height;
			bitmap.close();
		} catch {
			if (signal.aborted) return;
			entry.retry = setTimeout(
				() => {
					entry.retry = null;
					onChange();
				},
				Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** entry.failures++),
			);
		}
		entry.abort = null;
		onChange();
	}

	function dropUnwanted(wanted) {
		let spare = 0;
		for (const [key, { texture, pixels }] of [...entries].reverse()) {
			if (wanted.has(key)) continue;
			if (!texture || (spare += pixels) > SPARE_PIXELS) drop(key);
		}
	}

	return {
		of: patch => entries.get(patch.key)?.texture,
		hasFailed: patch => entries.get(patch.key)?.failures > 0,
		clear: () => [...entries.keys()].forEach(drop),

		/** Each tier of patches waits for those before it; the first is urgent. */
		want(tiers) {
			let loading = 0;
			for (const [tier, patches] of tiers.entries()) {
				const mayStart = loading === 0;
				for (const patch of patches) {
					const entry = entries.get(patch.key) ?? { failures: 0 };
					// The map's order is the order of last use.
					entries.delete(patch.key);
					entries.set(patch.key, entry);
					const isIdle = !entry.texture && !entry.abort && !entry.retry;
					if (isIdle && mayStart && (!tier || loading < LOADS_AHEAD)) {
						load(patch, entry, !tier);
					}
					if (entry.abort) loading++;
				}
			}
			dropUnwanted(new Set(tiers.flat().map(patch => patch.key)));
		},
	};
}
