import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import os from 'node:os';
import test from 'node:test';
import { cutPictures } from './pool.js';

test('cutters give way to the server, outlast its signals, and are replaced', async () => {
	const started = [];
	subscribe('child_process', ({ process }) => started.push(process));
	const niceness = Math.min(19, Math.max(0, os.getPriority()) + 1);
	const cutNothing = signal => cutPictures({ cuts: [], niceness, signal });

	await cutNothing();
	const [cutter] = started;
	assert.ok(os.getPriority(cutter.pid) >= niceness);
	cutter.kill('SIGINT');
	await cutNothing();

	cutter.kill('SIGKILL');
	await assert.rejects(cutNothing());
	await assert.rejects(cutNothing(AbortSignal.abort()), { name: 'AbortError' });
	await cutNothing();
	assert.equal(started.length, 2);
});
