import sharp from 'sharp';

export const blank = (width, height) =>
	sharp({ create: { width, height, channels: 3, background: '#6699cc' } });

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
