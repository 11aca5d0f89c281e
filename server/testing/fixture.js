import assert from 'node:assert/strict';
import { clientFor } from './client.js';
import { startServer } from './startServer.js';

/** A server for one test, with a `clock` that can be moved forward. */
export async function serverFor(test, options) {
	let aheadMs = 0;
	const clock = {
		now: () => Date.now() + aheadMs,
		time: (offsetMs = 0) => new Date(clock.now() + offsetMs).toISOString(),
		advance: ms => (aheadMs += ms),
	};
	const server = await startServer({ now: clock.now, ...options });
	test.after(server.close);
	return { ...server, clock, anyone: clientFor(server.url) };
}

export async function assertRefused(reply, status, code, message = /./) {
	const { status: actual, body } = await reply;
	assert.deepEqual([actual, body.code], [status, code]);
	assert.match(body.message, message);
}

/** Pulls every page; returns the records by id, and the cursor. */
export async function pullAll(client, since = '', limit = 500) {
	const records = new Map();
	let page = { since, more: true };
	while (page.more) {
		page = await client.ok('GET', `/sync?since=${page.since}&limit=${limit}`);
		for (const { record } of page.records) records.set(record.id, record);
	}
	return { records, since: page.since };
}

export const rowsOf = ({ services }, table) =>
	services.db.selectFrom(table).selectAll().execute();
