const { pathToFileURL } = require('node:url');

// Gives a required picture the address of its file, so that it can be copied.
module.exports = {
	process: (_, path) => ({
		code: `module.exports = ${JSON.stringify({ uri: pathToFileURL(path).href })};`,
	}),
};
