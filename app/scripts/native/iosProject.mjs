import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { it } from 'node:test';
import { signInClient } from '@tours/core/user';
import plist from 'plist';
import xcode from 'xcode';
import { appConfig, cameraHosts, filesUnder, inApp, read } from './tools.mjs';

const uses = [
	'Camera',
	'LocalNetwork',
	'Microphone',
	'Motion',
	// The share sheet's "Save Image" ends an app that lacks this one.
	'PhotoLibraryAdd',
	'PhotoLibrary',
];

const objectsOf = section =>
	Object.values(section).filter(value => typeof value === 'object');

export function checkIosProject() {
	const info = plist.parse(read('ios/TourCreator/Info.plist'));
	const project = xcode
		.project(inApp('ios/TourCreator.xcodeproj/project.pbxproj'))
		.parseSync();

	it('has the name, id and sign-in redirect of the app', () => {
		const ids = objectsOf(project.pbxXCBuildConfigurationSection()).flatMap(
			({ buildSettings }) => buildSettings.PRODUCT_BUNDLE_IDENTIFIER ?? [],
		);
		assert.deepEqual(ids, Array(2).fill(appConfig.ios.bundleIdentifier));
		assert.equal(info.CFBundleDisplayName, appConfig.name);
		assert.deepEqual(info.CFBundleURLTypes, [
			{ CFBundleURLSchemes: [signInClient.phoneRedirectUri.split(':')[0]] },
		]);
	});

	it('explains each permission that it uses, and no other', () => {
		const keys = Object.keys(info).filter(key => /UsageDescription$/.test(key));
		assert.deepEqual(
			new Set(keys),
			new Set(uses.map(use => `NS${use}UsageDescription`)),
		);
		for (const key of keys) assert.match(info[key], /^Tour Creator .{20,}\.$/);
	});

	it('allows plain HTTP to the cameras only', () => {
		const allowed = { NSExceptionAllowsInsecureHTTPLoads: true };
		assert.deepEqual(info.NSAppTransportSecurity, {
			NSExceptionDomains: Object.fromEntries(
				cameraHosts.map(host => [host, allowed]),
			),
		});
	});

	it('ships a privacy manifest with its reasons and no tracking', () => {
		const privacy = plist.parse(read('ios/TourCreator/PrivacyInfo.xcprivacy'));
		assert.equal(privacy.NSPrivacyTracking, false);
		const reasons = privacy.NSPrivacyAccessedAPITypes.flatMap(
			api => api.NSPrivacyAccessedAPITypeReasons,
		);
		// Free space, file dates, the boot clock and user defaults.
		for (const reason of ['E174.1', 'C617.1', '35F9.1', 'CA92.1']) {
			assert.ok(reasons.includes(reason), `${reason} is missing`);
		}
		const { files } = project.pbxResourcesBuildPhaseObj();
		assert.ok(files.some(file => file.comment.startsWith('PrivacyInfo')));
	});

	it('has every file and picture that it names', () => {
		const sources = objectsOf(project.pbxFileReferenceSection())
			.map(({ path }) => path.replaceAll('"', ''))
			.filter(path => path.startsWith('TourCreator/'))
			.map(path => inApp('ios', path));
		const pictures = filesUnder('ios/TourCreator/Images.xcassets')
			.filter(path => path.endsWith('Contents.json'))
			.flatMap(path =>
				(JSON.parse(read(path)).images ?? []).map(({ filename }) =>
					inApp(dirname(path), filename),
				),
			);
		const missing = [...sources, ...pictures].filter(path => !existsSync(path));
		assert.deepEqual(missing, []);
	});
}
