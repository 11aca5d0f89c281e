import { stageCamera } from '../server/testing/stageCamera.js';
import { button, createTour, field, heading } from './support/flows.js';
import { expect, test } from './support/test.js';

test('acceptance 11: a camera that times out offers Retry, and its scenes reach the tour', async ({
	page,
	server,
	api,
	openApp,
}) => {
	const camera = stageCamera(`${server.url}/stand-in/camera`);
	await camera.become({ model: 'theta-x', faults: ['timeout'] });
	const hosts = new Set();
	page.on('request', request => {
		if (request.url().startsWith('http'))
			hosts.add(new URL(request.url()).origin);
	});
	async function saveAs(name) {
		await field(page, 'Name').fill(name);
		await button(page, 'Save').click();
		await expect(heading(page, '360° camera')).toBeVisible();
	}

	await openApp();
	await createTour(page);
	await button(page, 'Add scene').click();
	await button(page, /OSC camera/).click();
	await expect(page.getByText('RICOH THETA X')).toBeVisible();
	await expect(page.getByText('Battery 82%')).toBeVisible();

	await page.clock.install();
	await button(page, 'Capture').click();
	await expect.poll(camera.report).toMatchObject({ shots: 1 });
	await page.clock.fastForward(10_000);
	await expect(page.getByText('Camera did not respond')).toBeVisible();
	await button(page, 'Retry').click();
	await saveAs('Living room');
	expect((await camera.report()).shots).toBe(1);

	await button(page, 'Capture').click();
	await saveAs('Dining room');
	await button(page, 'Back').click();

	const backedUp = async () =>
		(await api.ok('GET', '/sync')).records
			.filter(({ type, record }) => type === 'scene' && record.remoteKey)
			.map(({ record }) => `${record.name} (${record.source})`)
			.sort();
	await expect
		.poll(backedUp)
		.toEqual(['Dining room (osc)', 'Living room (osc)']);
	expect([...hosts]).toEqual([server.url]);
});
