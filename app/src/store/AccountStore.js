import { RuleError } from '@tours/core/RuleError';
import { makeAutoObservable, observableRef } from 'mobx';
import { deleteUser } from '@/services/api/account/deleteUser';
import { exchangeCode } from '@/services/api/auth/exchangeCode';
import { revokeTokens } from '@/services/api/auth/revokeTokens';
import { createClient } from '@/services/api/client';
import { queryClient } from '@/services/queryClient';
import { serverUrl } from '@/services/serverUrl';
import { newSignInAttempt, queryOf } from '@/services/signInAttempt';
import {
	openSignInSheet,
	redirectUri,
	takeLaunchRedirect,
} from '@/services/signInSheet';
import { openVault } from '@/services/vault';
import { PublishQueueStore } from './PublishQueueStore';
import { Session } from './Session';
import { SyncStore } from './SyncStore';
import { Workspace } from './Workspace';

/** Who is signed in on this device, and the ways in and out. */
export class AccountStore {
	workspace = null;
	/** Why the last sign-in failed, or why the session ended. */
	error = null;
	/** The route that a guest was heading for when asked to sign in. */
	nextRoute = null;
	#client = createClient(serverUrl);
	#vault;

	constructor() {
		makeAutoObservable(this, {
			workspace: observableRef,
			error: observableRef,
		});
	}

	/** Opens the cached user's work with no call to the server. */
	async restore() {
		this.#vault = openVault();
		const redirect = await takeLaunchRedirect();
		const saved = this.#read('session');
		if (saved) {
			await this.#enter(saved);
		} else if (redirect && this.#read('attempt')) {
			await this.#finishSignIn(redirect).catch(error => this.show({ error }));
		}
	}

	async signIn(nextRoute = null) {
		this.show({ error: null });
		const attempt = newSignInAttempt(serverUrl, redirectUri);
		this.#write('attempt', { ...attempt, nextRoute });
		try {
			// Our own message is kinder than the browser's error page.
			await this.#client.send('healthz');
			const redirect = await openSignInSheet(attempt.url);
			if (redirect) await this.#finishSignIn(redirect);
		} catch (error) {
			this.show({ error });
		}
	}

	async signOut() {
		const refreshToken = await this.#leave(workspace => workspace.erase());
		// Offline, the token is forgotten here and runs out by itself.
		revokeTokens(this.#client, refreshToken).catch(() => {});
	}

	async deleteAccount() {
		await deleteUser(this.workspace.session);
		await this.#leave(workspace => workspace.erase());
	}

	show(state) {
		Object.assign(this, state);
	}

	async #finishSignIn(redirect) {
		const { codeVerifier, state, nextRoute } = this.#read('attempt');
		const answer = queryOf(redirect);
		if (answer.state !== state || !answer.code) {
			throw new RuleError('sign_in_failed', 'Sign-in did not finish.');
		}
		this.#vault.remove('attempt');
		const granted = await exchangeCode(this.#client, {
			code: answer.code,
			codeVerifier,
			redirectUri,
		});
		this.#write('session', granted);
		await this.#enter(granted, nextRoute);
	}

	async #enter(saved, nextRoute = null) {
		const session = new Session(this.#client, saved, {
			onChange: current => this.#write('session', current),
			onExpired: () => this.#expire(),
		});
		const workspace = await Workspace.open(session);
		await workspace.store(SyncStore).start();
		await workspace.store(PublishQueueStore).start();
		this.show({ workspace, nextRoute, error: null });
	}

	#expire() {
		const error = new RuleError('session_expired', 'Session expired.');
		return this.#leave(workspace => workspace.close(), error);
	}

	async #leave(finish, error = null) {
		const { workspace } = this;
		const refreshToken = workspace.session.end();
		this.#vault.remove('session');
		this.show({ workspace: null, nextRoute: null, error });
		await finish(workspace);
		queryClient.removeQueries();
		return refreshToken;
	}

	#read(name) {
		return JSON.parse(this.#vault.getString(name) ?? 'null');
	}

	#write(name, value) {
		this.#vault.set(name, JSON.stringify(value));
	}
}
