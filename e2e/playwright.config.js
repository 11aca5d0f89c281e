import { defineConfig } from '@playwright/test';
import { launchOptions, phone } from './support/chromium.js';

export default defineConfig({
	testMatch: '*.spec.js',
	outputDir: 'results',
	reporter: 'list',
	forbidOnly: true,
	workers: Number(process.env.E2E_WORKERS ?? 1),
	timeout: 240_000,
	expect: { timeout: 30_000 },
	use: {
		...phone,
		launchOptions,
		actionTimeout: 30_000,
		screenshot: 'only-on-failure',
	},
});
