/** What the person types into the sheet; with null, they close it. */
export const signInSheet = { fields: null };

export async function openAuthSessionAsync(url, redirectUri) {
	if (!signInSheet.fields) return { type: 'cancel' };
	const reply = await fetch(url, {
		method: 'POST',
		body: new URLSearchParams(signInSheet.fields),
		redirect: 'manual',
	});
	const location = reply.headers.get('location');
	return location?.startsWith(redirectUri)
		? { type: 'success', url: location }
		: { type: 'cancel' };
}
