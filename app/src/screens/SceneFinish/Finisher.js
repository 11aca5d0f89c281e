import { addMark, changeMark } from '@tours/core/edits/finishing';
import { levelToImage, tiltOf } from '@tours/core/sphere';
import { makeAutoObservable, observableRef } from 'mobx';
import { attempt } from '@/editing/commands';

// A new blur is about the size of a fingertip, however far the view is zoomed.
const BLUR_SHARE_OF_VIEW = 1 / 14;

/** What the finishing screen is working on. */
export class Finisher {
	tab = 'blur';
	/** Where the user looks; null until the viewer has said. */
	view = null;
	/** The view that the panorama was last sent to. */
	sentView = null;
	blurId = null;
	/** The label in the form: a saved one, or just a point. */
	label = null;
	trial = null;

	#tour;

	constructor(tour, sceneId) {
		this.#tour = tour;
		this.sceneId = sceneId;
		if (tour.currentSceneId === sceneId) {
			this.sentView = { yaw: tour.gaze.yaw, pitch: 0 };
		}
		makeAutoObservable(this, {
			view: observableRef,
			sentView: observableRef,
			label: observableRef,
			trial: observableRef,
		});
	}

	get scene() {
		return this.#tour.sceneById.get(this.sceneId);
	}

	get blurs() {
		return this.#here(this.#tour.contents.blurs);
	}

	get labels() {
		return this.#here(this.#tour.contents.labels);
	}

	get blur() {
		return this.blurs.find(({ id }) => id === this.blurId);
	}

	set(changes) {
		Object.assign(this, changes);
	}

	/** The tripod's tab looks down at it, and the others look up again. */
	open(tab) {
		const { yaw } = this.#looking();
		if (tab === 'tripod') this.sentView = { yaw, pitch: -75 };
		else if (this.tab === 'tripod') this.sentView = { yaw, pitch: 0 };
		this.tab = tab;
	}

	select({ kind, id }) {
		if (this.label) return;
		if (kind === 'blur') this.set({ tab: 'blur', blurId: id });
		else this.label = this.labels.find(label => label.id === id) ?? null;
	}

	/** Starts a blur or a label at a point of the image: by default, the middle. */
	async markAt(point = this.#middle()) {
		const { sceneId, tab } = this;
		const { yaw, pitch } = point;
		if (tab === 'label' && !this.label) this.label = { yaw, pitch };
		if (tab !== 'blur') return;
		const radius = Math.round((this.view?.fov ?? 85) * BLUR_SHARE_OF_VIEW) || 1;
		const blur = { type: 'blur', sceneId, yaw, pitch, radius };
		const saved = await attempt(this.#tour, addMark, blur);
		if (saved) this.set({ blurId: saved[0].record.id });
	}

	async saveLabel({ title, text }) {
		const { id, yaw, pitch } = this.label;
		const words = { type: 'label', title, text };
		const saved = await (id
			? attempt(this.#tour, changeMark, { ...words, id })
			: attempt(this.#tour, addMark, {
					...words,
					sceneId: this.sceneId,
					yaw,
					pitch,
				}));
		if (saved) this.set({ label: null });
	}

	/** Saves a size that was on trial. */
	async commit(edit, args) {
		const { trial } = this;
		await attempt(this.#tour, edit, args);
		// A further step may have been taken while this one was being saved.
		if (this.trial === trial) this.set({ trial: null });
	}

	#here(marks) {
		return marks.filter(({ sceneId }) => sceneId === this.sceneId);
	}

	#looking() {
		return (
			this.view ?? this.sentView ?? { yaw: this.scene.initialYaw, pitch: 0 }
		);
	}

	#middle() {
		return levelToImage(this.#looking(), tiltOf(this.scene));
	}
}
