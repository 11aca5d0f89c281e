import { cameraAttitude, quaternionOfOrientation } from '@tours/core/attitude';
import { useCallback, useEffect, useRef } from 'react';

/** Safari asks first, and only from a tap. */
export async function requestAttitudeAccess() {
	const answer = await window.DeviceOrientationEvent?.requestPermission?.();
	return answer !== 'denied';
}

export function useAttitude() {
	const latest = useRef(null);
	useEffect(() => {
		const remember = ({ alpha, beta, gamma }) => {
			if (beta === null) return;
			latest.current = quaternionOfOrientation({ alpha, beta, gamma });
		};
		window.addEventListener('deviceorientation', remember);
		return () => window.removeEventListener('deviceorientation', remember);
	}, []);
	return useCallback(
		() =>
			latest.current &&
			cameraAttitude(latest.current, window.screen.orientation.angle),
		[],
	);
}
