import { tourContents } from '../contents.js';
import { entriesFor, reversed, stepOf } from './history.js';

const REMEMBERED_STEPS = 200;

const keyOf = (type, id) => `${type}/${id}`;

/**
 * A tour's records and the history of this device's edits to them.
 * `save(entries, extra)` must store the entries and pass the stored versions
 * to `receive`. A failed save leaves the history as it was.
 */
export class Draft {
	done = [];
	undone = [];
	/** The step of the latest edit, or null if that changed nothing. */
	lastStep = null;
	entries = new Map();
	contents = null;

	constructor(tourId, save) {
		this.tourId = tourId;
		this.save = save;
	}

	stored = (type, id) => this.entries.get(keyOf(type, id))?.record;

	/** Takes in records, whether saved here or pulled from another device. */
	receive(entries) {
		for (const entry of entries) {
			this.entries.set(keyOf(entry.type, entry.record.id), entry);
		}
		const tour = this.stored('tour', this.tourId);
		if (tour) this.contents = tourContents(tour, [...this.entries.values()]);
	}

	async apply(edit, args, extra) {
		const entries = edit(this.contents, args);
		const step = stepOf(entries, this.stored);
		if (step.length > 0 || extra) await this.save(entries, extra);
		this.lastStep = step.length > 0 ? step : null;
		if (step.length > 0) {
			this.done = [...this.done, step].slice(-REMEMBERED_STEPS);
			this.undone = [];
		}
		return entries;
	}

	/** Undoes the latest step, or the given one. Returns what it saved. */
	async undo(step = this.done.at(-1)) {
		if (!this.done.includes(step)) return [];
		const entries = await this.take(reversed(step));
		this.done = this.done.filter(other => other !== step);
		this.undone = [...this.undone, step];
		return entries;
	}

	async redo() {
		const step = this.undone.at(-1);
		if (!step) return [];
		const entries = await this.take(step);
		this.undone = this.undone.slice(0, -1);
		this.done = [...this.done, step];
		return entries;
	}

	async take(step) {
		const entries = entriesFor(step, this.stored);
		if (entries.length > 0) await this.save(entries);
		return entries;
	}
}
