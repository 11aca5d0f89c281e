#!/usr/bin/env node
import { RuleError } from '@tours/core/RuleError';
import { commands, runCommand } from './operating/commands.js';
import { runServer } from './runServer.js';
import { readSettings } from './settings.js';

const modes = {
	start: { about: 'Serve the backend and the app on 127.0.0.1 (the default)' },
	serve: { about: 'Serve in production; needs PUBLIC_URL' },
	'stand-in': { about: 'Serve one fixed user from memory, on 127.0.0.1' },
};
const known = new Map(Object.entries({ ...modes, ...commands }));

const usage = [
	'Usage: property-tour-creator [COMMAND]\n',
	...[...known].map(
		([name, { args = [], about }]) =>
			`  ${[name, ...args].join(' ').padEnd(22)}${about}`,
	),
].join('\n');

async function serve(mode) {
	const settings = readSettings(mode, process.env);
	const server = await runServer(settings).catch(error => {
		if (!['listen', 'getaddrinfo'].includes(error.syscall)) throw error;
		throw new RuleError(
			'invalid_settings',
			`HOST and PORT cannot be used: ${error.message}`,
		);
	});
	for (const signal of ['SIGINT', 'SIGTERM']) {
		process.on(signal, () => server.close().then(() => process.exit()));
	}
	// In production the address is in the log, where every line is JSON.
	if (settings.isLocal) console.log(`Listening on ${server.url}`);
}

async function main([name = 'start', ...args]) {
	if (['help', '--help', '-h'].includes(name)) return console.log(usage);
	if (!known.has(name) || args.length !== (known.get(name).args?.length ?? 0)) {
		throw new RuleError('invalid_input', usage);
	}
	if (name in modes) return serve(name);
	console.log(
		await runCommand(readSettings('operate', process.env), name, args),
	);
}

await main(process.argv.slice(2)).catch(error => {
	console.error(error instanceof RuleError ? error.message : error);
	process.exit(1);
});
