// Prints the app's import verdict on one file, as a line of JSON.
import { open, readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { inspectPanorama } from '@tours/core/imageInspection';
import { RuleError } from '@tours/core/RuleError';
import photoWarnings from '@tours/imaging/jobs/photoWarnings';
import { nodeIo } from '@tours/imaging/testing/nodeIo';

const strings = JSON.parse(
	await readFile(
		new URL('../app/src/translations/en/importing.json', import.meta.url),
	),
);

async function inspectHeaders(path) {
	const file = await open(path);
	try {
		return await inspectPanorama({
			size: (await file.stat()).size,
			async read(position, length) {
				const bytes = new Uint8Array(length);
				await file.read(bytes, 0, length, position);
				return bytes;
			},
		});
	} finally {
		await file.close();
	}
}

async function verdictOn(path) {
	const verdict = {
		accepted: false,
		reason: null,
		warnings: [],
		width: null,
		height: null,
		pitch: 0,
		roll: 0,
		initialYaw: 0,
	};
	try {
		const { format, width, height, pitch, roll, initialYaw } =
			await inspectHeaders(path);
		Object.assign(verdict, { width, height, pitch, roll, initialYaw });
		// Phones decode HEIC; sharp does not.
		const codes =
			format === 'heic' ? [] : await photoWarnings({ path }, nodeIo());
		const warnings = codes.map(code => strings.warnings[code]);
		return { ...verdict, accepted: true, warnings };
	} catch (error) {
		if (!(error instanceof RuleError)) throw error;
		return { ...verdict, ...error.details, reason: error.message };
	}
}

try {
	const [name, ...others] = process.argv.slice(2);
	if (!name || others.length > 0) {
		throw new Error('Usage: npm run -s inspect -- FILE');
	}
	// npm runs scripts from the repository's root, wherever it was called.
	const path = resolve(process.env.INIT_CWD ?? '.', name);
	console.log(JSON.stringify(await verdictOn(path)));
} catch (error) {
	console.error(error.message);
	process.exitCode = 1;
}
