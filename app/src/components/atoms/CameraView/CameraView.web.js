import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { frameOf } from '@/services/videoFrame.web';

const PHOTO_SIZE = { width: 3024, height: 4032 };
const VIDEO_SIZE = { width: 1080, height: 1920 };
const MAX_CANVAS_SIDE = 4096;
const HAND_OVER_MS = 30 * 60_000;

/** Stands in for a phone's temporary file, which also does not last. */
function temporaryUri(blob) {
	const uri = URL.createObjectURL(blob);
	setTimeout(() => URL.revokeObjectURL(uri), HAND_OVER_MS);
	return uri;
}

const stopStream = stream => stream?.getTracks().forEach(track => track.stop());

async function record(stream) {
	// MP4 plays in more places; Firefox writes only WebM.
	const mimeType = MediaRecorder.isTypeSupported('video/mp4')
		? 'video/mp4'
		: '';
	const recorder = new MediaRecorder(stream, { mimeType });
	const finished = new Promise((resolve, reject) => {
		recorder.onerror = ({ error }) => reject(error);
		recorder.ondataavailable = ({ data }) =>
			resolve({ uri: temporaryUri(data) });
	});
	const started = new Promise(resolve => (recorder.onstart = resolve));
	recorder.start();
	await Promise.race([started, finished]);
	return { finished, stop: async () => recorder.stop() };
}

export function CameraView({
	ref,
	lens,
	mode = 'photo',
	audio = false,
	photoSize = PHOTO_SIZE,
	fit = 'contain',
	isActive = true,
	onReady,
	onError,
	style,
}) {
	const video = useRef(null);
	const fail = useEffectEvent(error => onError?.(error));
	const { width, height } = mode === 'video' ? VIDEO_SIZE : photoSize;
	const withSound = audio && mode === 'video';

	useEffect(() => {
		if (!isActive) return undefined;
		let isCurrent = true;
		const opening = navigator.mediaDevices
			.getUserMedia({
				audio: withSound,
				// Browsers state a camera's size lying on its side.
				video: { deviceId: { exact: lens.id }, width: height, height: width },
			})
			.then(
				stream => {
					if (isCurrent) video.current.srcObject = stream;
					return stream;
				},
				error => {
					if (isCurrent) fail(error);
				},
			);
		return () => {
			isCurrent = false;
			opening.then(stopStream);
		};
	}, [lens.id, mode, width, height, withSound, isActive]);

	async function setExposureMode(exposureMode) {
		const [track] = video.current.srcObject.getVideoTracks();
		if (!track.getCapabilities().exposureMode?.includes(exposureMode)) {
			return false;
		}
		await track.applyConstraints({ advanced: [{ exposureMode }] });
		return true;
	}

	useImperativeHandle(ref, () => ({
		takePhoto: async () => ({
			uri: temporaryUri(await frameOf(video.current, MAX_CANVAS_SIDE, 0.95)),
		}),
		record: () => record(video.current.srcObject),
		lockExposure: () => setExposureMode('manual'),
		unlockExposure: () => setExposureMode('continuous'),
	}));

	return (
		<View style={style}>
			<video
				ref={video}
				autoPlay
				muted
				playsInline
				aria-hidden
				onPlaying={({ target }) =>
					onReady?.({ aspectRatio: target.videoWidth / target.videoHeight })
				}
				style={{
					position: 'absolute',
					width: '100%',
					height: '100%',
					objectFit: fit,
				}}
			/>
		</View>
	);
}
