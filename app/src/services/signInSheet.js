import { signInClient } from '@tours/core/user';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

export const redirectUri = signInClient.phoneRedirectUri;

/** The redirect that ended the sheet, or null if the user closed it. */
export async function openSignInSheet(url) {
	const result = await openAuthSessionAsync(url, redirectUri, {
		preferEphemeralSession: true,
	});
	return result.type === 'success' ? result.url : null;
}

/** Android may end the app behind the sheet; the redirect then launches it. */
export async function takeLaunchRedirect() {
	const url = await Linking.getInitialURL();
	return url?.startsWith(redirectUri) ? url : null;
}
