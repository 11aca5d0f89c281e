import { make } from '../server/testing/records.js';
import {
	button,
	createProperty,
	field,
	fillSignIn,
	heading,
} from './support/flows.js';
import { expect, test } from './support/test.js';

test('acceptance 2: a new account creates a property and a tour, and finds them after a restart', async ({
	page,
}) => {
	await page.goto('/');
	await fillSignIn(page, ' New.Agent@Example.com ', 'Create account');
	await expect(page.getByText('Add your first property')).toBeVisible();
	await createProperty(page, 'Elm Street');
	await button(page, 'New tour').click();
	await expect(heading(page, 'Virtual tour')).toBeVisible();

	await page.reload();
	await button(page, /Elm Street/).click();
	const tour = button(page, /Virtual tour/);
	await expect(tour).toContainText('0 scenes');
	await expect(tour).toContainText('Unpublished');
});

test('acceptance 3: a second tour opens the Paywall, and is made only after a purchase', async ({
	page,
	api,
	openApp,
}) => {
	const property = await api.put('property', make.property());
	await api.put('tour', make.tour(property));
	await openApp();
	await button(page, /Elm Street/).click();

	await button(page, 'New tour').click();
	await expect(heading(page, 'Go Pro')).toBeVisible();
	await button(page, 'Back').click();
	await expect(button(page, /0 scenes/)).toHaveCount(1);

	await button(page, 'New tour').click();
	await button(page, 'Subscribe').click();
	await expect(heading(page, 'Virtual tour 2')).toBeVisible();
	expect((await api.ok('GET', '/me')).plan).toBe('pro');
});

test('properties are searched without case or accents, and typed text is not lost', async ({
	page,
	api,
	openApp,
}) => {
	await api.put('property', make.property({ name: 'Château <b>Noël</b>' }));
	await api.put('property', make.property({ address: '3 Große Straße' }));
	await openApp();

	await page.getByLabel('Search by name or address').fill('grosse 3');
	await expect(button(page, /0 tours/)).toHaveText([/Elm Street/]);
	await page.getByLabel('Search by name or address').fill('CHATEAU');
	await button(page, /Château <b>Noël<\/b>/).click();

	await button(page, 'Edit property').click();
	await field(page, 'Name').fill('x'.repeat(81));
	await button(page, 'Save').click();
	await expect(page.getByRole('alert')).toHaveText(
		'Name has 81 characters; the most is 80.',
	);
	await button(page, 'Back').click();
	await button(page, 'Keep editing').click();
	await expect(field(page, 'Name')).toHaveValue('x'.repeat(81));
});

test('a second tab is told why it cannot open', async ({
	context,
	openApp,
}) => {
	await openApp();
	const second = await context.newPage();
	await second.goto('/');
	await expect(second.getByText('open in another tab')).toBeVisible();
});
