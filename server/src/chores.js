import { setTimeout as wait } from 'node:timers/promises';
import { removeLitter } from './blobs/litter.js';
import { removeOldScratch } from './blobs/scratch.js';
import { removeUnusedImages } from './images/removeUnusedImages.js';
import { pollStores } from './purchases/pollStores.js';
import { HOUR_MS, iso, MINUTE_MS, SECOND_MS } from './time.js';

const expiringTables = [
	'sessions',
	'tokens',
	'signInCodes',
	'passwordResets',
	'attempts',
	'litterHolds',
];

export async function tidyUp(services) {
	const { db, now } = services;
	for (const table of expiringTables) {
		await db.deleteFrom(table).where('expiresAt', '<=', iso(now())).execute();
	}
	await removeOldScratch(services);
	await removeUnusedImages(services);
}

const chores = [
	[SECOND_MS, ({ publisher }) => publisher.tick()],
	[2 * SECOND_MS, ({ viewCounter }) => viewCounter.flush()],
	[2 * SECOND_MS, removeLitter],
	[MINUTE_MS, pollStores],
	[HOUR_MS, tidyUp],
];

/** Every copy of the server runs every chore. Returns a function that stops. */
export function startChores(services) {
	const stopper = new AbortController();
	const { signal } = stopper;
	const loops = chores.map(async ([pauseMs, chore]) => {
		while (!signal.aborted) {
			await chore(services, signal).catch(err =>
				services.log.error({ err }, 'a chore failed'),
			);
			await wait(pauseMs, null, { signal, ref: false }).catch(() => {});
		}
	});
	return () => {
		stopper.abort();
		return Promise.all(loops);
	};
}
