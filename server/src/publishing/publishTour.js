import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { RuleError } from '@tours/core/RuleError';
import pMap from 'p-map';
import { expectBlob, keepBlob, newBlobName } from '../blobs/litter.js';
import { requireDiskSpace, withScratch } from '../blobs/scratch.js';
import { describeError } from '../http/errors.js';
import { findImage } from '../images/imageRows.js';
import { planPublication } from '../pictures/plan.js';
import { cutPictures } from '../pictures/pool.js';
import { iso } from '../time.js';
import {
	clearForTour,
	dropCuts,
	liveStateFor,
	rowsOfTour,
	setPublishFields,
	updatePublication,
} from './publications.js';

// One image is stored while the next is cut.
const IMAGES_AT_ONCE = 2;

async function storedCuts(db, tourKey) {
	const rows = await rowsOfTour(db, 'cuts', tourKey).selectAll().execute();
	return new Map(rows.map(({ cutId, blob }) => [cutId, blob]));
}

/** Runs the cutter, and blames a failure on the image by its user's name for it. */
async function cutOrExplain({ log, settings }, name, task) {
	try {
		await cutPictures({ ...task, niceness: settings.cutNiceness });
	} catch (err) {
		if (task.signal.aborted || describeError(err).status !== 500) throw err;
		log.warn({ err }, 'an image could not be cut');
		throw new RuleError(
			'cut_failed',
			`The image of "${name}" could not be prepared. If trying again fails too, replace it.`,
		);
	}
}

async function storeCut(services, { blob, folder }) {
	const names = await fs.readdir(folder);
	await expectBlob(services, blob);
	await services.blobs.takeIn(
		Object.fromEntries(
			names.map(name => [`${blob}/${name}`, path.join(folder, name)]),
		),
	);
}

async function cutImage(services, claim, { key, name, cuts }) {
	const { ownerId, tourKey } = claim.job;
	claim.signal.throwIfAborted();
	await requireDiskSpace(services);
	const image = await findImage(services.db, ownerId, key);
	await withScratch(services, async scratch => {
		const file = path.join(scratch, 'image.jpg');
		await pipeline(
			await services.blobs.stream(image.blob),
			createWriteStream(file),
		);
		const placed = cuts.map(cut => ({
			...cut,
			folder: path.join(scratch, cut.id),
			blob: newBlobName('cuts'),
		}));
		await cutOrExplain(services, name, {
			file,
			cuts: placed,
			signal: claim.signal,
		});
		claim.signal.throwIfAborted();
		for (const cut of placed) await storeCut(services, cut);
		await claim.commit(async ({ tx }) => {
			for (const { id: cutId, blob } of placed) {
				await tx.insertInto('cuts').values({ blob, tourKey, cutId }).execute();
				await keepBlob(tx, blob);
			}
		});
	});
}

/** The images that have cuts still to make, as `{key, name, cuts}`. */
function imagesToCut({ scenes, floors }, missingCuts) {
	const images = new Map(
		[
			...scenes.map(({ image, name }) => [image, name]),
			...floors.map(({ plan, name }) => [plan?.image, name]),
		].map(([key, name]) => [key, { key, name, cuts: [] }]),
	);
	for (const cut of missingCuts) images.get(cut.image).cuts.push(cut);
	return [...images.values()].filter(({ cuts }) => cuts.length > 0);
}

/** Swaps the page and all its pictures in one commit. */
async function goLive(account, { tourKey, fingerprint }, { tour, cuts }) {
	const { tx, user, nowMs } = account;
	const stored = await storedCuts(tx, tourKey);
	const blobs = Object.fromEntries(cuts.map(({ id }) => [id, stored.get(id)]));
	const id = randomUUID();
	await dropCuts(account, tourKey, new Set(Object.values(blobs)));
	await clearForTour(tx, 'publishJobs', tourKey);
	await clearForTour(tx, 'snapshots', tourKey);
	await tx
		.insertInto('snapshots')
		.values({ id, tourKey, body: JSON.stringify({ tour, blobs }) })
		.execute();
	await updatePublication(tx, tourKey, { snapshotId: id });
	await setPublishFields(account, tourKey, {
		publishState: liveStateFor(user, nowMs),
		publishedAt: iso(nowMs),
		publishedFingerprint: fingerprint,
	});
	// The grace may have ended since the owner last called.
	await account.update({ announcedLiveState: null });
}

/** Each image is committed as it is cut, so a job resumes where it stopped. */
export async function publishTour(services, claim) {
	const description = JSON.parse(claim.job.description);
	const plan = planPublication(description);
	const stored = await storedCuts(services.db, claim.job.tourKey);
	const images = imagesToCut(
		description,
		plan.cuts.filter(({ id }) => !stored.has(id)),
	);

	// Going live is the last step.
	const step = (1 - claim.progress) / (images.length + 1);
	let failure;
	async function advance(image) {
		if (failure) return;
		await cutImage(services, claim, image).catch(error => (failure ??= error));
		if (!failure) claim.progress += step;
	}
	await pMap(images, advance, { concurrency: IMAGES_AT_ONCE });
	if (failure) throw failure;
	await claim.commit(account => goLive(account, claim.job, plan));
}
