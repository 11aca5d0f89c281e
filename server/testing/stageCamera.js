/** Directs the stand-in camera at `url`; docs/cameras.md lists the setups. */
export function stageCamera(url) {
	async function call(method, path, body = {}) {
		const reply = await fetch(url + path, {
			method,
			headers: { 'content-type': 'application/json' },
			body: method === 'GET' ? undefined : JSON.stringify(body),
		});
		if (!reply.ok) throw new Error(await reply.text());
		return reply.json();
	}
	return {
		become: setup => call('PUT', '', setup),
		recover: () => call('POST', '/recover'),
		report: () => call('GET', ''),
	};
}
