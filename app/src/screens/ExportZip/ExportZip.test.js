import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import Share from 'react-native-share';
import * as files from '@/services/files';
import { planTourZip, requireRoomForZip } from '@/services/tourZip';
import { TourStore } from '@/store/TourStore';
import { panorama, seedTour, sha256 } from '../../../../server/testing/records';
import { pathOfUri, phoneDisk } from '../../../testing/phoneDisk';
import { openTour, press, renderApp } from '../../../testing/renderApp';
import { extraJobs } from '../../../testing/webPages';

async function openRestoredTour(options) {
	const photos = [await panorama('red'), await panorama('blue')];
	const plan = await panorama('white', 600, 400);
	const { workspace, seeded } = await renderApp({
		...options,
		async seed(api) {
			const made = await seedTour(api, photos);
			await api.put('floor', {
				...made.floor,
				planHash: sha256(plan),
				planWidthPx: 600,
				planHeightPx: 400,
				updatedAt: new Date(Date.now() + 1000).toISOString(),
			});
			await api.ok('PUT', `/floors/${made.floor.id}/plan`, plan);
			return made;
		},
	});
	await openTour(seeded);
	const tour = workspace.store(TourStore, seeded.tour.id);
	await waitFor(() => expect(Object.keys(tour.pictures)).toHaveLength(3));
	return seeded;
}

const leftovers = async () =>
	(await files.list('scratch')).filter(name => /\.(zip|export)$/.test(name));

beforeEach(() => Share.open.mockClear());

test('acceptance 9: after the Paywall, the share sheet gets tour.json and one image a scene', async () => {
	const { scenes, floor } = await openRestoredTour();
	await press('Export ZIP');
	await screen.findByRole('heading', { name: 'Go Pro' });
	expect(Share.open).not.toHaveBeenCalled();
	await press('Subscribe');

	await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(1));
	const [url] = Share.open.mock.calls[0][0].urls;
	expect(url).toMatch(/\/open-house\.zip$/);
	const zip = unzipSync(new Uint8Array(readFileSync(pathOfUri(url))));
	const images = scenes.map(({ id }) => `scenes/${id}.jpg`);
	expect(Object.keys(zip).filter(name => name.endsWith('.jpg'))).toEqual([
		`plans/${floor.id}.jpg`,
		...images,
	]);
	const tour = JSON.parse(strFromU8(zip['tour.json']));
	expect(tour.scenes.map(({ image }) => image)).toEqual(images);

	await press('Back');
	await waitFor(async () => expect(await leftovers()).toEqual([]));
});

test('a full phone, a failure and Cancel each leave no file, and Retry works', async () => {
	await openRestoredTour({ pro: true });
	const { freeBytes } = phoneDisk;
	phoneDisk.freeBytes = 100_000;
	await press('Export ZIP');
	await screen.findByText(
		/Not enough free space.*needs 0\.\d MB free.*has 0\.1 MB/,
	);
	phoneDisk.freeBytes = freeBytes;

	extraJobs.planCopy = () => Promise.reject(new Error('The disk failed.'));
	await press('Retry');
	await screen.findByText('The disk failed.');
	await waitFor(async () => expect(await leftovers()).toEqual([]));

	const isHalfWritten = new Promise(resolve => {
		extraJobs.planCopy = () => new Promise(() => resolve());
	});
	await press('Retry');
	await isHalfWritten;
	await press('Cancel');
	await screen.findByRole('button', { name: 'Build the ZIP' });
	await waitFor(async () => expect(await leftovers()).toEqual([]));
	expect(Share.open).not.toHaveBeenCalled();

	delete extraJobs.planCopy;
	await press('Build the ZIP');
	await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(1));
});

test('a ZIP past 4 GB is refused with its size', async () => {
	await expect(requireRoomForZip({ bytes: 4.3e9 })).rejects.toThrow(
		/4\.3 GB.*4 GB/,
	);
});

test('a photo that is not restored yet is named', async () => {
	const scenes = [{ id: 'a', name: 'Porch', image: 'key', blurs: [] }];
	await expect(
		planTourZip({ scenes, floors: [] }, { has: () => false }),
	).rejects.toThrow(/Porch is not on this phone/);
});
