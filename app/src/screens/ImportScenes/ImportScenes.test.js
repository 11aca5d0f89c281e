import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import {
	blank,
	fisheyePair,
	gpanoElements,
	takenAt,
} from '@tours/core/testing/images';
import { when } from 'mobx';
import * as files from '@/services/files';
import { ImportStore } from '@/store/ImportStore';
import { SceneImageStore } from '@/store/SceneImageStore';
import { TourStore } from '@/store/TourStore';
import {
	make,
	panorama,
	seedTour,
	sha256,
} from '../../../../server/testing/records';
import { phoneDisk } from '../../../testing/phoneDisk';
import { willPick } from '../../../testing/pickers';
import {
	launchApp,
	openTour,
	press,
	renderApp,
	type,
} from '../../../testing/renderApp';

const photo = async (name, image) => ({ name, bytes: await image.toBuffer() });
const room = (minute, colour) =>
	photo(
		`R${minute}.jpg`,
		blank(2000, 1000, colour).withExif(takenAt(minute)).jpeg(),
	);

async function openEditor(seed = seedTour) {
	const { workspace, seeded } = await renderApp({ seed });
	await openTour(seeded);
	return {
		workspace,
		seeded,
		tour: workspace.store(TourStore, seeded.tour.id),
	};
}

async function importFiles(picked, from = 'library') {
	willPick(picked);
	await press('Add scene');
	await press(`Import 360° from ${from}`);
}

const scenesOf = async (tour, count) => {
	await waitFor(() => expect(tour.contents.scenes).toHaveLength(count));
	return tour.contents.scenes;
};

test('acceptance 4: 4000×2000 opens Scene Review, and 4000×3000 is refused for its aspect ratio', async () => {
	const { workspace, tour } = await openEditor();
	await importFiles([await photo('flat.jpg', blank(4000, 3000).jpeg())]);
	await screen.findByText(/4000×3000 px, an aspect ratio of 1\.33:1/);
	expect(screen.getByText('flat.jpg')).toBeOnTheScreen();

	const tilt = gpanoElements({ PosePitchDegrees: 5, PoseRollDegrees: -2 });
	const sphere = await photo('a.jpg', blank(4000, 2000).withXmp(tilt).jpeg());
	willPick([sphere]);
	await press('Choose again');
	await screen.findByRole('heading', { name: 'Scene review' });
	expect(screen.getByLabelText('Name')).toHaveDisplayValue('Scene 1');

	await type('Name', 'x'.repeat(81));
	await screen.findByText('Name has 81 characters; the most is 80.');
	expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
	await type('Name', 'Attic');
	await press('New floor', 'radio');
	await press('Level');
	await press(/Increase.*sideways/i);
	await press('Save');

	const [scene] = await scenesOf(tour, 1);
	expect(scene).toMatchObject({
		name: 'Attic',
		floorId: tour.contents.floors[1].id,
		widthPx: 4000,
		pitch: 5,
		roll: -1.9,
		levelled: true,
	});
	const original = workspace
		.store(SceneImageStore)
		.originalPath(scene.imageHash);
	expect(
		readFileSync(join(phoneDisk.documents, original)).equals(sphere.bytes),
	).toBe(true);
});

