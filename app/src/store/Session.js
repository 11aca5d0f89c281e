import { makeAutoObservable, observableRef } from 'mobx';
import { refreshTokens } from '@/services/api/auth/refreshTokens';
import { ServerError } from '@/services/api/ServerError';

const expired = () => new ServerError('session_expired', 'Session expired.');

/**
 * One sign-in: the user and the tokens. Everything of an account calls the
 * server through its own Session, so nothing can go up as another account.
 */
export class Session {
	user;
	#client;
	#tokens;
	#events;
	#refreshing = null;
	#hasEnded = false;

	/** `events` are `onChange(saved)` and `onExpired()`. */
	constructor(client, { user, accessToken, refreshToken }, events) {
		this.user = user;
		this.#client = client;
		this.#tokens = { accessToken, refreshToken };
		this.#events = events;
		makeAutoObservable(this, { user: observableRef });
	}

	setUser(user) {
		if (this.#hasEnded) return;
		if (JSON.stringify(user) !== JSON.stringify(this.user)) this.user = user;
		this.#events.onChange({ ...this.#tokens, user });
	}

	urlOf(path) {
		return `${this.#client.url}/${path}`;
	}

	send(path, options) {
		return this.authorize(headers =>
			this.#client.send(path, { ...options, headers }),
		);
	}

	/** Runs `call(headers)`. A 401 refreshes the token; a second ends the session. */
	async authorize(call) {
		const callWith = ({ accessToken }) => {
			if (this.#hasEnded) throw expired();
			return call({ Authorization: `Bearer ${accessToken}` });
		};
		const tokens = this.#tokens;
		try {
			return await callWith(tokens);
		} catch (error) {
			if (error.status !== 401) throw error;
		}
		if (tokens === this.#tokens) await this.#refreshOnce();
		return callWith(this.#tokens).catch(error => {
			throw error.status === 401 ? this.#expire() : error;
		});
	}

	/** Stops all further calls, and gives the token that the server should revoke. */
	end() {
		this.#hasEnded = true;
		return this.#tokens.refreshToken;
	}

	#refreshOnce() {
		this.#refreshing ??= this.#refresh().finally(() => {
			this.#refreshing = null;
		});
		return this.#refreshing;
	}

	async #refresh() {
		try {
			const { user, accessToken, refreshToken } = await refreshTokens(
				this.#client,
				this.#tokens.refreshToken,
			);
			this.#tokens = { accessToken, refreshToken };
			this.setUser(user);
		} catch (error) {
			// A timeout or a 5xx is no verdict on the session.
			if (!error.isRefusal) throw error;
			throw this.#expire();
		}
	}

	#expire() {
		if (!this.#hasEnded) this.#events.onExpired();
		return expired();
	}
}
