import { RuleError } from '@tours/core/RuleError';
import { observable, runInAction } from 'mobx';
import * as files from './files';

/*
 * The app's side of imaging/src/page/serveJob.js. Jobs run one at a time, which
 * bounds their memory, in the page that ImagingHost mounts once it is `wanted`.
 */
const wanted = observable.box(false);
const waiting = [];
let running = null;
let page = null;
let lastId = 0;

const send = message => page?.send(JSON.stringify(message));

function startNext() {
	if (running || !page || waiting.length === 0) return;
	running = waiting.shift();
	const { id, name, input } = running;
	send({ type: 'run', id, name, input, rootUri: files.rootUri });
}

function finish(job, settle) {
	if (job === running) {
		running = null;
		send({ type: 'stop' });
	} else if (waiting.includes(job)) {
		waiting.splice(waiting.indexOf(job), 1);
	}
	job.signal?.removeEventListener('abort', job.cancel);
	settle();
	startNext();
}

const fail = (job, error) => finish(job, () => job.reject(error));

/** A file takes its name only once it is whole. */
async function writeChunk(job, { path, base64, last }) {
	try {
		await files.appendBase64(job.draft, base64);
		if (job !== running) return await files.remove(job.draft);
		if (last) await files.move(job.draft, path);
		send({ type: 'written', id: job.id });
	} catch (error) {
		fail(job, error);
		await files.remove(job.draft);
	}
}

const errorFrom = ({ name, code, message, details }) =>
	name === 'RuleError'
		? new RuleError(code, message, details)
		: new Error(message);

const cancelled = () =>
	Object.assign(new Error('Cancelled.'), { name: 'AbortError' });

export const runImagingJob = (name, input, { onProgress, signal } = {}) =>
	new Promise((resolve, reject) => {
		if (signal?.aborted) throw cancelled();
		const job = {
			id: ++lastId,
			draft: files.scratchPath('part'),
			cancel: () => fail(job, cancelled()),
			name,
			input,
			onProgress,
			signal,
			resolve,
			reject,
		};
		signal?.addEventListener('abort', job.cancel);
		waiting.push(job);
		runInAction(() => wanted.set(true));
		startNext();
	});

const interrupted = () =>
	new RuleError(
		'imaging_interrupted',
		'The phone ran short of memory while working on the pictures. Close other apps and try again.',
	);

/** What ImagingHost needs. */
export const imagingPage = {
	isWanted: () => wanted.get(),

	attach(frame) {
		page = frame;
		if (!frame && running) fail(running, cancelled());
		startNext();
	},

	receive(text) {
		const message = JSON.parse(text);
		const job = running;
		if (message.id !== job?.id) return;
		if (message.type === 'progress') job.onProgress?.(message.fraction);
		if (message.type === 'chunk') writeChunk(job, message);
		if (message.type === 'done') finish(job, () => job.resolve(message.result));
		if (message.type === 'failed') fail(job, errorFrom(message.error));
	},

	reset() {
		if (running) fail(running, interrupted());
	},

	/** The page could not be installed. The next job tries again. */
	giveUp(error) {
		for (const job of [...waiting, running]) if (job) fail(job, error);
		runInAction(() => wanted.set(false));
	},
};
