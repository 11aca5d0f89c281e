import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { download, STALL_MS } from './download.js';

mock.timers.enable({ apis: ['setTimeout'] });

/** Starts a download whose `body` the test writes. */
function begin(options = {}) {
	const line = {};
	const stream = new ReadableStream({ start: body => (line.body = body) });
	mock.method(globalThis, 'fetch', async (_, { signal }) => {
		signal.addEventListener('abort', () => line.body.error(signal.reason));
		return new Response(stream);
	});
	line.outcome = download('picture', options).then(
		blob => blob.text(),
		error => error.name,
	);
	return line;
}

async function sendAfter(ms, { body }, text) {
	mock.timers.tick(ms);
	body.enqueue(new TextEncoder().encode(text));
	await settle();
}

test('a slow download is left alone, and so is one queued behind it', async () => {
	const [slow, queued] = [begin(), begin()];
	for (const text of 'abc') await sendAfter(STALL_MS - 1, slow, text);
	slow.body.close();
	await sendAfter(STALL_MS - 1, queued, 'd');
	queued.body.close();
	assert.deepEqual([await slow.outcome, await queued.outcome], ['abc', 'd']);
});

test('a download that stops halfway fails, and the next is given longer', async () => {
	const stalled = begin();
	await sendAfter(0, stalled, 'a');
	mock.timers.tick(STALL_MS);
	assert.equal(await stalled.outcome, 'AbortError');

	const late = begin();
	await sendAfter(2 * STALL_MS - 1, late, 'b');
	late.body.close();
	assert.equal(await late.outcome, 'b');
});

test('a download stops when it is no longer wanted', async () => {
	const wish = new AbortController();
	const { outcome } = begin({ signal: wish.signal });
	wish.abort();
	assert.equal(await outcome, 'AbortError');
});
