import { createHash } from 'node:crypto';

const hashOf = (text, encoding) =>
	createHash('sha256').update(text).digest(encoding);
const allowing = text => `'sha256-${hashOf(text, 'base64')}'`;

async function load() {
	const built = await import('@tours/viewer/dist/hosted');
	const csp = [
		`default-src 'none'`,
		`script-src 'self' ${allowing(built.script)}`,
		`style-src ${allowing(built.style)} ${allowing(built.controlsStyle)}`,
		`img-src 'self' data:`,
		`connect-src 'self'`,
		`base-uri 'none'`,
		`form-action 'none'`,
	].join('; ');
	const controlsName = `controls-${hashOf(built.controlsScript, 'hex').slice(0, 12)}.js`;
	return { ...built, csp, controlsName };
}

let loaded;

/** The viewer's bundles. Only a server that shows tours needs them built. */
export const builtViewer = () => (loaded ??= load());

/** The files that pages load from /v/, by name. A name changes with its content. */
export async function tourAssets() {
	const { controlsName, controlsScript } = await builtViewer();
	const type = 'text/javascript; charset=utf-8';
	return new Map([[controlsName, { type, body: Buffer.from(controlsScript) }]]);
}
