import sharp from 'sharp';

export const blank = (width, height, background = '#6699cc') =>
	sharp({ create: { width, height, channels: 3, background } });

/** SVG shapes on a 2000×1000 panorama. */
export const drawn = (background, shapes) =>
	blank(2000, 1000, background).composite([
		{ input: Buffer.from(`<svg width="2000" height="1000">${shapes}</svg>`) },
	]);

export const fisheyePair = () =>
	drawn(
		'black',
		'<g fill="#bbb"><circle cx="500" cy="500" r="490"/><circle cx="1500" cy="500" r="490"/></g>',
	);

/** The EXIF of a photo taken that many minutes past ten. */
export const takenAt = minute => ({
	IFD2: {
		DateTimeOriginal: `2026:03:04 10:${String(minute).padStart(2, '0')}:00`,
	},
});

const packet = (attributes, elements) =>
	`<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:GPano="http://ns.google.com/photos/1.0/panorama/" ${attributes}>${elements}</rdf:Description></rdf:RDF></x:xmpmeta>`;

const spell = (tags, spellOne) => Object.entries(tags).map(spellOne).join(' ');

/** GPano as Photo Sphere and Photoshop write it. */
export const gpanoAttributes = tags =>
	packet(
		spell(tags, ([name, value]) => `GPano:${name}="${value}"`),
		'',
	);

/** GPano as THETA, Gear 360 and GoPro write it. */
export const gpanoElements = tags =>
	packet(
		'',
		spell(tags, ([name, value]) => `<GPano:${name}>${value}</GPano:${name}>`),
	);

/** A copy of a baseline JPEG whose header claims another size. */
export function claimingSize(jpeg, width, height) {
	const copy = Buffer.from(jpeg);
	const frame = copy.indexOf(Buffer.of(0xff, 0xc0));
	copy.writeUInt16BE(height, frame + 5);
	copy.writeUInt16BE(width, frame + 7);
	return copy;
}
