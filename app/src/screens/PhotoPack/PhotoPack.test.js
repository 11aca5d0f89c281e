import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { strFromU8, unzipSync } from 'fflate';
import { shareSheet } from 'react-native-share';
import sharp from 'sharp';
import * as files from '@/services/files';
import { requireZipSize, writeZip } from '@/services/zip';
import { fakeVideo } from '../../../testing/fakeVideo';
import {
	addFromLibrary,
	photo,
	PRIVATE_TEXT,
	renderMediaTab,
	takeShared,
} from '../../../testing/media';
import { phoneDisk } from '../../../testing/phoneDisk';
import { press, renderApp, type } from '../../../testing/renderApp';

test('originals lose their location unless asked, and only a finished share counts', async () => {
	await renderMediaTab();
	const picked = [
		await photo('a.jpg', 'red'),
		await photo('named-wrongly.jpg', 'blue', 'webp'),
		{ name: 'walk.mp4', bytes: fakeVideo(5) },
	];
	await addFromLibrary(picked, '2 photos, 1 video');
	await press('Photo pack');
	await press(/^Originals/, 'radio');
	expect(screen.getByText(/still carry their sound/)).toBeTruthy();

	const { freeBytes } = phoneDisk;
	phoneDisk.freeBytes = 10;
	await press('Share');
	await screen.findByText(/needs about 1 MB of free space/);
	phoneDisk.freeBytes = freeBytes;

	shareSheet.cancels = true;
	await press('Share');
	const cleaned = await takeShared();
	expect(Object.keys(cleaned)).toEqual([
		'01-photo.jpg',
		'02-photo.jpg',
		'03-video.mp4',
	]);
	expect(Buffer.concat(Object.values(cleaned)).includes(PRIVATE_TEXT)).toBe(
		false,
	);
	await press('Back');
	expect(await screen.findByRole('button', { name: 'Photo 2' })).toBeTruthy();

	shareSheet.cancels = false;
	await press('Photo pack');
	await press('Remove location', 'switch');
	await press('Share');
	expect(await takeShared()).toEqual({
		'01-photo.jpg': picked[0].bytes,
		'02-photo.webp': picked[1].bytes,
		'03-video.mp4': picked[2].bytes,
	});
	await screen.findByRole('button', { name: 'Photo 2, Shared' });

	await press('Photo pack');
	await press('New preset');
	await type('Name', 'Newsletter');
	await type('Long side (px)', '600');
	await type('Short side (px)', '900');
	await press('Save');
	await screen.findByText('Short side cannot be more than the long side.');
	await type('Short side (px)', '400');
	await press('Save');
	await screen.findByRole('radio', { name: /^Newsletter/, checked: true });
	await press('One ZIP file', 'switch');
	await press('Share');
	const pack = await takeShared();
	expect(Object.keys(pack)).toEqual(['elm-street-photos.zip', '03-video.mp4']);
	// In Display P3 numbers, this red is (234, 51, 35).
	const red = unzipSync(pack['elm-street-photos.zip'])['01-photo.jpg'];
	const [r, g] = await sharp(red, { ignoreIcc: true }).raw().toBuffer();
	expect(r).toBeGreaterThan(248);
	expect(g).toBeLessThan(16);
});

test("an iPhone's HEIC is read upright, and leaves as a JPEG without its location", async () => {
	// Encoded by libheif: 96×64 red in Display P3, turned a quarter, with a position.
	const heic = readFileSync(
		require.resolve('../../../../core/src/testing/upright.heic'),
	);
	expect(heic.includes(PRIVATE_TEXT)).toBe(true);
	// sharp, which stands in for the phone's decoder, cannot decode HEVC.
	const { bytes } = await photo('decoded', 'red');
	const decoded = { width: 64, height: 96, bytes, release() {} };
	const decode = jest.spyOn(Image, 'loadAsync').mockResolvedValue(decoded);
	await renderMediaTab();
	await addFromLibrary([{ name: 'IMG_0001.jpg', bytes: heic }], '1 photo');
	await press(/^Photo 1/);
	await screen.findByText(/^64×96 /);

	await press('Share');
	const { '01-photo.jpg': jpeg } = await takeShared();
	expect(await sharp(jpeg).metadata()).toMatchObject({
		format: 'jpeg',
		width: 64,
		height: 96,
	});
	expect(jpeg.includes(PRIVATE_TEXT)).toBe(false);
	expect(decode.mock.lastCall[0].uri).toMatch(/original\.heic#/);
	decode.mockRestore();
});

test('a ZIP holds its entries exactly, and a cancelled one leaves no file', async () => {
	await renderApp();
	const large = randomBytes(2_200_000);
	await files.appendBase64('scratch/large', large.toString('base64'));
	const entries = [
		{ name: 'キッチン.bin', path: 'scratch/large' },
		{ name: 'tour.json', text: '{"title":"Été"}' },
	];
	const path = 'scratch/test.zip';

	const { size } = await writeZip({ path, entries });
	const zip = Buffer.from(await files.readBytes(path));
	const unpacked = unzipSync(zip);
	expect(zip).toHaveLength(size);
	expect(large.equals(unpacked['キッチン.bin'])).toBe(true);
	expect(strFromU8(unpacked['tour.json'])).toBe('{"title":"Été"}');
	const listing = zip.lastIndexOf('キッチン.bin') - 46;
	expect(zip.readUInt32LE(listing + 16)).toBe(crc32(large));

	const job = new AbortController();
	await expect(
		writeZip({
			path,
			entries,
			signal: job.signal,
			onProgress: () => job.abort(),
		}),
	).rejects.toMatchObject({ name: 'AbortError' });
	expect(await files.exists(path)).toBe(false);
	expect(() => requireZipSize(4.25e9)).toThrow('4.3 GB');
});
