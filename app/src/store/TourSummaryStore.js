import { makeAutoObservable, observableRef } from 'mobx';

/** What a list shows of one tour, read when its card first appears. */
export class TourSummaryStore {
	sceneCount = null;
	startScene = null;
	#database;
	#tourId;

	constructor({ database, records }, tourId) {
		this.#database = database;
		this.#tourId = tourId;
		makeAutoObservable(this, { startScene: observableRef });
		this.dispose = records.subscribe(entries => {
			const isAffected = entries.some(({ record }) =>
				[record.id, record.tourId].includes(tourId),
			);
			if (isAffected) this.#load();
		});
		this.#load();
	}

	show(row) {
		this.sceneCount = row?.scenes ?? 0;
		this.startScene = row ? JSON.parse(row.body) : null;
	}

	#load() {
		this.#database
			.first(
				`SELECT scene.body, count(*) OVER () AS scenes FROM records AS scene
				JOIN records AS tour ON tour.type = 'tour' AND tour.id = scene.parent_id
				LEFT JOIN records AS floor ON floor.id = scene.body ->> 'floorId'
				WHERE scene.parent_id = ? AND scene.type = 'scene' AND NOT scene.is_deleted
				ORDER BY scene.id IS tour.body ->> 'startSceneId' DESC,
					floor.body ->> 'order', scene.body ->> 'order' LIMIT 1`,
				[this.#tourId],
			)
			// The card only goes without its picture and count.
			.then(
				row => this.show(row),
				() => {},
			);
	}
}
