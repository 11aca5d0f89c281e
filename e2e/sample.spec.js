import { button, heading } from './support/flows.js';
import { colourAt } from './support/pictures.js';
import { expect, test } from './support/test.js';

test('acceptance 1: a guest walks the sample, with no account and nothing to edit', async ({
	page,
}) => {
	// Only the app's own files load, as on a phone with no network.
	await page.route(/\/(healthz|auth|me|sync|records)\b/, route =>
		route.abort(),
	);
	await page.goto('/');
	await button(page, 'Explore sample').click();

	const viewer = page.frameLocator('iframe[name=panorama]');
	const sharpPicture = viewer.locator('.stage[data-status=sharp]');
	const wayTo = room => button(viewer, new RegExp(`^Go to ${room}`));
	await sharpPicture.waitFor();
	await expect(page.getByText('A rendered home')).toBeVisible();
	await expect(page.getByRole('button')).toHaveText(['', 'See Pro', 'Sign in']);
	const firstView = await colourAt(page);

	await wayTo('Living room').click();
	await wayTo('Hall').press('Enter');
	await wayTo('Landing').press('Enter');
	await expect(wayTo('Bathroom')).toBeAttached();
	await expect(wayTo('Dining room')).toHaveCount(0);
	await sharpPicture.waitFor();
	expect(await colourAt(page)).not.toEqual(firstView);

	await button(page, 'See Pro').click();
	await expect(heading(page, /Pro/)).toBeVisible();
	await button(page, 'Back').click();
	await expect(wayTo('Bathroom')).toBeAttached();
	await button(page, 'Sign in').click();
	await expect(page.getByText('Sign in to build tours')).toBeVisible();
});
