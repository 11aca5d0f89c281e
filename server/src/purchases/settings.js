import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** A path whose file must hold what `parse` accepts. */
const fileOf = (what, parse) =>
	z.string().transform((file, context) => {
		try {
			return parse(readFileSync(file));
		} catch {
			context.addIssue(`must name a readable file with ${what}`);
		}
	});

const pemOf = key =>
	createPrivateKey(key).export({ type: 'pkcs8', format: 'pem' });

function serviceAccountOf(json) {
	const { client_email, private_key } = JSON.parse(json);
	return {
		email: z.string().parse(client_email),
		key: createPrivateKey(private_key),
	};
}

const appleVariables = {
	APPLE_BUNDLE_ID: z.string(),
	APPLE_APP_ID: z.coerce.number({
		error: "must be the app's numeric Apple ID",
	}),
	APPLE_ISSUER_ID: z.string(),
	APPLE_KEY_ID: z.string(),
	APPLE_KEY_FILE: fileOf('an In-App Purchase key', pemOf),
	APPLE_ROOT_FILE: fileOf(
		'Apple Root CA - G3',
		bytes => new X509Certificate(bytes).raw,
	),
};
const googleVariables = {
	GOOGLE_PACKAGE_NAME: z.string(),
	GOOGLE_KEY_FILE: fileOf("a service account's JSON key", serviceAccountOf),
};
const page = z.url({ protocol: /^https?$/, error: 'must be a web address' });
const legalVariables = { TERMS_URL: page, PRIVACY_URL: page };

export const storeVariables = z
	.object({ ...appleVariables, ...googleVariables, ...legalVariables })
	.partial().shape;

// A store's first variable needs the rest; its key needs the first.
const namesOf = variables => Object.keys({ ...variables, ...legalVariables });
export const storeCompanions = {
	APPLE_BUNDLE_ID: namesOf(appleVariables),
	APPLE_KEY_FILE: ['APPLE_BUNDLE_ID'],
	GOOGLE_PACKAGE_NAME: namesOf(googleVariables),
	GOOGLE_KEY_FILE: ['GOOGLE_PACKAGE_NAME'],
};

export const storeSettingsOf = env => ({
	legal: {
		termsUrl: env.TERMS_URL ?? null,
		privacyUrl: env.PRIVACY_URL ?? null,
	},
	apple: env.APPLE_BUNDLE_ID && {
		bundleId: env.APPLE_BUNDLE_ID,
		appId: env.APPLE_APP_ID,
		issuerId: env.APPLE_ISSUER_ID,
		keyId: env.APPLE_KEY_ID,
		key: env.APPLE_KEY_FILE,
		root: env.APPLE_ROOT_FILE,
	},
	google: env.GOOGLE_PACKAGE_NAME && {
		packageName: env.GOOGLE_PACKAGE_NAME,
		...env.GOOGLE_KEY_FILE,
	},
});
