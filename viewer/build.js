// Bundles the viewer's pages into modules of text in dist/.
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { pageShell } from './src/pages/shell.js';

const here = import.meta.dirname;

async function bundle(entry, define) {
	const { outputFiles } = await build({
		entryPoints: [join(here, entry)],
		define,
		bundle: true,
		minify: true,
		write: false,
		target: ['chrome90', 'safari15', 'firefox98'],
	});
	return outputFiles[0].text.trim();
}

/** Leaves an unchanged file alone, and never shows a reader half of one. */
async function writeModule(name, texts) {
	const file = join(here, 'dist', `${name}.js`);
	const code = Object.entries(texts)
		.map(([key, text]) => `export const ${key} = ${JSON.stringify(text)};\n`)
		.join('');
	if (code === (await readFile(file, 'utf8').catch(() => ''))) return;
	await writeFile(`${file}.${process.pid}`, code);
	await rename(`${file}.${process.pid}`, file);
}

await mkdir(join(here, 'dist'), { recursive: true });
const stageStyle = await bundle('src/pages/stage.css');
const controlsStyle = await bundle('src/controls/controls.css');

// The entry is the app's, because it joins the viewer to imaging's blur.
const embed = await bundle('../app/src/components/molecules/Panorama/frame.js');
await writeModule('embed', {
	embedHtml: pageShell({
		title: '360° view',
		style: stageStyle + controlsStyle,
		scripts: `<script>${embed}</script>`,
	}),
});

await writeModule('hosted', {
	style: await bundle('src/pages/hosted.css'),
	script: await bundle('src/pages/hosted.js'),
	controlsStyle,
	controlsScript: await bundle('src/pages/hostedControls.js', {
		CONTROLS_STYLE: JSON.stringify(controlsStyle),
	}),
});

await writeModule('standalone', {
	style: stageStyle + controlsStyle,
	script: await bundle('src/pages/standalone.js'),
});
