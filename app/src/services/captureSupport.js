import { describeDevice } from './hardware';

// Phones report a little less than they are sold with: these mean 2 and 4 GB.
const LEAST_GIGABYTES = 1.5;
const AMPLE_GIGABYTES = 3.2;

/** Whether to offer Phone capture. */
export function canCaptureWithPhone() {
	const { hasCameraAndGyroscope, gigabytes } = describeDevice();
	return hasCameraAndGyroscope && gigabytes >= LEAST_GIGABYTES;
}

/** Part of the stitcher's input: a phone short of memory makes a smaller panorama. */
export const stitchingLimits = () =>
	describeDevice().gigabytes < AMPLE_GIGABYTES ? { maxWidth: 4096 } : {};
