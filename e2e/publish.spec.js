import { DAY_MS } from '@tours/core/plan';
import spawnServer from '../scripts/spawnServer.cjs';
import { signIn as signInApi } from '../server/testing/client.js';
import { panorama, seedTour } from '../server/testing/records.js';
import {
	button,
	field,
	heading,
	openTour,
	signIn,
	takeShare,
} from './support/flows.js';
import { colourNameAt, colours } from './support/pictures.js';
import { expect, test } from './support/test.js';

let standIn;
test.beforeAll(async () => {
	standIn = await spawnServer({ mode: 'stand-in' });
});
test.afterAll(() => standIn.close());

test('acceptance 10: a published link opens, is suspended 8 days after Pro ends, and returns on renewal', async ({
	page,
	browser,
}) => {
	const email = 'anyone@example.com';
	const api = await signInApi(standIn.url, { email });
	const expireDaysAgo = days =>
		api.ok('PUT', '/stand-in/user', {
			proExpiresAt: new Date(Date.now() - days * DAY_MS).toISOString(),
		});
	const rooms = [await panorama(colours.green), await panorama(colours.red)];
	const seeded = await seedTour(api, rooms);
	const openPublish = async () => {
		await openTour(page, seeded);
		await button(page, 'Publish').click();
		await heading(page, 'Publish').waitFor();
	};

	await signIn(page, standIn.url, email);
	await openPublish();
	await expect(page.getByText(/Visitors may get stuck/)).toBeVisible();
	await button(page, 'Publish').click();
	await button(page, 'Subscribe').click();
	await button(page, 'Share').click({ timeout: 120_000 });
	const { text: url } = await takeShare(page);

	const visitor = await browser.newPage();
	await visitor.goto(url);
	await expect.poll(() => colourNameAt(visitor)).toBe('green');

	await page.getByRole('radio', { name: 'Branded link' }).click();
	await button(page, 'Add').click();
	await field(page, 'Company').fill('Harbour & <Sons>');
	await button(page, 'Save').click();
	await button(page, 'Share').click();
	await visitor.goto((await takeShare(page)).text);
	await expect(visitor.getByText('Harbour & <Sons>')).toBeVisible();

	await expireDaysAgo(6);
	await page.reload();
	await expect(page.getByText(/Your published links work until/)).toBeVisible();
	expect((await visitor.goto(url)).status()).toBe(200);

	await expireDaysAgo(8);
	await visitor.reload();
	await expect(visitor.getByRole('heading')).toHaveText(/suspended/i);
	await page.reload();
	await openPublish();
	await expect(page.getByText(/The links are paused/)).toBeVisible();

	await button(page, 'Renew Pro').click();
	await button(page, 'Subscribe').click();
	await expect(heading(page, /[1-9] visits?/)).toBeVisible();
	await visitor.reload();
	await expect.poll(() => colourNameAt(visitor)).toBe('green');

	await button(page, 'Unpublish').click();
	await page
		.getByRole('dialog')
		.getByRole('button', { name: 'Unpublish' })
		.click();
	await expect(page.getByText('Not published')).toBeVisible();
	expect((await visitor.reload()).status()).toBe(404);
	await visitor.close();
});
