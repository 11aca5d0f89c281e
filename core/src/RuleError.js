/**
 * A refusal that users read. The server sends `{code, message}`; the app
 * translates by `code` and `details`, and falls back to `message`.
 */
export class RuleError extends Error {
	constructor(code, message, details = {}) {
		super(message);
		this.name = 'RuleError';
		this.code = code;
		this.details = details;
	}
}
