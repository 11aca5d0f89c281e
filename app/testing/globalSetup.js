const buildPages = require('../../scripts/buildPages.cjs');
const spawnServer = require('../../scripts/spawnServer.cjs');

/** One real server for all test files; each test makes its own account. */
module.exports = async function globalSetup() {
	buildPages();
	globalThis.server = await spawnServer();
	process.env.EXPO_PUBLIC_SERVER_URL = globalThis.server.url;
	process.env.EXPO_PUBLIC_CAMERA_URL = `${globalThis.server.url}/stand-in/camera`;
};
