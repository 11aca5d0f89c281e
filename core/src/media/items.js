import { z } from 'zod';
import { parseOrRefuse, text } from '../fields.js';
import { limits } from '../limits.js';

const CAPTION_LENGTH = 250;

const optional = (label, max) =>
	text(label, max)
		.nullish()
		.transform(value => value || null);

const notes = {
	room: optional('Room', limits.nameLength),
	caption: optional('Caption', CAPTION_LENGTH),
};

/** A `room` or `caption` as it is stored: trimmed, and null when empty. */
export const parseNote = (field, value) =>
	parseOrRefuse(z.object({ [field]: notes[field] }), { [field]: value })[field];

/** "kitchen" and "Kitchen" are one room. */
export const roomKey = name => name.trim().toLowerCase();

/** Each name once, in its first spelling. */
export function distinctRooms(names) {
	const byKey = new Map();
	for (const name of names) {
		if (name && !byKey.has(roomKey(name))) byKey.set(roomKey(name), name);
	}
	return [...byKey.values()];
}

export function roomsWithoutPhoto(sceneNames, items) {
	const photographed = new Set(
		items
			.filter(({ type, room }) => type === 'photo' && room)
			.map(({ room }) => roomKey(room)),
	);
	return distinctRooms(sceneNames).filter(
		name => !photographed.has(roomKey(name)),
	);
}

export const VIDEO_SIGNATURE_BYTES = 12;

/** The extension for a video's first bytes, or null for anything else. */
export function videoExtensionOf(head) {
	const start = String.fromCharCode(...head);
	const box = start.slice(4);
	if (start.startsWith('\x1a\x45\xdf\xa3')) return 'webm';
	if (/^(ftypqt|moov|mdat|wide)/.test(box)) return 'mov';
	// HEIC and AVIF photos open with "ftyp" too, under brands of their own.
	if (/^ftyp(iso|mp4|M4V|avc1|3g|dash|MSNV|XAVC)/.test(box)) return 'mp4';
	return null;
}
