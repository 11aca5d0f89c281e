export const STALL_MS = 5000;

const underWay = new Set();
let patience = STALL_MS;
let timer;

function giveUp() {
	// The line may only be slower to answer than we were willing to wait.
	if (underWay.size) patience *= 2;
	for (const stop of underWay) stop();
}

function keepWaiting() {
	clearTimeout(timer);
	timer = setTimeout(giveUp, patience);
}

/**
 * Fetches a blob, and fails if it stalls, which a browser would let it do for
 * minutes. Bytes for any download keep all alive, since a slow line queues them.
 * A refusal's `cause` is its status.
 */
export async function download(url, { signal, priority }) {
	const request = new AbortController();
	const stop = () => request.abort();
	signal?.addEventListener('abort', stop);
	underWay.add(stop);
	keepWaiting();
	try {
		const response = await fetch(url, { signal: request.signal, priority });
		if (!response.ok) throw new Error(url, { cause: response.status });
		const reader = response.body.getReader();
		const parts = [];
		for (let part; (part = (await reader.read()).value);) {
			parts.push(part);
			keepWaiting();
		}
		patience = STALL_MS;
		return new Blob(parts);
	} finally {
		underWay.delete(stop);
	}
}
