// Everything that can be checked of the iOS and Android apps without their SDKs.
import { describe } from 'node:test';
import { checkAndroidProject } from './native/androidProject.mjs';
import { checkBundles } from './native/bundles.mjs';
import { checkIosProject } from './native/iosProject.mjs';
import { checkLinking } from './native/linking.mjs';

describe('the phone apps', { concurrency: true }, () => {
	describe('bundles', checkBundles);
	describe('native modules', checkLinking);
	describe('iOS project', checkIosProject);
	describe('Android project', checkAndroidProject);
});
