import { limits } from '@tours/core/limits';
import { requireRoomForTour } from '@tours/core/plan';
import { RuleError } from '@tours/core/RuleError';
import { countOf, keyOf, visibleTours } from './rows.js';

// Far beyond any real use; deleted records count, since they are kept.
const RECORDS_PER_ACCOUNT = 1_000_000;

const mostPerParent = {
	floor: limits.floorsPerTour,
	scene: limits.scenesPerTour,
	hotspot: limits.hotspotsPerScene,
	blur: limits.blursPerScene,
	label: limits.labelsPerScene,
	dismissal: limits.scenesPerTour,
};

const liveChildren = (tx, parentKey, type) =>
	tx
		.selectFrom('records as child')
		.where('child.parentKey', '=', parentKey)
		.where('child.type', '=', type)
		.where('child.deletedAt', 'is', null);

async function requireRoomForTours({ tx, user, nowMs }, added, exceptKey) {
	if (added === 0) return;
	const others = await countOf(
		visibleTours(tx, user.id).where('tour.key', '!=', exceptKey),
	);
	requireRoomForTour(user, others + added - 1, nowMs);
}

async function requireRoomUnder(tx, parent, type) {
	const most = mostPerParent[type];
	const siblings = liveChildren(tx, parent.key, type);
	if ((await countOf(siblings)) < most) return;

	// A hotspot to a deleted scene is hidden, and takes no room.
	const shown = await siblings.select('body').execute();
	const targetKeys = shown
		.map(({ body }) => JSON.parse(body).targetSceneId)
		.map(id => id && keyOf('scene', id));
	const deleted = await tx
		.selectFrom('records')
		.select('key')
		.where('parentKey', '=', parent.tourKey)
		.where('deletedAt', 'is not', null)
		.execute();
	const deletedKeys = new Set(deleted.map(({ key }) => key));
	if (targetKeys.filter(key => !deletedKeys.has(key)).length < most) return;
	throw new RuleError(
		`${type}_limit`,
		`A ${parent.type} holds at most ${most} ${type}s.`,
		{ most },
	);
}

/** Refuses a new, revived or moved record that would pass a limit. */
export async function requireRoom(account, { type, key, parent }, standingRow) {
	const { tx, user } = account;
	const wasLive = standingRow && !standingRow.deletedAt;
	if (wasLive && standingRow.parentKey === (parent?.key ?? null)) return;

	if (type === 'property') {
		// Reviving a property brings its tours back.
		const tours = await countOf(liveChildren(tx, key, 'tour'));
		await requireRoomForTours(account, tours, key);
	} else if (type === 'tour') {
		const wasVisible = await countOf(
			visibleTours(tx, user.id).where('tour.key', '=', key),
		);
		await requireRoomForTours(
			account,
			wasVisible || parent.deletedAt ? 0 : 1,
			key,
		);
	} else {
		await requireRoomUnder(tx, parent, type);
	}
}

export function requireRoomInAccount(account) {
	if (account.countNewRecord() <= RECORDS_PER_ACCOUNT) return;
	throw new RuleError(
		'quota_exceeded',
		`An account holds at most ${RECORDS_PER_ACCOUNT} records.`,
	);
}
