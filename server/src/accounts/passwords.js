import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// One of OWASP's equivalent settings; this one needs 16 MB a hash.
const cost = { N: 2 ** 14, r: 8, p: 5 };

const derive = (password, salt, options) =>
	promisify(scrypt)(password.normalize('NFKC'), salt, 32, options);

export async function hashPassword(password) {
	const salt = randomBytes(16).toString('base64url');
	const hash = await derive(password, salt, cost);
	return [cost.N, cost.r, cost.p, salt, hash.toString('base64url')].join('$');
}

export async function passwordMatches(password, stored) {
	const [N, r, p, salt, hash] = stored.split('$');
	return timingSafeEqual(
		await derive(password, salt, { N: +N, r: +r, p: +p }),
		Buffer.from(hash, 'base64url'),
	);
}
