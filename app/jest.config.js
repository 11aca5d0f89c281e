const preset = require('jest-expo/ios/jest-preset');

const [[, babel]] = Object.entries(preset.transform).filter(
	([, transformer]) => transformer[0] === 'babel-jest',
);

// Packages that ship only source or ES modules to React Native.
const untranspiled = [
	'@?react-native',
	'@?expo',
	'@react-navigation',
	'@shopify',
	'standard-navigation',
	'lucide-react-native',
	'exifreader',
	'mobx',
	'ky',
	'uuid',
];

module.exports = {
	...preset,
	displayName: 'app',
	watchPlugins: undefined,
	roots: ['<rootDir>/src', '<rootDir>/__mocks__'],
	testMatch: ['**/*.test.js'],
	testEnvironment: '<rootDir>/testing/environment.js',
	testTimeout: 120_000,
	// Pixel loops call Math so often that looking it up in the sandbox dominates.
	sandboxInjectedGlobals: ['Math'],
	// React Query keeps its cache timers running for minutes.
	forceExit: true,
	globalSetup: '<rootDir>/testing/globalSetup.js',
	globalTeardown: '<rootDir>/testing/globalTeardown.js',
	setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
	transform: {
		'\\.(jpg|png)$': '<rootDir>/testing/assetTransformer.js',
		'\\.mjs$': babel,
		...preset.transform,
	},
	transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
};
