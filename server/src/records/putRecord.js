import { imageKeyOf, parseRecord } from '@tours/core/records';
import { RuleError } from '@tours/core/RuleError';
import { withAccount } from '../accounts/users.js';
import { notFound } from '../http/errors.js';
import { findImage, releaseImages } from '../images/imageRows.js';
import { withdrawUnder } from '../publishing/publications.js';
import { requireRoom, requireRoomInAccount } from './capacity.js';
import { settleWrite } from './latestWins.js';
import { placeRecord } from './placement.js';
import { findRow, keyOf, recordOf } from './rows.js';

const neverPublished = {
	publishState: 'unpublished',
	publicSlug: null,
	publishedAt: null,
	publishedFingerprint: null,
};

async function serverColumns({ tx, user }, type, record, standingRow) {
	if (type !== 'scene' && type !== 'floor') {
		const initial = JSON.stringify(type === 'tour' ? neverPublished : {});
		return {
			imageKey: null,
			serverFields: standingRow?.serverFields ?? initial,
		};
	}
	// A scene that names no hash keeps the image that was uploaded for it.
	const imageKey = imageKeyOf(type, {
		...record,
		remoteKey: standingRow?.imageKey,
	});
	const image = imageKey && (await findImage(tx, user.id, imageKey));
	return {
		imageKey,
		serverFields: JSON.stringify({ remoteKey: image?.key ?? null }),
	};
}

async function write(account, type, sent) {
	const { tx, user } = account;
	const key = keyOf(type, sent.id);
	const standingRow = await findRow(tx, key);
	if (standingRow && standingRow.ownerId !== user.id) throw notFound(type);

	const standing = standingRow && JSON.parse(standingRow.body);
	const record = await settleWrite(account, key, sent, standing);
	if (!record) return standingRow;

	const { parent, ...place } = await placeRecord(
		account,
		type,
		record,
		standingRow,
	);
	if (!record.deletedAt) {
		await requireRoom(account, { type, key, parent }, standingRow);
	}
	const row = {
		key,
		type,
		id: record.id,
		ownerId: user.id,
		revision: account.nextRevision(),
		body: JSON.stringify(record),
		deletedAt: record.deletedAt ?? null,
		...place,
		...(await serverColumns(account, type, record, standingRow)),
	};
	if (!standingRow) {
		requireRoomInAccount(account);
		await tx.insertInto('records').values(row).execute();
		return row;
	}

	await tx.updateTable('records').set(row).where('key', '=', key).execute();
	const isHidden = row.deletedAt || (type === 'tour' && parent.deletedAt);
	if (isHidden || row.imageKey !== standingRow.imageKey) {
		await releaseImages(account, standingRow);
	}
	if (!isHidden) return row;
	await withdrawUnder(account, row);
	return findRow(tx, key);
}

/** Stores a device's version if it is the latest; returns the one that stands. */
export async function putRecord(services, userId, { type, id }, body) {
	const sent = parseRecord(type, { id, ...body });
	if (sent.id !== id) {
		throw new RuleError(
			'invalid_record',
			'The id in the record is not the id in the address.',
		);
	}
	return withAccount(services, userId, async account =>
		recordOf(await write(account, type, sent)),
	);
}
