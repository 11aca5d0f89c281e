import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { relative } from 'node:path';
import { it } from 'node:test';
import { signInClient } from '@tours/core/user';
import { parseStringPromise } from 'xml2js';
import {
	appConfig,
	cameraHosts,
	filesUnder,
	inApp,
	linkedLibraries,
	read,
} from './tools.mjs';

const main = 'android/app/src/main';

const permissionsInUse = [
	'ACCESS_NETWORK_STATE',
	'ACCESS_WIFI_STATE',
	'CAMERA',
	'CHANGE_NETWORK_STATE',
	'INTERNET',
	'RECORD_AUDIO',
].map(name => `android.permission.${name}`);

// Google's billing library brings this one, whether or not our module names it.
const billing = 'com.android.vending.BILLING';

const readXml = (...path) =>
	parseStringPromise(read(...path), { explicitRoot: false, mergeAttrs: true });

const namesOf = (elements = []) =>
	elements.flatMap(element => element['android:name']);

export async function checkAndroidProject() {
	const manifest = await readXml(main, 'AndroidManifest.xml');
	const [application] = manifest.application;
	const resource = attribute =>
		readXml(main, 'res', `${application[attribute][0].slice(1)}.xml`);

	it('has the name, id and sign-in redirect of the app', () => {
		const id = appConfig.android.package;
		const gradle = read('android/app/build.gradle');
		assert.ok(gradle.includes(`applicationId "${id}"`));
		assert.ok(gradle.includes(`namespace "${id}"`));
		for (const name of namesOf([application, ...application.activity])) {
			const source = read(
				main,
				'java',
				`${(id + name).replaceAll('.', '/')}.kt`,
			);
			assert.ok(source.startsWith(`package ${id}\n`));
		}
		assert.ok(read(main, 'res/values/strings.xml').includes(appConfig.name));
		const schemes = application.activity[0]['intent-filter']
			.flatMap(filter => filter.data ?? [])
			.flatMap(data => data['android:scheme']);
		assert.deepEqual(schemes, [signInClient.phoneRedirectUri.split(':')[0]]);
	});

	it('asks only for permissions that it uses, libraries included', async () => {
		const libraries = await Promise.all(
			(await linkedLibraries('android'))
				.flatMap(library => library.folders)
				.map(folder => inApp(folder, 'src/main/AndroidManifest.xml'))
				.filter(existsSync)
				.map(path => readXml(path)),
		);
		const asked = [manifest, ...libraries].flatMap(
			source => source['uses-permission'] ?? [],
		);
		const removed = namesOf(
			manifest['uses-permission'].filter(
				permission => permission['tools:node']?.[0] === 'remove',
			),
		);
		const merged = namesOf(asked).filter(name => !removed.includes(name));
		assert.deepEqual(
			new Set([...merged, billing]),
			new Set([...permissionsInUse, billing]),
		);
	});

	it('allows plain HTTP to the cameras only', async () => {
		const config = await resource('android:networkSecurityConfig');
		assert.deepEqual(config['base-config'], [
			{ cleartextTrafficPermitted: ['false'] },
		]);
		const hosts = config['domain-config']
			.flatMap(rule => rule.domain)
			.map(domain => domain._);
		assert.deepEqual(hosts, cameraHosts);
	});

	it('is left out of backups and of transfers to a new phone', async () => {
		assert.deepEqual(application['android:allowBackup'], ['false']);
		const rules = await resource('android:dataExtractionRules');
		for (const way of ['cloud-backup', 'device-transfer']) {
			assert.deepEqual(
				rules[way][0].exclude.flatMap(rule => rule.domain),
				['root', 'file', 'database', 'sharedpref', 'external'],
			);
		}
	});

	it('has every picture that it names', () => {
		const files = filesUnder(`${main}/res`);
		const present = files.map(path =>
			relative(inApp(main, 'res'), path).replace(
				/^(\w+)[^/\\]*[/\\](\w+)\..*/,
				'@$1/$2',
			),
		);
		const missing = [inApp(main, 'AndroidManifest.xml'), ...files]
			.filter(path => path.endsWith('.xml'))
			.flatMap(path => read(path).match(/@(drawable|mipmap)\/\w+/g) ?? [])
			// AppCompat's own start with abc_.
			.filter(name => !name.includes('/abc_') && !present.includes(name));
		assert.deepEqual(missing, []);
	});
}
