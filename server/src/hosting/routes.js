import path from 'node:path';
import { parseOrRefuse } from '@tours/core/fields';
import { z } from 'zod';
import { notFound, prepareErrorReply } from '../http/errors.js';
import { markup } from '../pages/html.js';
import { sendPage } from '../pages/page.js';
import { renderTourPage } from '../tourPage/render.js';
import { Links } from './Links.js';
import { createMemory } from './memory.js';
import { createTextSender } from './textReplies.js';

const FOR_EVER = 'max-age=31536000, immutable';
const PICTURE_NAME = /^[\w-]+\.(avif|webp|jpg)$/;
const pictureTypes = {
	'.avif': 'image/avif',
	'.webp': 'image/webp',
	'.jpg': 'image/jpeg',
};

const discreet = {
	'x-content-type-options': 'nosniff',
	'x-robots-tag': 'noindex, nofollow',
	'referrer-policy': 'no-referrer',
};
// "private" keeps shared caches from serving a tour after it has stopped.
const askEachTime = { ...discreet, 'cache-control': 'private, no-cache' };
const pictureHeaders = { ...discreet, 'cache-control': `private, ${FOR_EVER}` };

const notices = {
	suspended: [
		'Tour suspended',
		'This tour is suspended for now. Ask whoever sent you the link.',
	],
	not_found: [
		'No tour here',
		'This tour is not published. Check the link, or ask whoever sent it.',
	],
};

const sighting = z.object({
	visit: z.boolean().nullish(),
	sceneId: z.string().nullish(),
});

/** What visitors reach: pages and pictures, with no account. */
export async function hostingRoutes(app, { services }) {
	const links = new Links(services);
	const { cacheBytes } = services.settings;
	const sendText = createTextSender(cacheBytes / 4);
	const rememberPicture = createMemory(
		cacheBytes * 0.75,
		bytes => bytes.length,
	);

	function readPicture({ blobOfCut }, cutId, name) {
		const blob = blobOfCut.get(cutId);
		if (!blob || !PICTURE_NAME.test(name)) throw notFound('picture');
		return rememberPicture(`${blob}/${name}`, async () => {
			const bytes = await services.blobs.read(`${blob}/${name}`);
			if (!bytes) throw notFound('picture');
			return bytes;
		});
	}

	async function preparePage(slug, { snapshot, agentJson }, query) {
		const agent = JSON.parse(agentJson);
		const { html, csp } = await renderTourPage({
			tour: snapshot.tour,
			base: `/t/${slug}`,
			pageUrl: `${services.publicUrl}/t/${slug}`,
			agent: Object.values(agent ?? {}).some(Boolean) ? agent : null,
			query,
			readPicture: (cutId, name) => readPicture(snapshot, cutId, name),
		});
		const headers = {
			...askEachTime,
			'content-type': 'text/html; charset=utf-8',
			'content-security-policy': csp,
		};
		return { text: html, headers };
	}

	function showNotice(error, request, reply) {
		const { code, message } = prepareErrorReply(error, reply);
		const [title, text] = notices[code] ?? ['Tour unavailable', message];
		return sendPage(reply, title, markup`<p>${text}</p>`, {
			isEmbeddable: true,
		});
	}

	app.get('/t/:slug', { errorHandler: showNotice }, async (request, reply) => {
		const { slug } = request.params;
		const link = await links.open(slug);
		// Sites add tracking fields of their own, which must not defeat the cache.
		const { room, yaw, pitch, fov } = request.query;
		const query = { room, yaw, pitch, fov };
		const key = JSON.stringify([link.snapshot.id, slug, link.agentJson, query]);
		return sendText(reply, key, () => preparePage(slug, link, query));
	});

	app.get('/t/:slug/tour.json', async (request, reply) => {
		const { snapshot } = await links.open(request.params.slug);
		return sendText(reply, snapshot.id, () => ({
			text: JSON.stringify(snapshot.tour),
			headers: {
				...askEachTime,
				'content-type': 'application/json; charset=utf-8',
			},
		}));
	});

	app.get('/t/:slug/p/:cutId/:name', async ({ params }, reply) => {
		const { snapshot } = await links.open(params.slug);
		const bytes = await readPicture(snapshot, params.cutId, params.name);
		return reply
			.headers(pictureHeaders)
			.type(pictureTypes[path.extname(params.name)])
			.send(bytes);
	});

	// A beacon's JSON comes as plain text.
	app.addContentTypeParser(
		'text/plain',
		{ parseAs: 'string' },
		app.getDefaultJsonParser('error', 'error'),
	);
	app.post('/t/:slug/seen', { bodyLimit: 256 }, async (request, reply) => {
		const { tourKey, snapshot } = await links.open(request.params.slug);
		const { visit, sceneId } = parseOrRefuse(sighting, request.body);
		if (visit) services.viewCounter.add(tourKey);
		if (snapshot.sceneIds.has(sceneId))
			services.viewCounter.add(tourKey, sceneId);
		return reply.code(204).send();
	});
}
