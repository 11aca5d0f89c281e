import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { it } from 'node:test';
import {
	appFolder,
	askAutolinking,
	filesUnder,
	inApp,
	linkedLibraries,
	read,
	runScript,
	temporaryFolder,
} from './tools.mjs';

const folderOf = name =>
	[inApp('node_modules', name), inApp('../node_modules', name)].find(
		existsSync,
	);

const nativeFolders = { ios: ['ios', 'apple'], android: ['android'] };

const hasNativeCode = (folder, platform) =>
	nativeFolders[platform].some(name => existsSync(inApp(folder, name)));

const localModules = existsSync(inApp('modules'))
	? readdirSync(inApp('modules'), { withFileTypes: true })
			.filter(entry => entry.isDirectory())
			.map(entry => inApp('modules', entry.name))
	: [];

/** Each class that the module's config names must be in its sources. */
async function assertLocalModuleLinks(folder, platform) {
	const name = basename(folder);
	const linked = (await linkedLibraries(platform))
		.flatMap(library => [...library.folders, ...library.podspecs])
		.some(path => path.startsWith(inApp(folder, platform)));
	assert.ok(linked, `modules/${name} is not linked on ${platform}`);

	const config = JSON.parse(read(folder, 'expo-module.config.json'));
	const classes = (config[platform] ?? config.apple)?.modules ?? [];
	assert.notEqual(classes.length, 0, `modules/${name} names no class`);
	const sources = filesUnder(inApp(folder, platform))
		.filter(path => /\.(swift|kt)$/.test(path))
		.map(path => read(path));
	for (const fullName of classes) {
		const [, namespace, className] = fullName.match(/^(?:(.*)\.)?(\w+)$/);
		const declares = source =>
			new RegExp(`class ${className}\\b`).test(source) &&
			(!namespace || source.includes(`package ${namespace}\n`));
		assert.ok(sources.some(declares), `modules/${name} lacks ${fullName}`);
	}
}

function checkPlatform(platform) {
	it(`links every native dependency on ${platform}`, async () => {
		const linked = (await linkedLibraries(platform)).map(({ name }) => name);
		const { dependencies } = JSON.parse(read('package.json'));
		const unlinked = Object.keys(dependencies).filter(
			name => hasNativeCode(folderOf(name), platform) && !linked.includes(name),
		);
		assert.deepEqual(unlinked, []);
	});

	it(`links every module of app/modules on ${platform}`, async () => {
		for (const folder of localModules) {
			if (!hasNativeCode(folder, platform)) continue;
			await assertLocalModuleLinks(folder, platform);
		}
	});

	it(`generates every library's bindings for ${platform}`, async () => {
		const output = temporaryFolder();
		// Without -f it also writes into node_modules.
		const args = ['-p', appFolder, '-t', platform, '-o', output, '-f'];
		await runScript('react-native/scripts/generate-codegen-artifacts.js', args);
		const generated = filesUnder(output).map(path => basename(path));
		const missing = (await linkedLibraries(platform))
			.filter(({ root }) => root)
			.map(({ root }) => JSON.parse(read(root, 'package.json')).codegenConfig)
			.filter(config => config?.name && !config.includesGeneratedCode)
			.filter(({ name }) => !generated.includes(name));
		assert.deepEqual(missing, []);
	});
}

export function checkLinking() {
	checkPlatform('ios');
	checkPlatform('android');

	it('has one copy of each native library', async () =>
		assert.deepEqual((await askAutolinking('verify')).duplicates, []));

	// Libraries with either of these bundle well and then stop the native build.
	it('has no library that needs JCenter', async () => {
		const scripts = (await linkedLibraries('android'))
			.flatMap(library => library.folders)
			.map(folder => inApp(folder, 'build.gradle'))
			.filter(existsSync);
		const old = scripts.filter(path => /^\s*jcenter\(\)/m.test(read(path)));
		assert.deepEqual(old, []);
	});

	it('has no library that needs the RCT-Folly pod', async () => {
		const needsFolly = podspec =>
			/dependency\s+["']RCT-Folly/.test(podspec) &&
			!podspec.includes('install_modules_dependencies');
		const podspecs = (await linkedLibraries('ios')).flatMap(
			library => library.podspecs,
		);
		const old = podspecs.filter(path => needsFolly(read(path)));
		assert.deepEqual(old, []);
	});
}
