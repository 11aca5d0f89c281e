import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import sharp from 'sharp';
import { buildPage } from '../imaging/build.js';
import { cases } from './deviceContract/cases.js';
import { startFixtures } from './deviceContract/fixtures.js';

const pathOf = relative => fileURLToPath(new URL(relative, import.meta.url));

// Chromium would allow what iOS leaves blank.
const canvasLimit = `globalThis.OffscreenCanvas = class extends OffscreenCanvas {
	constructor(width, height) {
		if (width * height > 16777216) throw new Error('Too large a canvas for a phone');
		super(width, height);
	}
};`;

async function bundleTwins() {
	const page = await buildPage(pathOf('deviceContract/jobs'), canvasLimit);
	const useTestJobs = ({ onLoad }) =>
		onLoad({ filter: /imaging.dist.pageHtml/ }, () => ({
			contents: `export const pageHtml = ${JSON.stringify(page)}`,
		}));
	const { outputFiles } = await build({
		entryPoints: [pathOf('deviceContract/browserPage.js')],
		bundle: true,
		write: false,
		jsx: 'automatic',
		loader: { '.js': 'jsx' },
		resolveExtensions: ['.web.js', '.web.ts', '.js', '.ts', '.tsx'],
		alias: { '@': pathOf('../app/src'), 'react-native': 'react-native-web' },
		define: { __DEV__: 'false', global: 'window' },
		banner: { js: `var process = { env: {} };${canvasLimit}` },
		plugins: [{ name: 'test jobs', setup: useTestJobs }],
	});
	return outputFiles[0].text;
}

let fixtures;

test.beforeAll(async () => {
	fixtures = await startFixtures({
		'': '<!doctype html><meta charset="utf-8"><main></main><script src="/twins.js"></script>',
		'twins.js': await bundleTwins(),
		'fileWorker.js': await readFile(pathOf('../app/public/fileWorker.js')),
	});
});

test.afterAll(() => fixtures.close());

const ready = page => page.getByRole('button', { name: 'Send' }).waitFor();

test.beforeEach(async ({ page }) => {
	await page.goto(fixtures.url);
	await ready(page);
});

test('the browser twins keep the device contract', async ({ page }) => {
	test.slow();
	for (const [index, { title, check }] of cases.entries()) {
		await test.step(title, async () => {
			const seen = await page.evaluate(at => window.runCase(at), index);
			await check(seen, { expect, fixtures });
		});
	}
});

test('a picked file outlives a hard reload, loads offline and is shared', async ({
	page,
	context,
}) => {
	const choosing = page.waitForEvent('filechooser');
	const picking = page.evaluate(async () => {
		const [{ uri, name }] = await window.device.pickFromLibrary();
		await window.device.files.takeIn(uri, `media/${name}`);
	});
	const buffer = Buffer.from('<script>0123456789</script>');
	const name = 'tour #1.html';
	await (await choosing).setFiles({ name, mimeType: 'image/png', buffer });
	await picking;

	const devTools = await context.newCDPSession(page);
	await Promise.all([
		page.waitForEvent('load'),
		devTools.send('Page.reload', { ignoreCache: true }),
	]);
	await ready(page);
	await context.setOffline(true);

	const reply = await page.evaluate(async path => {
		const response = await fetch(window.device.files.uriOf(path), {
			headers: { Range: 'bytes=8-11' },
		});
		const headers = Object.fromEntries(response.headers);
		return { status: response.status, text: await response.text(), ...headers };
	}, `media/${name}`);
	expect(reply).toMatchObject({
		status: 206,
		text: '0123',
		'content-range': 'bytes 8-11/27',
		'content-type': 'application/octet-stream',
	});

	const [download] = await Promise.all([
		page.waitForEvent('download'),
		page.evaluate(path => window.device.shareFiles([path]), `media/${name}`),
	]);
	expect(download.suggestedFilename()).toBe(name);
	expect(await readFile(await download.path())).toEqual(buffer);
});

test('a frame answers and reports a reload; a pager follows swipes', async ({
	page,
}) => {
	const status = page.getByRole('status');
	await page.getByRole('button', { name: 'Send' }).click();
	await expect(status).toHaveText('page 1, CSS1Compat hello');
	await page.frame('echo').evaluate(() => setTimeout(() => location.reload()));
	await expect(status).toHaveText('page 1, reset');

	await page.getByRole('heading', { name: 'Two' }).hover();
	await page.mouse.wheel(page.viewportSize().width, 0);
	await expect(status).toContainText('page 2');
	await page.getByRole('button', { name: 'First page' }).click();
	await expect(page.getByRole('heading')).toHaveText('One');
	await expect(page.getByRole('heading')).toBeInViewport({ ratio: 0.9 });
});

test('the imaging page works from a file, as it must on a phone', async ({
	playwright,
	launchOptions,
}, testInfo) => {
	const folder = testInfo.outputPath('documents');
	await mkdir(folder);
	await writeFile(
		`${folder}/page.html`,
		await buildPage(pathOf('deviceContract/jobs')),
	);
	const photo = await fetch(`${fixtures.url}/turned.jpg`);
	await writeFile(
		`${folder}/room #1.jpg`,
		Buffer.from(await photo.arrayBuffer()),
	);

	// The switch behind the web view's allowFileAccessFromFileURLs.
	const args = [
		...(launchOptions.args ?? []),
		'--allow-file-access-from-files',
	];
	const browser = await playwright.chromium.launch({ ...launchOptions, args });
	try {
		const page = await browser.newPage();
		const rootUri = `${pathToFileURL(folder)}/`;
		await page.goto(`${rootUri}page.html`);
		const input = { from: 'room #1.jpg', to: 'result.jpg' };
		const reply = await page.evaluate(
			request =>
				new Promise(resolve => {
					window.ReactNativeWebView = { postMessage: resolve };
					window.receive(request);
				}),
			JSON.stringify({ type: 'run', id: 1, name: 'redraw', input, rootUri }),
		);
		const { base64, ...chunk } = JSON.parse(reply);
		expect(chunk).toMatchObject({ type: 'chunk', path: input.to, last: true });
		const result = await sharp(Buffer.from(base64, 'base64')).metadata();
		expect(result).toMatchObject({ width: 800, height: 400 });
	} finally {
		await browser.close();
	}
});
