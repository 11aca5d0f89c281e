import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { hashOf } from '../secrets.js';
import { createMemory } from './memory.js';

const { BROTLI_PARAM_QUALITY, BROTLI_PARAM_LGWIN } = zlib.constants;
// Higher settings cost many times more, for a few percent.
const params = { [BROTLI_PARAM_QUALITY]: 6, [BROTLI_PARAM_LGWIN]: 18 };

const encoders = {
	br: text => promisify(zlib.brotliCompress)(text, { params }),
	gzip: promisify(zlib.gzip),
};
const encodings = Object.keys(encoders);

async function encode({ text, headers }, encoding) {
	return {
		body: encoding ? await encoders[encoding](text) : Buffer.from(text),
		headers: {
			...headers,
			...(encoding && { 'content-encoding': encoding }),
			vary: 'accept-encoding',
			etag: `W/"${hashOf(text).slice(0, 16)}"`,
		},
	};
}

/**
 * Returns `sendText(reply, key, make)`. `make()` gives `{text, headers}`, which
 * are compressed once and kept under `key`.
 */
export function createTextSender(maxBytes) {
	const remember = createMemory(maxBytes, ({ body }) => body.buffer.byteLength);
	return async function sendText(reply, key, make) {
		const asked = reply.request.headers;
		const encoding = negotiate(asked['accept-encoding'], encodings);
		const { body, headers } = await remember(`${encoding} ${key}`, async () =>
			encode(await make(), encoding),
		);
		reply.headers(headers);
		return asked['if-none-match'] === headers.etag
			? reply.code(304).send()
			: reply.send(body);
	};
}
