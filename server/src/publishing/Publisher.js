import { RuleError } from '@tours/core/RuleError';
import { describeError } from '../http/errors.js';
import { SECOND_MS } from '../time.js';
import { Claim } from './Claim.js';
import {
	clearForTour,
	setPublishFields,
	updatePublication,
} from './publications.js';
import { publishTour } from './publishTour.js';

// Several at once, so that a small tour does not wait behind a large one.
const JOBS_AT_ONCE = 4;
const MOST_FAILURES = 4;

const fail = (claim, message) =>
	claim.commit(async account => {
		const { tourKey } = claim.job;
		await clearForTour(account.tx, 'publishJobs', tourKey);
		await updatePublication(account.tx, tourKey, { error: message });
		await setPublishFields(account, tourKey, { publishState: 'failed' });
	});

async function work(services, claim) {
	const { failures, tourKey } = claim.job;
	try {
		if (failures > MOST_FAILURES)
			throw new Error('The job was cut short too often.');
		await publishTour(services, claim);
		services.log.info({ tourKey }, 'published');
	} catch (err) {
		// Whatever withdrew the job may be what made it fail.
		await claim.renew();
		if (claim.signal.aborted) return;
		services.log.warn({ err, tourKey, failures }, 'publishing failed');
		if (err instanceof RuleError || failures >= MOST_FAILURES) {
			await fail(claim, describeError(err).message);
		} else {
			await claim.release({ delayMs: failures * SECOND_MS });
		}
	}
}

/** Works off the queue of publish jobs, alongside any other servers. */
export class Publisher {
	#running = new Map();
	#claiming = Promise.resolve();
	#isClosed = false;

	constructor(services) {
		this.services = services;
	}

	#report = err => this.services.log.error({ err }, 'the publish queue failed');

	async #claimJobs() {
		while (!this.#isClosed && this.#running.size < JOBS_AT_ONCE) {
			const claim = await Claim.takeNext(this.services);
			if (!claim) return;
			const done = work(this.services, claim)
				.catch(this.#report)
				.finally(() => {
					this.#running.delete(claim);
					this.wake();
				});
			this.#running.set(claim, done);
		}
	}

	wake() {
		this.#claiming = this.#claiming
			.then(() => this.#claimJobs())
			.catch(this.#report);
		return this.#claiming;
	}

	async tick() {
		for (const claim of this.#running.keys()) await claim.renew();
		await this.wake();
	}

	/** Hands unfinished jobs back at once, and not as failures. */
	async close() {
		this.#isClosed = true;
		await this.#claiming;
		const handBack = async ([claim, done]) => {
			await claim
				.release({ failures: claim.job.failures - 1 })
				.catch(this.#report);
			await done;
		};
		await Promise.all([...this.#running].map(handBack));
	}
}
