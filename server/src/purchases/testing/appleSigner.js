import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';

const AUTHORITY = { extname: 'basicConstraints', cA: true };
const appleMark = suffix => ({
	extname: `1.2.840.113635.100.6.${suffix}`,
	extn: '0500',
});

export const pemOf = key =>
	key.export({ type: key.type === 'public' ? 'spki' : 'pkcs8', format: 'pem' });

function issue(name, ext, issuer) {
	const own = { name, ...generateKeyPairSync('ec', { namedCurve: 'P-256' }) };
	const signer = issuer ?? own;
	const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
		serial: { int: 1 },
		issuer: { str: `/CN=${signer.name}` },
		subject: { str: `/CN=${name}` },
		notbefore: '200101000000Z',
		notafter: '20990101000000Z',
		sbjpubkey: pemOf(own.publicKey),
		ext,
		sigalg: 'SHA256withECDSA',
		cakey: pemOf(signer.privateKey),
	});
	return { ...own, der: new X509Certificate(certificate.getPEM()).raw };
}

/** A chain shaped like Apple's, under a root of its own: `{root, sign}`. */
export function createAppleSigner() {
	const root = issue('Test root', [AUTHORITY]);
	const middle = issue(
		'Test intermediate',
		[AUTHORITY, appleMark('2.1')],
		root,
	);
	const leaf = issue('Test leaf', [appleMark('11.1')], middle);
	const x5c = [leaf, middle, root].map(({ der }) => der.toString('base64'));
	return {
		root: root.der,
		sign: payload =>
			new SignJWT({ signedDate: Date.now(), ...payload })
				.setProtectedHeader({ alg: 'ES256', x5c })
				.sign(leaf.privateKey),
	};
}
