import ky from 'ky';
import * as files from '../files';
import { CameraError } from './CameraError';
import { commandReply, failureReply, infoReply, stateReply } from './replies';
import { timing } from './timing';

// Insta360 refuses any call without this.
const xsrfHeader = { 'X-XSRF-Protected': '1' };

function readReply({ status, text }, schema) {
	let body;
	try {
		body = JSON.parse(text);
	} catch {
		throw new CameraError('failed', `HTTP ${status}`);
	}
	const failure = failureReply.safeParse(body).data;
	if (failure) throw CameraError.fromReply(failure.error);
	const reply = schema.safeParse(body).data;
	if (!reply) throw new CameraError('failed', `HTTP ${status}`);
	return reply;
}

/**
 * The OSC calls to one address, until `signal` aborts. It shares nothing with
 * the server's client, so the account's token cannot reach a camera.
 */
export function createCameraClient(baseUrl, signal) {
	const http = ky.create({
		prefixUrl: baseUrl,
		headers: {
			...xsrfHeader,
			Accept: 'application/json',
			'Content-Type': 'application/json;charset=utf-8',
		},
		credentials: 'omit',
		retry: 0,
		throwHttpErrors: false,
		// ky's own timeout ends at the headers; a stalled body must time out too.
		timeout: false,
	});

	async function exchange(path, options) {
		signal.throwIfAborted();
		const call = new AbortController();
		const stop = () => call.abort();
		const timer = setTimeout(stop, timing.commandMs);
		signal.addEventListener('abort', stop);
		try {
			const reply = await http(path, { ...options, signal: call.signal });
			return { status: reply.status, text: await reply.text() };
		} catch (error) {
			signal.throwIfAborted();
			throw new CameraError(
				call.signal.aborted ? 'timeout' : 'lost',
				error.message,
			);
		} finally {
			clearTimeout(timer);
			signal.removeEventListener('abort', stop);
		}
	}

	const post = async (path, json, schema) =>
		readReply(await exchange(path, { method: 'POST', json }), schema);

	const execute = (name, parameters) =>
		post('osc/commands/execute', { name, parameters }, commandReply);

	return {
		baseUrl,
		execute,
		info: async () => readReply(await exchange('osc/info'), infoReply),
		state: async () => (await post('osc/state', undefined, stateReply)).state,
		status: id => post('osc/commands/status', { id }, commandReply),
		setOptions: options => execute('camera.setOptions', { options }),

		/** Only the path of `fileUrl` is trusted: the host is the one that answered. */
		async download(fileUrl, path, onProgress) {
			const { pathname, search } = new URL(fileUrl);
			const url = new URL(baseUrl).origin + pathname + search;
			const { status } = await files
				.download({ url, path, headers: xsrfHeader, onProgress, signal })
				.catch(error => {
					throw new CameraError('downloadBroken', error.message);
				});
			if (status === 404) throw new CameraError('fileGone');
			if (status >= 300) throw new CameraError('downloadBroken');
		},
	};
}
