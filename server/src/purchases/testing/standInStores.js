// Both stores' server APIs on loopback, written from their public descriptions.
import { generateKeyPairSync } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { createAppleSigner, pemOf } from './appleSigner.js';

export const APP = 'com.example.tourcreator';
export const APPLE_ID = 1234;
export const signer = createAppleSigner();
const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const googleKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
const GOOGLE_ACCOUNT = 'billing@example.com';

function addApple(app, subscriptions) {
	const hosts = {
		Production: 'api.storekit.apple.com',
		Sandbox: 'api.storekit-sandbox.apple.com',
	};
	app.get(
		'/:host/inApps/v1/subscriptions/:id',
		async ({ headers, params }, reply) => {
			const { payload } = await jwtVerify(
				headers.authorization.slice(7),
				appleKey.publicKey,
				{
					issuer: 'issuer',
					audience: 'appstoreconnect-v1',
				},
			);
			const { status, transaction, renewal } =
				subscriptions.get(params.id) ?? {};
			if (
				payload.bid !== APP ||
				hosts[transaction?.environment] !== params.host
			) {
				return reply.code(404).send({ errorCode: 4040010 });
			}
			const latest = {
				status,
				originalTransactionId: params.id,
				signedTransactionInfo: await signer.sign(transaction),
				signedRenewalInfo: await signer.sign({
					environment: transaction.environment,
					...renewal,
				}),
			};
			return { data: [{ lastTransactions: [latest] }] };
		},
	);
}

function addGoogle(app, purchases) {
	app.post('/oauth2.googleapis.com/token', async ({ body }) => {
		const { payload } = await jwtVerify(body.assertion, googleKey.publicKey, {
			issuer: GOOGLE_ACCOUNT,
			audience: 'https://oauth2.googleapis.com/token',
		});
		return { access_token: payload.scope, expires_in: 3599 };
	});
	const base = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${APP}/purchases`;
	async function onRequest({ headers }, reply) {
		if (!headers.authorization.endsWith('/auth/androidpublisher'))
			return reply.code(401).send();
	}
	app.get(
		`${base}/subscriptionsv2/tokens/:token`,
		{ onRequest },
		async ({ params }, reply) =>
			purchases.get(params.token) ??
			reply.code(400).send({ error: { message: 'Invalid Value' } }),
	);
	app.post(
		`${base}/subscriptions/:product/tokens/:token(^[^:]+)::acknowledge`,
		{ onRequest },
		async ({ params }, reply) => {
			purchases.get(params.token).acknowledgementState =
				'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
			return reply.code(204).send();
		},
	);
}

async function settingsIn(folder) {
	const files = {
		APPLE_KEY_FILE: pemOf(appleKey.privateKey),
		APPLE_ROOT_FILE: signer.root,
		GOOGLE_KEY_FILE: JSON.stringify({
			client_email: GOOGLE_ACCOUNT,
			private_key: pemOf(googleKey.privateKey),
		}),
	};
	const env = {
		APPLE_BUNDLE_ID: APP,
		APPLE_APP_ID: String(APPLE_ID),
		APPLE_ISSUER_ID: 'issuer',
		APPLE_KEY_ID: 'key',
		GOOGLE_PACKAGE_NAME: APP,
		TERMS_URL: 'https://example.com/terms',
		PRIVACY_URL: 'https://example.com/privacy',
	};
	for (const [name, content] of Object.entries(files)) {
		env[name] = path.join(folder, name);
		await fs.writeFile(env[name], content);
	}
	return env;
}

/** Tests edit the `apple` and `google` maps; addresses that match `outage` fail. */
export async function startStandInStores(test) {
	const stores = { apple: new Map(), google: new Map(), outage: null };
	const app = Fastify({ forceCloseConnections: true }).register(formBody);
	app.addHook('onRequest', async ({ url }, reply) => {
		if (stores.outage?.test(url)) return reply.code(503).send();
	});
	addApple(app, stores.apple);
	addGoogle(app, stores.google);
	const origin = await app.listen({ host: '127.0.0.1', port: 0 });
	const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'tours-stores-'));
	test.after(() =>
		Promise.all([app.close(), fs.rm(folder, { recursive: true })]),
	);
	return Object.assign(stores, {
		env: await settingsIn(folder),
		// The real host becomes the first part of the path.
		storeFetch: (url, options) =>
			fetch(`${origin}/${url.replace('https://', '')}`, options),
	});
}
