import { defineConfig } from '@playwright/test';
import { launchOptions, phone } from './support/chromium.js';

export default defineConfig({
	testMatch: '*.spec.js',
	outputDir: 'results',
	reporter: 'list',
	forbidOnly: true,
	// A test that passes only the second time is listed as flaky.
	retries: process.env.CI ? 1 : 0,
	workers: Number(process.env.E2E_WORKERS ?? 1),
	timeout: 240_000,
	expect: { timeout: 60_000 },
	use: {
		...phone,
		launchOptions,
		actionTimeout: 60_000,
		screenshot: 'only-on-failure',
	},
});
