import { z } from 'zod';
import { time } from './fields.js';

export const publishStatusSchema = z.object({
	publicSlug: z.string().nullish(),
	publishState: z.enum([
		'unpublished',
		'publishing',
		'published',
		'suspended',
		'failed',
	]),
	progress: z.number(),
	error: z.string().nullable(),
	publishedAt: time.nullish(),
	publishedFingerprint: z.string().nullish(),
	url: z.string().nullable(),
	brandedUrl: z.string().nullable(),
	visits: z.number(),
	rooms: z.record(z.string(), z.number()),
});
