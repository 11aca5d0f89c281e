// After src/index.ts of version 15.
import { Platform } from 'react-native';

export const phoneHardware = {};

const unbox = () =>
	Object.assign(phoneHardware, {
		memoryBytes: 5.6 * 2 ** 30,
		isEmulator: false,
		features: ['android.hardware.camera', 'android.hardware.sensor.gyroscope'],
	});
unbox();
beforeEach(() => void unbox());

export const getTotalMemorySync = () => phoneHardware.memoryBytes;
export const isEmulatorSync = () => phoneHardware.isEmulator;
export const hasSystemFeatureSync = feature =>
	Platform.OS === 'android' && phoneHardware.features.includes(feature);
