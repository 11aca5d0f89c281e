import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { requireBytesWithinLimit } from '@tours/core/imageInspection';
import { RuleError } from '@tours/core/RuleError';
import { withAccount } from '../accounts/users.js';
import { expectBlob, keepBlob, newBlobName } from '../blobs/litter.js';
import { withScratch } from '../blobs/scratch.js';
import { requireOwnRow, setServerFields } from '../records/rows.js';
import { iso } from '../time.js';
import { checkImage } from './checkImage.js';
import { announceImage, findImage, releaseImages } from './imageRows.js';

const megabytes = bytes => Math.ceil(bytes / 1e6);

async function requireQuota(db, ownerId, bytes, { quotaBytes }) {
	const { used } = await db
		.selectFrom('images')
		.select(({ fn }) => fn.sum('bytes').as('used'))
		.where('ownerId', '=', ownerId)
		.executeTakeFirstOrThrow();
	if (used + bytes <= quotaBytes) return;
	throw new RuleError(
		'quota_exceeded',
		`This account's backup holds ${megabytes(used)} of its ${megabytes(quotaBytes)} MB, and this image needs ${megabytes(bytes)} MB more.`,
	);
}

function requireMatch(row, key) {
	const { imageHash, planHash } = JSON.parse(row.body);
	if (key === (row.type === 'floor' ? planHash : (imageHash ?? key))) return;
	throw new RuleError(
		'image_mismatch',
		`These bytes are not the image that the ${row.type} names. Send its record first.`,
	);
}

async function saveStream(stream, file) {
	const hash = createHash('sha256');
	let bytes = 0;
	async function* measured() {
		// The request must outlive a refusal, or the client could not be told.
		for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
			requireBytesWithinLimit((bytes += chunk.length));
			hash.update(chunk);
			yield chunk;
		}
	}
	await pipeline(measured, createWriteStream(file)).finally(() =>
		stream.resume(),
	);
	return { key: hash.digest('hex'), bytes };
}

async function attach(account, settings, { type, id }, upload) {
	const { tx, user, nowMs } = account;
	const { key, bytes, blob } = upload;
	const row = await requireOwnRow(tx, user.id, type, id);
	requireMatch(row, key);
	if (!(await findImage(tx, user.id, key))) {
		if (!blob) throw new RuleError('unavailable', 'Send the image again.');
		await requireQuota(tx, user.id, bytes, settings);
		await tx
			.insertInto('images')
			// Released from the start, since its scene may be deleted already.
			.values({ blob, ownerId: user.id, key, bytes, releasedAt: iso(nowMs) })
			.execute();
		await keepBlob(tx, blob);
	}
	if (row.imageKey !== key) {
		await releaseImages(account, row);
		await setServerFields(account, row, { remoteKey: key }, { imageKey: key });
	}
	await announceImage(account, key, key);
}

/** Stores a scene's photo or a floor's plan, and returns its key. */
export async function receiveImage(services, userId, target, stream) {
	const { db, blobs, settings } = services;
	const row = await requireOwnRow(db, userId, target.type, target.id);
	requireBytesWithinLimit(target.declaredBytes);

	return withScratch(services, async folder => {
		const file = path.join(folder, 'upload');
		const upload = await saveStream(stream, file);
		await checkImage(target.type, file, upload.bytes);
		requireMatch(row, upload.key);
		if (!(await findImage(db, userId, upload.key))) {
			await requireQuota(db, userId, upload.bytes, settings);
			upload.blob = newBlobName('images');
			await expectBlob(services, upload.blob);
			await blobs.takeIn({ [upload.blob]: file });
		}
		await withAccount(services, userId, account =>
			attach(account, settings, target, upload),
		);
		return upload.key;
	});
}
