import { requireRoomForTour } from '@tours/core/plan';
import i18next from 'i18next';
import { makeAutoObservable } from 'mobx';
import { v4 as uuid } from 'uuid';
import { PropertyStore } from './PropertyStore';
import { RecordIndex } from './RecordIndex';

const NONE = [];

const oldestFirst = (a, b) =>
	(a.createdAt ?? a.updatedAt) < (b.createdAt ?? b.updatedAt) ? -1 : 1;

/** The account's tours, without their contents. */
export class TourListStore {
	#workspace;
	#index;

	constructor(workspace) {
		this.#workspace = workspace;
		this.#index = workspace.store(RecordIndex, 'tour');
		makeAutoObservable(this, { get: false, ofProperty: false });
	}

	get all() {
		const properties = this.#workspace.store(PropertyStore);
		return this.#index.live.filter(tour => properties.get(tour.propertyId));
	}

	get byProperty() {
		const groups = new Map();
		for (const tour of this.#index.live) {
			groups.set(tour.propertyId, [
				...(groups.get(tour.propertyId) ?? []),
				tour,
			]);
		}
		return groups;
	}

	/** Null for a tour that is deleted, under a deleted property, or unknown. */
	get(id) {
		const tour = this.#index.byId.get(id);
		if (!tour || tour.deletedAt) return null;
		const properties = this.#workspace.store(PropertyStore);
		return properties.get(tour.propertyId) ? tour : null;
	}

	ofProperty(propertyId) {
		return [...(this.byProperty.get(propertyId) ?? NONE)].sort(oldestFirst);
	}

	/** Throws `tour_limit` where the plan allows no further tour. */
	requireRoom() {
		const { session, records } = this.#workspace;
		requireRoomForTour(session.user, this.all.length, records.now());
	}

	async create(propertyId) {
		this.requireRoom();
		const count = this.ofProperty(propertyId).length + 1;
		// The title is public, so it must not repeat the property's address.
		const title = i18next.t('properties:defaultTourTitle', { count });
		const tour = { id: uuid(), propertyId, title };
		const name = i18next.t('properties:defaultFloorName');
		await this.#workspace.records.save([
			{ type: 'tour', record: tour },
			{
				type: 'floor',
				record: { id: uuid(), tourId: tour.id, name, order: 0 },
			},
		]);
		return tour.id;
	}
}
