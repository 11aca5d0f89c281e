import * as files from '@/services/files';
import { ServerError } from '../ServerError';

// A large photo may take minutes, so only a lack of progress is a timeout.
const STALL_MS = 45_000;

const routeOf = (type, id) =>
	type === 'floor' ? `floors/${id}/plan` : `scenes/${id}/image`;

async function transfer(move, request, stopSignal) {
	const stall = new AbortController();
	const abort = () => stall.abort();
	let timer = setTimeout(abort, STALL_MS);
	const onProgress = () => {
		clearTimeout(timer);
		timer = setTimeout(abort, STALL_MS);
	};
	stopSignal.addEventListener('abort', abort);
	const { status, body } = await move({
		...request,
		onProgress,
		signal: stall.signal,
	})
		.catch(error => {
			if (stall.signal.aborted && !stopSignal.aborted) {
				throw new ServerError('timeout', error.message);
			}
			throw new ServerError('transfer_broken', error.message);
		})
		.finally(() => {
			clearTimeout(timer);
			stopSignal.removeEventListener('abort', abort);
		});
	if (status >= 300) throw ServerError.fromReply(status, body);
}

const imageCall =
	(move, extraHeaders) =>
	(session, { type, id, path, signal }) =>
		session.authorize(headers =>
			transfer(
				move,
				{
					path,
					url: session.urlOf(routeOf(type, id)),
					headers: { ...headers, ...extraHeaders },
				},
				signal,
			),
		);

/** Both stream between the disk and the server. */
export const uploadImage = imageCall(request => files.upload(request), {
	'Content-Type': 'image/jpeg',
});
export const downloadImage = imageCall(request => files.download(request));
