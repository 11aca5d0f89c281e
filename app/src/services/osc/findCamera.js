import { cameraUrls } from '../cameraWifi';
import { createCameraClient } from './cameraClient';
import { CameraError } from './CameraError';

/** Asks every known address at once, and gives `{client, info}` of the first camera. */
export async function findCamera(signal) {
	const probes = cameraUrls.map(async url => {
		const client = createCameraClient(url, signal);
		return { client, info: await client.info() };
	});
	try {
		return await Promise.any(probes);
	} catch ({ errors }) {
		// A home router often has a THETA's address, and answers with a web page.
		const isSilent = errors.every(({ kind }) => kind === 'timeout');
		throw new CameraError(isSilent ? 'silent' : 'notFound');
	}
}
