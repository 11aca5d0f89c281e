module.exports = {
	presets: ['babel-preset-expo'],
	plugins: [['module-resolver', { cwd: 'babelrc', alias: { '@': './src' } }]],
};
