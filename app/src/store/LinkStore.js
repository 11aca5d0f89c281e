import { imageKeyOf } from '@tours/core/records';
import { tiltOf } from '@tours/core/sphere';
import { bearingsAlong, bearingsOf } from '@tours/imaging/links/aiming';
import { findLinks } from '@tours/imaging/links/findLinks';
import {
	chooseSuggestions,
	groupsApart,
} from '@tours/imaging/links/suggestions';
import {
	computedStruct,
	makeAutoObservable,
	observableRef,
	reaction,
	runInAction,
} from 'mobx';
import { SavedLinkWork } from '@/database/SavedLinkWork';
import { runImagingJob } from '@/services/imagingJobs';
import { SceneImageStore } from './SceneImageStore';
import { SyncStore } from './SyncStore';
import { TourStore } from './TourStore';

const pairId = (a, b) => [a, b].sort().join(' ');

/** What the pictures of one tour say about its links. It never edits the tour. */
export class LinkStore {
	/** From 0 to 1 while photos are being studied, else null. */
	progress = null;
	error = null;
	/** After `cancel`, nothing is studied until `resume`. */
	isStopped = false;
	/** After `skipDownloads`, no photo is waited for until `resume`. */
	skipsDownloads = false;
	/** The last finished study: `{input, scenes, sightings}`. */
	result = null;
	followers = 0;
	/** Where the user has dragged the ends of suggestions not yet accepted. */
	moves = new Map();

	#workspace;
	#tour;
	#study = null;
	#stopReacting;

