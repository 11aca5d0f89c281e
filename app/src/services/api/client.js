import ky from 'ky';
import { serverUrl } from '../serverUrl';
import { ServerError } from './ServerError';

const TIMEOUT_MS = 15_000;

/** `send(path, options)` gives the reply's JSON, or throws a ServerError. */
export function createClient(url, kyOptions) {
	const http = ky.create({
		prefixUrl: url,
		timeout: false,
		retry: 0,
		throwHttpErrors: false,
		...kyOptions,
	});

	// ky's own timeout ends at the headers; a stalled body must time out too.
	async function exchange(path, options) {
		const deadline = new AbortController();
		const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
		try {
			const reply = await http(path, { ...options, signal: deadline.signal });
			return { status: reply.status, body: await reply.text() };
		} catch (error) {
			throw deadline.signal.aborted
				? new ServerError('timeout', error.message)
				: ServerError.unreachable(error);
		} finally {
			clearTimeout(timer);
		}
	}

	return {
		url,
		async send(path, options) {
			const { status, body } = await exchange(path, options);
			if (status >= 300) throw ServerError.fromReply(status, body);
			return body ? JSON.parse(body) : null;
		},
	};
}

export const serverClient = createClient(serverUrl);
