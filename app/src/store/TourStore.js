import { Draft } from '@tours/core/edits/Draft';
import { deleteTour, duplicateTour, restoreTour } from '@tours/core/edits/tour';
import { imageKeyOf } from '@tours/core/records';
import { RuleError } from '@tours/core/RuleError';
import { checkTour } from '@tours/core/tourCheck';
import { describeTour } from '@tours/core/tourJson';
import i18next from 'i18next';
import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { SceneImageStore } from './SceneImageStore';
import { TourListStore } from './TourListStore';

const isDefaultName = name =>
	name ===
	i18next.t('builder:defaultScene', { number: name.match(/\d+/)?.[0] });

/** One tour as it stands on this device, and every way to change it. */
export class TourStore {
	contents = null;
	property = null;
	loadError = null;
	lastStep = null;
	canUndo = false;
	canRedo = false;
	/** The scene that the editor's screens are at. */
	currentSceneId = null;
	/** Where the user last looked in that scene, for the map's cone. */
	gaze = { yaw: 0 };

	#workspace;
	#draft;
	#stopListening;
	#queue = Promise.resolve();

	constructor(workspace, tourId) {
		const { records } = workspace;
		this.id = tourId;
		this.#workspace = workspace;
		this.#draft = new Draft(tourId, (entries, alsoInTransaction) =>
			records.save(entries, alsoInTransaction),
		);
		makeAutoObservable(this, {
			contents: observableRef,
			property: observableRef,
			loadError: observableRef,
			lastStep: observableRef,
		});
		this.#stopListening = records.subscribe(entries => this.#receive(entries));
		this.load();
	}

	get description() {
		return this.contents && describeTour(this.contents, this.property);
	}

	/** The pictures that are on this device, by image key. */
	get pictures() {
		const images = this.#workspace.store(SceneImageStore);
		const { scenes = [], floors = [] } = this.contents ?? {};
		const keys = [
			...scenes.map(scene => imageKeyOf('scene', scene)),
			...floors.map(floor => imageKeyOf('floor', floor)),
		];
		return Object.fromEntries(
			keys
				.filter(key => key && images.has(key))
				.map(key => [key, images.pictureOf(key)]),
		);
	}

	get findings() {
		return this.contents ? checkTour(this.contents, isDefaultName) : [];
	}

	get sceneById() {
		return new Map(this.contents?.scenes.map(scene => [scene.id, scene]));
	}

	get isDeleted() {
		return Boolean(this.contents?.tour.deletedAt || this.property?.deletedAt);
	}

	goTo(sceneId, yaw = this.sceneById.get(sceneId)?.initialYaw ?? 0) {
		this.currentSceneId = sceneId;
		this.gaze.yaw = yaw;
	}

	/** Saves a copy of the tour, if the plan has room, and gives its id. */
	duplicate(title) {
		return this.#inTurn(async () => {
			this.#workspace.store(TourListStore).requireRoom();
			const entries = duplicateTour(this.#draft.contents, { title });
			await this.#workspace.records.save(entries);
			return entries[0].record.id;
		});
	}

	remove() {
		return this.#inTurn(() => this.#draft.save(deleteTour(this.contents)));
	}

	/** Undoes `remove`, if the plan still has room. */
	restore() {
		return this.#inTurn(() => {
			this.#workspace.store(TourListStore).requireRoom();
			return this.#draft.save(restoreTour(this.contents));
		});
	}

	/** Resolves once the tour is read, or `loadError` says why not. */
	load() {
		return this.#inTurn(async () => {
			const { records } = this.#workspace;
			const draft = this.#draft;
			const tour = await records.get('tour', draft.tourId);
			if (!tour) throw new RuleError('tour_gone', 'This tour is not here.');
			const property = await records.get('property', tour.propertyId);
			const entries = await records.ofTour(tour.id);
			draft.receive(entries);
			runInAction(() => Object.assign(this, { property, loadError: null }));
		}).catch(error => runInAction(() => (this.loadError = error)));
	}

	/** Saves an edit from `core/edits` as one undo step; gives its records. */
	apply(edit, args, alsoInTransaction) {
		return this.#inTurn(() => {
			if (!this.#draft.contents) throw this.loadError;
			return this.#draft.apply(edit, args, alsoInTransaction);
		});
	}

	/** Undoes the latest step, or an earlier `lastStep`. */
	undo(step) {
		return this.#inTurn(() => this.#draft.undo(step));
	}

	redo() {
		return this.#inTurn(() => this.#draft.redo());
	}

	dispose() {
		this.#stopListening();
	}

	// Each edit must see the one before it, however fast the taps come.
	#inTurn(task) {
		const result = this.#queue.then(task).finally(() => this.#show());
		this.#queue = result.catch(() => {});
		return result;
	}

	#show() {
		const { contents, done, undone, lastStep } = this.#draft;
		runInAction(() => {
			this.contents = contents;
			this.lastStep = lastStep;
			this.canUndo = done.length > 0;
			this.canRedo = undone.length > 0;
		});
	}

	#receive(entries) {
		const draft = this.#draft;
		const own = entries.filter(
			({ type, record }) =>
				(type === 'tour' ? record.id : record.tourId) === draft.tourId ||
				draft.stored('scene', record.sceneId),
		);
		const property = entries.findLast(
			({ type, record }) =>
				type === 'property' && record.id === this.property?.id,
		);
		if (property) runInAction(() => (this.property = property.record));
		if (own.length === 0) return;
		// A pull can bring a scene with, or after, the hotspots that hang on it.
		const hasNewParent = own.some(
			({ type, record }) =>
				['tour', 'scene'].includes(type) && !draft.stored(type, record.id),
		);
		draft.receive(own);
		if (hasNewParent) this.load();
		else this.#show();
	}
}
