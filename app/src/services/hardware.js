import { Platform } from 'react-native';
import {
	getTotalMemorySync,
	hasSystemFeatureSync,
	isEmulatorSync,
} from 'react-native-device-info';

// Without a gyroscope, Android's rotation sensor lags by many degrees.
const ANDROID_FEATURES = [
	'android.hardware.camera',
	'android.hardware.sensor.gyroscope',
];

/** What guided capture needs to know of this device. It asks for no permission. */
export const describeDevice = () => ({
	// Every iPhone and iPad has both; Apple's simulator has neither.
	hasCameraAndGyroscope:
		Platform.OS === 'android'
			? ANDROID_FEATURES.every(feature => hasSystemFeatureSync(feature))
			: !isEmulatorSync(),
	gigabytes: getTotalMemorySync() / 2 ** 30,
});
