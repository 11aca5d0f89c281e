import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const parts = ['app', 'server', 'viewer', 'imaging', 'core'];

const mayImport = {
	app: ['viewer', 'imaging', 'core'],
	server: ['viewer', 'imaging', 'core'],
	viewer: ['core'],
	imaging: ['core'],
	core: [],
};

// The published page must stay tiny, so it gets no schemas.
const heavyCore = ['zod', '@tours/core/*', '!@tours/core/sphere'];

const importRule = part => {
	const forbidden = parts
		.filter(other => other !== part && !mayImport[part].includes(other))
		.flatMap(other => [`@tours/${other}`, `../**/${other}/src/**`]);
	const group = part === 'viewer' ? [...forbidden, ...heavyCore] : forbidden;
	return {
		files: [`${part}/src/**/*.js`],
		ignores: ['**/*.test.js'],
		rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
	};
};

export default [
	{ ignores: ['**/dist/', '**/.expo/', 'data/', 'e2e/results/'] },
	js.configs.recommended,
	...expo,
	{
		languageOptions: { globals: { ...globals.node, ...globals.browser } },
		settings: {
			'import/resolver': {
				[`${import.meta.dirname}/scripts/lintResolver.cjs`]: {},
			},
			'import/ignore': ['node_modules', '\\.json$'],
		},
		rules: {
			'import/no-cycle': ['error', { ignoreExternal: true }],
			'import/no-unresolved': ['error', { ignore: ['dist/', '^#built/'] }],
			'no-unused-vars': ['error', { ignoreRestSiblings: true }],
			'prefer-const': 'error',
		},
	},
	{
		files: ['app/**/*.test.js', 'app/testing/**', 'app/__mocks__/**'],
		languageOptions: { globals: globals.jest },
	},
	{
		// Playwright names a fixture's hand-over function `use`.
		files: ['e2e/**'],
		rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
	},
	{
		// The peers are installed only where the benchmark is run.
		files: ['bench/viewer/**'],
		rules: { 'import/no-unresolved': 'off' },
	},
	...parts.map(importRule),
];
