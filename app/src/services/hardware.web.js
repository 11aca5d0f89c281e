/** A browser tells neither until it is used, but hand-held devices have both. */
export const describeDevice = () => ({
	hasCameraAndGyroscope:
		Boolean(navigator.mediaDevices && window.DeviceOrientationEvent) &&
		window.matchMedia('(pointer: coarse)').matches,
	// Safari does not say.
	gigabytes: navigator.deviceMemory ?? 2,
});
