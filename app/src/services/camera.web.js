import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { notify } from './dialogs';

async function ask(constraints) {
	try {
		const stream = await navigator.mediaDevices.getUserMedia(constraints);
		stream.getTracks().forEach(track => track.stop());
		return 'granted';
	} catch (error) {
		// A missing or busy camera is no refusal: the lens list or the view says so.
		const isFault = ['NotFoundError', 'NotReadableError'].includes(error.name);
		return isFault && constraints.video ? 'granted' : 'denied';
	}
}

function useAccess(kind, wanted) {
	const [access, setAccess] = useState('pending');
	useEffect(() => {
		if (!wanted || access === 'granted') return undefined;
		const check = () => ask({ [kind]: true }).then(setAccess);
		if (access === 'pending') {
			check();
			return undefined;
		}
		// The user comes back from the browser's site settings.
		window.addEventListener('focus', check);
		return () => window.removeEventListener('focus', check);
	}, [kind, wanted, access]);
	return access;
}

export const useCameraAccess = () => useAccess('video', true);

export const useMicrophoneAccess = wanted => useAccess('audio', wanted);

/** A page cannot open a browser's settings, so it says where they are. */
export const openSettings = () => notify(t('media:capture.browserSettings'));

const KINDS = ['ultra-wide', 'wide', 'telephoto', 'front'];

// A browser names a lens only in its label.
function kindOf(device) {
	if (device.getCapabilities?.().facingMode?.includes('user')) return 'front';
	if (/ultra/i.test(device.label)) return 'ultra-wide';
	return /tele/i.test(device.label) ? 'telephoto' : 'wide';
}

async function listLenses() {
	const devices = await navigator.mediaDevices.enumerateDevices();
	const cameras = devices.filter(({ kind }) => kind === 'videoinput');
	const modes = window.MediaRecorder ? ['photo', 'video'] : ['photo'];
	return KINDS.flatMap(kind => {
		const device = cameras.find(camera => kindOf(camera) === kind);
		return device ? [{ id: device.deviceId, kind, modes }] : [];
	});
}

export function useLenses() {
	const [lenses, setLenses] = useState(null);
	useEffect(() => {
		const refresh = () => listLenses().then(setLenses, () => setLenses([]));
		refresh();
		navigator.mediaDevices.addEventListener('devicechange', refresh);
		return () =>
			navigator.mediaDevices.removeEventListener('devicechange', refresh);
	}, []);
	return lenses;
}
