import {
	act,
	renderHook,
	screen,
	waitFor,
} from '@testing-library/react-native';
import { quaternionOfOrientation } from '@tours/core/attitude';
import { planTargets } from '@tours/core/phoneCapture';
import { AppState, Platform } from 'react-native';
import { phoneHardware } from 'react-native-device-info';
import { cameraDevice, phoneCamera } from 'react-native-vision-camera';
import { useLenses } from '@/services/camera';
import { canCaptureWithPhone } from '@/services/captureSupport';
import * as files from '@/services/files';
import { createTour, press, renderApp } from '../../../testing/renderApp';
import { extraJobs, webPage } from '../../../testing/webPages';

const mockSensor = { get: () => mockSensor.reading };
jest.mock('react-native-reanimated', () => ({
	__esModule: true,
	...jest.requireActual('react-native-reanimated'),
	useAnimatedSensor: () => ({ sensor: mockSensor }),
}));

const targets = planTargets({ width: 3, height: 4, fov: 78 });

/** Points the phone, whose sensor reads `north` more than the capture's yaw. */
function hold({ yaw, pitch }, north) {
	const angles = { alpha: -yaw - north, beta: 90 + pitch, gamma: 0 };
	const [qx, qy, qz, qw] = quaternionOfOrientation(angles);
	mockSensor.reading = { qx, qy, qz, qw, interfaceOrientation: 0 };
}

const counted = done =>
	screen.findByText(`${done} of ${targets.length} photos`);

async function openCapture() {
	await press('Add scene');
	await press(/Phone capture/);
}

beforeEach(() => {
	mockSensor.reading = { qx: 0, qy: 0, qz: 0, qw: 0 };
});

test('a capture outlives a camera fault, a pause and a killed stitcher', async () => {
	phoneHardware.memoryBytes = 2.8 * 2 ** 30;
	phoneCamera.devices = [
		cameraDevice('wide-angle'),
		cameraDevice('ultra-wide-angle', { supportsPhotoHDR: true }),
	];
	const { workspace } = await renderApp();
	await createTour();
	await openCapture();

	await press('Start');
	await screen.findByText(/motion sensor is not answering/);
	hold({ yaw: 0, pitch: 0 }, 100);
	await press('Start');
	await screen.findByText('Tilt up');
	expect(screen.getByTestId('vision-camera').props).toMatchObject({
		device: { type: 'ultra-wide-angle' },
		constraints: [{ photoHDR: true }],
		orientationSource: 'interface',
	});
	expect(phoneCamera.focusTo.mock.calls[0][1].adaptiveness).toBe('locked');

	hold(targets[0], 100);
	await counted(1);
	const { photo } = phoneCamera;
	phoneCamera.photo = () => Promise.reject(new Error('The camera is hot.'));
	hold(targets[1], 100);
	await screen.findByText('Capture stopped. The camera is hot.');
	phoneCamera.photo = photo;

	hold(targets[0], -40);
	await press('Continue');
	await screen.findByText('Turn right');
	hold(targets[1], -40);
	await counted(2);
	hold({ yaw: 80, pitch: 31 }, -40);
	await press('Retake last');
	await counted(1);
	await screen.findByText('Turn left');
	hold(targets[1], -40);
	await counted(2);

	act(() => {
		for (const [event, listener] of AppState.addEventListener.mock.calls) {
			if (event === 'change') listener('background');
		}
	});
	await screen.findByText(/line the camera up with your last photo/);

	// The real stitcher has its own tests, and runs in the browser test.
	const inputs = [];
	extraJobs.stitch = async (input, io) => {
		if (inputs.push(input) === 1) await new Promise(() => {});
		await Promise.all(input.shots.map(({ path }) => io.sizeOf(path)));
		const [width, height] = [2000, 1000];
		const data = new Uint8ClampedArray(4 * width * height).fill(200);
		await io.writeJpeg(input.to, { data, width, height });
		return { missing: 0.7 };
	};
	await press('Finish');
	await screen.findByText(/14 photos are still missing/);
	await press('Stitch');
	await waitFor(() => expect(inputs).toHaveLength(1));
	expect(phoneCamera.resetFocus).toHaveBeenCalled();
	act(() => webPage('imaging').kill());
	await screen.findByText(/short of memory.*Your photos are kept/);
	await press('Retry');
	await screen.findByText(/filled in softly/);
	await press('Save');

	await waitFor(async () =>
		expect(await workspace.records.ofType('scene')).toMatchObject([
			{ source: 'phone' },
		]),
	);
	expect(inputs[1]).toMatchObject({
		maxWidth: 4096,
		shots: targets.slice(0, 2).map(({ yaw, pitch }) => ({
			yaw: expect.closeTo(yaw),
			pitch: expect.closeTo(pitch),
		})),
	});
	expect(await files.sizeOf(`${workspace.folder}/captures`)).toBe(0);
});

test('a refused camera leaves the editor usable, and an unfit phone is not offered capture', async () => {
	phoneCamera.answers.camera = 'denied';
	await renderApp();
	await createTour();
	await openCapture();
	await screen.findByRole('button', { name: 'Open settings' });
	await press('Back');

	phoneHardware.memoryBytes = 2 ** 30;
	await press('Add scene');
	await screen.findByRole('button', { name: /OSC camera/ });
	expect(screen.queryByRole('button', { name: /Phone capture/ })).toBeNull();
});

test('a least zoom that Android does not know yet is no ultra-wide lens', async () => {
	phoneCamera.devices = [cameraDevice('wide-angle', { minZoom: 0 })];
	const { result } = renderHook(useLenses);
	await waitFor(() =>
		expect(result.current).toMatchObject([{ kind: 'wide', zoom: 1 }]),
	);
});

test('an Android phone needs a gyroscope', () => {
	const android = jest.replaceProperty(Platform, 'OS', 'android');
	expect(canCaptureWithPhone()).toBe(true);
	phoneHardware.features = ['android.hardware.camera'];
	expect(canCaptureWithPhone()).toBe(false);
	android.restore();
});
