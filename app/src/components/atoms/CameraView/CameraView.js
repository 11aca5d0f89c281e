import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { AppState } from 'react-native';
import {
	Camera,
	CommonResolutions,
	usePhotoOutput,
	useVideoOutput,
} from 'react-native-vision-camera';

const uriOf = filePath => `file://${filePath}`;

function useIsInForeground() {
	const [state, setState] = useState(AppState.currentState);
	useEffect(() => {
		const subscription = AppState.addEventListener('change', setState);
		return () => subscription.remove();
	}, []);
	return state !== 'background';
}

function CameraSession({
	ref,
	lens,
	mode = 'photo',
	audio = false,
	photoSize = CommonResolutions.UHD_4_3,
	fit = 'contain',
	isActive = true,
	orientationSource = 'device',
	onReady,
	onError,
	style,
}) {
	const camera = useRef(null);
	const centre = useRef({ x: 0, y: 0 });
	const [isRunning, setIsRunning] = useState(false);
	const isInForeground = useIsInForeground();
	// iOS would write HEIC, which listing services refuse.
	const photos = usePhotoOutput({
		targetResolution: photoSize,
		containerFormat: 'jpeg',
		quality: 0.95,
	});
	const videos = useVideoOutput({ enableAudio: audio, fileType: 'mp4' });

	useImperativeHandle(ref, () => ({
		async takePhoto({ sound = true } = {}) {
			const { filePath } = await photos.capturePhotoToFile(
				{ flashMode: 'off', enableShutterSound: sound },
				{},
			);
			return { uri: uriOf(filePath) };
		},
		async record() {
			const recorder = await videos.createRecorder({});
			let ends;
			const finished = new Promise((resolve, reject) => {
				ends = [path => resolve({ uri: uriOf(path) }), reject];
			});
			await recorder.startRecording(...ends);
			const stop = async () => {
				if (recorder.isRecording) await recorder.stopRecording();
			};
			return { finished, stop };
		},
		// `lockCurrentExposure` throws on Android; a locked metering works on both.
		async lockExposure() {
			if (!lens.device.supportsExposureMetering) return false;
			const { supportsWhiteBalanceMetering } = lens.device;
			await camera.current.focusTo(centre.current, {
				modes: supportsWhiteBalanceMetering ? ['AE', 'AWB'] : ['AE'],
				adaptiveness: 'locked',
				autoResetAfter: null,
			});
			return true;
		},
		unlockExposure: () => camera.current.resetFocus(),
	}));

	return (
		<Camera
			ref={camera}
			device={lens.device}
			// Android refuses a zoom until its camera runs.
			zoom={isRunning ? lens.zoom : undefined}
			outputs={[mode === 'video' ? videos : photos]}
			constraints={mode === 'hdr' ? [{ photoHDR: true }] : []}
			isActive={isActive && isInForeground}
			resizeMode={fit}
			orientationSource={orientationSource}
			enableNativeTapToFocusGesture
			onLayout={({ nativeEvent: { layout } }) => {
				centre.current = { x: layout.width / 2, y: layout.height / 2 };
			}}
			onStarted={() => {
				setIsRunning(true);
				onReady?.();
			}}
			onStopped={() => setIsRunning(false)}
			onError={onError}
			style={style}
		/>
	);
}

/**
 * A live camera. `lens` comes from `useLenses`; `mode` is one of its modes.
 * `photoSize` is the `{width, height}` to aim for, upright.
 * `onReady` fires again after a change of lens, mode or audio; where a
 * camera picks its own shape, it gets `{aspectRatio}`. The ref has:
 * - `takePhoto({sound})`, which gives `{uri}` of a temporary JPEG;
 * - `record()`, which gives `{stop, finished}`; `finished` gives `{uri}`,
 *   also when the system ends the recording;
 * - `lockExposure()`, true if it could, and `unlockExposure()`.
 */
export function CameraView(props) {
	const { lens, mode, audio } = props;
	return <CameraSession key={`${lens.id} ${mode} ${audio}`} {...props} />;
}
