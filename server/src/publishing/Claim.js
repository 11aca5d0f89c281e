import { withAccount } from '../accounts/users.js';
import { iso, SECOND_MS } from '../time.js';

const LEASE_MS = 8 * SECOND_MS;

/**
 * One server's hold on a publish job. It lapses unless renewed, so the job of a
 * killed server goes to another. It is lost when the job is replaced, withdrawn
 * or claimed by another, and from then on nothing of its work is committed.
 */
export class Claim {
	#stopper = new AbortController();
	signal = this.#stopper.signal;

	constructor(services, job) {
		this.services = services;
		this.job = job;
		this.progress = job.progress;
	}

	/** Claims the job that has waited longest, if there is one. */
	static async takeNext(services) {
		const { db, now } = services;
		const isAvailable = ['availableAt', '<=', iso(now())];
		const next = await db
			.selectFrom('publishJobs')
			.select('id')
			.where(...isAvailable)
			.orderBy('availableAt')
			.limit(1)
			.executeTakeFirst();
		if (!next) return null;
		const job = await db
			.updateTable('publishJobs')
			.set(row => ({
				claims: row('claims', '+', 1),
				// Counted in advance, since a crash could not count it.
				failures: row('failures', '+', 1),
				availableAt: iso(now() + LEASE_MS),
			}))
			.where('id', '=', next.id)
			.where(...isAvailable)
			.returningAll()
			.executeTakeFirst();
		return job ? new Claim(services, job) : Claim.takeNext(services);
	}

	async #update(db, changes) {
		const { numUpdatedRows } = await db
			.updateTable('publishJobs')
			.set(changes)
			.where('id', '=', this.job.id)
			.where('claims', '=', this.job.claims)
			.executeTakeFirstOrThrow();
		if (numUpdatedRows === 0n) this.stop();
	}

	stop() {
		this.#stopper.abort();
	}

	async renew(db = this.services.db) {
		if (this.signal.aborted) return;
		await this.#update(db, {
			progress: this.progress,
			availableAt: iso(this.services.now() + LEASE_MS),
		});
	}

	/** Gives the job back, to be tried again after `delayMs`. */
	release({ delayMs = 0, failures = this.job.failures }) {
		this.stop();
		return this.#update(this.services.db, {
			claims: this.job.claims + 1,
			failures,
			availableAt: iso(this.services.now() + delayMs),
		});
	}

	/** Runs `work(account)` in a transaction, unless the claim has been lost. */
	commit(work) {
		return withAccount(this.services, this.job.ownerId, async account => {
			await this.renew(account.tx);
			this.signal.throwIfAborted();
			return work(account);
		});
	}
}
