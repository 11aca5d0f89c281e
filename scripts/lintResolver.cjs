// Lets eslint-plugin-import follow `@/` and package exports, to find cycles.
const { createRequire, isBuiltin } = require('node:module');
const path = require('node:path');

const appSource = path.join(__dirname, '../app/src');

exports.interfaceVersion = 2;

exports.resolve = (source, file) => {
	if (isBuiltin(source)) return { found: true, path: null };
	const isOurs = /^(\.|@\/|@tours\/)/.test(source);
	try {
		const request = source.replace(/^@\//, `${appSource}/`);
		const resolved = createRequire(file).resolve(request);
		return { found: true, path: isOurs ? resolved : null };
	} catch (error) {
		// Some packages export files for React Native or `import` only.
		const isInstalled = error.code === 'ERR_PACKAGE_PATH_NOT_EXPORTED';
		return { found: isInstalled, path: null };
	}
};
