import { tourContents } from '@tours/core/contents';
import { tourFingerprint } from '@tours/core/fingerprint';
import { makeAutoObservable, observableShallow, reaction } from 'mobx';
import { readSetting, writeSetting } from '@/database/settings';
import { startPublish } from '@/services/api/publishing/callPublish';
import { queryClient } from '@/services/queryClient';
import { MAX_TRIES } from '@/sync/attempt';
import { Lane } from '@/sync/Lane';
import { SyncStore } from './SyncStore';

const RETRY_MS = 3000;

// Both pass once a pull, or another device's upload, has arrived.
const passingRefusals = ['fingerprint_mismatch', 'images_missing'];

export const publishStatusKey = tourId => ['publish', tourId];

/**
 * The tours that the user has asked to publish. Each waits here, across
 * restarts, until its backup is complete and the server has taken the request.
 */
export class PublishQueueStore {
	tourIds = new Set();
	/** Why a request was given up, by tour. */
	errors = new Map();
	#workspace;
	#lane;
	#tries = new Map();
	#stopWatching;

	constructor(workspace) {
		this.#workspace = workspace;
		makeAutoObservable(this, { errors: observableShallow });
		const key = ['publishQueue', workspace.userId];
		this.#lane = new Lane(queryClient, key, () => this.#sendReady());
	}

	/** The queued tours whose backup is no longer under way. */
	get ready() {
		const sync = this.#workspace.store(SyncStore);
		if (sync.pauses > 0) return [];
		return [...this.tourIds].filter(id =>
			['synced', 'error'].includes(sync.stateOf(id)),
		);
	}

	async start() {
		const saved = await readSetting(this.#workspace.database, 'toPublish', []);
		saved.forEach(tourId => this.mark(tourId, true));
		this.#stopWatching = reaction(
			() => this.ready.join(),
			() => this.#lane.wake(),
		);
		this.#lane.start();
	}

	async add(tourId) {
		await this.#workspace.store(SyncStore).retry();
		await this.#save(tourId, true);
	}

	remove(tourId, error) {
		return this.#save(tourId, false, error);
	}

	mark(tourId, isQueued, error = null) {
		this.tourIds[isQueued ? 'add' : 'delete'](tourId);
		this.errors.set(tourId, error);
		this.#tries.delete(tourId);
	}

	dispose() {
		this.#stopWatching();
		return this.#lane.stop();
	}

	#save(tourId, isQueued, error) {
		this.mark(tourId, isQueued, error);
		const { database } = this.#workspace;
		return writeSetting(database, 'toPublish', [...this.tourIds]);
	}

	async #sendReady() {
		const sync = this.#workspace.store(SyncStore);
		for (const tourId of this.ready) {
			try {
				const backupFailure = sync.failureOf(tourId);
				if (!backupFailure) await this.#send(tourId);
				await this.remove(tourId, backupFailure);
			} catch (error) {
				await this.#countFailure(tourId, error);
			}
		}
		return this.ready.length > 0 && RETRY_MS;
	}

	async #send(tourId) {
		const { records, session } = this.#workspace;
		const tour = await records.get('tour', tourId);
		const fingerprint = tourFingerprint(
			tourContents(tour, await records.ofTour(tourId)),
			await records.get('property', tour.propertyId),
		);
		const status = await startPublish(session, tourId, { fingerprint });
		const queryKey = publishStatusKey(tourId);
		await queryClient.cancelQueries({ queryKey });
		queryClient.setQueryData(queryKey, status);
		this.#workspace.store(SyncStore).syncNow();
	}

	async #countFailure(tourId, error) {
		if (['unreachable', 'session_expired'].includes(error.code)) return;
		const tries = (this.#tries.get(tourId) ?? 0) + 1;
		this.#tries.set(tourId, tries);
		const isFinal = error.isRefusal && !passingRefusals.includes(error.code);
		if (isFinal || tries >= MAX_TRIES) await this.remove(tourId, error);
		else this.#workspace.store(SyncStore).syncNow();
	}
}
