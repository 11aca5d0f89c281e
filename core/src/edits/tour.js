import { v4 as uuid } from 'uuid';
import { imageKeyOf, parseRecord, references } from '../records.js';
import { changed, deleted } from './changes.js';

export const renameTour = ({ tour }, { title }) => [
	changed('tour', tour, { title }),
];

export const setShowAddress = ({ tour }, { showAddress }) => [
	changed('tour', tour, { showAddress }),
];

export const deleteTour = ({ tour }) => [deleted('tour', tour)];

export const restoreTour = ({ tour }) => [
	changed('tour', tour, { deletedAt: null }),
];

const copiedTypes = ['floor', 'scene', 'hotspot', 'blur', 'label', 'dismissal'];

/** An unpublished copy that shares the photos. The new tour comes first. */
export function duplicateTour(contents, { title }) {
	const { tour, startSceneId } = contents;
	const createdAt = new Date().toISOString();
	const originals = [
		{ type: 'tour', record: { ...tour, title, startSceneId, createdAt } },
		...copiedTypes.flatMap(type =>
			contents[`${type}s`].map((record, order) => ({
				type,
				// New ids would break ties in the order differently.
				record: { ...record, order, imageHash: imageKeyOf(type, record) },
			})),
		),
	];
	const newIds = new Map(originals.map(({ record }) => [record.id, uuid()]));
	return originals.map(({ type, record }) => {
		const copy = { ...record, updatedAt: null, deletedAt: null };
		const idFields = ['id', 'startSceneId', ...Object.keys(references[type])];
		for (const field of idFields) {
			copy[field] = newIds.get(record[field]) ?? record[field];
		}
		return { type, record: parseRecord(type, copy) };
	});
}
