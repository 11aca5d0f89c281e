import { signInClient } from '@tours/core/user';

export const redirectUri =
	window.location.origin + signInClient.browserRedirectPath;

/** Leaves the app. It goes on here only if the user comes Back. */
export function openSignInSheet(url) {
	window.location.assign(url);
	return new Promise(resolve => {
		window.addEventListener('pageshow', () => resolve(null), { once: true });
	});
}

export async function takeLaunchRedirect() {
	const { href, search, pathname } = window.location;
	if (!new URLSearchParams(search).has('state')) return null;
	window.history.replaceState(null, '', pathname);
	return href;
}
