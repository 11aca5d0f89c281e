import { setImmediate as endOfTurn } from 'node:timers/promises';
import { graceEndFor, linksAreLive } from '@tours/core/plan';
import { RuleError } from '@tours/core/RuleError';
import { notFound } from '../http/errors.js';
import { createMemory } from './memory.js';

const SLUG = /^[0-9a-f]{24}$/;

/**
 * Says what a slug shows. The database is asked afresh for every request, so a
 * link stops at once on every server; only snapshots, which never change, are
 * cached. Requests that arrive together share the question.
 */
export class Links {
	#asking = new Map();
	#rememberSnapshot = createMemory(16e6, snapshot => snapshot.size);

	constructor({ db, now }) {
		this.db = db;
		this.now = now;
		// Compiled once, since building a query costs more than answering it.
		this.lookup = db
			.selectFrom('publications')
			.innerJoin('users', 'users.id', 'publications.ownerId')
			.select(['tourKey', 'brandedSlug', 'snapshotId', 'proExpiresAt', 'agent'])
			.where(row => row('slug', '=', '').or('brandedSlug', '=', ''))
			.compile();
	}

	async #readSnapshot(id) {
		const row = await this.db
			.selectFrom('snapshots')
			.select('body')
			.where('id', '=', id)
			.executeTakeFirst();
		if (!row) return undefined;
		const { tour, blobs } = JSON.parse(row.body);
		return {
			id,
			tour,
			blobOfCut: new Map(Object.entries(blobs)),
			sceneIds: new Set(tour.scenes.map(scene => scene.id)),
			size: row.body.length,
		};
	}

	async #ask(slug) {
		const { rows } = await this.db.executeQuery({
			...this.lookup,
			parameters: [slug, slug],
		});
		const [{ tourKey, brandedSlug, snapshotId, proExpiresAt, agent } = {}] =
			rows;
		if (!snapshotId) throw notFound('tour');
		const plan = { proExpiresAt, graceEndsAt: graceEndFor(proExpiresAt) };
		if (!linksAreLive(plan, this.now())) {
			throw new RuleError('suspended', 'This tour is suspended.');
		}
		const snapshot = await this.#rememberSnapshot(snapshotId, () =>
			this.#readSnapshot(snapshotId),
		);
		// An update went live between the two reads.
		if (!snapshot) return this.#ask(slug);
		return {
			tourKey,
			snapshot,
			agentJson: slug === brandedSlug ? agent : null,
		};
	}

	/** `{tourKey, snapshot, agentJson}`, or a `not_found` or `suspended` refusal. */
	open(slug) {
		if (!SLUG.test(slug)) return Promise.reject(notFound('tour'));
		if (!this.#asking.has(slug)) {
			const answer = endOfTurn().then(() => {
				this.#asking.delete(slug);
				return this.#ask(slug);
			});
			this.#asking.set(slug, answer);
		}
		return this.#asking.get(slug);
	}
}
