import { test as base, expect } from '@playwright/test';
import spawnServer from '../../scripts/spawnServer.cjs';
import { addShareSheet, newAccount, signIn } from './flows.js';

export { expect };

export const test = base.extend({
	/** The real server, as `npm start` runs it. */
	server: [
		async ({}, use) => {
			const server = await spawnServer();
			await use(server);
			await server.close();
		},
		{ scope: 'worker' },
	],

	baseURL: ({ server }, use) => use(server.url),

	/** A page with a share sheet. An uncaught error in it fails the test. */
	page: async ({ page }, use) => {
		const errors = [];
		page.on('pageerror', error => errors.push(error.stack));
		await addShareSheet(page);
		await use(page);
		expect(errors).toEqual([]);
	},

	/** A new free account, to seed (server/testing/records.js) or `goPro()`. */
	api: async ({ server }, use) => use(await newAccount(server.url)),

	/** `await openApp()` signs the page in to that account. */
	openApp: ({ page, server, api }, use) =>
		use(() => signIn(page, server.url, api.email)),
});
