import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { hashOf } from '../secrets.js';

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

// The top settings cost twenty times more for a few percent.
const brotliOptions = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Compresses a text once, for all the times that it will be sent. */
export async function prepareText(text, headers) {
	const identity = Buffer.from(text);
	const bodies = {
		identity,
		br: await brotli(identity, brotliOptions),
		gzip: await gzip(identity),
	};
	return {
		bodies,
		size: 2 * identity.length,
		headers: {
			...headers,
			vary: 'accept-encoding',
			etag: `W/"${hashOf(identity).slice(0, 16)}"`,
		},
	};
}

function encodingFor(accepted = '') {
	if (/\bbr\b(?!;q=0(?![.\d]))/.test(accepted)) return 'br';
	return /\bgzip\b(?!;q=0(?![.\d]))/.test(accepted) ? 'gzip' : 'identity';
}

export function sendText(request, reply, { bodies, headers }) {
	reply.headers(headers);
	if (request.headers['if-none-match'] === headers.etag)
		return reply.code(304).send();
	const encoding = encodingFor(request.headers['accept-encoding']);
	if (encoding !== 'identity') reply.header('content-encoding', encoding);
	return reply.send(bodies[encoding]);
}
