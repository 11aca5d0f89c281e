import { isSrgbJpeg } from '@tours/core/media/colour';
import { encodingsOf, fitsByteCap, MEGABYTE } from '@tours/core/media/presets';
import { RuleError } from '@tours/core/RuleError';
import * as files from './files';
import { fileSource } from './fileSource';
import { runImagingJob } from './imagingJobs';
import { copyWithoutLocation } from './outgoingFile';
import { writeResized } from './pictures';
import { writeZip } from './zip';

const CONVERSION_QUALITY = 0.95;
// A generous size for a JPEG that is not made yet.
const BYTES_PER_PIXEL = 0.5;

/**
 * A phone's resizer keeps a wide-colour profile, which listing sites drop,
 * leaving dull colours. Imaging jobs read every picture as sRGB.
 */
async function writeInSrgb({ to, quality, ...resize }) {
	await writeResized({ ...resize, to, quality });
	if (await isSrgbJpeg(await fileSource(to))) return;
	const wide = files.scratchPath('jpg');
	try {
		await writeResized({ ...resize, to: wide, quality: 1 });
		await runImagingJob('whiteBackground', { from: wide, to, quality });
	} finally {
		await files.remove(wide);
	}
}

async function writeForPreset({ item, path }, to, preset) {
	for (const { width, height, quality } of encodingsOf(item, preset)) {
		const box = { maxWidth: width, maxHeight: height };
		await writeInSrgb({ from: path, to, ...box, quality });
		if (fitsByteCap(await files.sizeOf(to), preset)) return;
	}
	throw new RuleError('pack_over_cap', 'It cannot be made small enough.');
}

/** Writes one item into `folder` as it will be handed over; gives its name. */
async function writeItem(source, folder, { preset, keepLocation, signal }) {
	const { item, path: from } = source;
	const isUntouched = item.type === 'video' || (keepLocation && !preset);
	const name = `${source.name}.${isUntouched ? item.extension : 'jpg'}`;
	const to = `${folder}/${name}`;
	if (isUntouched) await files.copy(from, to);
	else if (preset) await writeForPreset(source, to, preset);
	else if (item.extension === 'jpg') {
		await copyWithoutLocation({ from, to, signal });
	} else await writeResized({ from, to, quality: CONVERSION_QUALITY });
	return name;
}

function expectedBytes(item, { preset, keepLocation, asZip }) {
	if (item.type === 'video') return item.bytes;
	const pixels = Math.min(
		item.width * item.height,
		preset ? preset.longSide * preset.shortSide : Infinity,
	);
	const isCopied = !preset && (keepLocation || item.extension === 'jpg');
	return (isCopied ? item.bytes : pixels * BYTES_PER_PIXEL) * (asZip ? 2 : 1);
}

async function requireSpace(sources, options) {
	const needed = sources.reduce(
		(sum, { item }) => sum + expectedBytes(item, options),
		0,
	);
	if (needed <= (await files.freeBytes())) return;
	throw new RuleError(
		'pack_no_space',
		`Sharing these needs about ${Math.ceil(needed / MEGABYTE)} MB of free space. Free some, or share fewer at a time.`,
	);
}

function captionsOf(written) {
	const text = written
		.filter(({ item }) => item.caption)
		.map(({ name, item }) => `${name}: ${item.caption}\r\n`)
		.join('');
	return text ? [{ name: 'captions.txt', text }] : [];
}

/**
 * Prepares `sources` (`{item, path, name}`) in `folder`, one at a time, and
 * gives the paths to share. Without a `preset` they go as originals.
 * Videos stay beside the ZIP, which they would only swell.
 */
export async function writePack({ sources, folder, onProgress, ...options }) {
	const { asZip, zipName, withCaptions, signal } = options;
	await requireSpace(sources, options);
	const itemsPart = asZip ? 0.8 : 1;
	const written = [];
	for (const source of sources) {
		signal?.throwIfAborted();
		const name = await writeItem(source, folder, options).catch(error => {
			const message = `${source.name} was not prepared. ${error.message}`;
			throw new RuleError('pack_item', message);
		});
		written.push({ item: source.item, name, path: `${folder}/${name}` });
		onProgress((written.length / sources.length) * itemsPart);
	}

	const photos = written.filter(({ item }) => item.type === 'photo');
	if (!asZip || photos.length === 0) return written.map(({ path }) => path);
	const zipPath = `${folder}/${zipName}.zip`;
	await writeZip({
		path: zipPath,
		entries: [
			...photos.map(({ name, path }) => ({ name, path })),
			...(withCaptions ? captionsOf(written) : []),
		],
		onProgress: part => onProgress(itemsPart + part * (1 - itemsPart)),
		signal,
	});
	for (const { path } of photos) await files.remove(path);
	const videos = written.filter(({ item }) => item.type === 'video');
	return [zipPath, ...videos.map(({ path }) => path)];
}
