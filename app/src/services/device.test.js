import { existsSync, readdirSync } from 'node:fs';
import { act, render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import Share, { shareSheet } from 'react-native-share';
import { cases } from '../../../e2e/deviceContract/cases';
import { startFixtures } from '../../../e2e/deviceContract/fixtures';
import fill from '../../../e2e/deviceContract/jobs/fill';
import redraw from '../../../e2e/deviceContract/jobs/redraw';
import stall from '../../../e2e/deviceContract/jobs/stall';
import { pathOfUri, phoneDisk } from '../../testing/phoneDisk';
import { willPick } from '../../testing/pickers';
import { extraJobs, webPage } from '../../testing/webPages';
import { ImagingHost } from '../components/atoms/ImagingHost/ImagingHost';
import * as files from './files';
import { runImagingJob } from './imagingJobs';
import { pickFromFiles, pickFromLibrary } from './picker';
import { writeResized } from './pictures';
import { shareFiles, shareText } from './share';

Object.assign(extraJobs, { fill, redraw, stall });

let fixtures;
beforeAll(async () => {
	fixtures = await startFixtures();
});
afterAll(() => fixtures.close());

/** The host appears with the first job. */
async function mountHost() {
	const first = runImagingJob('fill', { path: 'scratch/first', length: 1 });
	render(<ImagingHost />);
	await waitFor(() => expect(webPage('imaging')).toBeDefined());
	await first;
}

describe('the phone twins keep the device contract', () => {
	beforeEach(mountHost);

	test.each(cases.map(entry => [entry.title, entry]))(
		'%s',
		async (_, { run, check }) => {
			const device = { files, writeResized, runImagingJob };
			await check(await run(device, fixtures.url), { expect, fixtures });
		},
		60_000,
	);

	test('on Android too, a transparent picture gets a white ground', async () => {
		const system = jest.replaceProperty(Platform, 'OS', 'android');
		const { run, check } = cases.find(({ title }) => /transparent/.test(title));
		const seen = await run({ files, writeResized }, fixtures.url);
		system.restore();
		await check(seen, { expect, fixtures });
	});

	test('a killed page fails its job, and the next job still runs', async () => {
		const killed = runImagingJob('stall', {}).catch(error => error);
		const next = runImagingJob('fill', { path: 'next', length: 3 });
		act(() => webPage('imaging').kill());
		expect(await killed).toMatchObject({ code: 'imaging_interrupted' });
		expect(await next).toEqual({ intact: true });
	});
});

test('pickers hand over originals, whose copies go at the next launch', async () => {
	const photos = ['a.jpg', 'b.jpg'].map(name => ({
		name,
		bytes: Buffer.from(name),
	}));
	willPick(photos);
	const picked = await pickFromLibrary({ multiple: true });
	expect(picked).toMatchObject([{ name: 'a.jpg', size: 5 }, { name: 'b.jpg' }]);
	expect(launchImageLibrary).toHaveBeenLastCalledWith(
		expect.objectContaining({ quality: 1, assetRepresentationMode: 'current' }),
	);
	await files.takeIn(picked[1].uri, 'picked/b.jpg');
	willPick(photos);
	expect(await pickFromFiles()).toHaveLength(1);
	expect([await pickFromLibrary(), await pickFromFiles()]).toEqual([[], []]);

	await files.prepareFiles();
	expect(readdirSync(phoneDisk.temporary)).toEqual([]);
	expect(await files.readText('picked/b.jpg')).toBe('b.jpg');
	expect(phoneDisk.notBackedUp).toContain(phoneDisk.documents);
});

test('Android shares copies from its cache, under their own names', async () => {
	const system = jest.replaceProperty(Platform, 'OS', 'android');
	await files.writeText('one/Front #1.jpg', '1');
	await files.writeText('two/Front #1.jpg', '2');
	expect(await shareFiles(['one/Front #1.jpg', 'two/Front #1.jpg'])).toBe(true);
	system.restore();

	const copies = Share.open.mock.lastCall[0].urls.map(pathOfUri);
	expect(new Set(copies).size).toBe(2);
	for (const copy of copies)
		expect(copy).toMatch(/\/Caches\/.*\/Front #1.jpg$/);
	await files.emptyScratch();
	expect(copies.some(copy => existsSync(copy))).toBe(false);

	shareSheet.cancels = true;
	expect(await shareText('A link')).toBe(false);
});
