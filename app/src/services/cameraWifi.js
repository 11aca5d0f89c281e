import { requireOptionalNativeModule } from 'expo';
import { Linking } from 'react-native';

// Android only: iOS sends local addresses over Wi-Fi by itself.
const native = requireOptionalNativeModule('CameraWifi');

const chosenUrl = process.env.EXPO_PUBLIC_CAMERA_URL;

/** Where a RICOH THETA and an Insta360 answer on their own Wi-Fi. */
export const cameraUrls = chosenUrl
	? [chosenUrl]
	: ['http://192.168.1.1', 'http://192.168.42.1'];

/** Sends all requests over Wi-Fi. Stays pending while there is no Wi-Fi. */
export const holdWifi = async () => native?.hold();

export const releaseWifi = async () => native?.release();

export const openSettings = () => Linking.openSettings();
