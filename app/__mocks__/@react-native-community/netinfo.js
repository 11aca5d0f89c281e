import { phoneNetwork } from '../../testing/phoneNetwork';

const state = () => ({
	type: phoneNetwork.isOnline ? 'wifi' : 'none',
	isConnected: phoneNetwork.isOnline,
	isInternetReachable: phoneNetwork.isOnline,
});

export default {
	configure() {},
	// As in the library, a new listener hears the current state at once.
	addEventListener(listener) {
		listener(state());
		return phoneNetwork.watch(() => listener(state()));
	},
};
