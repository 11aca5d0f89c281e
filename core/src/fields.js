import { z } from 'zod';
import { RuleError } from './RuleError.js';

export const id = z.guid();
export const sha256Hex = z.string().regex(/^[0-9a-f]{64}$/);

// One spelling, so that times can be compared as text.
export const time = z.iso
	.datetime({ offset: true })
	.transform(value => new Date(value).toISOString());

const characters = value => [...value].length;

export const text = (label, max) =>
	z
		.string({ error: `${label} is required.` })
		.trim()
		.refine(value => characters(value) <= max, {
			error: ({ input }) =>
				`${label} has ${characters(input)} characters; the most is ${max}.`,
		});

export const requiredText = (label, max) =>
	text(label, max).min(1, `${label} is required.`);

/** Parses, or throws a RuleError that names the first bad field. */
export function parseOrRefuse(schema, input, code = 'invalid_input') {
	const { data, error } = schema.safeParse(input);
	if (!error) return data;
	const [{ path, message }] = error.issues;
	const field = path.join('.');
	// Our own messages are sentences that name their field; zod's do not.
	const named = message.endsWith('.') || !field;
	throw new RuleError(code, named ? message : `${field}: ${message}`, {
		field,
	});
}
