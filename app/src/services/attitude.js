import { cameraAttitude } from '@tours/core/attitude';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { SensorType, useAnimatedSensor } from 'react-native-reanimated';

// Reanimated's own adjustment rebuilds the quaternion from Euler angles, which
// are unstable exactly when a phone stands upright.
const RAW = { adjustToInterfaceOrientation: false };

/** Phones give motion data without asking. */
export const requestAttitudeAccess = async () => true;

/**
 * Runs the motion sensor while mounted. Returns `read()`, which gives the
 * latest `cameraAttitude`, or null while the sensor has said nothing.
 */
export function useAttitude() {
	const { sensor } = useAnimatedSensor(SensorType.ROTATION, RAW);
	return useCallback(() => {
		const { qx, qy, qz, qw, interfaceOrientation } = sensor.get();
		if (!(qx || qy || qz || qw)) return null;
		// Reanimated sends Android's quaternion as (x, z, -y, w).
		const quaternion =
			Platform.OS === 'android' ? [qx, -qz, qy, qw] : [qx, qy, qz, qw];
		return cameraAttitude(quaternion, interfaceOrientation);
	}, [sensor]);
}
