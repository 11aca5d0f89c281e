import { RuleError } from '@tours/core/RuleError';
import { makeAutoObservable, observableRef } from 'mobx';
import { deleteUser } from '@/services/api/account/deleteUser';
import { exchangeCode } from '@/services/api/auth/exchangeCode';
import { revokeTokens } from '@/services/api/auth/revokeTokens';
import { serverClient } from '@/services/api/client';
import { dismissDialogs } from '@/services/dialogs';
import { queryClient } from '@/services/queryClient';
import { newSignInAttempt, queryOf } from '@/services/signInAttempt';
import {
	openSignInSheet,
	redirectUri,
	takeLaunchRedirect,
} from '@/services/signInSheet';
import { openVault } from '@/services/vault';
import { BillingStore } from './BillingStore';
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
	#vault;
	#leaving = null;

	constructor() {
		makeAutoObservable(this, {
			workspace: observableRef,
			error: observableRef,
		});
	}

	/** Opens the cached user's work with no call to the server. */
	async restore() {
		this.#vault = openVault();
		await this.#finishErasing();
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
		const attempt = newSignInAttempt(serverClient.url, redirectUri);
		this.#write('attempt', { ...attempt, nextRoute });
		try {
			await this.#leaving;
			await this.#finishErasing();
			// Our own message is kinder than the browser's error page.
			await serverClient.send('healthz');
			const redirect = await openSignInSheet(attempt.url);
			if (redirect) await this.#finishSignIn(redirect);
		} catch (error) {
			this.show({ error });
		}
	}

	async signOut() {
		const { session, userId } = this.workspace;
		// Offline, the token is forgotten here and runs out by itself.
		revokeTokens(serverClient, session.end()).catch(() => {});
		await this.#leave({ erasing: userId });
	}

	async deleteAccount() {
		const { session, userId } = this.workspace;
		// A backup in mid-call would take the deletion for an expired session.
		const resume = this.workspace.store(SyncStore).pause();
		await deleteUser(session).catch(error => {
			resume();
			throw error;
		});
		await this.#leave({ erasing: userId });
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
		const granted = await exchangeCode(serverClient, {
			code: answer.code,
			codeVerifier,
			redirectUri,
		});
		this.#write('session', granted);
		await this.#enter(granted, nextRoute);
	}

	async #enter(saved, nextRoute = null) {
		const session = new Session(serverClient, saved, {
			onChange: current => this.#write('session', current),
			onExpired: () => this.#expire(),
		});
		const workspace = await Workspace.open(session);
		await workspace.store(SyncStore).start();
		await workspace.store(PublishQueueStore).start();
		workspace.store(BillingStore);
		this.show({ workspace, nextRoute, error: null });
	}

	#expire() {
		const error = new RuleError('session_expired', 'Session expired.');
		return this.#leave({ error });
	}

	/** `erasing` is noted first, so that a crash cannot leave half an account. */
	#leave({ erasing = null, error = null }) {
		const { workspace } = this;
		workspace?.session.end();
		this.#vault.remove('session');
		if (erasing) this.#write('erasing', erasing);
		dismissDialogs();
		this.show({ workspace: null, nextRoute: null, error });
		const finish = async earlier => {
			await earlier;
			await workspace?.close();
			queryClient.removeQueries();
			await this.#finishErasing();
		};
		const finished = finish(this.#leaving);
		this.#leaving = finished.catch(() => {});
		return finished;
	}

	async #finishErasing() {
		const userId = this.#read('erasing');
		if (!userId) return;
		await Workspace.erase(userId);
		this.#vault.remove('erasing');
	}

	#read(name) {
		return JSON.parse(this.#vault.getString(name) ?? 'null');
	}

	#write(name, value) {
		this.#vault.set(name, JSON.stringify(value));
	}
}
