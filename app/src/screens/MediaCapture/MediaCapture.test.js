import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { cameraDevice, phoneCamera } from 'react-native-vision-camera';
import * as files from '@/services/files';
import { MediaStore } from '@/store/MediaStore';
import { renderMediaTab } from '../../../testing/media';
import { launchApp, press } from '../../../testing/renderApp';

jest.mock('@/services/attitude', () => {
	const read = () => null;
	return { useAttitude: () => read };
});

const namesOf = role =>
	screen.queryAllByRole(role).map(({ props }) => props.accessibilityLabel);

async function openCamera() {
	await press('Add');
	await press('Camera');
}

test('a refusal is explained; an Android phone then offers what it reports', async () => {
	const { workspace, seeded } = await renderMediaTab();
	const media = workspace.store(MediaStore);
	const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
	// Android's word for a first refusal.
	phoneCamera.answers.camera = 'not-determined';
	await openCamera();
	await press('Open settings');
	expect(openSettings).toHaveBeenCalled();
	await press('Back');

	phoneCamera.answers = { camera: 'authorized', microphone: 'denied' };
	phoneCamera.devices = [
		cameraDevice('triple', { minZoom: 0.6, supportsPhotoHDR: true }),
		cameraDevice('wide-angle', {
			id: 'front',
			position: 'front',
			getSupportedResolutions: stream => (stream === 'photo' ? [{}] : []),
		}),
	];
	await openCamera();
	await press('Selfie', 'radio');
	expect(namesOf('radio')).toEqual([
		'Ultra-wide',
		'Wide',
		'Selfie',
		'Front, No photo yet',
	]);
	expect(screen.queryByRole('tab', { name: 'Video' })).toBeNull();

	await press('Ultra-wide', 'radio');
	await press('HDR', 'tab');
	await press(/^Front/, 'radio');
	await press('Take photo');
	await screen.findByRole('button', { name: 'View the last shot' });
	expect(screen.getByTestId('vision-camera').props).toMatchObject({
		zoom: 0.6,
		constraints: [{ photoHDR: true }],
	});

	await press('Video', 'tab');
	await screen.findByText(/record without sound/);
	await press('Start recording');
	await press('Stop recording');
	await waitFor(() =>
		expect(media.itemsOf(seeded.elm.id)).toMatchObject([
			{ type: 'photo', lens: 'ultra-wide', mode: 'hdr', room: 'Front' },
			{ type: 'video', mode: 'silent-video', durationSec: 3 },
		]),
	);
});

test('a shot that cannot be saved is not shown, and waits for Retry or the next launch', async () => {
	const { workspace, seeded } = await renderMediaTab();
	await openCamera();
	const insert = jest.spyOn(workspace.database, 'first');
	const diskFull = new Error('The disk is full.');
	insert.mockRejectedValueOnce(diskFull);
	await press('Take photo');
	await screen.findByText('A shot is not saved yet. The disk is full.');
	expect(screen.queryByLabelText('View the last shot')).toBeNull();

	await press('Retry');
	await press('View the last shot');
	expect(await screen.findByText(/300×400.*Wide · Photo/)).toBeTruthy();

	await press('Back');
	await press(/^Front/, 'radio');
	insert.mockRejectedValueOnce(diskFull);
	await press('Take photo');
	await screen.findByText('A shot is not saved yet. The disk is full.');
	// Signing out warns of it too.
	expect(await workspace.store(MediaStore).countAll()).toBe(2);

	screen.unmount();
	await files.emptyScratch();
	const media = (await launchApp()).workspace.store(MediaStore);
	await media.load(seeded.elm.id);
	await waitFor(async () =>
		expect(await media.waitingShots.list()).toEqual([]),
	);
	expect(media.itemsOf(seeded.elm.id)).toMatchObject([
		{ room: null },
		{ room: 'Front', lens: 'wide', mode: 'photo' },
	]);
});
