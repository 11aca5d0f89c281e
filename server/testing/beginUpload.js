import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import http from 'node:http';
import { scratchIn } from '../src/blobs/scratch.js';
import { until } from './until.js';

/** Waits until one of the servers is receiving or cutting, and returns it. */
export const untilAtWork = (...servers) =>
	until(() =>
		servers.find(({ env }) => readdirSync(scratchIn(env.DATA_DIR)).length),
	);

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
