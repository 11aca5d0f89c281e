import { RuleError } from '@tours/core/RuleError';
import { fitInside } from '@tours/imaging/pictureSize';
import {
	diskCopy,
	staticIndexHtml,
	staticTour,
} from '@tours/viewer/staticTour';
import * as files from './files';
import { runImagingJob } from './imagingJobs';
import { requireZipSize, writeZip } from './zip';

// Blurring holds every pixel in a phone's WebView, which bounds the size.
const BLURRED_BOX = { maxWidth: 8192, maxHeight: 4096 };
// A typical room at the quality that blurred scenes are encoded with.
const BLURRED_BYTES_PER_PIXEL = 0.25;
const BASE64_GROWTH = 4 / 3;
const PREPARING_SHARE = 0.7;

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

const withExportSize = scene =>
	scene.blurs.length > 0
		? { ...scene, ...fitInside(scene, BLURRED_BOX) }
		: scene;

/**
 * What the ZIP of a tour description will hold, and about how many `bytes`.
 * `images` is the SceneImageStore.
 */
export async function planTourZip(description, images) {
	const scenes = description.scenes.map(withExportSize);
	const tour = staticTour({ ...description, scenes });
	const original = async (key, owner) => {
		if (!images.has(key)) {
			throw new RuleError(
				'photo_missing',
				`The picture of ${owner.name} is not on this phone yet. Go online to restore it from your backup.`,
			);
		}
		const path = images.originalPath(key);
		return { path, bytes: await files.sizeOf(path) };
	};

	const photos = [];
	for (const [index, scene] of scenes.entries()) {
		const { blurs, width, height } = scene;
		const { path, bytes } = await original(scene.image, scene);
		const blurredBytes =
			blurs.length && width * height * BLURRED_BYTES_PER_PIXEL;
		photos.push({
			name: tour.scenes[index].image,
			path,
			bytes: Math.max(bytes, blurredBytes),
			blurring: blurs.length > 0 && { blurs, width, height },
		});
	}
	const plans = [];
	for (const [index, floor] of description.floors.entries()) {
		if (!floor.plan) continue;
		const name = tour.floors[index].plan.image;
		plans.push({ name, ...(await original(floor.plan.image, floor)) });
	}
	const texts = [
		{ name: 'index.html', text: staticIndexHtml(tour) },
		{ name: 'tour.json', text: JSON.stringify(tour, null, '\t') },
	];

	const bytes = sum([
		...texts.map(({ text }) => text.length),
		...photos.map(photo => photo.bytes * (1 + BASE64_GROWTH)),
		...plans.map(plan => plan.bytes),
	]);
	return { texts, photos, plans, bytes: Math.ceil(bytes) };
}

export async function requireRoomForZip({ bytes }) {
	requireZipSize(bytes);
	const free = await files.freeBytes();
	if (free >= 2 * bytes) return;
	const megabytes = (count, round) => `${round(count / 1e5) / 10} MB`;
	throw new RuleError(
		'zip_no_space',
		`Not enough free space. This ZIP of about ${megabytes(bytes, Math.ceil)} needs ${megabytes(2 * bytes, Math.ceil)} free, and the phone has ${megabytes(free, Math.floor)}.`,
	);
}

/** A scene's two entries: its JPEG, and the same as a script for `file://`. */
async function preparePhoto({ name, path, blurring }, folder, signal) {
	const from = blurring ? `${folder}/${name}` : path;
	if (blurring) {
		const input = { from: path, to: from, ...blurring };
		await runImagingJob('blurredCopy', input, { signal });
	}
	const { path: scriptName, before, after } = diskCopy(name);
	const to = `${folder}/${scriptName}`;
	await runImagingJob('photoScript', { from, to, before, after }, { signal });
	return [
		{ name, path: from, withoutLocation: true },
		{ name: scriptName, path: to },
	];
}

/** Writes a planned ZIP to `path`, a scene at a time. Returns `{size}`. */
export async function writeTourZip({ plan, path, onProgress, signal }) {
	const folder = files.scratchPath('export');
	const entries = [
		...plan.texts,
		...plan.plans.map(({ name, path }) => ({
			name,
			path,
			withoutLocation: true,
		})),
	];
	try {
		for (const [index, photo] of plan.photos.entries()) {
			entries.push(...(await preparePhoto(photo, folder, signal)));
			onProgress((PREPARING_SHARE * (index + 1)) / plan.photos.length);
		}
		return await writeZip({
			path,
			entries,
			signal,
			onProgress: done =>
				onProgress(PREPARING_SHARE + (1 - PREPARING_SHARE) * done),
		});
	} finally {
		await files.remove(folder);
	}
}
