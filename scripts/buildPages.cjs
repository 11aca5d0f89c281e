// The viewer and the imaging worker are web pages that the app embeds.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

module.exports = function buildPages() {
	for (const part of ['viewer', 'imaging']) {
		const cwd = path.join(__dirname, '..', part);
		execFileSync(process.execPath, ['build.js'], { cwd });
	}
};
