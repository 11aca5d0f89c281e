import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useAttitude } from './attitude';

let mockReading;
jest.mock('react-native-reanimated', () => ({
	SensorType: {},
	useAnimatedSensor: () => ({ sensor: { get: () => mockReading } }),
}));

// Upright, then turned 60° to the left.
const [x, y, z, w] = [0.6124, 0.3536, 0.3536, 0.6124];

test.each([
	['ios', { qx: x, qy: y, qz: z, qw: w }],
	['android', { qx: x, qy: z, qz: -y, qw: w }],
])('%s gives the attitude of the back camera', (os, quaternion) => {
	jest.replaceProperty(Platform, 'OS', os);
	const read = renderHook(useAttitude).result.current;
	mockReading = { qx: 0, qy: 0, qz: 0, qw: 0 };
	expect(read()).toBeNull();

	mockReading = { ...quaternion, interfaceOrientation: 0 };
	expect(read()).toMatchObject({
		yaw: expect.closeTo(-60, 1),
		pitch: expect.closeTo(0, 1),
		roll: expect.closeTo(0, 1),
	});
});
