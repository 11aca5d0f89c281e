import { RuleError } from '@tours/core/RuleError';
import { strFromU8, strToU8 } from 'fflate';
import { cleanExif } from './cleanExif.js';

const [SOI, EOI, SOS, COMMENT] = [0xd8, 0xd9, 0xda, 0xfe];
const [APP0, APP1, APP2, APP14, APP15] = [0xe0, 0xe1, 0xe2, 0xee, 0xef];
const EXIF = 'Exif\0\0';
const XMP = 'http://ns.adobe.com/xap/1.0/\0';
const JFIF_FIELDS_BYTES = 12;
const ADOBE_BYTES = 12;

// What a viewer needs to show a sphere. Values are single words or numbers.
const PANORAMA_TAG =
	/GPano:(ProjectionType|UsePanoramaViewer|Pose(?:Heading|Pitch|Roll)Degrees|InitialView(?:Heading|Pitch|Roll)Degrees|InitialHorizontalFOVDegrees|FullPano(?:Width|Height)Pixels|CroppedArea(?:ImageWidth|ImageHeight|Left|Top)Pixels)\s*(?:=\s*["']|>)\s*([\w.+-]{1,32})/g;

const damaged = () =>
	new RuleError('image_unreadable', 'This JPEG is damaged or incomplete.');

const latin1 = bytes => strFromU8(bytes, true);
const opensWith = (body, text) =>
	latin1(body.subarray(0, text.length)) === text;

function segment(marker, ...parts) {
	const body = parts.flatMap(part => [...part]);
	const length = body.length + 2;
	return { bytes: [0xff, marker, length >> 8, length & 0xff, ...body] };
}

function panoramaXmp(body) {
	const tags = new Map(
		[...latin1(body).matchAll(PANORAMA_TAG)].map(match => match.slice(1)),
	);
	if (tags.size === 0) return null;
	const elements = [...tags]
		.map(([name, value]) => `<GPano:${name}>${value}</GPano:${name}>`)
		.join('');
	return segment(
		APP1,
		strToU8(
			`${XMP}<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description rdf:about="" xmlns:GPano="http://ns.google.com/photos/1.0/panorama/">${elements}</rdf:Description></rdf:RDF></x:xmpmeta>`,
		),
	);
}

/** What stands in for a metadata segment: itself, a rebuilt one, or nothing. */
function allowedPart(marker, body, range) {
	if (marker === APP2 && opensWith(body, 'ICC_PROFILE\0')) return range;
	if (marker === APP14 && opensWith(body, 'Adobe')) {
		return segment(marker, body.subarray(0, ADOBE_BYTES));
	}
	if (marker === APP0 && opensWith(body, 'JFIF\0')) {
		const noThumbnail = [0, 0];
		return segment(marker, body.subarray(0, JFIF_FIELDS_BYTES), noThumbnail);
	}
	if (marker === APP1 && opensWith(body, EXIF)) {
		const tiff = cleanExif(body.subarray(EXIF.length));
		return tiff && segment(marker, strToU8(EXIF), tiff);
	}
	if (marker === APP1 && opensWith(body, XMP)) return panoramaXmp(body);
	return null;
}

/** Skips compressed data, in which FF is followed by 00 or a restart marker. */
function nextMarker(jpeg, from) {
	for (
		let at = jpeg.indexOf(0xff, from);
		at >= 0 && at + 1 < jpeg.length;
		at = jpeg.indexOf(0xff, at + 1)
	) {
		const code = jpeg[at + 1];
		const isRestart = code >= 0xd0 && code < SOI;
		if (code > 1 && code !== 0xff && !isRestart) return at;
	}
	throw damaged();
}

/**
 * The recipe for a JPEG's clean copy: `{start, end}` ranges of the original
 * and new `{bytes}`. The picture's data is not touched. It stops with the first
 * image, as gain maps, depth maps and motion videos have metadata of their own.
 */
export function piecesWithoutLocation(jpeg) {
	if (jpeg[0] !== 0xff || jpeg[1] !== SOI) throw damaged();
	const pieces = [{ start: 0, end: 2 }];
	const keep = piece => {
		const last = pieces.at(-1);
		if (!piece.bytes && last.end === piece.start) last.end = piece.end;
		else pieces.push(piece);
	};

	let start = nextMarker(jpeg, 2);
	while (jpeg[start + 1] !== EOI) {
		const marker = jpeg[start + 1];
		const length = (jpeg[start + 2] << 8) | jpeg[start + 3];
		if (marker === SOI || length < 2) throw damaged();
		const end = start + 2 + length;
		const next = nextMarker(jpeg, end);
		const range = { start, end: marker === SOS ? next : end };
		const isMetadata =
			marker === COMMENT || (marker >= APP0 && marker <= APP15);
		const piece = isMetadata
			? allowedPart(marker, jpeg.subarray(start + 4, end), range)
			: range;
		if (piece) keep(piece);
		start = next;
	}
	keep({ start, end: start + 2 });
	return pieces;
}

export const bytesOfPiece = (source, { bytes, start, end }) =>
	bytes ? Uint8Array.from(bytes) : source.subarray(start, end);

export function withoutLocation(jpeg) {
	const parts = piecesWithoutLocation(jpeg).map(piece =>
		bytesOfPiece(jpeg, piece),
	);
	const clean = new Uint8Array(parts.reduce((sum, p) => sum + p.length, 0));
	let at = 0;
	for (const part of parts) {
		clean.set(part, at);
		at += part.length;
	}
	return clean;
}
