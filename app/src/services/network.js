import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { serverUrl } from './serverUrl';

/** Tells React Query when our server is in reach and the app is in front. */
export function watchNetwork() {
	NetInfo.configure({
		reachabilityUrl: `${serverUrl}/healthz`,
		// Any answer counts: a failing server is an error, not "offline".
		reachabilityTest: async () => true,
		// The system's own verdict is about the internet, not about our server.
		useNativeReachability: false,
		shouldFetchWiFiSSID: false,
	});
	onlineManager.setEventListener(setOnline =>
		NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
			setOnline(isConnected !== false && isInternetReachable !== false),
		),
	);
	focusManager.setEventListener(setFocused => {
		const subscription = AppState.addEventListener('change', state =>
			setFocused(state === 'active'),
		);
		return () => subscription.remove();
	});
}
