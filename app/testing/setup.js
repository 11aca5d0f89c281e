import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { phoneNetwork } from './phoneNetwork';

configure({ asyncUtilTimeout: 30_000 });

// Node's `fetch` does not know Expo's URLSearchParams as a body.
Object.assign(globalThis, globalThis.node, { fetch: phoneNetwork.fetch });

jest.mock(
	'react-native-safe-area-context',
	() => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
	require('react-native-worklets/lib/module/mock'),
);

// Nothing is laid out in Jest, so lists are told that they fill a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const box = (width, height) => () => ({ x: 0, y: 0, width, height });
	return {
		...jest.requireActual(
			'@shopify/flash-list/dist/recyclerview/utils/measureLayout',
		),
		measureParentSize: box(390, 844),
		measureFirstChildLayout: box(390, 844),
		measureItemLayout: box(130, 130),
	};
});

// Stores change as the database and the server answer, outside any act().
const reportError = console.error;
console.error = (message, ...rest) => {
	if (!/not wrapped in act/.test(message)) reportError(message, ...rest);
};

// React Navigation's stack imports the deprecated InteractionManager.
const reportWarning = console.warn;
console.warn = (message, ...rest) => {
	if (!/^InteractionManager/.test(message)) reportWarning(message, ...rest);
};
