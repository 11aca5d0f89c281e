import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

// Each cut holds one of libuv's four threads, which file reads need too.
const MOST_THREADS = 2;
const IDLE_MS = 5000;

let pool;

/** Cuts one image's `{recipe, folder}` list, off the request thread. */
export function cutPictures({ file, cuts, signal }) {
	pool ??= new Piscina({
		filename: new URL('./cut.js', import.meta.url).href,
		minThreads: 0,
		maxThreads: Math.max(1, Math.min(MOST_THREADS, availableParallelism() - 1)),
		idleTimeout: IDLE_MS,
	});
	// Ending a worker in the middle of native work can take the process with it,
	// so an abort is honoured between images.
	signal?.throwIfAborted();
	return pool.run({ file, cuts });
}
