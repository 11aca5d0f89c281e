/**
 * The camera's state at API level 2. A THETA S or SC falls back to level 1
 * whenever its Wi-Fi drops, and there it takes no shot and names no file's URL.
 */
export async function readState(client) {
	const state = await client.state();
	if (state._apiVersion !== 1) return state;
	const { results } = await client.execute('camera.startSession', {});
	await client.execute('camera.setOptions', {
		sessionId: results?.sessionId,
		options: { clientVersion: 2 },
	});
	return client.state();
}
