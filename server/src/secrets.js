import { createHash, randomBytes } from 'node:crypto';

export const newSecret = (bytes = 32) =>
	randomBytes(bytes).toString('base64url');

/** Only hashes are stored, so a copy of the database opens no account. */
export const hashOf = text =>
	createHash('sha256').update(text).digest('base64url');
