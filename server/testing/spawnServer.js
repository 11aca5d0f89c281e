import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const cli = fileURLToPath(new URL('../src/cli.js', import.meta.url));

/** Runs an operator's command; rejects with `stderr` if it fails. */
export async function operate(env, ...args) {
	const { stdout } = await promisify(execFile)(
		process.execPath,
		[cli, ...args],
		{ env },
	);
	return stdout.trim();
}

/** A server in its own process: `{url, output(), stop(signal)}`. */
export async function spawnServer(
	env,
	{ mode = 'start', command = [process.execPath, cli, mode], cwd } = {},
) {
	const [program, ...args] = command;
	const child = spawn(program, args, {
		env,
		stdio: ['ignore', 'pipe', 'inherit'],
		cwd,
	});
	const closed = once(child, 'close');
	let output = '';
	const url = await new Promise((resolve, reject) => {
		let address;
		child.stdout.on('data', chunk => {
			output += chunk;
			address ??= /listening (?:on|at) (http:[^\s"]+)/i.exec(output)?.[1];
			if (address) resolve(address);
		});
		closed.then(() => reject(new Error(`The server ended: ${output}`)), reject);
	});
	return {
		url,
		output: () => output,
		/** Resolves to the exit code. */
		async stop(signal = 'SIGTERM') {
			child.kill(signal);
			return (await closed)[0];
		},
	};
}
