// The phones give up after this long without a byte.
const stallMs = 60_000;

/** Sends or fetches a Blob. Not `fetch`, which reports no upload progress. */
export const transfer = ({ method, url, body, headers, onProgress, signal }) =>
	new Promise((resolve, reject) => {
		const cancelled = new DOMException('Cancelled.', 'AbortError');
		if (signal?.aborted) throw cancelled;

		const request = new XMLHttpRequest();
		const stop = error => {
			reject(error);
			request.abort();
		};
		const cancel = () => stop(cancelled);
		let watchdog;
		const keepWaiting = () => {
			clearTimeout(watchdog);
			watchdog = setTimeout(stop, stallMs, new Error('The transfer stalled.'));
		};

		(body ? request.upload : request).onprogress = ({ loaded, total }) => {
			keepWaiting();
			if (total > 0) onProgress?.(loaded / total);
		};
		request.onload = () =>
			resolve({ status: request.status, blob: request.response });
		request.onerror = () => reject(new TypeError('Network request failed'));
		request.onloadend = () => {
			clearTimeout(watchdog);
			signal?.removeEventListener('abort', cancel);
		};
		request.open(method, url);
		request.responseType = 'blob';
		for (const [name, value] of Object.entries(headers ?? {})) {
			request.setRequestHeader(name, value);
		}
		signal?.addEventListener('abort', cancel);
		keepWaiting();
		request.send(body);
	});
