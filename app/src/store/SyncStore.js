import { onlineManager } from '@tanstack/react-query';
import {
	computedStruct,
	makeAutoObservable,
	observableRef,
	reaction,
} from 'mobx';
import { forgetFailures, readOutbox } from '@/database/outbox';
import { readSetting } from '@/database/settings';
import { fetchUser } from '@/services/api/account/fetchUser';
import { queryClient } from '@/services/queryClient';
import { Lane } from '@/sync/Lane';
import { pullImages } from '@/sync/pullImages';
import { pullRecords } from '@/sync/pullRecords';
import { pushImages } from '@/sync/pushImages';
import { pushRecords } from '@/sync/pushRecords';
import { SceneImageStore } from './SceneImageStore';

const IDLE_MS = 30_000;
const RECONNECT_MS = 5000;

const freesRoom = ({ type, record }) =>
	record.deletedAt && ['property', 'tour', 'scene', 'floor'].includes(type);

/**
 * Runs the backup, and says how it stands. Records, uploads and downloads
 * each have a lane, so that a large photo never holds up an edit.
 */
export class SyncStore {
	queue = [];
	isOnline = onlineManager.isOnline();
	isServerReachable = true;
	pauses = 0;
	/** False until the first pull after sign-in has ended. */
	hasPulled = false;
	/** `{done, total}` while photos are being restored. */
	restoring = null;
	pullError = null;
	restoreError = null;
	openTourId = null;
	#workspace;
	#lanes;
	#stopper = new AbortController();
	#cleanUps = [];

	constructor(workspace) {
		this.#workspace = workspace;
		makeAutoObservable(this, {
			queue: observableRef,
			restoring: observableRef,
			pullError: observableRef,
			restoreError: observableRef,
			failure: computedStruct,
			stateOf: false,
			failureOf: false,
		});
		const lane = (name, run) =>
			new Lane(queryClient, [name, workspace.userId], () => this.#guard(run));
		this.#lanes = {
			records: lane('records', () => this.#syncRecords()),
			uploads: lane('uploads', () => this.#upload()),
			downloads: lane('downloads', () => this.#download()),
		};
	}

	get isOffline() {
		return !this.isOnline || !this.isServerReachable;
	}

	/** What the server lacks, leaving out the photos of deleted tours. */
	get pending() {
		return this.queue.filter(item => item.kind === 'record' || !item.isHidden);
	}

	get pendingById() {
		const byId = new Map();
		for (const item of this.pending) {
			for (const id of item.lineage) {
				if (!byId.get(id)?.error) byId.set(id, item);
			}
		}
		return byId;
	}

	get sendFailure() {
		return this.pending.find(item => item.error && !item.isHidden)?.error;
	}

	get failure() {
		return this.sendFailure ?? this.pullError ?? this.restoreError;
	}

	/** The spec's syncState of a property or tour, or with no id, of them all. */
	stateOf(id) {
		if (id ? this.failureOf(id) : this.failure) return 'error';
		const isPending = id ? this.pendingById.has(id) : this.pending.length > 0;
		if (!isPending) return 'synced';
		return this.isOffline || this.pauses > 0 ? 'local' : 'syncing';
	}

	failureOf(id) {
		return this.pendingById.get(id)?.error ?? null;
	}

	async start() {
		const { database, records, session } = this.#workspace;
		await forgetFailures(database);
		this.set({ hasPulled: (await readSetting(database, 'since')) !== null });
		await this.#readQueue();
		this.#cleanUps = [
			records.subscribe((entries, { isLocal }) => {
				if (isLocal) this.#readQueue();
				if (this.failure && entries.some(freesRoom)) this.retry();
				else if (isLocal) this.#lanes.records.wake();
			}),
			onlineManager.subscribe(isOnline => {
				this.set({ isOnline });
				if (isOnline) this.retry();
			}),
			reaction(
				() => session.user.proExpiresAt,
				() => this.retry(),
			),
		];
		Object.values(this.#lanes).forEach(lane => lane.start());
	}

	/** Gives whatever failed a new set of tries. */
	async retry() {
		await forgetFailures(this.#workspace.database);
		await this.#readQueue();
		this.syncNow();
	}

	/** Resolves once records have gone up and come down; offline, it waits. */
	syncNow() {
		return this.#lanes.records.wake();
	}

	/** For a camera's Wi-Fi. Call the returned function to resume. */
	pause() {
		this.pauses += 1;
		return () => {
			this.set({ pauses: this.pauses - 1 });
			this.syncNow();
		};
	}

	set(state) {
		Object.assign(this, state);
	}

	async dispose() {
		this.#cleanUps.forEach(cleanUp => cleanUp());
		this.#stopper.abort();
		await Promise.all(Object.values(this.#lanes).map(lane => lane.stop()));
	}

	get #context() {
		const { database, records, session } = this.#workspace;
		return {
			database,
			records,
			session,
			images: this.#workspace.store(SceneImageStore),
			signal: this.#stopper.signal,
			isOffline: () => this.#isCutOff(),
			pull: () => this.syncNow(),
			openTourId: () => this.openTourId,
			onProgress: restoring => this.set({ restoring }),
		};
	}

	async #isCutOff() {
		if (this.pauses > 0 || this.#stopper.signal.aborted) return true;
		return this.#workspace.session.send('healthz').then(
			() => false,
			error => error.status === null,
		);
	}

	async #guard(run) {
		if (this.pauses > 0) return IDLE_MS;
		try {
			return (await run()) ?? IDLE_MS;
		} catch (error) {
			// Refusals and failures of single items never come this far.
			if (error.status === null) this.set({ isServerReachable: false });
			else this.set({ pullError: error });
			return RECONNECT_MS;
		} finally {
			await this.#readQueue();
		}
	}

	async #syncRecords() {
		const context = this.#context;
		const waitMs = await pushRecords(context);
		await pullRecords(context);
		context.session.setUser(await fetchUser(context.session));
		this.set({ hasPulled: true, isServerReachable: true, pullError: null });
		this.#lanes.uploads.wake();
		this.#lanes.downloads.wake();
		return waitMs;
	}

	async #upload() {
		await this.#context.images.loaded;
		return pushImages(this.#context);
	}

	async #download() {
		await this.#context.images.loaded;
		try {
			this.set({ restoreError: await pullImages(this.#context) });
		} finally {
			this.set({ restoring: null });
		}
	}

	async #readQueue() {
		if (this.#stopper.signal.aborted) return;
		this.set({ queue: await readOutbox(this.#workspace.database) });
	}
}
