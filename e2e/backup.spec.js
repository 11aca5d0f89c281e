import { clientFor } from '../server/testing/client.js';
import { panorama, seedTour, sha256 } from '../server/testing/records.js';
import {
	button,
	createTour,
	field,
	fillSignIn,
	heading,
	pickFiles,
} from './support/flows.js';
import { importPhotos } from './support/importing.js';
import { colourNameAt, colours } from './support/pictures.js';
import { expect, test } from './support/test.js';

const OFFLINE = 'Offline — changes saved on this phone';

test('acceptance 7: a rename made offline shows the banner, and syncs on reconnecting', async ({
	page,
	context,
	api,
	openApp,
}) => {
	await seedTour(api);
	await openApp();
	await button(page, /Elm Street/).click();

	await context.setOffline(true);
	await button(page, 'Edit property').click();
	await field(page, 'Name').fill('Oak Lane');
	await button(page, 'Save').click();
	await heading(page, 'Oak Lane').waitFor();
	await button(page, 'Back').click();
	await expect(page.getByRole('status')).toHaveText(OFFLINE);
	await expect(button(page, /Oak Lane/)).toContainText('On this phone');

	await context.setOffline(false);
	await expect(button(page, /Oak Lane/)).toContainText('Synced');
	await expect(page.getByText(OFFLINE)).toHaveCount(0);
	const { records } = await api.ok('GET', '/sync');
	expect(records.at(-1).record.name).toBe('Oak Lane');
});

const hashOfOriginal = (page, userId, key) =>
	page.evaluate(
		async address => {
			const bytes = await (await fetch(address)).arrayBuffer();
			return new Uint8Array(
				await crypto.subtle.digest('SHA-256', bytes),
			).toHex();
		},
		`/documents/accounts/${sha256(userId).slice(0, 24)}/images/${key}/original.jpg`,
	);

test('acceptance 12: sign-out counts the media; afterwards the tours return and the media does not', async ({
	page,
	context,
	api,
	openApp,
}) => {
	const room = await panorama(colours.blue);
	const listingPhotos = await Promise.all(
		['red', 'green'].map(async name => ({
			name: `${name}.jpg`,
			buffer: await panorama(name, 800, 600),
		})),
	);
	await openApp();
	await createTour(page);
	await context.setOffline(true);
	await importPhotos(page, [{ name: 'hall.jpg', buffer: room }]);
	await button(page, 'Save').click();
	await button(page, 'Options for Scene 1').waitFor();
	await button(page, 'Back').click();
	await page.getByRole('tab', { name: 'Media' }).click();
	await button(page, 'Add').click();
	await pickFiles(page, listingPhotos, () => button(page, /library/i).click());
	await expect(button(page, /^Photo \d/)).toHaveCount(2);
	await button(page, 'Back').click();

	await button(page, 'Account').click();
	await button(page, 'Sign out').click();
	await expect(page.getByText('2 listing photos and videos')).toBeVisible();
	await expect(page.getByText(/Not fully backed up/)).toContainText(
		'Virtual tour (Elm Street)',
	);
	await context.setOffline(false);
	await button(page, 'Sign out now').click();

	await fillSignIn(page, api.email);
	await button(page, /Elm Street/).click();
	await page.getByRole('tab', { name: 'Media' }).click();
	await expect(heading(page, /No photos/)).toBeVisible();
	await page.getByRole('tab', { name: 'Tours' }).click();
	await button(page, /1 scene/).click();
	await button(page, 'Preview').click();
	await expect.poll(() => colourNameAt(page)).toBe('blue');
	const key = sha256(room);
	expect(await hashOfOriginal(page, api.user.id, key)).toBe(key);
});

test('deleting the account warns of the subscription, and leaves nothing', async ({
	page,
	server,
	api,
	openApp,
}) => {
	await seedTour(api, [await panorama('teal')]);
	await openApp();
	await button(page, 'Account').click();
	await button(page, 'Delete account').click();
	await expect(page.getByText('does not cancel a subscription')).toBeVisible();
	await button(page, 'Delete').click();

	await expect(button(page, 'Explore sample')).toBeVisible();
	const { accessToken } = api.session;
	const reply = await clientFor(server.url, accessToken).call('GET', '/sync');
	expect(reply.status).toBe(401);
});
