// Bundles the imaging page, with every job in its worker, into dist/pageHtml.js.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const here = fileURLToPath(new URL('.', import.meta.url));

async function bundle(options) {
	const { outputFiles } = await build({
		bundle: true,
		minify: true,
		write: false,
		target: ['safari16.4', 'chrome100'],
		...options,
	});
	return outputFiles[0].text;
}

const jobFilesIn = folder =>
	(existsSync(folder) ? readdirSync(folder) : [])
		.filter(name => /^\w+\.js$/.test(name))
		.map(name => join(folder, name));

/** The page's HTML, for the jobs in `jobFolder`. `prelude` runs first in the worker. */
export async function buildPage(jobFolder, prelude = '') {
	const jobs = jobFilesIn(jobFolder).map(
		file =>
			`${basename(file, '.js')}: require(${JSON.stringify(file)}).default`,
	);
	const contents = `import { startWorker } from './src/page/worker.js';
		startWorker({ ${jobs.join()} });`;
	const worker = await bundle({ stdin: { contents, resolveDir: here } });
	const page = await bundle({
		entryPoints: [join(here, 'src/page/page.js')],
		define: { WORKER_SOURCE: JSON.stringify(prelude + worker) },
	});
	return `<!doctype html><meta charset="utf-8"><script>${page}</script>`;
}

const html = await buildPage(join(here, 'src/jobs'));
const source = `export const pageHtml = ${JSON.stringify(html)};\n`;
const target = join(here, 'dist/pageHtml.js');

// An untouched file spares Metro and Jest their work; a rename is never half read.
if (!existsSync(target) || readFileSync(target, 'utf8') !== source) {
	await mkdir(join(here, 'dist'), { recursive: true });
	await writeFile(`${target}.${process.pid}`, source);
	await rename(`${target}.${process.pid}`, target);
}
