const EXIF_POINTER = 0x8769;
const INTEROP_POINTER = 0xa005;

// What may leave, by directory. Everything else (GPS, serial numbers, maker
// notes, comments, the thumbnail) is gone because it is never copied.
const INTEROP = { tags: [0x0001] }; // "R03" means Adobe RGB without a profile
const EXIF = {
	tags: [0x9003, 0xa001, 0xa500], // time taken, colour space, gamma
	child: { pointer: INTEROP_POINTER, ...INTEROP },
};
const ROOT = {
	// Orientation, white point, primaries, copyright.
	tags: [0x0112, 0x013e, 0x013f, 0x8298],
	child: { pointer: EXIF_POINTER, ...EXIF },
};

const LONG = 4;
const UNIT_BYTES = { 1: 1, 2: 1, 3: 2, 4: 4, 5: 8, 7: 1 };
const ENTRY_BYTES = 12;
const MAX_VALUE_BYTES = 1024;
const TIFF_HEADER_BYTES = 8;

const viewOf = bytes =>
	new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** The allowed entries at `offset`, then those of its child, and so on. */
function readDirectories(tiff, little, offset, rule) {
	if (offset + 2 > tiff.length) return [];
	const view = viewOf(tiff);
	const entries = new Map();
	let below = [];
	const last = Math.min(
		offset + 2 + view.getUint16(offset, little) * ENTRY_BYTES,
		tiff.length,
	);
	for (let at = offset + 2; at + ENTRY_BYTES <= last; at += ENTRY_BYTES) {
		const tag = view.getUint16(at, little);
		const type = view.getUint16(at + 2, little);
		const count = view.getUint32(at + 4, little);
		const target = view.getUint32(at + 8, little);
		if (tag === rule.child?.pointer && below.length === 0) {
			below = readDirectories(tiff, little, target, rule.child);
			if (below.length > 0) entries.set(tag, { tag, type: LONG, count: 1 });
		} else if (rule.tags.includes(tag)) {
			const length = UNIT_BYTES[type] * count;
			const start = length > 4 ? target : at + 8;
			if (length <= MAX_VALUE_BYTES && start + length <= tiff.length) {
				const value = tiff.subarray(start, start + length);
				entries.set(tag, { tag, type, count, value });
			}
		}
	}
	if (entries.size === 0) return [];
	return [[...entries.values()].sort((a, b) => a.tag - b.tag), ...below];
}

const tableBytes = entries => 2 + entries.length * ENTRY_BYTES + 4;
const spilledBytes = ({ value }) =>
	value?.length > 4 ? value.length + (value.length % 2) : 0;
const directoryBytes = entries =>
	entries.reduce(
		(sum, entry) => sum + spilledBytes(entry),
		tableBytes(entries),
	);

/** Rebuilds a TIFF block from the allowed tags; null when none is there. */
export function cleanExif(tiff) {
	if (tiff.length < TIFF_HEADER_BYTES) return null;
	const little = tiff[0] === 0x49;
	const first = viewOf(tiff).getUint32(4, little);
	const directories = readDirectories(tiff, little, first, ROOT);
	if (directories.length === 0) return null;

	const clean = new Uint8Array(
		directories.reduce(
			(sum, entries) => sum + directoryBytes(entries),
			TIFF_HEADER_BYTES,
		),
	);
	const view = viewOf(clean);
	clean.set(tiff.subarray(0, 4));
	view.setUint32(4, TIFF_HEADER_BYTES, little);
	let start = TIFF_HEADER_BYTES;
	for (const entries of directories) {
		const next = start + directoryBytes(entries);
		let spill = start + tableBytes(entries);
		view.setUint16(start, entries.length, little);
		entries.forEach((entry, index) => {
			const at = start + 2 + index * ENTRY_BYTES;
			view.setUint16(at, entry.tag, little);
			view.setUint16(at + 2, entry.type, little);
			view.setUint32(at + 4, entry.count, little);
			if (!entry.value) {
				view.setUint32(at + 8, next, little);
			} else if (entry.value.length <= 4) {
				clean.set(entry.value, at + 8);
			} else {
				view.setUint32(at + 8, spill, little);
				clean.set(entry.value, spill);
				spill += spilledBytes(entry);
			}
		});
		start = next;
	}
	return clean;
}
