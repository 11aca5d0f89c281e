/**
 * Adds up visits in memory and writes them in one go, so that a crowd costs no
 * disk flush each. A crash loses the counts of its last moments.
 */
export class ViewCounter {
	#pending = new Map();
	#flushing = Promise.resolve();

	constructor(services) {
		this.services = services;
	}

	/** Counts a look at a room, or with no `sceneId` a visit to the tour. */
	add(tourKey, sceneId = null) {
		const id = `${tourKey}/${sceneId ?? ''}`;
		const count = (this.#pending.get(id)?.count ?? 0) + 1;
		this.#pending.set(id, { id, tourKey, sceneId, count });
	}

	async #write() {
		if (this.#pending.size === 0) return;
		// In one order everywhere, so that two servers cannot deadlock.
		const rows = [...this.#pending.keys()]
			.sort()
			.map(id => this.#pending.get(id));
		this.#pending.clear();
		await this.services.db.transaction().execute(async tx => {
			for (const { id, tourKey, sceneId, count } of rows) {
				// Selected from the tour's row, which may have gone with its account.
				const row = tx
					.selectFrom('publications')
					.select(({ val, cast }) => [
						val(id).as('id'),
						'tourKey',
						val(sceneId).as('sceneId'),
						cast(val(count), 'bigint').as('count'),
					])
					.where('tourKey', '=', tourKey);
				await tx
					.insertInto('viewCounts')
					.columns(['id', 'tourKey', 'sceneId', 'count'])
					.expression(row)
					.onConflict(conflict =>
						conflict.column('id').doUpdateSet(old => ({
							count: old('viewCounts.count', '+', count),
						})),
					)
					.execute();
			}
		});
	}

	flush() {
		this.#flushing = this.#flushing
			.then(() => this.#write())
			.catch(err => this.services.log.warn({ err }, 'visits were not counted'));
		return this.#flushing;
	}
}
