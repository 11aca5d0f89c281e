import { useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';
import {
	getDefaultCameraDevice,
	useCameraDevices,
	useCameraPermission,
	useMicrophonePermission,
} from 'react-native-vision-camera';

function useAccess({ hasPermission, requestPermission }, wanted) {
	// Android reports a first refusal as "not determined", so remember asking.
	const [asked, setAsked] = useState(false);
	useEffect(() => {
		if (!wanted || hasPermission || asked) return;
		const done = () => setAsked(true);
		requestPermission().then(done, done);
	}, [wanted, hasPermission, asked, requestPermission]);
	if (hasPermission) return 'granted';
	return asked ? 'denied' : 'pending';
}

/** Asks on first use. Gives 'pending', 'granted' or 'denied'. */
export const useCameraAccess = () => useAccess(useCameraPermission(), true);

export const useMicrophoneAccess = wanted =>
	useAccess(useMicrophonePermission(), wanted);

export const openSettings = () => Linking.openSettings();

const modesOf = device =>
	[
		device.getSupportedResolutions('photo').length > 0 && 'photo',
		device.supportsPhotoHDR && 'hdr',
		device.getSupportedResolutions('video').length > 0 && 'video',
	].filter(Boolean);

function lensesOf(devices) {
	const back = devices.filter(({ position }) => position === 'back');
	const ofType = wanted => back.find(({ type }) => type === wanted);
	// Many Android phones list one combined camera, whose ultra-wide lens is
	// reached by zooming out below 1. A least zoom of 0 means that it is not known.
	const combined = back.find(({ minZoom }) => minZoom > 0 && minZoom < 1);
	const ultraWide = ofType('ultra-wide-angle');
	return [
		['ultra-wide', ultraWide ?? combined, ultraWide ? 1 : combined?.minZoom],
		['wide', combined ?? ofType('wide-angle') ?? back[0]],
		['telephoto', ofType('telephoto')],
		['front', devices.find(({ position }) => position === 'front')],
		['external', devices.find(({ position }) => position === 'external')],
	]
		.filter(([, device]) => device)
		.map(([kind, device, zoom = 1]) => ({
			id: `${device.id}/${kind}`,
			kind,
			modes: modesOf(device),
			device,
			zoom,
		}))
		.filter(({ modes }) => modes.length > 0);
}

/**
 * The lenses that the device reports, widest first, or null while it is asked.
 * Each is `{id, kind, modes}`. Call it once camera access is granted.
 */
export function useLenses() {
	const devices = useCameraDevices();
	// The list is also empty while loading; this call ends when loading has.
	const [loaded, setLoaded] = useState(false);
	useEffect(() => {
		const done = () => setLoaded(true);
		getDefaultCameraDevice('back').then(done, done);
	}, []);
	return useMemo(
		() => (loaded || devices.length > 0 ? lensesOf(devices) : null),
		[loaded, devices],
	);
}
