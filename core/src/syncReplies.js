import { z } from 'zod';
import { id, time } from './fields.js';

// Loose: the server has checked the rest, and may know fields that we do not.
export const storedRecordSchema = z.looseObject({ id, updatedAt: time });

export const syncPageSchema = z.object({
	records: z.array(z.object({ type: z.string(), record: storedRecordSchema })),
	since: z.union([z.string(), z.number()]),
	more: z.boolean(),
	now: time,
	restoredAt: time.nullable().default(null),
});
