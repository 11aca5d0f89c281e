// Cutting runs in processes of its own. In a worker thread, sharp would still
// use the server's libuv threads, and could be given no lower priority.
import { fork } from 'node:child_process';
import os from 'node:os';

const MOST_CUTTERS = Math.max(1, Math.min(2, os.availableParallelism() - 1));
const IDLE_MS = 5000;

const waiting = [];
const cutters = new Set();

/** A process that works off the waiting tasks, and ends when none come. */
class Cutter {
	task;
	#child = fork(new URL('./cutter.js', import.meta.url), {
		execArgv: [],
		stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
	});
	#idleTimer;

	constructor(niceness) {
		this.#child
			.on('message', ({ failure }) => {
				this.#settle(failure && Object.assign(new Error(), failure));
			})
			.on('error', error => this.#end(error))
			.on('exit', (code, signal) => {
				this.#end(new Error(`The cutter ended with ${signal ?? code}.`));
			});
		// At once, since on Linux only threads that start later inherit it.
		if (this.#child.pid && niceness > os.getPriority())
			os.setPriority(this.#child.pid, niceness);
	}

	take(task) {
		this.task = task;
		clearTimeout(this.#idleTimer);
		this.#child.ref();
		this.#child.send?.({ file: task.file, cuts: task.cuts });
	}

	#settle(error) {
		const { task } = this;
		this.task = undefined;
		this.#child.unref();
		this.#child.channel?.unref();
		this.#idleTimer = setTimeout(() => this.#end(), IDLE_MS).unref();
		if (error) task?.reject(error);
		else task?.resolve();
		dispatch();
	}

	#end(error) {
		if (!cutters.delete(this)) return;
		this.#child.kill('SIGKILL');
		this.#settle(error);
	}
}

function dispatch() {
	while (waiting.length > 0) {
		let cutter = [...cutters].find(({ task }) => !task);
		if (!cutter && cutters.size === MOST_CUTTERS) return;
		const task = waiting.shift();
		try {
			task.signal?.throwIfAborted();
			cutters.add((cutter ??= new Cutter(task.niceness)));
			cutter.take(task);
		} catch (error) {
			task.reject(error);
		}
	}
}

/**
 * Cuts one image's `{recipe, folder}` list. An abort drops it while it waits;
 * once begun, it is finished.
 */
export const cutPictures = ({ file, cuts, signal, niceness = 0 }) =>
	new Promise((resolve, reject) => {
		waiting.push({ file, cuts, signal, niceness, resolve, reject });
		dispatch();
	});
