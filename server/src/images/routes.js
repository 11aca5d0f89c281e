import { notFound } from '../http/errors.js';
import { requireOwnRow } from '../records/rows.js';
import { findImage } from './imageRows.js';
import { receiveImage } from './receiveImage.js';

const urlOfType = { scene: '/scenes/:id/image', floor: '/floors/:id/plan' };

export async function imageRoutes(app, { services }) {
	const { db, blobs } = services;
	// The handler streams the body, and judges it by its bytes alone.
	app.removeAllContentTypeParsers();
	app.addContentTypeParser('*', async () => {});

	for (const [type, url] of Object.entries(urlOfType)) {
		app.put(url, async ({ user, params: { id }, headers, raw }) => {
			const declaredBytes = Number(headers['content-length'] ?? 0);
			const target = { type, id, declaredBytes };
			return { remoteKey: await receiveImage(services, user.id, target, raw) };
		});

		app.get(url, async ({ user, params: { id } }, reply) => {
			const { imageKey } = await requireOwnRow(db, user.id, type, id);
			const image = imageKey && (await findImage(db, user.id, imageKey));
			if (!image) throw notFound('image');
			const bytes = await blobs.stream(image.blob);
			return reply
				.type('image/jpeg')
				.headers({ 'content-length': image.bytes, etag: `"${image.key}"` })
				.send(bytes);
		});
	}
}