test('a batch survives bad files and a crash, and takes one tap a room', async () => {
	const { seeded } = await openEditor();
	const [first, second, third] = await Promise.all([
		room(1, 'red'),
		room(2, 'green'),
		room(3, 'blue'),
	]);
	await importFiles(
		[
			third,
			{ name: 'cut.jpg', bytes: first.bytes.subarray(0, -500) },
			first,
			{ ...first, name: 'copy.jpg' },
			await photo('raw.jpg', fisheyePair().png()),
			second,
		],
		'files',
	);
	await screen.findByRole('heading', { name: '4 photos imported' });
	expect(screen.getByText(/This file is incomplete/)).toBeOnTheScreen();
	expect(screen.getByText('Same photo as R1.jpg.')).toBeOnTheScreen();
	await press('Review');
	await press('Bedroom');

	screen.unmount();
	const { workspace } = await launchApp();
	await openTour(seeded);
	await screen.findByText('4 photos are not saved yet.');
	await press('Review');
	await screen.findByText('2 of 4 · Ground floor');
	await press('Next floor starts here', 'switch');
	await press('Bedroom 2');
	await press('Bathroom');
	await screen.findByText(/two unstitched fisheye circles/);
	await press('Leave this photo out');
	await press('Save 3 scenes');

	const tour = workspace.store(TourStore, seeded.tour.id);
	const scenes = await scenesOf(tour, 3);
	const floorOf = ({ floorId }) =>
		tour.contents.floors.find(({ id }) => id === floorId).name;
	expect(
		scenes.map(scene => [scene.name, floorOf(scene), scene.imageHash]),
	).toEqual([
		['Bedroom', 'Ground floor', sha256(first.bytes)],
		['Bedroom 2', 'Floor 2', sha256(second.bytes)],
		['Bathroom', 'Floor 2', sha256(third.bytes)],
	]);
	expect(await workspace.database.all('SELECT * FROM pending_scenes')).toEqual(
		[],
	);
});

test('a full disk leaves nothing behind, a photo in the cloud stops no other, and Cancel keeps what is done', async () => {
	const { workspace, seeded } = await openEditor();
	const rooms = await Promise.all([
		room(1, 'red'),
		room(2, 'green'),
		room(3, 'blue'),
	]);
	const { freeBytes } = phoneDisk;
	phoneDisk.freeBytes = 5e6;
	await importFiles([rooms[0]]);
	await screen.findByText(/needs 21 MB of free space, and the phone has 5 MB/);
	phoneDisk.freeBytes = freeBytes;
	expect(await files.list(`${workspace.folder}/images`)).toEqual([]);

	// The first photo is held up until Cancel has been pressed.
	const images = workspace.store(SceneImageStore);
	let resolve;
	const cancelled = new Promise(done => (resolve = done));
	jest.spyOn(images, 'add').mockImplementationOnce(async file => {
		await cancelled;
		return images.add(file);
	});
	willPick([{ name: 'cloud.jpg', bytes: Buffer.alloc(0) }, ...rooms]);
	await press('Choose again');
	await screen.findByText('Importing 2 of 4');
	expect(screen.getByText(/kept in the cloud/)).toBeOnTheScreen();
	await press('Cancel');
	resolve();
	await screen.findByText('Cancelled with 2 photos to go.');
	await press('Review');
	await press('Discard');
	await when(
		() => workspace.store(ImportStore, seeded.tour.id).pending.length === 0,
	);
	await waitFor(async () =>
		expect(await files.list(`${workspace.folder}/images`)).toEqual([]),
	);
});

test('replacing a photo keeps the name and the links', async () => {
	const { tour, seeded } = await openEditor(async api => {
		const made = await seedTour(api, [
			await panorama('red'),
			await panorama('blue'),
		]);
		await api.put('scene', {
			...made.scenes[0],
			name: 'Porch',
			updatedAt: new Date(Date.now() + 1000).toISOString(),
		});
		await api.put('hotspot', make.hotspot(...made.scenes));
		return made;
	});
	const next = await photo('new.jpg', blank(2400, 1200).jpeg());
	willPick([next]);
	await press('Options for Porch');
	await press(/Replace photo/);
	await press('Import 360° from library');
	await screen.findByText(/Porch keeps its name/);
	await press('Replace');
	await waitFor(() =>
		expect(tour.sceneById.get(seeded.scenes[0].id)).toMatchObject({
			name: 'Porch',
			imageHash: sha256(next.bytes),
			widthPx: 2400,
		}),
	);
	expect(tour.contents.scenes).toHaveLength(2);
	expect(tour.contents.hotspots).toHaveLength(1);
});
