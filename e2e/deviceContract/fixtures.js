import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';

/** Top left, top right, bottom left, bottom right. */
const quarters = [
	[200, 60, 40],
	[40, 170, 70],
	[50, 80, 200],
	[230, 210, 60],
];

const quartered = (width, height) =>
	sharp(Buffer.from(quarters.flat()), {
		raw: { width: 2, height: 2, channels: 3 },
	}).resize(width, height, { fit: 'fill', kernel: 'nearest' });

const quickly = { optimiseCoding: false };

const sources = {
	'plain.jpg': () => quartered(400, 200).jpeg().toBuffer(),
	'tall.jpg': () => quartered(200, 400).jpeg().toBuffer(),
	'72-megapixels.jpg': () => quartered(12000, 6000).jpeg(quickly).toBuffer(),
	'past-the-canvas.webp': () =>
		quartered(6000, 3000).webp({ effort: 0 }).toBuffer(),
	// Stored on its side in Display P3, with a camera's tags.
	'turned.jpg': async () =>
		sharp(await quartered(800, 400).png().toBuffer())
			.rotate(-90)
			.withMetadata({ orientation: 6 })
			.withExifMerge({ IFD0: { Make: 'SecretMaker' } })
			.withIccProfile('p3')
			.jpeg({ quality: 95 })
			.toBuffer(),
	'clear.png': () =>
		sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } })
			.png()
			.toBuffer(),
};

/** The stored pixels, unturned, in the colours that a screen would show. */
async function describe(bytes) {
	const { format, width, height } = await sharp(bytes).metadata();
	const small = await sharp(bytes)
		.resize(6, 6, { fit: 'fill', kernel: 'nearest' })
		.raw()
		.toBuffer();
	const colours = [7, 10, 25, 28].map(at => [
		...small.subarray(at * 3, at * 3 + 3),
	]);
	const errors = colours
		.flat()
		.map((value, at) => Math.abs(value - quarters.flat()[at]));
	return {
		format,
		width,
		height,
		colours,
		trueToSource: Math.max(...errors) <= 6,
		tagged: bytes.includes('SecretMaker'),
	};
}

/**
 * The other end of the contract's transfers, on loopback. It hands out
 * `sources` and `extra` files, and keeps whatever is put to it.
 */
export async function startFixtures(extra = {}) {
	const received = new Map();
	const server = createServer(async (request, response) => {
		const { method, headers } = request;
		const name = request.url.slice(1);
		const bytes = await buffer(request);
		if (name === 'refused') return response.writeHead(402).end('Pay first');
		if (name === 'cut' || name === 'endless') {
			response.writeHead(200, { 'content-length': 1e6 });
			return response.write(Buffer.alloc(1e5), () => {
				if (name === 'cut') response.destroy();
			});
		}
		if (method === 'PUT') {
			received.set(name, { bytes, headers });
			return response.writeHead(201).end('Stored ✓');
		}
		const body = extra[name] ?? (await sources[name]?.());
		if (body === undefined) return response.writeHead(404).end();
		if (name.endsWith('.js')) {
			response.setHeader('content-type', 'text/javascript');
		}
		response.end(body);
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');
	return {
		url: `http://127.0.0.1:${server.address().port}`,
		received,
		picture: name => describe(received.get(name).bytes),
		close() {
			server.close();
			server.closeAllConnections();
		},
	};
}
