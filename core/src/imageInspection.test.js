import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
	bytesSource,
	inspectImage,
	inspectPanorama,
} from './imageInspection.js';
import { limits } from './limits.js';
import { RuleError } from './RuleError.js';
import {
	blank,
	claimingSize,
	gpanoAttributes,
	gpanoElements,
} from './testing/images.js';

const inspect = bytes => inspectPanorama(bytesSource(bytes));
const jpegOf = (width, height) => blank(width, height).jpeg().toBuffer();
const tagged = xmp => blank(2000, 1000).withXmp(xmp).jpeg().toBuffer();
const refuses = (bytes, code, message = /./) =>
	assert.rejects(inspect(bytes), { code, message });

const plain = await jpegOf(2000, 1000);
const pose = { PosePitchDegrees: 5, PoseRollDegrees: -2.5 };
const withTags = () =>
	blank(2000, 1000)
		.withXmp(gpanoElements(pose))
		.withExif({ IFD2: { DateTimeOriginal: '2026:03:04 10:20:30' } });
const samples = {
	jpeg: await withTags().jpeg().toBuffer(),
	png: await withTags().png().toBuffer(),
	webp: await withTags().webp({ effort: 0 }).toBuffer(),
	avif: await withTags().avif({ effort: 0 }).toBuffer(),
};

function countingSource(bytes, size = bytes.length) {
	const source = { size, bytesRead: 0 };
	source.read = async (position, length) => {
		assert.ok(position >= 0 && position + length <= size, 'reads in range');
		source.bytesRead += length;
		return bytes.subarray(position, position + length);
	};
	return source;
}

test('the ratio may be exactly 1% off, and no more', async () => {
	for (const width of [2178, 2222]) {
		assert.equal((await inspect(await jpegOf(width, 1100))).width, width);
	}
	for (const width of [2177, 2223]) {
		await refuses(await jpegOf(width, 1100), 'image_ratio');
	}
	await refuses(await jpegOf(800, 600), 'image_ratio', /800×600.*1\.33:1.*2:1/);
	await refuses(await jpegOf(1999, 1000), 'image_too_small', /1999.*2000/);
});

test('every kind of file is told by its bytes, and refused when cut short', async () => {
	const kinds = [
		...Object.entries(samples),
		['jpeg', await blank(2000, 1000).jpeg({ progressive: true }).toBuffer()],
		['jpeg', await blank(2000, 1000).toColourspace('cmyk').jpeg().toBuffer()],
		['jpeg', await blank(2000, 1000).toColourspace('b-w').jpeg().toBuffer()],
		['webp', await blank(2000, 1000).webp({ effort: 0 }).toBuffer()],
		['webp', await blank(2000, 1000).webp({ lossless: true }).toBuffer()],
	];
	for (const [expected, bytes] of kinds) {
		const { format, width, height } = await inspect(bytes);
		assert.deepEqual([format, width, height], [expected, 2000, 1000]);
		await refuses(bytes.subarray(0, bytes.length - 3), 'image_truncated');
	}
	await refuses(Buffer.from('GIF89a and so on'), 'image_unreadable', /JPEG/);
	await refuses(Buffer.alloc(0), 'image_unreadable', /empty/);
});

test('the size is judged after orientation', async () => {
	for (let orientation = 1; orientation <= 8; orientation++) {
		const upright = blank(1000, 2000).withMetadata({ orientation });
		const bytes = await upright.jpeg().toBuffer();
		if (orientation < 5) await refuses(bytes, 'image_ratio');
		else assert.equal((await inspect(bytes)).width, 2000);
	}
});

test("a thumbnail's end mark does not hide a truncation, nor a trailer fake one", async () => {
	const comment = Buffer.of(0xff, 0xfe, 0, 4, 0xff, 0xd9);
	const cut = [plain.subarray(0, 2), comment, plain.subarray(2, -10)];
	await refuses(Buffer.concat(cut), 'image_truncated');
	// 65,535 puts the end mark across two reads.
	for (const length of [65_535, 3_000_000]) {
		const { width } = await inspect(
			Buffer.concat([plain, Buffer.alloc(length)]),
		);
		assert.equal(width, 2000);
	}
});

