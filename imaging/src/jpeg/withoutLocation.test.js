import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import sharp from 'sharp';
import planCopy from '../jobs/planCopy.js';
import { withoutLocation } from './withoutLocation.js';

const noise = () =>
	sharp({
		create: {
			width: 96,
			height: 64,
			channels: 3,
			background: 'grey',
			noise: { type: 'gaussian', mean: 128, sigma: 60 },
		},
	});

const tagged = (options = {}) =>
	noise()
		.withMetadata({ orientation: 6 })
		.withIccProfile('p3')
		.withExifMerge({
			IFD0: { Copyright: 'Studio North', ImageDescription: 'SECRET-note' },
			IFD2: { BodySerialNumber: 'SECRET-body', LensSerialNumber: 'SECRET' },
			IFD3: { GPSLatitude: '51/1 30/1 3230/100', GPSMapDatum: 'SECRET-gps' },
		})
		.jpeg(options)
		.toBuffer();

function segment(marker, text) {
	const head = Buffer.from([0xff, marker, 0, 0]);
	head.writeUInt16BE(text.length + 2, 2);
	return Buffer.concat([head, Buffer.from(text, 'latin1')]);
}

const insert = (jpeg, at, ...parts) =>
	Buffer.concat([jpeg.subarray(0, at), ...parts, jpeg.subarray(at)]);
const clean = jpeg => Buffer.from(withoutLocation(jpeg));
const pixels = jpeg => sharp(jpeg).autoOrient().raw().toBuffer();

for (const progressive of [false, true]) {
	test(`keeps the picture, its orientation and its profile (progressive: ${progressive})`, async () => {
		const original = await tagged({ progressive });
		const result = clean(original);

		assert.ok(original.includes('SECRET-gps'));
		assert.ok(!result.includes('SECRET'));
		assert.ok(result.includes('Studio North'));
		const [before, after] = await Promise.all(
			[original, result].map(jpeg => sharp(jpeg).metadata()),
		);
		assert.equal(after.orientation, 6);
		assert.deepEqual(after.icc, before.icc);
		assert.deepEqual(await pixels(result), await pixels(original));
		assert.deepEqual(clean(result), result);
	});
}

test('drops XMP, IPTC, comments, thumbnails, late segments and trailing files', async () => {
	const plain = await noise().jpeg({ progressive: true }).toBuffer();
	const lastScan = plain.lastIndexOf(Buffer.from([0xff, 0xda]));
	const original = Buffer.concat([
		insert(
			insert(plain, lastScan, segment(0xfe, 'SECRET between scans')),
			2,
			segment(0xe0, 'JFXX\0\x10SECRET \xff\xd9 thumbnail'),
			segment(0xe1, 'http://ns.adobe.com/xap/1.0/\0exif:GPSLatitude="SECRET"'),
			segment(0xe1, 'http://ns.adobe.com/xmp/extension/\0SECRET'),
			segment(0xe2, 'MPF\0SECRET'),
			segment(0xed, 'Photoshop 3.0\0SECRET'),
		),
		await tagged(),
		Buffer.from('ftypmp42 SECRET motion video'),
	]);
	assert.deepEqual(clean(original), plain);
});

test('keeps only the tags that mark a sphere', async () => {
	const xmp = segment(
		0xe1,
		'http://ns.adobe.com/xap/1.0/\0<d GPano:ProjectionType="equirectangular" GPano:CaptureSoftware="SECRET"><GPano:PosePitchDegrees>-4.5</GPano:PosePitchDegrees><aux:SerialNumber>SECRET</aux:SerialNumber></d>',
	);
	const result = clean(insert(await noise().jpeg().toBuffer(), 2, xmp));
	const { xmpAsString } = await sharp(result).metadata();
	assert.match(xmpAsString, /ProjectionType>equirectangular</);
	assert.match(xmpAsString, /PosePitchDegrees>-4\.5</);
	assert.ok(!result.includes('SECRET'));
});

test('damaged input is cleaned or refused, never a crash', async () => {
	const original = await tagged();
	const refusal = { code: 'image_unreadable' };
	assert.throws(() => clean(original.subarray(0, -40)), refusal);
	assert.throws(() => clean(Buffer.from('GIF89a')), refusal);
	const change = fc.tuple(fc.nat(600), fc.nat(255));
	fc.assert(
		fc.property(fc.array(change, { maxLength: 8 }), changes => {
			const jpeg = Buffer.from(original);
			for (const [at, value] of changes) jpeg[at] = value;
			try {
				return clean(jpeg).readUInt16BE(0) === 0xffd8;
			} catch (error) {
				return error.code === refusal.code;
			}
		}),
		{ numRuns: 500 },
	);
});

test('the plan of a copy has the size and checksum of the clean file', async () => {
	const original = await tagged();
	const io = { readBytes: async () => original };
	const plan = await planCopy({ path: 'a.jpg', withoutLocation: true }, io);
	assert.equal(plan.size, clean(original).length);
	assert.equal(plan.crc >>> 0, crc32(clean(original)));
});
