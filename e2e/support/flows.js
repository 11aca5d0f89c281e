// Steps that tests and benchmarks share, taken as a user would.
import { randomUUID } from 'node:crypto';
import { signUp, testPassword } from '../../server/testing/client.js';

/** A string must be the whole name; a RegExp may be a part of it. */
export const button = (page, name) =>
	page.getByRole('button', { name, exact: true });

export const heading = (page, name) =>
	page.getByRole('heading', { name, exact: true });

export const field = (page, name) =>
	page.getByRole('textbox', { name, exact: true });

/** A new account on the server, as a client of server/testing with its `email`. */
export async function newAccount(url) {
	const email = `${randomUUID()}@example.com`;
	return { ...(await signUp(url, { email })), email };
}

/** Fills in the hosted sheet, from Welcome or Sign-in. */
export async function fillSignIn(page, email, submit = 'Sign in') {
	await button(page, 'Sign in').click();
	await page.getByLabel('Email').fill(email);
	await page.getByLabel('Password', { exact: true }).fill(testPassword);
	await button(page, submit).click();
}

/** Opens the app and signs in, up to Properties. */
export async function signIn(page, url, email) {
	await page.goto(url);
	await fillSignIn(page, email);
	await heading(page, 'Properties').waitFor();
}

export async function createProperty(page, name = 'Elm Street') {
	await button(page, 'Add property').click();
	await field(page, 'Name').fill(name);
	await button(page, 'Save').click();
	await heading(page, name).waitFor();
}

/** From Properties to the editor of a new tour in a new property. */
export async function createTour(page, name) {
	await createProperty(page, name);
	await button(page, 'New tour').click();
}

/** From Properties to the editor of a tour that `seedTour` made. */
export async function openTour(page, { property, tour }) {
	await button(page, new RegExp(property.name)).click();
	await button(page, new RegExp(tour.title)).click();
}

/** Answers the picker that `open()` brings up, with paths or `{name, buffer}`. */
export async function pickFiles(page, files, open) {
	const [chooser] = await Promise.all([
		page.waitForEvent('filechooser'),
		open(),
	]);
	await chooser.setFiles(
		files.map(file =>
			file.buffer ? { mimeType: 'image/jpeg', ...file } : file,
		),
	);
}

/** Gives the page a share sheet, which desktop Chromium lacks. Call before `goto`. */
export async function addShareSheet(page) {
	await page.addInitScript(() => {
		window.shares = [];
		navigator.canShare = () => true;
		navigator.share = async ({ files = [], ...rest }) => {
			// The app may delete its files once the sheet has closed.
			const copy = async file =>
				new File([await file.arrayBuffer()], file.name);
			window.shares.push({
				...rest,
				files: await Promise.all(files.map(copy)),
			});
		};
	});
}

/** Waits for the next share: `{text, url, files: [{name, buffer}]}`. */
export async function takeShare(page) {
	await page.waitForFunction(() => window.shares.length > 0, null, {
		timeout: 120_000,
	});
	const { files, ...rest } = await page.evaluate(async () => {
		const share = window.shares.shift();
		const encode = async file => ({
			name: file.name,
			base64: new Uint8Array(await file.arrayBuffer()).toBase64(),
		});
		return { ...share, files: await Promise.all(share.files.map(encode)) };
	});
	const decode = ({ name, base64 }) => ({
		name,
		buffer: Buffer.from(base64, 'base64'),
	});
	return { ...rest, files: files.map(decode) };
}
