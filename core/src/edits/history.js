import { recordSchemas, recordTypes } from '../records.js';

// A step remembers only the fields that an edit changed, so undoing it leaves
// alone whatever another device has changed since.

const unremembered = ['id', 'createdAt', 'updatedAt'];

const valueOf = (record, field) =>
	field === 'deletedAt' ? Boolean(record.deletedAt) : (record[field] ?? null);

const valuesOf = (record, fields) =>
	Object.fromEntries(fields.map(field => [field, valueOf(record, field)]));

/**
 * What saving `entries` would change: `[{type, id, from, to}]`.
 * `stored(type, id)` gives the record as it now stands, deleted or not.
 */
export const stepOf = (entries, stored) =>
	entries.flatMap(({ type, record }) => {
		const previous = stored(type, record.id) ?? { ...record, deletedAt: true };
		const fields = Object.keys(recordSchemas[type].shape).filter(
			field =>
				!unremembered.includes(field) &&
				valueOf(previous, field) !== valueOf(record, field),
		);
		if (fields.length === 0) return [];
		const [from, to] = [valuesOf(previous, fields), valuesOf(record, fields)];
		return [{ type, id: record.id, from, to }];
	});

export const reversed = step =>
	step.map(change => ({ ...change, from: change.to, to: change.from }));

const isAt = (record, values) =>
	Object.keys(values).every(field => valueOf(record, field) === values[field]);

// Parents are revived before their children are written, and deleted after.
const turnOf = ({ type, record }) =>
	(record.deletedAt ? recordTypes.length : 0) + recordTypes.indexOf(type);

/** The records that take a step. One edited elsewhere keeps that edit. */
export const entriesFor = (step, stored) =>
	step
		.filter(({ type, id, from }) => isAt(stored(type, id), from))
		.map(({ type, id, to }) => {
			const record = { ...stored(type, id), ...to };
			if ('deletedAt' in to) {
				record.deletedAt = to.deletedAt ? new Date().toISOString() : null;
			}
			return { type, record };
		})
		.sort((a, b) => turnOf(a) - turnOf(b));
