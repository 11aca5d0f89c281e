import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import * as files from '@/services/files';
import { MediaStore } from '@/store/MediaStore';
import { SceneImageStore } from '@/store/SceneImageStore';
import { willPick } from '../../../testing/pickers';
import { press, type } from '../../../testing/renderApp';
import { renderEditor, viewer } from '../../../testing/renderEditor';

test('a room gets a blur, a label and a tripod cover, and gives a still', async () => {
	const { tour, seeded, workspace } = await renderEditor({ Hall: 'red' });
	const sceneId = seeded.scenes.Hall.id;
	await press('Options for Hall');
	await press(/Blur, labels/);
	const room = await viewer();
	const shown = () => room.shown().tour;
	const look = pitch =>
		room.post({ type: 'view', sceneId, view: { yaw: 0, pitch, fov: 70 } });

	await look(0);
	await room.post({ type: 'tap', point: { yaw: 179, pitch: 10 } });
	await press('Increase Size of blur 1');
	await waitFor(() =>
		expect(tour.contents.blurs).toMatchObject([{ yaw: 179, radius: 5.5 }]),
	);

	expect(shown().scenes[0].locksBlurs).toBe(false);

	await press('Labels', 'tab');
	await waitFor(() => expect(shown().scenes[0].locksBlurs).toBe(true));
	await press('Add label here');
	await type('Text (optional)', 'Fitted in 2025.');
	await press('Save');
	await screen.findByText('Title is required.');
	await type('Title', 'New boiler');
	await press('Save');
	await waitFor(() =>
		expect(shown().scenes[0].labels).toMatchObject([
			{ title: 'New boiler', text: 'Fitted in 2025.' },
		]),
	);

	await press('Tripod', 'tab');
	await press('Cover the tripod', 'switch');
	await waitFor(() => expect(shown().tripodCover).toBe(20));

	await press('Still', 'tab');
	await look(-60);
	await screen.findByText(/Look nearer the horizon/);
	await look(0);
	await screen.findByText(/Smaller than the 2048 × 1536 px that Canopy asks/);
	await press('Save as listing photo');
	await screen.findByText(/Saved to the property's media/);
	expect(
		await workspace.store(MediaStore).load(seeded.property.id),
	).toMatchObject([{ room: 'Hall', width: 480, height: 360 }]);
});

test('a floor plan is kept upright and without its metadata; a bad file is refused', async () => {
	const { tour, workspace } = await renderEditor({ Hall: 'red' });
	const pick = async file => {
		willPick([file]);
		await press('Choose a picture');
		await press('From files');
	};
	await press('Floor options');
	await press(/Floor plan/);
	await pick({ name: 'plan.pdf', bytes: Buffer.from('%PDF-1.7 and so on') });
	await screen.findByRole('alert');

	const create = { width: 900, height: 600, channels: 3, background: 'white' };
	const bytes = await sharp({ create })
		.withExif({ IFD0: { Artist: 'Private person' } })
		.withMetadata({ orientation: 6 })
		.jpeg()
		.toBuffer();
	await pick({ name: 'sketch.jpg', bytes });
	await screen.findByText(/Drag each pin/);
	const [{ planHash, planWidthPx, planHeightPx }] = tour.contents.floors;
	expect([planWidthPx, planHeightPx]).toEqual([600, 900]);
	const kept = await files.readBytes(
		workspace.store(SceneImageStore).originalPath(planHash),
	);
	expect(bytes.includes('Private person')).toBe(true);
	expect(Buffer.from(kept).includes('Private person')).toBe(false);

	await press('Remove');
	await screen.findByText('No plan yet');
});
