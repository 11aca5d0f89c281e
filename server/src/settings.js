import path from 'node:path';
import { RuleError } from '@tours/core/RuleError';
import { z } from 'zod';
import {
	storeCompanions,
	storeSettingsOf,
	storeVariables,
} from './purchases/settings.js';

const isLoopback = url =>
	['127.0.0.1', 'localhost', '[::1]'].includes(url.hostname);

const wholeNumber = (min, max) => {
	const error = `must be a whole number from ${min} to ${max}`;
	return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

const address = (protocol, example) =>
	z.url({ protocol, abort: true, error: `must be an address like ${example}` });

const proxy = z.union(
	[
		z.enum(['loopback', 'linklocal', 'uniquelocal']),
		z.ipv4(),
		z.ipv6(),
		z.cidrv4(),
		z.cidrv6(),
	],
	{ error: 'must list addresses or ranges, like loopback,10.0.0.0/8' },
);

const variables = z.object({
	PORT: wholeNumber(0, 65535).default(8080),
	HOST: z.string().default('127.0.0.1'),
	DATA_DIR: z.string().default('data'),
	PUBLIC_URL: address(/^https?$/, 'https://tours.example.com')
		.transform(value => new URL(value))
		.refine(url => url.href === `${url.origin}/`, 'must have no path')
		.refine(
			url => url.protocol === 'https:' || isLoopback(url),
			'must use https, since passwords and tokens travel over it',
		)
		.optional(),
	TRUSTED_PROXIES: z
		.string()
		.default('loopback')
		.transform(list => list.split(',').map(each => each.trim()))
		.pipe(z.array(proxy)),
	DATABASE_URL: address(
		/^postgres(ql)?$/,
		'postgres://user:password@host/tours',
	).optional(),
	S3_URL: address(/^https?$/, 'http://store.internal:8333/tours')
		.regex(/\/\/[^/]+(\/[\w.-]+)+\/?$/, "must end in the bucket's name")
		.optional(),
	S3_REGION: z.string().default('us-east-1'),
	S3_ACCESS_KEY_ID: z.string().optional(),
	S3_SECRET_ACCESS_KEY: z.string().optional(),
	SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host').optional(),
	MAIL_FROM: z.string().optional(),
	ACCOUNT_QUOTA_MB: wholeNumber(1, 100_000_000).default(20_000),
	MIN_FREE_DISK_MB: wholeNumber(0, 100_000_000).default(200),
	CACHE_MB: wholeNumber(0, 100_000).default(200),
	CUT_NICENESS: wholeNumber(0, 19).optional(),
	...storeVariables,
	LOG_LEVEL: z
		.enum(['debug', 'info', 'warn', 'error', 'silent'], {
			error: 'must be debug, info, warn, error or silent',
		})
		.optional(),
});

const companions = {
	DATABASE_URL: ['S3_URL'],
	S3_URL: ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
	SMTP_URL: ['MAIL_FROM'],
	...storeCompanions,
};

function problemsOf(mode, given, issues = []) {
	const problems = issues.map(
		({ path: [name], message }) => `${name} ${message}.`,
	);
	for (const [name, needed] of Object.entries(companions)) {
		const missing = needed.filter(other => given[name] && !given[other]);
		problems.push(...missing.map(other => `${name} needs ${other} too.`));
	}
	if (mode === 'serve' && !given.PUBLIC_URL) {
		problems.push(
			'PUBLIC_URL is required: the address that visitors use, like https://tours.example.com.',
		);
	}
	return problems;
}

/**
 * Reads the environment for `start`, `serve`, `stand-in` or `operate`.
 * The mode alone decides what is a stand-in: no variable can switch one on.
 */
export function readSettings(mode, environment) {
	const given = Object.fromEntries(
		Object.entries(environment).filter(([, value]) => value !== ''),
	);
	const { data: env, error } = variables.safeParse(given);
	const problems = problemsOf(mode, given, error?.issues);
	if (problems.length > 0) {
		throw new RuleError('invalid_settings', problems.join('\n'));
	}

	const isStandIn = mode === 'stand-in';
	const isLocal = isStandIn || mode === 'start';
	return {
		isStandIn,
		isLocal,
		host: isLocal ? '127.0.0.1' : env.HOST,
		port: env.PORT,
		publicUrl: env.PUBLIC_URL?.origin,
		trustedProxies: env.TRUSTED_PROXIES,
		dataDir: path.resolve(env.DATA_DIR),
		databaseUrl: isStandIn ? undefined : env.DATABASE_URL,
		s3: !isStandIn &&
			env.S3_URL && {
				url: env.S3_URL.replace(/\/$/, ''),
				region: env.S3_REGION,
				accessKeyId: env.S3_ACCESS_KEY_ID,
				secretAccessKey: env.S3_SECRET_ACCESS_KEY,
			},
		mail: env.SMTP_URL && { url: env.SMTP_URL, from: env.MAIL_FROM },
		...storeSettingsOf(isStandIn ? {} : env),
		quotaBytes: env.ACCOUNT_QUOTA_MB * 1e6,
		minFreeBytes: env.MIN_FREE_DISK_MB * 1e6,
		cacheBytes: env.CACHE_MB * 1e6,
		cutNiceness: env.CUT_NICENESS ?? (isLocal ? 0 : 10),
		logLevel: env.LOG_LEVEL ?? (isLocal ? 'warn' : 'info'),
	};
}
