// After src/views/Camera.tsx, src/hooks/ and src/specs/ of version 5.
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import {
	useCallback,
	useEffect,
	useEffectEvent,
	useImperativeHandle,
	useMemo,
	useState,
} from 'react';
import { View } from 'react-native';
import sharp from 'sharp';
import { fakeVideo } from '../testing/fakeVideo';
import { phoneDisk } from '../testing/phoneDisk';

export const CommonResolutions = {
	FHD_4_3: { width: 1440, height: 1920 },
	UHD_4_3: { width: 3024, height: 4032 },
};

export const cameraDevice = (type, more) => ({
	id: type,
	type,
	position: 'back',
	minZoom: 1,
	supportsPhotoHDR: false,
	supportsExposureMetering: true,
	supportsWhiteBalanceMetering: true,
	getSupportedResolutions: () => [CommonResolutions.UHD_4_3],
	...more,
});

const greyPhoto = () =>
	sharp({
		create: { width: 300, height: 400, channels: 3, background: 'grey' },
	})
		.jpeg()
		.toBuffer();

/** The phone's cameras, what the user answers when asked, and what a shot holds. */
export const phoneCamera = {};

const unbox = () =>
	Object.assign(phoneCamera, {
		devices: ['wide-angle', 'ultra-wide-angle', 'dual-wide'].map(type =>
			cameraDevice(type),
		),
		answers: { camera: 'authorized', microphone: 'authorized' },
		statuses: { camera: 'not-determined', microphone: 'not-determined' },
		photo: greyPhoto,
		focusTo: jest.fn(async () => {}),
		resetFocus: jest.fn(async () => {}),
	});
unbox();
beforeEach(() => void unbox());

function usePermission(kind) {
	const [status, setStatus] = useState(phoneCamera.statuses[kind]);
	const requestPermission = useCallback(async () => {
		const answer = await phoneCamera.answers[kind];
		phoneCamera.statuses[kind] = answer;
		setStatus(answer);
		return answer === 'authorized';
	}, [kind]);
	return { status, requestPermission, hasPermission: status === 'authorized' };
}

export const useCameraPermission = () => usePermission('camera');
export const useMicrophonePermission = () => usePermission('microphone');
export const useCameraDevices = () => phoneCamera.devices;
export const getDefaultCameraDevice = async () => phoneCamera.devices[0];

const attached = new Set();

function requireAttached(output) {
	if (!attached.has(output)) throw new Error('The output is not connected.');
}

function writeTemporary(extension, bytes) {
	const filePath = `${phoneDisk.temporary}/${randomUUID()}.${extension}`;
	writeFileSync(filePath, bytes);
	return filePath;
}

export const usePhotoOutput = ({ containerFormat }) =>
	useMemo(
		() => ({
			async capturePhotoToFile() {
				requireAttached(this);
				const bytes = await phoneCamera.photo();
				return { filePath: writeTemporary(containerFormat, bytes) };
			},
		}),
		[containerFormat],
	);

function createRecorder(fileType) {
	let finish;
	return {
		isRecording: false,
		async startRecording(onFinished) {
			finish = onFinished;
			this.isRecording = true;
		},
		async stopRecording() {
			if (!this.isRecording) throw new Error('Not currently recording!');
			this.isRecording = false;
			finish(writeTemporary(fileType, fakeVideo(3)), 'stopped');
		},
	};
}

export const useVideoOutput = ({ enableAudio, fileType }) =>
	useMemo(
		() => ({
			enableAudio,
			async createRecorder() {
				requireAttached(this);
				return createRecorder(fileType);
			},
		}),
		[enableAudio, fileType],
	);

export function Camera({ ref, onStarted, onStopped, ...props }) {
	const { isActive, outputs } = props;
	const [output] = outputs;
	const announce = useEffectEvent(() => (isActive ? onStarted : onStopped)?.());
	useImperativeHandle(ref, () => ({
		focusTo: phoneCamera.focusTo,
		resetFocus: phoneCamera.resetFocus,
	}));
	useEffect(() => {
		attached.add(output);
		return () => attached.delete(output);
	}, [output]);
	useEffect(() => {
		const timer = setTimeout(() => announce());
		return () => clearTimeout(timer);
	}, [isActive]);
	if (output.enableAudio && phoneCamera.statuses.microphone !== 'authorized') {
		throw new Error('Audio permission is not granted.');
	}
	return <View testID="vision-camera" {...props} />;
}
