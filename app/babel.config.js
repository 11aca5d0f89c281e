const expoPreset = require('babel-preset-expo');
const browserTransforms = require('babel-preset-expo/build/configs/web');

// Hermes runs `#private` members as they are. For browsers and Jest, Expo would
// turn them into fixed properties, which MobX cannot take over.
function keepingPrivateMembers(api) {
	const config = expoPreset(api, {
		unstable_transformProfile: 'hermes-stable',
	});
	const presets = config.presets.filter(
		([preset]) => preset !== browserTransforms,
	);
	return { ...config, presets };
}

module.exports = {
	presets: [keepingPrivateMembers],
	plugins: [['module-resolver', { cwd: 'babelrc', alias: { '@': './src' } }]],
};
