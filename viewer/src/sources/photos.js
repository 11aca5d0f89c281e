const LINGER_MS = 5000;

// Unlike fetch, this also reads file: addresses in a phone's WebView.
export const readBlob = url =>
	new Promise((resolve, reject) => {
		const request = new XMLHttpRequest();
		request.open('GET', url);
		request.responseType = 'blob';
		request.onloadend = () =>
			request.response?.size && request.status < 400
				? resolve(request.response)
				: reject(new Error(`Could not read ${url}`));
		request.send();
	});

/**
 * Decodes whole photos off the main thread and hands out pieces of them.
 * A decoded photo is large: only the last one used outlives its pieces.
 */
export function createPhotos(read = readBlob) {
	const open = new Map();
	let timer;

	function closeIdle(except) {
		for (const [url, { users, bitmap }] of open) {
			if (users > 0 || url === except) continue;
			open.delete(url);
			bitmap.then(
				decoded => decoded.close(),
				() => {},
			);
		}
	}

	async function withPhoto(url, work) {
		closeIdle(url);
		if (!open.has(url)) {
			const bitmap = read(url).then(blob => createImageBitmap(blob));
			open.set(url, { users: 0, bitmap });
		}
		const photo = open.get(url);
		photo.users++;
		let keep;
		try {
			const result = await work(await photo.bitmap);
			keep = url;
			return result;
		} finally {
			photo.users--;
			closeIdle(keep);
			clearTimeout(timer);
			timer = setTimeout(() => closeIdle(), LINGER_MS);
		}
	}

	/** Gives `take` a small canvas with `bounds` of the photo, seen at `size`. */
	return (url, size, [left, top, right, bottom], take) =>
		withPhoto(url, async photo => {
			const canvas = document.createElement('canvas');
			[canvas.width, canvas.height] = [right - left, bottom - top];
			const context = canvas.getContext('2d', { willReadFrequently: true });
			context.imageSmoothingQuality = 'high';
			for (const lap of [-size.width, 0, size.width]) {
				if (lap >= right || lap + size.width <= left) continue;
				context.drawImage(photo, lap - left, -top, size.width, size.height);
			}
			try {
				return await take(canvas, context);
			} finally {
				// Safari frees a canvas late unless it is emptied.
				canvas.width = 0;
			}
		});
}
