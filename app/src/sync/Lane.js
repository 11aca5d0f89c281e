import { QueryObserver } from '@tanstack/react-query';

/**
 * A job that repeats, one run at a time. React Query holds it while offline,
 * and runs it on reconnecting and on returning to the app.
 * `run()` gives the milliseconds until its next run.
 */
export class Lane {
	#observer;
	#unsubscribe;
	#run;
	#current = Promise.resolve();
	#isWanted = false;
	#waiters = new Set();

	constructor(queryClient, queryKey, run) {
		this.#run = run;
		this.#observer = new QueryObserver(queryClient, {
			queryKey,
			queryFn: () => {
				this.#current = this.#runWhileWanted();
				return this.#current;
			},
			refetchInterval: query => query.state.data,
			refetchIntervalInBackground: true,
			gcTime: 0,
		});
	}

	start() {
		this.#unsubscribe = this.#observer.subscribe(() => {});
	}

	/** Runs now, or again as soon as the current run ends. */
	wake() {
		this.#isWanted = true;
		return new Promise(resolve => {
			this.#waiters.add(resolve);
			this.#refetchWhileWanted().then(() => {
				this.#waiters.delete(resolve);
				resolve();
			});
		});
	}

	stop() {
		this.#unsubscribe?.();
		this.#unsubscribe = null;
		// A run that is held offline will never come.
		this.#waiters.forEach(resolve => resolve());
		return this.#current.catch(() => {});
	}

	async #refetchWhileWanted() {
		while (this.#isWanted && this.#unsubscribe) {
			await this.#observer.refetch({ cancelRefetch: false });
		}
	}

	async #runWhileWanted() {
		let waitMs;
		do {
			this.#isWanted = false;
			waitMs = await this.#run();
		} while (this.#isWanted && this.#unsubscribe);
		return waitMs;
	}
}
