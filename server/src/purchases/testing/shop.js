import { serverFor } from '../../../testing/fixture.js';
import { pollStores } from '../pollStores.js';
import { startStandInStores } from './standInStores.js';

/** A production server beside the stand-in stores, on a clock that stands still. */
export async function openShop(test) {
	const stores = await startStandInStores(test);
	const startMs = Date.now();
	let nowMs = startMs;
	const server = await serverFor(test, {
		mode: 'serve',
		env: {
			...stores.env,
			PUBLIC_URL: 'https://tours.example.com',
			LOG_LEVEL: 'silent',
		},
		storeFetch: stores.storeFetch,
		now: () => nowMs,
	});
	return {
		stores,
		server,
		/** Times are given as milliseconds since the shop opened. */
		at: offsetMs => startMs + offsetMs,
		async skipTo(offsetMs) {
			nowMs = startMs + offsetMs;
			await pollStores(server.services);
		},
		/** Read from the database, since the app is never opened. */
		async proUntil({ user }) {
			const { proExpiresAt } = await server.services.db
				.selectFrom('users')
				.select('proExpiresAt')
				.where('id', '=', user.id)
				.executeTakeFirstOrThrow();
			return proExpiresAt && Date.parse(proExpiresAt) - startMs;
		},
	};
}
