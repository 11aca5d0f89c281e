import { stampAfter } from '@tours/core/records';
import { hashOf } from '../secrets.js';
import { iso, MINUTE_MS } from '../time.js';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

// Parsed records list their fields in the schema's order; a null is an absence.
const contentOf = record =>
	JSON.stringify(
		Object.entries(record).filter(
			([field, value]) => field !== 'updatedAt' && value !== null,
		),
	);

// Equal times are settled by content, so arrival order never matters.
const beats = (record, standing) =>
	record.updatedAt === standing.updatedAt
		? contentOf(record) > contentOf(standing)
		: record.updatedAt > standing.updatedAt;

/** The version to store, or null if the standing one wins. */
export async function settleWrite({ tx, user, nowMs }, key, record, standing) {
	const restamped = { ...record, updatedAt: stampAfter(standing, nowMs) };
	if (!record.updatedAt) {
		const isRepeat = standing && contentOf(record) === contentOf(standing);
		return isRepeat ? null : restamped;
	}
	if (standing && !beats(record, standing)) return null;

	// A write whose time we replaced is remembered: its repeat would look new.
	const hash = hashOf(key + record.updatedAt + contentOf(record));
	const isRepeat = await tx
		.selectFrom('clampedWrites')
		.select('hash')
		.where('hash', '=', hash)
		.executeTakeFirst();
	if (isRepeat) return null;
	if (record.updatedAt <= iso(nowMs + CLOCK_TOLERANCE_MS)) return record;
	await tx
		.insertInto('clampedWrites')
		.values({ hash, ownerId: user.id })
		.execute();
	return restamped;
}
