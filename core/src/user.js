import { z } from 'zod';
import { text, time } from './fields.js';
import { limits } from './limits.js';

/** The contact details on a tour's branded link. */
export const agentSchema = z.object({
	name: text('Name', limits.nameLength),
	company: text('Company', limits.nameLength),
	phone: text('Phone', 40),
	email: text('Email', 254).refine(
		value => value === '' || z.email().safeParse(value).success,
		'Email must look like name@example.com.',
	),
});

export const userSchema = z.object({
	id: z.string(),
	email: z.string(),
	plan: z.enum(['free', 'pro']),
	proExpiresAt: time.nullish(),
	graceEndsAt: time.nullish(),
	agent: agentSchema.nullish(),
});

export const sessionSchema = z.object({
	accessToken: z.string(),
	refreshToken: z.string(),
	expiresIn: z.number(),
	user: userSchema,
});

export const signInClient = {
	id: 'tour-creator',
	phoneRedirectUri: 'com.example.tourcreator:/auth/callback',
	browserRedirectPath: '/',
};
