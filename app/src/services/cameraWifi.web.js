import { serverUrl } from './serverUrl';

/** A page cannot call a real camera, so it gets the local server's stand-in. */
export const cameraUrls = [`${serverUrl}/stand-in/camera`];

export async function holdWifi() {}

export async function releaseWifi() {}

export const openSettings = null;
