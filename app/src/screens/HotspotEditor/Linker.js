import { addHotspots } from '@tours/core/edits/hotspots';
import {
	imageToLevel,
	levelToImage,
	tiltOf,
	wrapYaw,
} from '@tours/core/sphere';
import { rankTargets, yawsOnMap } from '@tours/core/targets';
import { makeAutoObservable, observableRef } from 'mobx';
import { announce, attempt, t } from '@/editing/commands';

/** Where the hotspot editor stands and looks, and the doorway being linked. */
export class Linker {
	sceneId = null;
	/** The view that the panorama was last sent to. */
	view = null;
	/** `{targetSceneId, returnView?}` while the user aims at a way back. */
	asked = null;

	#tour;
	#links;
	#aim;
	#isSaving = false;

	constructor(tour, links, { sceneId, linkTo }) {
		this.#tour = tour;
		this.#links = links;
		this.sceneId = sceneId;
		makeAutoObservable(this, { view: observableRef, asked: observableRef });
		if (linkTo) this.askWayBack(sceneId, linkTo);
		else this.goTo(sceneId);
	}

	get scene() {
		return this.#tour.sceneById.get(this.sceneId);
	}

	get exits() {
		const { hotspots } = this.#tour.contents;
		return hotspots.filter(({ sceneId }) => sceneId === this.sceneId);
	}

	/** The scene that awaits a way back. Undoing the way in ends the wait. */
	get origin() {
		const id = this.asked?.targetSceneId;
		const isOpen =
			this.linkBetween(id, this.sceneId) && !this.linkBetween(this.sceneId, id);
		return isOpen ? this.#tour.sceneById.get(id) : null;
	}

	linkBetween(from, to) {
		return this.#tour.contents.hotspots.find(
			({ sceneId, targetSceneId }) => sceneId === from && targetSceneId === to,
		);
	}

	/** What lies under the crosshair, in the image's frame. */
	aimedPoint() {
		return levelToImage(this.#aim, tiltOf(this.scene));
	}

	aimedYaw() {
		return this.#aim.yaw;
	}

	look(view) {
		this.#aim = view;
		this.#tour.goTo(this.sceneId, view.yaw);
	}

	goTo(sceneId, view) {
		const yaw = wrapYaw(this.#tour.sceneById.get(sceneId)?.initialYaw ?? 0);
		this.asked = null;
		this.sceneId = sceneId;
		this.view = view ?? { yaw, pitch: 0 };
		this.#aim = this.view;
	}

	/** Steps through a hotspot, and faces as a visitor would. */
	walk(hotspotId) {
		const { targetSceneId, arrivalYaw } = this.#tour.description.scenes
			.flatMap(scene => scene.hotspots)
			.find(({ id }) => id === hotspotId);
		this.goTo(targetSceneId, { yaw: arrivalYaw, pitch: 0 });
	}

	/** Shows the place that an undo or a redo has changed. */
	reveal(entries) {
		const { sceneById } = this.#tour;
		const { type, record } = entries.find(e => e.type !== 'tour') ?? {};
		const scene = sceneById.get(type === 'scene' ? record.id : record?.sceneId);
		if (!scene || scene.id === this.sceneId) return;
		const view = type === 'scene' ? null : imageToLevel(record, tiltOf(scene));
		this.goTo(scene.id, view);
	}

	targets(point = this.aimedPoint()) {
		return rankTargets(this.#tour.contents, {
			sceneId: this.sceneId,
			yaw: imageToLevel(point, tiltOf(this.scene)).yaw,
			sighted: this.#links.rankTargets(this.sceneId, point),
		});
	}

	/** Links `point` to a scene, then sees to the way back. */
	async link(point, target) {
		const { sceneId } = this;
		const returnView = this.#aim;
		if (!(await this.#add(sceneId, target.id, point))) return;
		if (this.linkBetween(target.id, sceneId)) return;

		const found = this.#links.wayBack(sceneId, target.id, point);
		if (!found) this.askWayBack(target.id, sceneId, returnView);
		else if (await this.#add(target.id, sceneId, found)) {
			announce(this.#tour, t('link.wayBackPlaced', { name: target.name }));
		}
	}

	/** Moves to a scene, facing the likeliest way back to `targetSceneId`. */
	askWayBack(sceneId, targetSceneId, returnView) {
		const { contents, sceneById } = this.#tour;
		const wayIn = this.linkBetween(targetSceneId, sceneId);
		const { yaw, pitch } = wayIn
			? imageToLevel(wayIn, tiltOf(sceneById.get(targetSceneId)))
			: { yaw: 0, pitch: 0 };
		// Other links may tell how the camera was turned; else assume it was not.
		const hotspots = contents.hotspots.filter(link => link !== wayIn);
		const known =
			wayIn && yawsOnMap({ ...contents, hotspots }, sceneId).get(targetSceneId);
		this.goTo(sceneId, { yaw: known ?? wrapYaw(yaw + 180), pitch });
		this.asked = { targetSceneId, returnView };
	}

	async confirmWayBack({ stay }) {
		const { asked } = this;
		const point = this.aimedPoint();
		if (!(await this.#add(this.sceneId, asked.targetSceneId, point))) return;
		if (stay) this.dropWayBack();
		else this.goTo(asked.targetSceneId, asked.returnView);
	}

	/** Leaves the doorway one-way, and returns to where it was linked from. */
	skipWayBack() {
		const { targetSceneId, returnView } = this.asked;
		if (returnView) this.goTo(targetSceneId, returnView);
		else this.dropWayBack();
	}

	dropWayBack() {
		this.asked = null;
	}

	async #add(sceneId, targetSceneId, { yaw, pitch }) {
		// A second tap while the first is being saved must not add a twin.
		if (this.#isSaving) return null;
		this.#isSaving = true;
		const hotspots = [{ sceneId, targetSceneId, yaw, pitch }];
		const saved = await attempt(this.#tour, addHotspots, { hotspots });
		this.#isSaving = false;
		return saved;
	}
}
