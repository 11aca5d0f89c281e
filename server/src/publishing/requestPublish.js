import { randomBytes, randomUUID } from 'node:crypto';
import { tourContents } from '@tours/core/contents';
import { tourFingerprint } from '@tours/core/fingerprint';
import { requirePro } from '@tours/core/plan';
import { RuleError } from '@tours/core/RuleError';
import { describeTour, requireScenes } from '@tours/core/tourJson';
import { notFound } from '../http/errors.js';
import { findRow, recordOf } from '../records/rows.js';
import { iso } from '../time.js';
import {
	clearForTour,
	findPublication,
	rowsOfTour,
	setPublishFields,
	updatePublication,
} from './publications.js';

// 96 random bits, in characters that no listing form mangles.
const newSlug = () => randomBytes(12).toString('hex');

async function readTour(tx, tourRow) {
	const property = recordOf(await findRow(tx, tourRow.parentKey));
	if (tourRow.deletedAt || property.deletedAt) throw notFound('tour');
	const rows = await rowsOfTour(tx, 'records', tourRow.key)
		.selectAll()
		.execute();
	const entries = rows.map(row => ({ type: row.type, record: recordOf(row) }));
	return { property, contents: tourContents(recordOf(tourRow), entries) };
}

function requireImages({ scenes, floors }) {
	const planned = floors.filter(floor => floor.planHash);
	const missing = [...scenes, ...planned].filter(owner => !owner.remoteKey);
	if (missing.length === 0) return;
	const more = missing.length > 1 ? ` and ${missing.length - 1} more` : '';
	throw new RuleError(
		'images_missing',
		`The backup does not yet hold the image of "${missing[0].name}"${more}.`,
		{ ids: missing.map(owner => owner.id) },
	);
}

async function ensurePublication({ tx, user }, tourKey) {
	await tx
		.insertInto('publications')
		.values({
			tourKey,
			ownerId: user.id,
			slug: newSlug(),
			brandedSlug: newSlug(),
		})
		.onConflict(conflict => conflict.column('tourKey').doNothing())
		.execute();
	const publication = await findPublication(tx, tourKey);
	if (!publication.takenDownAt) return publication;
	throw new RuleError(
		'taken_down',
		'The operator of this server has taken this tour down.',
	);
}

/** Freezes the tour as it stands now, and queues the job that puts it live. */
export async function requestPublish(account, tourRow, expectedFingerprint) {
	const { tx, user, nowMs } = account;
	const tourKey = tourRow.key;
	const { property, contents } = await readTour(tx, tourRow);
	requirePro(user, nowMs);
	const fingerprint = tourFingerprint(contents, property);
	if (expectedFingerprint && expectedFingerprint !== fingerprint) {
		throw new RuleError(
			'fingerprint_mismatch',
			'The backup of this tour differs from what you see. Let it sync, then publish again.',
		);
	}
	requireScenes(contents);
	requireImages(contents);
	const { slug } = await ensurePublication(account, tourKey);

	const underWay = await rowsOfTour(tx, 'publishJobs', tourKey)
		.select('fingerprint')
		.executeTakeFirst();
	if (underWay?.fingerprint === fingerprint) return;
	await clearForTour(tx, 'publishJobs', tourKey);
	await tx
		.insertInto('publishJobs')
		.values({
			id: randomUUID(),
			tourKey,
			ownerId: user.id,
			fingerprint,
			description: JSON.stringify(describeTour(contents, property)),
			progress: 0,
			claims: 0,
			failures: 0,
			availableAt: iso(nowMs),
		})
		.execute();
	await updatePublication(tx, tourKey, { error: null });
	await setPublishFields(account, tourKey, {
		publishState: 'publishing',
		publicSlug: slug,
	});
}
