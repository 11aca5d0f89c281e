const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's `fetch` in reach, as Expo's needs a native module. */
module.exports = class extends ReactNativeEnvironment {
	constructor(...args) {
		super(...args);
		this.global.node = { fetch, URL, URLSearchParams, TextDecoder };
	}
};
