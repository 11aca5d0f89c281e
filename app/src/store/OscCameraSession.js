import { makeAutoObservable, observableRef } from 'mobx';
import { holdWifi, releaseWifi } from '@/services/cameraWifi';
import * as files from '@/services/files';
import { CameraError } from '@/services/osc/CameraError';
import { findCamera } from '@/services/osc/findCamera';
import { prepareShot } from '@/services/osc/prepareShot';
import { readState } from '@/services/osc/readState';
import { Shot } from '@/services/osc/Shot';
import { timing, wait } from '@/services/osc/timing';
import { ImportStore } from './ImportStore';
import { SyncStore } from './SyncStore';

// After these the photo may still be on the camera. Any other refusal ends it.
const interruptions = ['timeout', 'lost', 'downloadBroken'];

/** One tour's link to a 360° camera. An uncollected shot outlives the screen. */
export class OscCameraSession {
	/** idle, connecting, capturing, downloading or error. */
	state = 'idle';
	baseUrl = null;
	model = null;
	batteryLevel = null;
	timerSeconds = 0;
	progress = null;
	error = null;
	shot = null;

	#imports;
	#sync;
	#camera;
	#visit;
	#resumeSync;

	constructor(workspace, tourId) {
		this.#imports = workspace.store(ImportStore, tourId);
		this.#sync = workspace.store(SyncStore);
		makeAutoObservable(this, { error: observableRef, shot: observableRef });
	}

	get lastCommandId() {
		return this.shot?.commandId ?? null;
	}

	get isWorking() {
		return !['idle', 'error'].includes(this.state);
	}

	set(state) {
		Object.assign(this, state);
	}

	async connect() {
		this.#visit?.abort();
		this.#visit = new AbortController();
		// Android sends the server's calls to the camera's Wi-Fi too.
		this.#resumeSync ??= this.#sync.pause();
		await this.#run('connecting', async ({ signal, set }) => {
			try {
				await Promise.race([holdWifi(), wait(timing.wifiMs)]);
				const camera = await findCamera(signal);
				const { batteryLevel } = await camera.client.state();
				set({
					baseUrl: camera.client.baseUrl,
					model: camera.info.model,
					batteryLevel,
				});
				this.#camera = camera;
			} catch (error) {
				if (!signal.aborted) this.#leaveWifi();
				throw error;
			}
		});
	}

	disconnect() {
		this.#visit?.abort();
		this.#leaveWifi();
		this.set({ state: 'idle', baseUrl: null, model: null, error: null });
	}

	dispose() {
		this.disconnect();
	}

	/**
	 * Collects the earlier shot if the camera has it, else takes one. Gives the
	 * Shot once its photo awaits review, or nothing if it failed.
	 */
	capture(floorId) {
		if (this.isWorking) return undefined;
		const camera = this.#camera;
		return this.#run('capturing', async ({ set }) => {
			try {
				if (!(await this.shot?.finish(camera.client)))
					await this.#shoot(camera, set);
				const { shot } = this;
				set({ state: 'downloading' });
				await this.#keep(camera, shot, floorId, set);
				this.set({ shot: null });
				return shot;
			} catch (error) {
				if (error.kind && !interruptions.includes(error.kind))
					set({ shot: null });
				throw error;
			}
		});
	}

	async #shoot(camera, set) {
		const trigger = async () => {
			set({ shot: null });
			const state = await readState(camera.client);
			set({ batteryLevel: state.batteryLevel });
			const shot = new Shot(
				state,
				await prepareShot(camera, state, this.timerSeconds),
			);
			set({ shot });
			await shot.take(camera.client);
		};
		await trigger().catch(async error => {
			if (error.kind !== 'busy') throw error;
			await wait(timing.pollMs);
			await trigger();
		});
		if (!(await this.shot.finish(camera.client)))
			throw new CameraError('fileGone');
	}

	async #keep({ client }, { fileUrl }, floorId, set) {
		const path = files.scratchPath('jpg');
		try {
			await client.download(fileUrl, path, progress => set({ progress }));
			await this.#imports.addCapture({
				uri: files.uriOf(path),
				floorId,
				source: 'osc',
			});
		} finally {
			await files.remove(path);
		}
	}

	/** Work left over from an earlier visit to the screen changes nothing. */
	async #run(state, work) {
		const { signal } = this.#visit;
		const set = change => signal.aborted || this.set(change);
		set({ state, error: null, progress: null });
		try {
			const result = await work({ signal, set });
			set({ state: 'idle' });
			return result;
		} catch (error) {
			set({ state: 'error', error });
			return undefined;
		}
	}

	#leaveWifi() {
		const resumeSync = this.#resumeSync;
		this.#resumeSync = null;
		if (resumeSync) releaseWifi().finally(resumeSync);
	}
}
