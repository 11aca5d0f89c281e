import { createHash } from 'node:crypto';

const allowing = text =>
	`'sha256-${createHash('sha256').update(text).digest('base64')}'`;

async function load() {
	const built = await import('@tours/viewer/dist/hosted');
	const csp = [
		`default-src 'none'`,
		`script-src ${allowing(built.script)} ${allowing(built.controlsScript)}`,
		`style-src ${allowing(built.style)} ${allowing(built.controlsStyle)}`,
		`img-src 'self' data:`,
		`connect-src 'self'`,
		`base-uri 'none'`,
		`form-action 'none'`,
	].join('; ');
	return { ...built, csp };
}

let loaded;

/** The viewer's bundles. Only a server that shows tours needs them built. */
export const builtViewer = () => (loaded ??= load());
