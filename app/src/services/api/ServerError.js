import { RuleError } from '@tours/core/RuleError';

/** A failed call. `status` is null where no answer came. */
export class ServerError extends RuleError {
	constructor(code, message, status = null) {
		super(code, message);
		this.status = status;
	}

	static fromReply(status, body) {
		try {
			const { code, message } = JSON.parse(body);
			if (code && message) return new ServerError(code, message, status);
		} catch {
			// A proxy answered in its own words.
		}
		const message = `The server answered with error ${status}.`;
		return new ServerError('server_error', message, status);
	}

	static unreachable(cause) {
		return new ServerError('unreachable', cause.message);
	}

	/** The server said no, and will say so again. */
	get isRefusal() {
		const { status } = this;
		return status >= 400 && status < 500 && status !== 408 && status !== 429;
	}
}
