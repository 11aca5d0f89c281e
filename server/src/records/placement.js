import { references } from '@tours/core/records';
import { RuleError } from '@tours/core/RuleError';
import { findRow, keyOf } from './rows.js';

/**
 * Where a record hangs: `{parent, parentKey, tourKey}`. All that it points at
 * must be the account's own and in one tour, though it may be deleted.
 */
export async function placeRecord({ tx, user }, type, record, standingRow) {
	const targets = [];
	for (const [field, targetType] of Object.entries(references[type])) {
		const row = await findRow(tx, keyOf(targetType, record[field]));
		if (row?.ownerId !== user.id) {
			throw new RuleError(
				'missing_parent',
				`The ${targetType} that this ${type} names in ${field} has not been backed up.`,
				{ field, type: targetType, id: record[field] },
			);
		}
		targets.push(row);
	}

	const [parent] = targets;
	const parentKey = parent?.key ?? null;
	if (type === 'tour') {
		return { parent, parentKey, tourKey: keyOf(type, record.id) };
	}
	const tourKey = parent?.tourKey ?? null;
	if ([...targets, standingRow].some(row => row && row.tourKey !== tourKey)) {
		throw new RuleError(
			'invalid_record',
			`A ${type} must stay within one tour.`,
		);
	}
	return { parent, parentKey, tourKey };
}
