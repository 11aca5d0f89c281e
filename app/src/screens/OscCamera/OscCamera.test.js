import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { cameraUrls } from '@/services/cameraWifi';
import { timing } from '@/services/osc/timing';
import { SyncStore } from '@/store/SyncStore';
import { createTour, press, renderApp } from '../../../testing/renderApp';
import { stageCamera } from '../../../../server/testing/stageCamera';

const mockWifi = { hold: jest.fn(), release: jest.fn() };
jest.mock('expo', () => ({
	...jest.requireActual('expo'),
	requireOptionalNativeModule: name =>
		name === 'CameraWifi'
			? { hold: () => mockWifi.hold(), release: () => mockWifi.release() }
			: null,
}));

const camera = stageCamera(cameraUrls[0]);
const shotMs = timing.shotMs;

beforeEach(() => Object.assign(timing, { shotMs, pollMs: 20, settleMs: 0 }));

async function openCameraScreen(setup) {
	await camera.become(setup);
	const { workspace } = await renderApp();
	await createTour();
	await press('Add scene');
	await press(/OSC camera/);
	return workspace;
}

async function saveReviewedScene() {
	await press('Save');
	await screen.findByRole('heading', { name: '360° camera' });
}

test('acceptance 11: a timeout offers Retry, which collects the same shot', async () => {
	const workspace = await openCameraScreen({
		faults: ['absent', 'stuck', 'droppedDownload'],
	});
	const sync = workspace.store(SyncStore);

	await screen.findByText('Camera not found');
	await press('Open settings');
	expect(Linking.openSettings).toHaveBeenCalled();
	await waitFor(() => expect(sync.pauses).toBe(0));
	await press('Retry');
	await screen.findByText('RICOH THETA X');
	expect(screen.getByText('Battery 82%')).toBeOnTheScreen();
	expect(sync.pauses).toBe(1);

	timing.shotMs = 100;
	await press('Capture');
	await screen.findByText('Camera did not respond');
	timing.shotMs = shotMs;
	await camera.recover();
	await press('Retry');
	await screen.findByText('Download interrupted');
	await press('Retry');
	await saveReviewedScene();
	expect((await camera.report()).shots).toBe(1);

	await press('Back');
	await waitFor(() => expect(sync.pauses).toBe(0));
	expect(mockWifi.hold).toHaveBeenCalledTimes(2);
	expect(mockWifi.release).toHaveBeenCalledTimes(2);
	expect(await workspace.records.ofType('scene')).toMatchObject([
		{ source: 'osc' },
	]);
});

test('each camera is set up as its maker asks, and each refusal is explained', async () => {
	await openCameraScreen({
		model: 'theta-s',
		faults: ['lostRequest', 'busy', 'busy', 'busy', 'lostReply'],
	});
	const reconnectTo = async setup => {
		await press('Back');
		await camera.become(setup);
		await press('Add scene');
		await press(/OSC camera/);
	};

	// Each hang-up drops this camera to API level 1, where it names no URL.
	await press('Capture');
	await screen.findByText('Camera did not respond');
	// Each press tries twice, so the fourth try is the first to be taken.
	await press('Retry');
	await screen.findByText('Camera is busy');
	await press('Retry');
	await screen.findByText('Camera did not respond');
	await press('Retry');
	await saveReviewedScene();
	expect(await camera.report()).toMatchObject({
		shots: 1,
		options: { clientVersion: 2, captureMode: 'image' },
	});

	await reconnectTo({ model: 'theta-s', faults: ['lostPoll'] });
	await press('Capture');
	await saveReviewedScene();
	expect((await camera.report()).shots).toBe(1);

	await reconnectTo({ model: 'insta360-one-x' });
	await press('Capture');
	await screen.findByText('Camera cannot stitch');

	await reconnectTo({ model: 'insta360-x3', faults: ['cardFull'] });
	await press('Capture');
	await screen.findByText('Camera is full');

	await reconnectTo({
		model: 'insta360-x3',
		faults: ['busy', 'lostPoll', 'unstitched'],
	});
	await press('5 seconds', 'radio');
	await press('Capture');
	await waitFor(async () => expect((await camera.report()).shots).toBe(1));
	await camera.recover();
	await screen.findByText(/two unstitched fisheye circles/);
	expect(screen.getByText(/did not stitch this photo/)).toBeOnTheScreen();
	expect(await camera.report()).toMatchObject({
		shots: 1,
		options: { hdr: 'hdr', photoStitching: 'ondevice', exposureDelay: 5 },
	});
});
