import { RuleError } from '@tours/core/RuleError';

// Any other refusal is a 400.
const statusOfCode = {
	unauthorized: 401,
	tour_limit: 402,
	pro_required: 402,
	forbidden: 403,
	taken_down: 403,
	suspended: 403,
	not_found: 404,
	missing_parent: 409,
	purchase_owned_elsewhere: 409,
	image_mismatch: 409,
	images_missing: 409,
	fingerprint_mismatch: 409,
	image_too_large: 413,
	quota_exceeded: 413,
	unsupported_media_type: 415,
	rate_limited: 429,
	unavailable: 503,
	storage_full: 507,
};

const codeOfStatus = {
	403: 'forbidden',
	404: 'not_found',
	413: 'body_too_large',
	415: 'unsupported_media_type',
};

export const notFound = what =>
	new RuleError('not_found', `There is no such ${what}.`);

export const storageFull = () =>
	new RuleError(
		'storage_full',
		'The server is out of space, so nothing was saved. Try again later.',
	);

const fullDiskCodes = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

/** What a client may be told about an error: `{status, code, message}`. */
export function describeError(error) {
	if (fullDiskCodes.includes(error.code)) return describeError(storageFull());
	const { code, message, details, statusCode } = error;
	if (error instanceof RuleError) {
		return { status: statusOfCode[code] ?? 400, code, message, details };
	}
	if (code === 'ECONNRESET' && message === 'aborted') {
		return { status: 400, code: 'aborted', message: 'The request broke off.' };
	}
	if (statusCode >= 400 && statusCode < 500) {
		return {
			status: statusCode,
			code: codeOfStatus[statusCode] ?? 'invalid_input',
			message,
		};
	}
	return {
		status: 500,
		code: 'server_error',
		message: 'The server failed. Try again in a moment.',
	};
}

/** Sets the status and headers for an error, and returns its body. */
export function prepareErrorReply(error, reply) {
	const { status, ...body } = describeError(error);
	if (status >= 500) reply.log.error({ err: error }, 'request failed');
	if (status === 401) reply.header('www-authenticate', 'Bearer');
	if (status === 429) reply.header('retry-after', body.details.seconds);
	reply.code(status).header('cache-control', 'no-store');
	return body;
}
