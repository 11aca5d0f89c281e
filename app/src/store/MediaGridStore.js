import {
	distinctRooms,
	roomKey,
	roomsWithoutPhoto,
} from '@tours/core/media/items';
import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { MediaStore } from './MediaStore';
import { TourListStore } from './TourListStore';
import { TourStore } from './TourStore';

const NONE = [];
const ALL = { key: 'all', accepts: () => true };

const kindFilters = [
	{ key: 'photos', accepts: item => item.type === 'photo' },
	{ key: 'videos', accepts: item => item.type === 'video' },
	{ key: 'unshared', accepts: item => !item.sharedAt },
	{ key: 'untagged', accepts: item => !item.room },
];

/** How one property's media is being looked at: its rooms, filter and selection. */
export class MediaGridStore {
	filterKey = ALL.key;
	isSelecting = false;
	selectedIds = new Set();
	loadError = null;

	#workspace;
	#media;

	constructor(workspace, propertyId) {
		this.#workspace = workspace;
		this.#media = workspace.store(MediaStore);
		this.propertyId = propertyId;
		makeAutoObservable(this, { loadError: observableRef });
		this.load();
	}

	async load() {
		const loadError = await this.#media.load(this.propertyId).then(
			() => null,
			error => error,
		);
		runInAction(() => Object.assign(this, { loadError }));
	}

	get isLoaded() {
		return this.#media.itemsOf(this.propertyId) !== null;
	}

	get items() {
		return this.#media.itemsOf(this.propertyId) ?? NONE;
	}

	get summary() {
		return this.#media.summaries.get(this.propertyId);
	}

	get coverId() {
		return this.summary?.coverId;
	}

	/** The names that the user gave to scenes; "Scene 3" names no room. */
	get sceneNames() {
		const tours = this.#workspace.store(TourListStore);
		return tours.ofProperty(this.propertyId).flatMap(({ id }) => {
			const { contents, findings } = this.#workspace.store(TourStore, id);
			const unnamed = new Set(
				findings.filter(f => f.kind === 'default_name').map(f => f.sceneId),
			);
			return (contents?.scenes ?? NONE)
				.filter(scene => !unnamed.has(scene.id))
				.map(scene => scene.name);
		});
	}

	get taggedRooms() {
		return distinctRooms(this.items.map(item => item.room));
	}

	get rooms() {
		return distinctRooms([...this.sceneNames, ...this.taggedRooms]);
	}

	get missingRooms() {
		return roomsWithoutPhoto(this.sceneNames, this.items);
	}

	/** Only filters that would show something, and hide something. */
	get filters() {
		const roomFilters = this.taggedRooms.map(room => ({
			key: `room:${roomKey(room)}`,
			room,
			accepts: item => item.room && roomKey(item.room) === roomKey(room),
		}));
		const narrows = ({ key, accepts }) =>
			this.items.some(accepts) &&
			(key === this.filterKey || !this.items.every(accepts));
		return [ALL, ...[...kindFilters, ...roomFilters].filter(narrows)];
	}

	get filter() {
		return this.filters.find(({ key }) => key === this.filterKey) ?? ALL;
	}

	get shown() {
		return this.items.filter(this.filter.accepts);
	}

	/** In the grid's order. What a filter hides is never acted on. */
	get selected() {
		return this.shown.filter(({ id }) => this.selectedIds.has(id));
	}

	setFilter(key) {
		this.filterKey = key;
	}

	startSelecting() {
		this.isSelecting = true;
	}

	toggle(id) {
		this.isSelecting = true;
		if (!this.selectedIds.delete(id)) this.selectedIds.add(id);
	}

	select(items) {
		this.selectedIds.replace(items.map(({ id }) => id));
	}

	stopSelecting() {
		this.isSelecting = false;
		this.selectedIds.clear();
	}

	reset() {
		this.stopSelecting();
		this.filterKey = ALL.key;
	}
}
