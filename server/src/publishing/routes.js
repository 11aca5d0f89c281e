import { parseOrRefuse } from '@tours/core/fields';
import { z } from 'zod';
import { withAccount } from '../accounts/users.js';
import { recordOf, requireOwnRow } from '../records/rows.js';
import { findPublication, rowsOfTour, withdraw } from './publications.js';
import { requestPublish } from './requestPublish.js';

const publishBody = z.object({ fingerprint: z.string().nullish() });

async function describeStatus({ tx, user }, tourId, publicUrl) {
	const row = await requireOwnRow(tx, user.id, 'tour', tourId);
	const { publicSlug, publishState, publishedAt, publishedFingerprint } =
		recordOf(row);
	const publication = await findPublication(tx, row.key);
	const job = await rowsOfTour(tx, 'publishJobs', row.key)
		.select('progress')
		.executeTakeFirst();
	const counts = await rowsOfTour(tx, 'viewCounts', row.key)
		.selectAll()
		.execute();
	const countOf = new Map(counts.map(({ sceneId, count }) => [sceneId, count]));
	const snapshot = await rowsOfTour(tx, 'snapshots', row.key)
		.select('body')
		.executeTakeFirst();
	const liveScenes = snapshot ? JSON.parse(snapshot.body).tour.scenes : [];
	const linkTo = slug => (slug ? `${publicUrl}/t/${slug}` : null);
	const isDone = ['published', 'suspended'].includes(publishState);
	return {
		publicSlug,
		publishState,
		progress: job?.progress ?? Number(isDone),
		error: publication?.error ?? null,
		publishedAt,
		publishedFingerprint,
		url: linkTo(publication?.slug),
		brandedUrl: linkTo(publication?.brandedSlug),
		visits: counts.find(({ sceneId }) => !sceneId)?.count ?? 0,
		rooms: Object.fromEntries(
			liveScenes.map(({ id }) => [id, countOf.get(id) ?? 0]),
		),
	};
}

export async function publishRoutes(app, { services }) {
	const url = '/tours/:id/publish';
	const actOnTour = ({ user, params }, action) =>
		withAccount(services, user.id, async account => {
			await action(
				account,
				await requireOwnRow(account.tx, user.id, 'tour', params.id),
			);
			return describeStatus(account, params.id, services.publicUrl);
		});

	app.get(url, async ({ user, params }) => {
		await services.viewCounter.flush();
		return describeStatus(
			{ tx: services.db, user },
			params.id,
			services.publicUrl,
		);
	});

	app.post(url, async request => {
		const { fingerprint } = parseOrRefuse(publishBody, request.body ?? {});
		const status = await actOnTour(request, (account, row) =>
			requestPublish(account, row, fingerprint),
		);
		services.publisher.wake();
		return status;
	});

	app.delete(url, request =>
		actOnTour(request, (account, row) => withdraw(account, row.key)),
	);
}
