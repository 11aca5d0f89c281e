import { RuleError } from '@tours/core/RuleError';
import * as files from './files';
import { runImagingJob } from './imagingJobs';

const CHUNK_BYTES = 1 << 20;

async function* chunksOf(path, pieces, signal) {
	for (const { bytes, start, end } of pieces) {
		if (bytes) {
			yield Uint8Array.from(bytes);
			continue;
		}
		for (let position = start; position < end; position += CHUNK_BYTES) {
			signal?.throwIfAborted();
			const length = Math.min(CHUNK_BYTES, end - position);
			const chunk = await files.readBytes(path, { position, length });
			if (chunk.length !== length) {
				throw new RuleError(
					'file_changed',
					'A file changed while it was read.',
				);
			}
			yield chunk;
		}
	}
}

/** A stored file as it will leave the app: `{size, crc, chunks}`. */
export async function openOutgoing({ path, withoutLocation, signal }) {
	const { pieces, size, crc } = await runImagingJob(
		'planCopy',
		{ path, withoutLocation },
		{ signal },
	);
	return { size, crc, chunks: chunksOf(path, pieces, signal) };
}

/** Runs `fill(write)` and leaves either a whole file or none. */
export async function writeWhole(path, fill) {
	const writer = await files.openWriter(path);
	try {
		try {
			await fill(bytes => writer.write(bytes));
		} finally {
			await writer.close();
		}
	} catch (error) {
		await files.remove(path);
		throw error;
	}
}

export async function copyWithoutLocation({ from, to, signal }) {
	const { chunks } = await openOutgoing({
		path: from,
		withoutLocation: true,
		signal,
	});
	await writeWhole(to, async write => {
		for await (const chunk of chunks) await write(chunk);
	});
}
