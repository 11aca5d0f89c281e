import {
	aimAt,
	degreesBetween,
	poseOf,
	watchSteadiness,
} from '@tours/core/phoneCapture';
import { RuleError } from '@tours/core/RuleError';
import { observable, runInAction } from 'mobx';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { requestAttitudeAccess, useAttitude } from '@/services/attitude';
import { dialogQueue } from '@/services/dialogs';

const POLL_MS = 33;
const SENSOR_POLLS = 30;
// A photo during which the phone turned further is blurred or misplaced.
const JOLT_DEGREES = 4;

/** Safari's sensor starts only once it has been allowed. */
async function firstAttitude(read) {
	for (let poll = 0; poll < SENSOR_POLLS && !read(); poll++) {
		await new Promise(resolve => setTimeout(resolve, POLL_MS));
	}
	return read();
}

/**
 * Takes each photo of a capture when the phone rests on its target. `aim` is an
 * observable box of `aimAt`, with `steadiness` from 0 to 1.
 */
export function useGuidedCapture({ store, camera, lens, onFinish }) {
	const { t } = useTranslation('phoneCapture');
	const readAttitude = useAttitude();
	const [aim] = useState(() => observable.box(null, { deep: false }));
	// The sensor's yaw for the capture's yaw 0. It does not outlive a pause.
	const [heading, setHeading] = useState(null);
	const [isStarting, setIsStarting] = useState(false);
	const [error, setError] = useState(null);
	const pause = () => setHeading(null);

	async function start() {
		setError(null);
		setIsStarting(true);
		try {
			const isAllowed = await requestAttitudeAccess();
			const attitude = isAllowed && (await firstAttitude(readAttitude));
			if (!attitude) throw new RuleError('no_motion', t('noMotion'));
			// The stitcher evens out whatever a camera cannot lock.
			await camera.current.lockExposure().catch(() => false);
			const { landmark } = store;
			if (!landmark) {
				const { uri } = await camera.current.takePhoto({ sound: false });
				const { screenAngle } = attitude;
				await store.begin({ uri, lensKind: lens.kind, screenAngle });
			}
			setHeading(attitude.yaw - (landmark?.yaw ?? 0));
		} catch (failure) {
			setError(failure);
		} finally {
			setIsStarting(false);
		}
	}

	// iOS keeps the lock on the lens itself, where listing photos would inherit it.
	// A layout effect ends while the camera is still there.
	useLayoutEffect(() => {
		const unlock = () => camera.current?.unlockExposure().catch(() => {});
		return unlock;
	}, [camera]);

	// In React 19.2, `useEffectEvent` goes stale inside an `observer`.
	const finish = useRef(null);
	useEffect(() => {
		finish.current = onFinish;
	});

	useEffect(() => {
		if (heading === null) return undefined;

		async function shoot(attitude) {
			const { capture } = store;
			try {
				const { uri } = await camera.current.takePhoto();
				const isJolted =
					degreesBetween(attitude, readAttitude()) > JOLT_DEGREES;
				if (isJolted || store.capture !== capture || !camera.current) return;
				await store.addShot(uri, poseOf(attitude, heading));
				if (store.isComplete) finish.current();
			} catch (failure) {
				pause();
				setError(failure);
			}
		}

		let steadinessAt = watchSteadiness();
		let isShooting = false;
		const timer = setInterval(async () => {
			const { capture, nextTarget } = store;
			if (!capture) pause();
			if (!nextTarget) return;
			const attitude = readAttitude();
			const seen = aimAt(nextTarget, attitude, { ...capture, heading });
			const isHeld = seen.advice === 'hold' && dialogQueue.length === 0;
			if (!isHeld) steadinessAt = watchSteadiness();
			const steadiness = isHeld ? steadinessAt(attitude, Date.now()) : 0;
			runInAction(() => aim.set({ ...seen, steadiness }));
			if (steadiness < 1 || isShooting) return;
			isShooting = true;
			await shoot(attitude);
			isShooting = false;
		}, POLL_MS);
		const leaving = AppState.addEventListener('change', state => {
			if (state === 'background') pause();
		});
		return () => {
			clearInterval(timer);
			leaving.remove();
		};
	}, [heading, store, camera, readAttitude, aim]);

	return { isRunning: heading !== null, isStarting, error, aim, start, pause };
}
