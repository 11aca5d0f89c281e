import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import { scratchIn } from '../src/blobs/scratch.js';
import { until } from './until.js';

/** Waits until a server is receiving or cutting an image. */
export const untilAtWork = ({ env }) =>
	until(async () => (await readdir(scratchIn(env.DATA_DIR))).length);

/** Sends half of an image. `finish()` sends the rest and gives the status. */
export async function beginUpload(server, scene, image) {
	const request = http.request(`${server.url}/scenes/${scene.id}/image`, {
		method: 'PUT',
		headers: {
			authorization: `Bearer ${server.session.accessToken}`,
			'content-type': 'image/jpeg',
			'content-length': image.length,
		},
	});
	const half = image.length >> 1;
	request.on('error', () => {}).write(image.subarray(0, half));
	await untilAtWork(server);
	return {
		async finish() {
			const [response] = await once(
				request.end(image.subarray(half)),
				'response',
			);
			return response.resume().statusCode;
		},
	};
}
