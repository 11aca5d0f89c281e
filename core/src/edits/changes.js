import { v4 as uuid } from 'uuid';
import { parseRecord } from '../records.js';
import { RuleError } from '../RuleError.js';

// An edit is `(contents, args) => [{type, record}]`. It writes nothing itself:
// it returns the records to save, built with the helpers here.

export function created(type, fields) {
	const createdAt = new Date().toISOString();
	return {
		type,
		record: parseRecord(type, { ...fields, id: uuid(), createdAt }),
	};
}

export const changed = (type, record, fields) => ({
	type,
	record: { ...record, ...parseRecord(type, { ...record, ...fields }) },
});

export const deleted = (type, record) =>
	changed(type, record, { deletedAt: new Date().toISOString() });

/** A record that the tour shows. Another device may have just deleted it. */
export function find(contents, type, id) {
	const record = contents[`${type}s`].find(other => other.id === id);
	if (record) return record;
	throw new RuleError(`${type}_gone`, `That ${type} is no longer in the tour.`);
}

export function requireAtMost(most, count, type, holder) {
	if (count <= most) return;
	throw new RuleError(
		`${type}_limit`,
		`A ${holder} holds at most ${most} ${type}s; this would make ${count}.`,
		{ most, count },
	);
}

export function requireRoomOnScene(contents, type, sceneId, most, adding = 1) {
	find(contents, 'scene', sceneId);
	const held = contents[`${type}s`].filter(item => item.sceneId === sceneId);
	requireAtMost(most, held.length + adding, type, 'scene');
}

export const nextOrder = records =>
	records.reduce((next, { order }) => Math.max(next, (order ?? 0) + 1), 0);
