// Serves the documents folder (src/services/browserDisk.js) at /documents/, so
// that images, videos and frames load it by address, offline too.
const root = `${location.origin}/documents/`;

const mediaTypes = {
	jpg: 'image/jpeg',
	jpeg: 'image/jpeg',
	png: 'image/png',
	webp: 'image/webp',
	mp4: 'video/mp4',
	mov: 'video/mp4',
	webm: 'video/webm',
};

// Only the app's own pages may run: a picked file never does, whatever its name.
const typeOf = path =>
	path.startsWith('frames/')
		? 'text/html; charset=utf-8'
		: (mediaTypes[path.split('.').pop().toLowerCase()] ??
			'application/octet-stream');

const resultOf = request =>
	new Promise((resolve, reject) => {
		request.onsuccess = () => resolve(request.result);
		request.onerror = () => reject(request.error);
	});

async function readBlob(path) {
	const opening = indexedDB.open('documents');
	// The app creates the database; an empty one made here would block that.
	opening.onupgradeneeded = () => opening.transaction.abort();
	const database = await resultOf(opening);
	const transaction = database.transaction(['files', 'parts']);
	database.close();
	const read = (store, key) =>
		resultOf(transaction.objectStore(store).get(key));
	const file = await read('files', path);
	if (!file) return null;
	return new Blob(await Promise.all(file.parts.map(id => read('parts', id))));
}

async function respond(request) {
	const [address] = request.url.slice(root.length).split(/[?#]/);
	const path = decodeURIComponent(address);
	const blob = await readBlob(path);
	if (!blob) return new Response(null, { status: 404 });

	const headers = {
		'Accept-Ranges': 'bytes',
		'Cache-Control': 'no-store',
		'Content-Length': blob.size,
		'Content-Type': typeOf(path),
		'X-Content-Type-Options': 'nosniff',
	};
	// A video can only seek in a file that answers ranges.
	const range = request.headers.get('Range')?.match(/^bytes=(\d+)-(\d*)$/);
	if (!range) return new Response(blob, { headers });

	const start = Number(range[1]);
	const part = blob.slice(start, range[2] ? Number(range[2]) + 1 : blob.size);
	if (part.size === 0) return new Response(null, { status: 416 });
	headers['Content-Length'] = part.size;
	headers['Content-Range'] =
		`bytes ${start}-${start + part.size - 1}/${blob.size}`;
	return new Response(part, { status: 206, headers });
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('message', event =>
	event.waitUntil(self.clients.claim()),
);

self.addEventListener('fetch', event => {
	if (event.request.url.startsWith(root)) {
		event.respondWith(respond(event.request));
	}
});
