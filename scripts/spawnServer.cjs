const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtemp, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { createInterface } = require('node:readline');

const cli = path.join(__dirname, '../server/src/cli.js');

/** The real server as `npm start` runs it, on a free port and a new folder. */
module.exports = async function spawnServer({
	mode = 'start',
	env,
	script = cli,
} = {}) {
	const dataDir = await mkdtemp(path.join(tmpdir(), 'tours-'));
	const child = spawn(process.execPath, [script, mode], {
		env: { ...process.env, PORT: '0', DATA_DIR: dataDir, ...env },
		stdio: ['ignore', 'pipe', 'inherit'],
	});
	const exited = once(child, 'exit');
	const url = await new Promise((resolve, reject) => {
		exited.then(() => reject(new Error('The server did not start.')));
		createInterface(child.stdout).on('line', line => {
			const [, address] = line.match(/^Listening on (\S+)/) ?? [];
			if (address) resolve(address);
		});
	});
	async function close() {
		child.kill();
		await exited;
		await rm(dataDir, { recursive: true, force: true });
	}
	return { url, dataDir, close };
};
