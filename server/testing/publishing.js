import { until } from './until.js';

export const publishPath = tour => `/tours/${tour.id}/publish`;

export const publishOutcome = (client, tour, patienceMs) =>
	until(async () => {
		const status = await client.ok('GET', publishPath(tour));
		return status.publishState !== 'publishing' && status;
	}, patienceMs);

/** Publishes, waits, and returns the status with its `url` and `brandedUrl`. */
export async function publish(client, tour, patienceMs) {
	await client.ok('POST', publishPath(tour));
	const status = await publishOutcome(client, tour, patienceMs);
	if (status.publishState !== 'published') throw new Error(status.error);
	return status;
}