	constructor(workspace, tourId) {
		this.#workspace = workspace;
		this.#tour = workspace.store(TourStore, tourId);
		makeAutoObservable(this, {
			result: observableRef,
			error: observableRef,
			dismissed: computedStruct,
		});
		this.#stopReacting = reaction(
			() =>
				this.followers > 0 && !this.isStopped && !this.isCurrent && this.input,
			wanted => this.#restart(wanted),
		);
	}

	/** The scenes whose photos are on this device. */
	get scenes() {
		const images = this.#workspace.store(SceneImageStore);
		return (this.#tour.contents?.scenes ?? []).flatMap(scene => {
			const key = imageKeyOf('scene', scene);
			if (!images.has(key)) return [];
			const picture = images.viewPath(key);
			return {
				id: scene.id,
				floorId: scene.floorId,
				key,
				picture,
				stem: picture,
				tilt: tiltOf(scene),
			};
		});
	}

	/** Changes when, and only when, the result would. */
	get input() {
		return `:${this.scenes.map(({ id, floorId, key }) => id + floorId + key)}`;
	}

	get isCurrent() {
		return this.result?.input === this.input;
	}

	/** Whether a photo is on its way from the backup, which would change the result. */
	get awaitsPhotos() {
		if (this.skipsDownloads) return false;
		const { isOffline, pauses, pullError, restoreError } =
			this.#workspace.store(SyncStore);
		if (isOffline || pauses > 0 || pullError || restoreError) return false;
		const images = this.#workspace.store(SceneImageStore);
		return (this.#tour.contents?.scenes ?? []).some(scene => {
			const key = imageKeyOf('scene', scene);
			return key && key === scene.remoteKey && !images.has(key);
		});
	}

	get isFinished() {
		return this.isCurrent && !this.awaitsPhotos;
	}

	/** Those of the last result whose scenes still show the same photos. */
	get sightings() {
		const { scenes = [], sightings = [] } = this.result ?? {};
		if (this.isCurrent) return sightings;
		const keyNow = new Map(this.scenes.map(({ id, key }) => [id, key]));
		const same = new Set(
			scenes
				.filter(({ id, key }) => keyNow.get(id) === key)
				.map(({ id }) => id),
		);
		return sightings.filter(({ a, b }) => same.has(a) && same.has(b));
	}

	get dismissed() {
		const { dismissals = [] } = this.#tour.contents ?? {};
		return new Set(dismissals.map(no => pairId(no.sceneId, no.targetSceneId)));
	}

	/** The solved directions, shaped like hotspots, less those turned down. */
	get bearings() {
		return bearingsOf(
			this.sightings.filter(({ a, b }) => !this.dismissed.has(pairId(a, b))),
		);
	}

	/** Doorways to offer: `{id, a, b}`, each end a `{sceneId, yaw, pitch}`. */
	get suggestions() {
		const { hotspots = [] } = this.#tour.contents ?? {};
		const end = (sceneId, other, point) => ({
			sceneId,
			...(this.moves.get(this.#endId(sceneId, other)) ?? point),
		});
		const links = hotspots.map(({ sceneId, targetSceneId, yaw }) => ({
			from: sceneId,
			to: targetSceneId,
			yaw,
		}));
		// Dismissed ones still take part, or a worse guess would replace each.
		return chooseSuggestions(this.sightings, links)
			.map(({ a, b, pointA, pointB }) => ({
				id: pairId(a, b),
				a: end(a, b, pointA),
				b: end(b, a, pointB),
			}))
			.filter(({ id }) => !this.dismissed.has(id));
	}

	/** The groups of scenes that neither a hotspot nor a suggestion joins to the rest. */
	get unplaced() {
		const { contents, sceneById } = this.#tour;
		const { hotspots = [] } = contents ?? {};
		const pairs = [
			...hotspots.map(link => [link.sceneId, link.targetSceneId]),
			...this.suggestions.map(({ a, b }) => [a.sceneId, b.sceneId]),
		];
		return groupsApart([...sceneById.keys()], pairs).map(ids =>
			ids.map(id => sceneById.get(id)),
		);
	}

	/** Keeps the result up to date until the returned function is called. */
	follow() {
		this.followers++;
		return () => runInAction(() => this.followers--);
	}

	move(sceneId, targetSceneId, { yaw, pitch }) {
		// The 360° view's message can arrive after a pull has deleted the scene.
		if (!this.#tour.sceneById.has(sceneId)) return;
		this.moves.set(this.#endId(sceneId, targetSceneId), { yaw, pitch });
	}

	cancel() {
		this.isStopped = true;
	}

	skipDownloads() {
		this.skipsDownloads = true;
	}

	resume() {
		this.error = null;
		this.isStopped = false;
		this.skipsDownloads = false;
	}

	/** The scenes that lie along `aim`, a point of this one, likeliest first. */
	rankTargets(sceneId, aim) {
		return bearingsAlong(this.bearings, sceneId, aim).map(
			found => found.targetSceneId,
		);
	}

	/** Where the target sees this scene, if the pictures agree with `aim`; else null. */
	wayBack(sceneId, targetSceneId, aim) {
		const along = bearingsAlong(this.bearings, sceneId, aim);
		return (
			along.find(found => found.targetSceneId === targetSceneId)?.back ?? null
		);
	}

	dispose() {
		this.#stopReacting();
		this.#study?.stop.abort();
		return this.#study?.done;
	}

	// A place in one photo means nothing in its retake.
	#endId(sceneId, targetSceneId) {
		const key = imageKeyOf('scene', this.#tour.sceneById.get(sceneId));
		return sceneId + key + targetSceneId;
	}

	#restart(isWanted) {
		const previous = this.#study;
		previous?.stop.abort();
		this.progress = null;
		if (!isWanted) return;
		const stop = new AbortController();
		const done = Promise.resolve(previous?.done).then(() =>
			this.#find(stop.signal),
		);
		this.#study = { stop, done };
	}

	async #find(signal) {
		const { scenes, input } = this;
		const show = changes =>
			signal.aborted || runInAction(() => Object.assign(this, changes));
		try {
			const kept = new SavedLinkWork(this.#workspace.database);
			await kept.load(scenes.map(({ key }) => key));
			const found =
				scenes.length < 2
					? []
					: await findLinks(scenes, {
							kept,
							run: (name, args) => runImagingJob(name, args, { signal }),
							onProgress: progress => show({ progress }),
						});
			const sightings = found.filter(({ confident }) => confident);
			show({ result: { input, scenes, sightings } });
		} catch (error) {
			show({ error, isStopped: true });
		}
	}
}