test('limits are applied from the header alone', async () => {
	const huge = countingSource(plain, limits.maxImageBytes + 1);
	await assert.rejects(inspectImage(huge), { message: /100\.1 MB.*100 MB/ });
	assert.equal(huge.bytesRead, 0);
	await refuses(
		claimingSize(plain, 16386, 8193),
		'image_too_many_pixels',
		/16386×8193.*16384×8192/,
	);
	await refuses(claimingSize(plain, 16384, 8192), 'image_truncated');

	const largest = claimingSize(plain, 16384, 8192);
	const scan = Buffer.alloc(20_000_000);
	const source = countingSource(
		Buffer.concat([largest.subarray(0, -2), scan, largest.subarray(-2)]),
	);
	assert.equal((await inspectPanorama(source)).height, 8192);
	assert.ok(source.bytesRead < 200_000);
});

test('a JPEG that no browser shows is refused by name', async () => {
	const arithmetic = Buffer.from(plain);
	arithmetic[arithmetic.indexOf(Buffer.of(0xff, 0xc0)) + 1] = 0xc9;
	await refuses(arithmetic, 'image_coding', /arithmetic/);
});

test('GPano gives the tilt and the opening view, in either spelling', async () => {
	const tags = {
		...pose,
		PoseHeadingDegrees: 350,
		InitialViewHeadingDegrees: 20,
	};
	for (const xmp of [gpanoAttributes(tags), gpanoElements(tags)]) {
		const { pitch, roll, initialYaw } = await inspect(await tagged(xmp));
		assert.deepEqual([pitch, roll, initialYaw], [5, -2.5, 30]);
	}
	assert.equal((await inspect(samples.webp)).roll, -2.5);
	const nonsense = gpanoElements({
		PosePitchDegrees: 120,
		PoseRollDegrees: 'level',
		PoseHeadingDegrees: 45,
	});
	const { pitch, roll, initialYaw } = await inspect(await tagged(nonsense));
	assert.deepEqual([pitch, roll, initialYaw], [0, 0, 0]);
});

test('a 2:1 crop is refused, but stale size tags are not', async () => {
	const sizes = (width, height, full) =>
		tagged(
			gpanoAttributes({
				CroppedAreaImageWidthPixels: width,
				CroppedAreaImageHeightPixels: height,
				FullPanoWidthPixels: full,
				FullPanoHeightPixels: full / 2,
			}),
		);
	await refuses(await sizes(4000, 2000, 8000), 'image_partial', /180°×90°/);
	const resized = await sizes(5376, 2688, 5376);
	const filledOut = await sizes(4000, 1200, 4542);
	for (const bytes of [resized, filledOut]) {
		assert.equal((await inspect(bytes)).width, 2000);
	}
});

test('the capture time has its fraction and zone, or is null', async () => {
	const timeOf = async IFD2 =>
		(
			await inspect(
				await blank(2000, 1000).withExif({ IFD2 }).jpeg().toBuffer(),
			)
		).capturedAt;
	assert.equal(
		await timeOf({
			DateTimeOriginal: '2026:03:04 10:20:30',
			SubSecTimeOriginal: '5',
			OffsetTimeOriginal: '+02:00',
		}),
		'2026-03-04T08:20:30.500Z',
	);
	assert.equal(await timeOf({ DateTimeOriginal: '0000:00:00 00:00:00' }), null);
});

test('mutated headers give a sound verdict or a refusal, with bounded reading', async () => {
	const byte = fc.oneof(fc.constantFrom(0, 1, 0x7f, 0xff), fc.nat(255));
	const place = fc.oneof(fc.nat(63), fc.nat(1500));
	const mutation = fc.record({
		sample: fc.constantFrom(...Object.keys(samples)),
		writes: fc.array(fc.tuple(place, byte), { minLength: 1, maxLength: 12 }),
		length: fc.option(fc.nat(1500), { nil: undefined, freq: 2 }),
	});
	const holds = async ({ sample, writes, length }) => {
		const bytes = Buffer.from(samples[sample].subarray(0, length));
		for (const [at, value] of writes) bytes[at] = value;
		const source = countingSource(bytes);
		const verdict = await inspectPanorama(source).catch(error => error);
		assert.ok(source.bytesRead <= 4 * bytes.length);
		if (verdict instanceof RuleError) return;
		assert.ifError(verdict instanceof Error ? verdict : null);
		assert.ok(verdict.width >= 2000 && verdict.width <= limits.maxImageWidth);
		assert.ok(Math.abs(verdict.pitch) <= 90);
		assert.ok(Math.abs(verdict.roll) <= 180);
		assert.ok(Math.abs(verdict.initialYaw) <= 180);
	};
	await fc.assert(fc.asyncProperty(mutation, holds), {
		seed: 360,
		numRuns: 2000,
	});
});
