import { RuleError } from '@tours/core/RuleError';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import * as files from './files';
import { openOutgoing, writeWhole } from './outgoingFile';

// fflate writes no ZIP64 records, so sizes and counts must fit the old fields.
const MAX_ENTRIES = 0xffff;
const MAX_CONTENT_BYTES = 4_000_000_000;

const DEFLATE = 8;
const BLOCK_BYTES = 0xffff;
const BLOCK_HEADER_BYTES = 5;
const LAST_BLOCK = Uint8Array.of(1, 0, 0, 0xff, 0xff);

/**
 * Wraps bytes as uncompressed deflate blocks. A streamed "stored" entry would
 * be simpler, but Java's ZipInputStream refuses one.
 */
function asDeflateBlocks(chunk) {
	const blocks = Math.ceil(chunk.length / BLOCK_BYTES);
	const wrapped = new Uint8Array(chunk.length + blocks * BLOCK_HEADER_BYTES);
	const view = new DataView(wrapped.buffer);
	for (let index = 0; index < blocks; index++) {
		const block = chunk.subarray(
			index * BLOCK_BYTES,
			(index + 1) * BLOCK_BYTES,
		);
		const at = index * (BLOCK_BYTES + BLOCK_HEADER_BYTES);
		view.setUint16(at + 1, block.length, true);
		view.setUint16(at + 3, ~block.length, true);
		wrapped.set(block, at + BLOCK_HEADER_BYTES);
	}
	return wrapped;
}

export function requireZipSize(bytes, entryCount = 0) {
	if (bytes > MAX_CONTENT_BYTES) {
		const gigabytes = Math.ceil(bytes / 1e8) / 10;
		throw new RuleError(
			'zip_too_large',
			`This ZIP would be ${gigabytes} GB; one ZIP holds at most 4 GB.`,
		);
	}
	if (entryCount > MAX_ENTRIES) {
		throw new RuleError('zip_too_many', 'One ZIP holds at most 65,535 files.');
	}
}

async function contentBytes(entries) {
	let total = 0;
	for (const { path, text } of entries) {
		total += path ? await files.sizeOf(path) : text.length;
	}
	requireZipSize(total, entries.length);
	return total;
}

/**
 * Streams entries into a ZIP at `path`, a megabyte at a time. An entry is
 * `{name, text}` or `{name, path, withoutLocation?}`. Returns `{size}`.
 */
export async function writeZip({ path, entries, onProgress, signal }) {
	const total = await contentBytes(entries);
	let size = 0;
	let copied = 0;

	await writeWhole(path, async write => {
		const pending = [];
		const zip = new Zip((error, bytes) => {
			if (error) throw error;
			pending.push(bytes);
		});
		const flush = async () => {
			for (const bytes of pending.splice(0)) {
				size += bytes.length;
				await write(bytes);
			}
		};

		for (const { name, text, ...source } of entries) {
			signal?.throwIfAborted();
			if (!source.path) {
				const entry = new ZipDeflate(name);
				zip.add(entry);
				entry.push(strToU8(text), true);
				copied += text.length;
				await flush();
				continue;
			}
			const { chunks, ...sums } = await openOutgoing({ ...source, signal });
			const entry = { filename: name, compression: DEFLATE, ...sums };
			zip.add(entry);
			for await (const chunk of chunks) {
				entry.ondata(null, asDeflateBlocks(chunk), false);
				await flush();
				copied += chunk.length;
				onProgress?.(Math.min(1, copied / total));
			}
			entry.ondata(null, LAST_BLOCK, true);
		}
		zip.end();
		await flush();
	});
	onProgress?.(1);
	return { size };
}
