import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const appFolder = fileURLToPath(new URL('../..', import.meta.url));

export const inApp = (...parts) => resolve(appFolder, ...parts);

export const read = (...parts) => readFileSync(inApp(...parts), 'utf8');

export const appConfig = JSON.parse(read('app.json')).expo;

export const filesUnder = folder =>
	readdirSync(inApp(folder), { recursive: true }).map(name =>
		inApp(folder, name),
	);

export function temporaryFolder() {
	const folder = mkdtempSync(join(tmpdir(), 'check-native-'));
	process.on('exit', () => rmSync(folder, { recursive: true }));
	return folder;
}

/** Runs a package's script in app/, and resolves to what it printed. */
export async function runScript(script, args, env) {
	const { stdout } = await promisify(execFile)(
		process.execPath,
		[createRequire(import.meta.url).resolve(script), ...args],
		{
			cwd: appFolder,
			env: {
				...process.env,
				EXPO_OFFLINE: '1',
				EXPO_NO_TELEMETRY: '1',
				...env,
			},
			maxBuffer: 64e6,
		},
	);
	return stdout;
}

const answers = new Map();

/** What the Podfile and settings.gradle are told when they ask the same. */
export function askAutolinking(command) {
	if (!answers.has(command)) {
		const args = [...command.split(' '), '--json'];
		const answer = runScript('expo/bin/autolinking', args).then(JSON.parse);
		answers.set(command, answer);
	}
	return answers.get(command);
}

/**
 * The native code that a platform links, local modules included: `name`, the
 * `root` of a React Native library, and Gradle `folders` or `podspecs`.
 */
export async function linkedLibraries(platform) {
	const [{ dependencies }, { modules }] = await Promise.all([
		askAutolinking(`react-native-config --platform ${platform}`),
		askAutolinking(`resolve --platform ${platform.replace('ios', 'apple')}`),
	]);
	const reactNative = Object.values(dependencies).map(
		({ name, root, platforms }) => ({
			name,
			root,
			folders: [platforms.android?.sourceDir ?? []].flat(),
			podspecs: [platforms.ios?.podspecPath ?? []].flat(),
		}),
	);
	const expo = modules.map(({ packageName, projects = [], pods = [] }) => ({
		name: packageName,
		folders: projects.map(project => project.sourceDir),
		podspecs: pods.map(pod => join(pod.podspecDir, `${pod.podName}.podspec`)),
	}));
	return [...reactNative, ...expo];
}

/** Ricoh THETA and Insta360, on their own Wi-Fi. */
export const cameraHosts = ['192.168.1.1', '192.168.42.1'];
