import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { notifyError } from '@/services/dialogs';

/** Works the camera and passes each shot on, labelled with `details`. */
export function useShutter(camera, shots, details) {
	const navigation = useNavigation();
	const [isBusy, setIsBusy] = useState(false);
	const [recording, setRecording] = useState(null);
	const job = useRef(null);

	function shoot(take) {
		if (job.current) return;
		setIsBusy(true);
		job.current = take()
			.then(({ uri }) => shots.save({ uri, ...details }), notifyError)
			.finally(() => {
				job.current = null;
				setIsBusy(false);
				setRecording(null);
			});
	}

	async function record() {
		const { finished, stop } = await camera.current.record();
		setRecording({ since: Date.now(), stop });
		return finished;
	}

	const stop = () => recording?.stop().catch(notifyError);

	// Leaving ends a recording and keeps it.
	usePreventRemove(isBusy, async ({ data }) => {
		await stop();
		await job.current;
		navigation.dispatch(data.action);
	});

	return {
		isBusy,
		recordingSince: recording?.since,
		takePhoto: () => shoot(() => camera.current.takePhoto()),
		record: () => shoot(record),
		stop,
	};
}
