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
	async wake() {
		this.#isWanted = true;
		while (this.#isWanted && this.#unsubscribe) {
			await this.#observer.refetch({ cancelRefetch: false });
		}
	}

	stop() {
		this.#unsubscribe?.();
		this.#unsubscribe = null;
		return this.#current;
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
