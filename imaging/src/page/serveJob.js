// A multiple of 3, so that each chunk is base64 with no padding.
const chunkBytes = 768 * 1024;

/**
 * Runs one job and reports to the app (app/src/services/imagingJobs.js).
 * A page cannot write files, so they leave as base64 chunks, each sent once the
 * app has written the one before. Returns the function to call when it has.
 *
 * `platform` reads and encodes: `{readBytes, readPixels, sizeOf, encodeJpeg, toBase64}`.
 */
export function serveJob({ id, input }, { loadJob, platform, post }) {
	const { encodeJpeg, toBase64, ...readers } = platform;
	let acknowledge;
	let writing = Promise.resolve();
	let reported = -1;

	async function sendChunks(path, bytes) {
		let start = 0;
		do {
			const base64 = toBase64(bytes.subarray(start, start + chunkBytes));
			start += chunkBytes;
			await new Promise(resolve => {
				acknowledge = resolve;
				post({ type: 'chunk', id, path, base64, last: start >= bytes.length });
			});
		} while (start < bytes.length);
	}

	const io = {
		...readers,
		writeBytes(path, view) {
			const { buffer, byteOffset, byteLength } = view;
			const bytes = new Uint8Array(buffer, byteOffset, byteLength);
			writing = writing.then(() => sendChunks(path, bytes));
			return writing;
		},
		writeJpeg: async (path, pixels, quality = 0.9) =>
			io.writeBytes(path, await encodeJpeg(pixels, quality)),
		progress(fraction) {
			// Every message wakes the app's thread.
			const percent = Math.floor(fraction * 100);
			if (percent !== reported) post({ type: 'progress', id, fraction });
			reported = percent;
		},
	};

	(async () => {
		try {
			const result = await loadJob()(input, io);
			await writing;
			post({ type: 'done', id, result });
		} catch ({ name, code, message, details }) {
			post({ type: 'failed', id, error: { name, code, message, details } });
		}
	})();

	return () => acknowledge();
}
